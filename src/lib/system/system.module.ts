import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { SystemService } from '@/interfaces';

export const system: SystemService = {
  appVersion: getVersion(),
  openSettings: () => Linking.openSettings(),
  onForeground: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
