import type { DateOrder } from '@/constants/trade';
import type { Moment, Size } from '@/interfaces';
import type {
  FileStatus,
  HashedFile,
  Job,
  Photo,
  RecordedPhoto,
  Settings,
  Workspace,
} from '@/storage';
import type { CheckedRecord } from '@/waivers';

/** A photo as recorded. Unless it is an after shot, a locked job's facts are the sealed ones. */
export interface ListedPhoto extends RecordedPhoto {
  phase: Photo['phase'];
  /** Its stop's name, or "Door". */
  subject: string;
  /** "Front overview", "Front close-up 2", "Front overview (after)", "Door notice" */
  title: string;
  /** The handover copy on record, with its path in the job's folder. Null if none could be made. */
  stamp: Photo['stamp'];
  /** The date order on its band, fixed at capture. Undefined if the job has lost the photo. */
  bandDateOrder: DateOrder | undefined;
}

export interface CheckedPhoto extends ListedPhoto {
  originalStatus: FileStatus;
  /** Also 'missing' when no handover copy could be made. */
  copyStatus: FileStatus;
}

export interface ExportPhoto extends CheckedPhoto {
  /**
   * The stamped JPEG to show, with its path for the file service. Its size is the picture's, and
   * the file is `bandHeight` taller. It is never an altered file: a copy that failed its check is
   * drawn again from the original, and this is null if that failed its check too.
   */
  copy: (Size & { path: string; bandHeight: number }) | null;
}

/** A job's record, with every hash in it computed again. */
export interface CheckedEvidence<Shown = CheckedPhoto> extends CheckedRecord {
  /** By id: the before photos in walking order, then door notices, then after shots. */
  photos: ReadonlyMap<string, Shown>;
  inkImages: (HashedFile & { status: FileStatus })[];
  /** One sentence for each thing that failed its check. */
  problems: string[];
}

/** All that any output needs. Take facts from `record`; `job` is for its chemical entries. */
export interface ExportSource extends CheckedEvidence<ExportPhoto> {
  workspace: Workspace;
  job: Job;
  /** In walking order. */
  pairs: { before: ExportPhoto; after: ExportPhoto }[];
  settings: Settings;
  /** Null with a plan. */
  watermark: string | null;
  exportedAt: Moment;
}

export interface StepOptions {
  /** Aborting rejects with the code 'cancelled'. */
  signal?: AbortSignal;
  onProgress?: (done: number, total: number) => void;
}
