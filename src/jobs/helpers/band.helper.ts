import { STOP_NAMES } from '@/constants/trade';
import { capitalize, dotted } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { formatBearing, formatFix } from '@/helpers/units.helper';
import type { Job, Photo } from '@/storage';

/** The name of a photo's stop, or "Door" for the notice. */
export const subjectOf = (job: Job, photo: Pick<Photo, 'stopId'>): string => {
  const stop = job.stops.find(({ id }) => id === photo.stopId);
  return stop ? STOP_NAMES[stop.kind] : 'Door';
};

/** `formatFix`, plus a flag if the system reported `fix` as mocked. */
export const describeFix = (
  fix: Photo['fix'],
  unit: Photo['band']['lengthUnit'],
  separator?: string
): string => dotted(formatFix(fix, unit, separator), fix?.mocked && 'simulated location');

/** What the band says, on the screen and burned into the handover copy. */
export const bandText = (job: Job, photo: Photo): string =>
  dotted(
    subjectOf(job, photo),
    capitalize(photo.phase),
    formatDateTime(photo.takenAt, photo.band.dateOrder),
    photo.awaitingFix ? 'Waiting for GPS' : describeFix(photo.fix, photo.band.lengthUnit, ','),
    formatBearing(photo.bearingDeg),
    photo.band.businessName
  );
