import type { SharedFile } from '@/interfaces';
import type { Output } from '../constants/outputs';
import type { CheckedEvidence } from './export-source.interface';

export interface ExportStep {
  label: string;
  /** The noun in "Photo 6 of 9". A step without a `unit` reports a percentage. */
  unit?: string;
}

export interface ExportProgress {
  label: string;
  detail?: string;
  /** Progress of the current step, from 0 to 1. */
  fraction: number;
}

export interface RunOptions {
  /** Aborting rejects with the code 'cancelled'. */
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

export interface OutputFile {
  output: Output;
  name: string;
  /** Display name in the list of finished files. */
  title: string;
  mimeType: string;
}

export interface ExportedFile extends OutputFile, SharedFile {
  bytes: number;
  watermark: string | null;
}

export interface ExportRun {
  files: ExportedFile[];
  evidence: CheckedEvidence;
  /** `evidence.problems`, followed by one message per skipped paired image. */
  warnings: string[];
}
