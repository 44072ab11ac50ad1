import { readFileSync, rmSync } from 'node:fs';
import { FILES_CONTRACT } from '../../../test/support/files-contract';
import { createPhoneFileLibraries } from '../../../test/support/phone-file-libraries';

const launchOn = os => {
  const { phone, fs, blobUtil } = createPhoneFileLibraries(os);
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  jest.doMock('@dr.pogodin/react-native-fs', () => fs);
  jest.doMock('react-native-blob-util', () => blobUtil);
  return { phone, fs, blobUtil, files: jest.requireActual('./files.module').files };
};

describe.each(['ios', 'android'])('on %s', os => {
  test.each(FILES_CONTRACT)('%s', (_, holds) => holds(launchOn(os).files));

  test('appending a file to a full disk rejects', async () => {
    const { files, phone } = launchOn(os);
    await files.writeText('report.pdf', '%PDF');
    await files.writeText('photo.jpg', 'pixels');
    phone.isFull = true;
    await expect(files.appendFile('report.pdf', 'photo.jpg')).rejects.toThrow(/full|space/);
  });

  test('an address is encoded, and leads to the file', async () => {
    const { files } = launchOn(os);
    await files.writeText('a #1 é.jpg', 'pixels');
    expect(files.uri('a #1 é.jpg')).toMatch(/^file:\/\/\/[!-~]+$/);
    expect(readFileSync(new URL(files.uri('a #1 é.jpg')), 'utf8')).toBe('pixels');
  });

  test('the cache works after the system has emptied it', async () => {
    const { files, fs } = launchOn(os);
    await files.writeText('cache/a', 'a');
    rmSync(fs.CachesDirectoryPath, { recursive: true });
    await files.writeText('cache/b', 'b');
    expect(await files.readText('cache/b')).toBe('b');
  });
});

test('the first write keeps the records out of iCloud', async () => {
  const { files, phone } = launchOn('ios');
  await files.makeFolder('data.1/jobs');
  expect(phone.keptOutOfBackups).toEqual([`${phone.home}/Library/Application Support/asfound`]);
});

test('on iOS, a read that fails rejects and is not taken for an empty file', async () => {
  const { files, blobUtil } = launchOn('ios');
  await files.makeFolder('jobs');
  jest.spyOn(blobUtil.fs, 'readFile').mockResolvedValue('');
  await expect(files.readText('jobs')).rejects.toThrow('EISDIR');
});
