import { bytesOf, type SizedFile } from './manifest.helper';

/** Each batch reads the ZIP's whole list of files again, so their number is held down. */
const MOST_BATCHES = 16;
const SMALLEST_BATCH = 32e6;

interface Batch<File> {
  /** The folders and files to unpack. */
  only: string[];
  files: File[];
  bytes: number;
}

/** Splits the files into parts of about one size, each of whole jobs. */
export const batchesOf = <File extends SizedFile>(files: File[]): Batch<File>[] => {
  const groups = new Map<string, File[]>();
  for (const file of files) {
    // As deep as `jobs/<month>/<job>`.
    const root = file.path.split('/', 3).join('/');
    const group = groups.get(root) ?? [];
    group.push(file);
    groups.set(root, group);
  }

  const enough = Math.max(SMALLEST_BATCH, bytesOf(files) / MOST_BATCHES);
  const batches: Batch<File>[] = [];
  for (const [root, group] of groups) {
    let batch = batches.at(-1);
    if (!batch || batch.bytes >= enough) batches.push((batch = { only: [], files: [], bytes: 0 }));
    batch.only.push(root);
    batch.files.push(...group);
    batch.bytes += bytesOf(group);
  }
  return batches;
};

/** A file's two ZIP headers and its line in the manifest, with room to spare. */
const BYTES_PER_ENTRY = 1000;

/** The space that a ZIP of these files takes, together with its largest batch. */
export const roomToCheck = (files: SizedFile[]): number =>
  bytesOf(files) +
  files.length * BYTES_PER_ENTRY +
  Math.max(0, ...batchesOf(files).map(batch => batch.bytes));
