import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { AppState } from 'react-native';
import { createEmitter } from '@/helpers/emitter.helper';
import type { LocationService } from '@/interfaces';
import { allowPrompts, locationAccess, mayBePrecise } from './access';

/** A watch begun with location switched off stays dead, and nothing says when it is switched on. */
const RETRY_MS = 5000;

const granted = createEmitter();

export const location: LocationService = {
  permission: locationAccess.permission,

  requestPermission: async () => {
    const before = await locationAccess.permission();
    const after = await locationAccess.requestPermission();
    if (after === 'granted' && before !== after) granted.emit();
    return after;
  },

  watch: onReading => {
    let watchId: number | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let ended = false;

    const report = ({ coords, timestamp, mocked }: GeolocationResponse & { mocked?: boolean }) => {
      clearTimeout(retry);
      // This is how iOS marks coordinates as invalid.
      if (coords.accuracy < 0) return;
      const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
      onReading({ lat, lon, accuracyM, timestamp: Math.round(timestamp), mocked: mocked === true });
    };

    const stop = () => {
      clearTimeout(retry);
      if (watchId !== undefined) Geolocation.clearWatch(watchId);
      // The library gives the same id to the next watch.
      watchId = undefined;
    };

    const retryLater = () => {
      clearTimeout(retry);
      retry = setTimeout(restart, RETRY_MS);
    };

    const restart = (): void =>
      void mayBePrecise().then(enableHighAccuracy => {
        if (ended || AppState.currentState === 'background') return;
        stop();
        allowPrompts(false);
        const options = { enableHighAccuracy, distanceFilter: 0 };
        watchId = Geolocation.watchPosition(report, retryLater, options);
      });

    restart();
    const forgetGrants = granted.on(restart);
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') restart();
      // Before Android 10, the system keeps delivering fixes to an app in the background.
      if (state === 'background') stop();
    });
    return () => {
      ended = true;
      stop();
      forgetGrants();
      appState.remove();
    };
  },
};
