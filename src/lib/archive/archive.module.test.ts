import * as native from 'react-native-zip-archive';
import { files } from '../files/files.module';
import { archive } from './archive.module';

jest.mock('../files/paths', () => ({ absolutePath: path => `/app/${path}` }));
jest.mock('../files/files.module', () => ({
  files: { remove: jest.fn(), makeFolder: jest.fn(), size: jest.fn() },
}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  cancel: jest.fn(),
}));

const settle = () => new Promise(setImmediate);
const unsubscribe = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  native.zip.mockResolvedValue('');
  native.subscribe.mockReturnValue({ remove: unsubscribe });
  native.listContents.mockResolvedValue([{ path: 'a.jpg', size: 900, isDirectory: false }]);
  files.size.mockResolvedValue(1000);
});

test('zips the folder uncompressed, to a cleared name, with progress', async () => {
  const onProgress = jest.fn();
  native.zip.mockImplementation(async () => {
    expect(files.remove).toHaveBeenCalledWith('a.zip');
    native.subscribe.mock.lastCall[0]({ progress: 0.5 });
  });
  await archive.zip('job', 'a.zip', { onProgress });
  expect(native.zip).toHaveBeenCalledWith(['/app/job'], '/app/a.zip', 0);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(unsubscribe).toHaveBeenCalled();
});

test('a ZIP that the library reports as done is refused when it is short or unreadable', async () => {
  files.size.mockResolvedValueOnce(500);
  await expect(archive.zip('job', 'a.zip')).rejects.toThrow('cut short');
  native.listContents.mockRejectedValueOnce(new Error('corrupt'));
  await expect(archive.zip('job', 'a.zip')).rejects.toThrow('cut short');
});

test('an abort waits for native code to stop, and so does the next call', async () => {
  let stop;
  native.unzip.mockReturnValue(new Promise(resolve => (stop = resolve)));
  const abort = new AbortController();
  const rejected = jest.fn();
  archive.unzip('a.zip', 'out', { signal: abort.signal }).catch(rejected);
  const next = archive.entries('a.zip');
  await settle();
  abort.abort();
  await settle();
  expect(native.cancel).toHaveBeenCalledTimes(1);
  expect(rejected).not.toHaveBeenCalled();
  expect(native.listContents).not.toHaveBeenCalled();

  stop();
  expect(await next).toEqual([{ path: 'a.jpg', size: 900, isFolder: false }]);
  expect(rejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'cancelled' }));
});

test('a call aborted beforehand never starts', async () => {
  await expect(archive.zip('job', 'a.zip', { signal: AbortSignal.abort() })).rejects.toThrow();
  expect(native.zip).not.toHaveBeenCalled();
});
