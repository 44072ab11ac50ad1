import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsService } from '@/interfaces';

const storage = createAsyncStorage('settings');

export const settings: SettingsService = {
  read: key => storage.getItem(key),
  write: (key, value) => storage.setItem(key, value),
};
