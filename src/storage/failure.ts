import { messageOf, Refusal } from '@/helpers/errors.helper';
import type { Services } from '@/interfaces';

const NEARLY_FULL = 20e6;

export const STORAGE_FULL = 'This phone’s storage is full. Free some space and try again.';

/** A full disk reads as a missing file on iOS, so the disk is asked. */
export const isStorageFull = async (services: Services, error: unknown): Promise<boolean> =>
  /no space left/i.test(messageOf(error)) ||
  ((await services.disk.freeBytes()) ?? Infinity) < NEARLY_FULL;

/** The cause in plain words. */
export const explainFailure = async (services: Services, error: unknown): Promise<string> => {
  if (error instanceof Refusal) return error.message;
  return (await isStorageFull(services, error)) ? STORAGE_FULL : messageOf(error);
};
