import { moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { absolutePath } from '../files/paths';
import { imagePicker } from './image-picker.module';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  moveFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the picker’s copy is moved in by its bare path', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/my%20logo.png' }] });
  expect(await imagePicker.pick('logo')).toBe(true);
  expect(moveFile).toHaveBeenCalledWith('/tmp/my logo.png', absolutePath('logo'));
});

test('closing the picker is no failure, and a failure is not taken for closing it', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pick('logo')).toBe(false);

  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
  await expect(imagePicker.pick('logo')).rejects.toThrow('could not be opened');
  expect(moveFile).not.toHaveBeenCalled();
});
