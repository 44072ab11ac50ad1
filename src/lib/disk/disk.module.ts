import { getFreeDiskStorage } from 'react-native-device-info';
import type { DiskService } from '@/interfaces';

const UNKNOWN = -1;

export const disk: DiskService = {
  freeBytes: async () => {
    // 'important' counts what iOS would purge to make room, as its own Settings app does.
    const bytes = await getFreeDiskStorage('important').catch(() => UNKNOWN);
    return bytes < 0 ? null : bytes;
  },
};
