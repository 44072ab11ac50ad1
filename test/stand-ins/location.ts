import { createEmitter } from '@/helpers/emitter.helper';
import type { Clock, LocationReading } from '@/interfaces';
import { createPermission } from './permission';

export const createLocation = (clock: Clock) => {
  const permission = createPermission();
  const readings = createEmitter<LocationReading>();
  return {
    ...permission,
    watch: readings.on,
    /** Hands the watcher a fix made `ageS` seconds before the clock's time. */
    emit: ({ ageS = 0, ...reading }: Partial<LocationReading> & { ageS?: number } = {}) => {
      if (!permission.isGranted()) return;
      readings.emit({
        lat: 35.22709,
        lon: -80.84313,
        accuracyM: 4,
        mocked: false,
        timestamp: Date.parse(clock.now()) - ageS * 1000,
        ...reading,
      });
    },
  };
};
