import type { SettingsService } from '@/interfaces';

export const settings: SettingsService = {
  read: async key => localStorage.getItem(`settings/${key}`),
  write: async (key, value) => localStorage.setItem(`settings/${key}`, value),
};
