import { createEmitter } from '@/helpers/emitter.helper';
import { toMoment } from '@/helpers/time.helper';
import type { Services } from '@/interfaces';
import { DEFAULT_FIX } from '../controls';
import { writeBlob } from '../stand-ins/files';
import { renderLogo } from './logo';

const HOUR_MS = 3_600_000;

/** Wraps `baseServices` with a scripted clock, location, compass and image picker. */
export const createSimulatedDevice = (baseServices: Services) => {
  const headingEmitter = createEmitter<number>();
  const grantPermission = async () => 'granted' as const;
  let nowMs = Date.now();

  const services: Services = {
    ...baseServices,
    clock: { now: () => toMoment(nowMs) },
    compass: { watch: headingEmitter.on },
    imagePicker: {
      pick: async path => {
        await writeBlob(path, await renderLogo());
        return true;
      },
    },
    location: {
      permission: grantPermission,
      requestPermission: grantPermission,
      watch: onFix => {
        onFix({ ...DEFAULT_FIX, timestamp: nowMs, mocked: false });
        return () => undefined;
      },
    },
  };

  return {
    services,
    setHeading: headingEmitter.emit,
    setClock: (hoursAgo: number) => {
      nowMs = Date.now() - hoursAgo * HOUR_MS;
    },
    advanceClock: (seconds: number) => {
      nowMs += seconds * 1000;
    },
  };
};

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;
