import CompassHeading from 'react-native-compass-heading';
import type { CompassService } from '@/interfaces';
import { lensBearing, type Vector } from './bearing';

/** With our patch, the library sends both sensors' vectors ten times a second, unfiltered. */
const sensors: {
  start(filter: 0, listener: (reading: { down: Vector; field: Vector }) => void): Promise<unknown>;
  stop(): Promise<void>;
} = CompassHeading;

export const compass: CompassService = {
  watch: onHeading => {
    sensors
      .start(0, ({ down, field }) => {
        const bearing = lensBearing(down, field);
        if (bearing !== null) onHeading(bearing);
      })
      // A compass that will not start is silent, like a missing one, and the photo says so.
      .catch(() => undefined);
    return () => void sensors.stop();
  },
};
