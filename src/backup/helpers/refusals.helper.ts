import { codeOf, messageOf, Refusal } from '@/helpers/errors.helper';
import { formatBytes } from '@/helpers/units.helper';
import type { Services } from '@/interfaces';

export const FOLDER_GONE =
  'The backup folder can’t be reached. It may have been moved, deleted or unplugged.';

/** The fault lies in the ZIP itself, not in the phone or the folder. */
export class Unusable extends Refusal {}

export class Damaged extends Unusable {
  constructor(cause: string) {
    super(`This backup is damaged: ${cause}. Try another backup.`);
  }
}

/** Rethrows an error of the backup folder in plain words. What is full depends on the direction. */
export const explainFolderFault =
  (words: { full: string; failed: string }) =>
  (error: unknown): never => {
    const code = codeOf(error);
    if (code === 'cancelled') throw error;
    if (code === 'gone') throw new Refusal(`${FOLDER_GONE} Choose it again.`);
    throw new Refusal(code === 'full' ? words.full : `${words.failed} (${messageOf(error)})`);
  };

/** Left free, so that the phone can still save a job. */
const RESERVE = 50e6;

export const requireRoom = async ({ disk }: Services, bytes: number): Promise<void> => {
  const free = await disk.freeBytes();
  if (free === null || free >= bytes + RESERVE) return;
  throw new Refusal(
    `This phone has too little space: it needs ${formatBytes(bytes + RESERVE)} free for this, and has ${formatBytes(free)}. Free some space and try again.`
  );
};
