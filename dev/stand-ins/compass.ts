import type { CompassService } from '@/interfaces';
import { controls } from '../controls';
import { keepReporting } from './sensor';

export const compass: CompassService = {
  watch: onHeading =>
    keepReporting(() => {
      const { heading } = controls.getState();
      if (heading !== null) onHeading(heading - Math.floor(heading / 360) * 360);
    }),
};
