import type { DiskService } from '@/interfaces';
import { controls } from '../controls';

export const disk: DiskService = {
  freeBytes: async () => controls.getState().freeMb * 1_000_000,
};
