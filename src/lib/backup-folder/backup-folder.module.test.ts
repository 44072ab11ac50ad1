import { nativeFolder } from '@asfound/backup-folder';
import { codedError } from '@/helpers/errors.helper';
import { backupFolder } from './backup-folder.module';

jest.mock('@asfound/backup-folder', () => ({ nativeFolder: {} }));
jest.mock('../files/paths', () => ({ absolutePath: path => `/app/${path}` }));

let folder, app, halfway, listeners;

/** The native module as its spec describes it. `halfway` runs in the middle of each copy. */
beforeEach(() => {
  folder = { 'old.zip': 'older' };
  app = { '/app/cache/new.zip': 'backup' };
  halfway = () => {};
  listeners = new Set();
  let cancelled;

  const copy = async (content, target, key) => {
    cancelled = false;
    target[key] = content.slice(0, 2);
    listeners.forEach(listener => listener(0.5));
    await halfway();
    if (cancelled) throw codedError('cancelled', 'Stopped.');
    target[key] = content;
    listeners.forEach(listener => listener(1));
  };

  Object.assign(nativeFolder, {
    current: async () => ({ name: 'Backups', reachable: true }),
    list: async () => Object.entries(folder).map(([name, { length }]) => ({ name, size: length })),
    exportFile: (path, name) => copy(app[path], folder, name in folder ? `${name} (1)` : name),
    importFile: (name, path) => copy(folder[name], app, path),
    cancelCopy: () => (cancelled = true),
    removeFile: async name => void delete folder[name],
    renameFile: async (name, newName) => {
      folder[newName] = folder[name];
      return delete folder[name];
    },
    onProgress: listener => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
});

const put = (options?) => backupFolder.put('cache/new.zip', 'new.zip', options);
const fails = code => () => Promise.reject(codedError(code, 'native detail'));

test('a backup gets its name only once it is whole', async () => {
  const progress = [];
  let listedHalfway;
  halfway = async () => (listedHalfway = await backupFolder.list());
  await put({ onProgress: fraction => progress.push(fraction) });

  expect(listedHalfway).toEqual([{ name: 'old.zip', size: 5 }]);
  expect(folder).toEqual({ 'old.zip': 'older', 'new.zip': 'backup' });
  expect(progress).toEqual([0.5, 1]);
  expect(listeners.size).toBe(0);
});

test('a backup clears away what a crash left of the last one', async () => {
  folder['asfound-unfinished.partial'] = 'ol';
  await put();
  expect(folder).toEqual({ 'old.zip': 'older', 'new.zip': 'backup' });
});

test.each([
  ['full', 'full'],
  ['failed', 'failed'],
  ['EUNSPECIFIED', 'failed'],
])('a copy that ends as %s reports %s and leaves nothing', async (native, code) => {
  halfway = fails(native);
  await expect(put()).rejects.toMatchObject({ code });
  expect(folder).toEqual({ 'old.zip': 'older' });
});

test.each([
  ['is unplugged', { name: 'Backups', reachable: false }],
  ['was never chosen', undefined],
])('a folder that %s is reported as gone', async (_case, current) => {
  const refuse = fails('failed');
  Object.assign(nativeFolder, { list: refuse, removeFile: refuse, importFile: refuse });
  nativeFolder.current = async () => current;

  expect(await backupFolder.current()).toBe(current ?? null);
  for (const call of [put, backupFolder.list, () => backupFolder.take('old.zip', 'cache/a.zip')]) {
    await expect(call()).rejects.toMatchObject({ code: 'gone' });
  }
});

test.each([
  ['before the copy', 0, []],
  ['halfway', 0.5, [0.5]],
  ['after the last chunk', 1, [0.5, 1]],
])('Cancel %s stops there and leaves nothing', async (_case, at, reached) => {
  const cancel = new AbortController();
  if (at === 0) cancel.abort();
  const onProgress = jest.fn(fraction => fraction === at && cancel.abort());

  await expect(put({ onProgress, signal: cancel.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(onProgress.mock.calls.flat()).toEqual(reached);
  expect(folder).toEqual({ 'old.zip': 'older' });
});

describe('a provider that cannot rename', () => {
  beforeEach(() => void (nativeFolder.renameFile = async () => false));

  test('still gets the backup', async () => {
    await put();
    expect(folder).toEqual({ 'old.zip': 'older', 'new.zip': 'backup' });
  });

  test('keeps no half of one', async () => {
    halfway = () => 'new.zip' in folder && fails('full')();
    await expect(put()).rejects.toMatchObject({ code: 'full' });
    expect(folder).toEqual({ 'old.zip': 'older' });
  });
});

test('copies take turns, so cancelling one spares the other', async () => {
  const cancel = new AbortController();
  halfway = () => cancel.abort();
  const outcomes = await Promise.allSettled([
    backupFolder.take('old.zip', 'cache/restore.zip'),
    put({ signal: cancel.signal }),
  ]);

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'cancelled' } }]);
  expect(app['/app/cache/restore.zip']).toBe('older');
});
