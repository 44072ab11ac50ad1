import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { typedText } from '@/helpers/text.helper';
import type { Job, Pin } from '@/storage';
import { refuseIfLocked } from './job-rules.helper';
import { numberedPins, type NumberedPin } from './job.helper';
import { beforePhotoIn } from './shot.helper';

const OFF_THE_PHOTO = 'A pin must be on the photo.';

// Five decimals are finer than a pixel of the largest photo.
const fraction = z
  .number(OFF_THE_PHOTO)
  .min(0, OFF_THE_PHOTO)
  .max(1, OFF_THE_PHOTO)
  .overwrite(value => Math.round(value * 1e5) / 1e5);

/** Fractions of the upright picture without its band. */
export const spotSchema = z.object({ x: fraction, y: fraction });
export type Spot = z.infer<typeof spotSchema>;

export const noteSchema = typedText(LIMITS.note, { multiline: true });

export const pinsOfPhoto = (job: Job, photoId: string): NumberedPin[] =>
  numberedPins(job).filter(pin => pin.photoId === photoId);

export const pinIn = (job: Job, pinId: string): Pin => {
  const pin = job.pins.find(({ id }) => id === pinId);
  if (!pin) throw new Refusal('This pin no longer exists.');
  return pin;
};

/** The job with one more pin. Its place in the list gives it its number among its photo's pins. */
export const withPin = (job: Job, pin: Pin, place = job.pins.length): Job => {
  refuseIfLocked(job);
  const photo = beforePhotoIn(job, pin.photoId);
  if (job.pins.filter(({ photoId }) => photoId === photo.id).length >= LIMITS.pinsPerPhoto) {
    throw new Refusal(`A photo holds ${LIMITS.pinsPerPhoto} pins. Take a close-up for more.`);
  }
  return { ...job, pins: [...job.pins.slice(0, place), pin, ...job.pins.slice(place)] };
};
