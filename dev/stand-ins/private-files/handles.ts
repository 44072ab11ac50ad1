/** The app's folder in the browser's private file system. `public/file-server.js` names it too. */
export const APP_FOLDER = 'app';

const folders = new Map<string, FileSystemDirectoryHandle>();

export const split = (path: string): [parent: string, name: string] => {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(slash, 0)), path.slice(slash + 1)];
};

/** As on a phone, the root and the cache are there without being made. */
export const alwaysExists = (folder: string) => folder === '' || folder === 'cache';

/** A handle stands for a path, so one kept past a removal works again once the folder is back. */
export const folderAt = async (
  path: string,
  create = false
): Promise<FileSystemDirectoryHandle> => {
  const known = folders.get(path);
  if (known && !create) return known;
  const [parent, name] = split(path);
  const above = await (path ? folderAt(parent, create) : navigator.storage.getDirectory());
  const folder = await above.getDirectoryHandle(name || APP_FOLDER, {
    create: create || alwaysExists(path),
  });
  folders.set(path, folder);
  return folder;
};

export const fileAt = async (path: string, create = false) => {
  const [parent, name] = split(path);
  return (await folderAt(parent)).getFileHandle(name, { create });
};

/** For `catch`: turns "not found" into a value, and lets every other failure through. */
export const whenMissing =
  <Value>(value: Value) =>
  (error: unknown): Value => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };
