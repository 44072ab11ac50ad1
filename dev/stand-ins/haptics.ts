import type { HapticsService } from '@/interfaces';

export const haptics: HapticsService = {
  tick: () => {
    // Before the first tap on the page, a browser logs an error instead of vibrating.
    if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(15);
  },
};
