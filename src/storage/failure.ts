import { messageOf, Refusal } from '@/helpers/errors.helper';
import type { Services } from '@/interfaces';

const NEARLY_FULL = 20e6;

/** The cause in plain words. A full disk reads as a missing file on iOS, so the disk is asked. */
export const explainFailure = async (services: Services, error: unknown): Promise<string> => {
  if (error instanceof Refusal) return error.message;
  const free = await services.disk.freeBytes();
  return /no space left/i.test(messageOf(error)) || (free !== null && free < NEARLY_FULL)
    ? 'This phone’s storage is full. Free some space and try again.'
    : messageOf(error);
};
