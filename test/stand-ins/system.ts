import { createEmitter } from '@/helpers/emitter.helper';

export const createSystem = () => {
  const foreground = createEmitter();
  let settingsOpened = 0;
  return {
    appVersion: '1.0.0',
    openSettings: async () => void (settingsOpened += 1),
    onForeground: foreground.on,
    setKeepAwake: () => undefined,
    /** The user comes back to the app. */
    foreground: () => foreground.emit(),
    timesSettingsOpened: () => settingsOpened,
  };
};
