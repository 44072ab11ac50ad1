import { createTestServices } from '../../../../test/stand-ins';
import { makeJpeg } from '../../../../test/support/jpeg';
import { PDF_INFO } from '../../../../test/support/pdf-engine';
import { createPdf } from './create-pdf';

const PATH = 'cache/report.pdf';
const PHOTOS = ['a.jpg', 'b.jpg', 'c.jpg'];

const layout = document => {
  for (const path of PHOTOS) {
    const page = document.addPage();
    page.text('Erdős 李', { x: 36, y: 36, size: 12 });
    page.image({ path, width: 400, height: 300 }, { x: 36, y: 72, width: 400, height: 300 });
  }
};

let services, files;
beforeEach(async () => {
  services = createTestServices();
  files = services.files;
  for (const path of PHOTOS) await files.appendBytes(path, await makeJpeg({ noisy: true }));
  await files.writeText(PATH, 'the earlier export');
});

const save = (options = {}) => createPdf(services, PDF_INFO, layout).save(PATH, options);

const expectOnlyTheEarlierExport = async () => {
  expect(await files.list('cache')).toMatchObject([{ name: 'report.pdf' }]);
  expect(await files.readText(PATH)).toBe('the earlier export');
};

test('replaces the earlier file, reports progress, and leaves nothing else behind', async () => {
  const onProgress = jest.fn();
  const saved = await save({ onProgress });
  expect(saved.pages).toBe(3);
  expect(await files.list('cache')).toMatchObject([{ name: 'report.pdf', size: saved.bytes }]);
  expect(onProgress.mock.calls).toEqual([1, 2, 3].map(done => [done, 3]));
});

test('reads only the head of each photo', async () => {
  const readBytes = jest.spyOn(files, 'readBytes');
  await save();
  expect(readBytes.mock.calls.filter(([path]) => path === 'a.jpg')).toEqual([['a.jpg', 0, 1024]]);
});

test('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(save({ signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(onProgress).toHaveBeenCalledTimes(1);
  await expectOnlyTheEarlierExport();
});

test('notices an append that failed in silence', async () => {
  jest.spyOn(files, 'appendFile').mockResolvedValueOnce(undefined);
  await expect(save()).rejects.toThrow('could not be written in full');
  await expectOnlyTheEarlierExport();
});

test('refuses a photo that is no JPEG, or is gone', async () => {
  await files.writeText('b.jpg', 'not a picture');
  await expect(save()).rejects.toThrow('b.jpg is not a JPEG');
  await files.remove('b.jpg');
  await expect(save()).rejects.toThrow('b.jpg');
  await expectOnlyTheEarlierExport();
});
