import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SettingsService } from '@/interfaces';

/** One file a key. `guard` runs before each call, and throws to refuse it. */
export const createSettings = (folder: string, guard = () => {}): SettingsService => {
  mkdirSync(folder, { recursive: true });
  const at = (key: string) => {
    guard();
    return join(folder, encodeURIComponent(key));
  };
  return {
    read: async key => (existsSync(at(key)) ? readFileSync(at(key), 'utf8') : null),
    write: async (key, value) => writeFileSync(at(key), value),
  };
};
