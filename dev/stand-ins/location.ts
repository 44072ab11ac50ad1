import type { LocationService } from '@/interfaces';
import { controls } from '../controls';
import { keepReporting, permissionOf } from './sensor';

export const location: LocationService = {
  ...permissionOf('location'),
  watch: onReading =>
    keepReporting(() => {
      const { fix, location: permission } = controls.getState();
      if (!fix || permission !== 'granted') return;
      const { lat, lon, accuracyM, ageS = 0 } = fix;
      onReading({ lat, lon, accuracyM, timestamp: Date.now() - ageS * 1000, mocked: false });
    }),
};
