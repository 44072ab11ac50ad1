import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Permission } from '@/interfaces';
import { createPermission } from '../permission/permission';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

/** The error code that our patch gives while the user has not been asked. */
const UNDETERMINED = 4;

export const allowPrompts = (allowed: boolean): void =>
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !allowed,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

const statusOnIos = ({ prompt }: { prompt: boolean }) =>
  new Promise<Permission>(resolve => {
    allowPrompts(prompt);
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      error => resolve(error.code === UNDETERMINED ? 'undetermined' : 'denied')
    );
  });

const read = async (): Promise<Permission> => {
  if (Platform.OS === 'ios') return statusOnIos({ prompt: false });
  const held = await Promise.all([
    PermissionsAndroid.check(FINE),
    PermissionsAndroid.check(COARSE),
  ]);
  return held.includes(true) ? 'granted' : 'undetermined';
};

const ask = async () => {
  if (Platform.OS === 'ios') return (await statusOnIos({ prompt: true })) === 'granted';
  const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
  return Object.values(answers).includes('granted');
};

export const locationAccess = createPermission(read, ask);

/** Asked for high accuracy with only the approximate permission, Android gives nothing at all. */
export const mayBePrecise = async (): Promise<boolean> =>
  Platform.OS === 'ios' || PermissionsAndroid.check(FINE);
