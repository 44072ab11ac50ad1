import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { share } from './share.module';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/Caches' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  ios: { presentPreview: jest.fn() },
  android: { actionViewIntent: jest.fn() },
}));

const report = { path: 'cache/full report.pdf', mimeType: 'application/pdf' };
const reportUrl = 'file:///Caches/asfound/full%20report.pdf';

test('one file goes as a url, several as a list, and closing the sheet is no failure', async () => {
  await share.share([]);
  await share.share([report]);
  await share.share([report, { path: 'cache/pins.csv', mimeType: 'text/csv' }]);
  expect(Share.open.mock.calls).toEqual([
    [{ url: reportUrl, type: 'application/pdf', failOnCancel: false }],
    [{ urls: [reportUrl, 'file:///Caches/asfound/pins.csv'], failOnCancel: false }],
  ]);
});

test('iOS previews a bare path', async () => {
  Platform.OS = 'ios';
  await share.open(report);
  expect(BlobUtil.ios.presentPreview).toHaveBeenCalledWith('/Caches/asfound/full report.pdf');
});

test('an Android phone without a viewer gets plain words', async () => {
  Platform.OS = 'android';
  BlobUtil.android.actionViewIntent.mockRejectedValue({ code: 'ENOAPP' });
  await expect(share.open(report)).rejects.toThrow('No app on this device');
});
