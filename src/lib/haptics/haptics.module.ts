import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '@/interfaces';

export const haptics: HapticsService = {
  // Anything lighter is lost in a glove.
  tick: () => trigger('impactMedium', { enableVibrateFallback: true }),
};
