export interface TransferOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the call. The caller removes what it had written in private storage. */
  signal?: AbortSignal;
}

export interface ArchiveEntry {
  /** As the archive spells it. */
  path: string;
  /** Unpacked bytes. */
  size: number;
  isFolder: boolean;
}

interface UnzipOptions extends TransferOptions {
  /** Unpacks just these files, and all that is in these folders. Never empty. */
  only?: string[];
}

export interface ArchiveService {
  /** Stores the contents of `folder`, uncompressed, at the top of a new archive. */
  zip(folder: string, archive: string, options?: TransferOptions): Promise<void>;
  /** Rejects when the file is not a whole ZIP. */
  entries(archive: string): Promise<ArchiveEntry[]>;
  unzip(archive: string, folder: string, options?: UnzipOptions): Promise<void>;
}

export interface SharedFile {
  /** Under `cache/`, with an ASCII name. */
  path: string;
  mimeType: string;
}

export interface ShareService {
  /** Opens the system's share sheet. Closing it is no failure. */
  share(files: SharedFile[]): Promise<void>;
  /** Shows the file in the system's viewer. */
  open(file: SharedFile): Promise<void>;
}

/** The `code` of an error from the backup folder. */
export type BackupFolderFault = 'gone' | 'full' | 'cancelled' | 'failed';

/** A folder of the user's choice, outside the app. The service keeps the grant to it. */
export interface BackupFolderService {
  /** The chosen folder, or null when none was chosen. */
  current(): Promise<{ name: string; reachable: boolean } | null>;
  /** Opens the system's picker. False when the user closes it. */
  choose(): Promise<boolean>;
  list(): Promise<{ name: string; size: number }[]>;
  /** Copies a private file out. A failed or aborted copy leaves no file called `name`. */
  put(path: string, name: string, options?: TransferOptions): Promise<void>;
  /** Copies a file in, to a private `path` whose folder exists. */
  take(name: string, path: string, options?: TransferOptions): Promise<void>;
  /** Does nothing when the file is gone already. */
  remove(name: string): Promise<void>;
}
