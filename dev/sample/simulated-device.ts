import { createEmitter } from '@/helpers/emitter.helper';
import { toMoment } from '@/helpers/time.helper';
import type { Services } from '@/interfaces';
import { DEFAULT_FIX } from '../controls';

const HOUR_MS = 3_600_000;

/** Wraps `baseServices` with a clock, location and compass that the caller controls. */
export const createSimulatedDevice = (baseServices: Services) => {
  const headingEmitter = createEmitter<number>();
  const grantPermission = async () => 'granted' as const;
  let nowMs = Date.now();

  const services: Services = {
    ...baseServices,
    clock: { now: () => toMoment(nowMs) },
    compass: { watch: headingEmitter.on },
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
