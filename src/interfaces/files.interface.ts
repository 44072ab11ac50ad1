export interface FileEntry {
  name: string;
  isFolder: boolean;
  /** Bytes; 0 for a folder. */
  size: number;
}

/**
 * The app's private files. Every path is relative, with forward slashes, and '' is the root.
 * Paths under `cache/` lie in the system's cache folder: the system may empty it, and only files
 * there can be shared. A write needs its parent folder to exist, and rejects when it fails.
 */
export interface FileService {
  /** An address that an Image can show. */
  uri(path: string): string;
  exists(path: string): Promise<boolean>;
  size(path: string): Promise<number>;
  /** A folder that does not exist lists as empty. */
  list(folder: string): Promise<FileEntry[]>;
  /** Makes the parents too; does nothing when the folder exists. */
  makeFolder(folder: string): Promise<void>;
  readText(path: string): Promise<string>;
  /** Gives fewer bytes than asked for at the end of the file. */
  readBytes(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Writes UTF-8, replacing the file. */
  writeText(path: string, text: string): Promise<void>;
  /** Makes the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the bytes at `position` of an existing file. */
  overwriteBytes(path: string, position: number, bytes: Uint8Array): Promise<void>;
  /** Appends `source` to an existing file without passing its bytes through JavaScript. */
  appendFile(path: string, source: string): Promise<void>;
  /** Files only. `to` must not exist: iOS rejects where Android overwrites. */
  move(from: string, to: string): Promise<void>;
  /** Files only. `to` must not exist. */
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder; does nothing when it is gone already. */
  remove(path: string): Promise<void>;
  /** Lower-case hex. */
  sha256(path: string): Promise<string>;
}
