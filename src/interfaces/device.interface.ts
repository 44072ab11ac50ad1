import type { Unsubscribe } from './sensors.interface';

/** An instant with the offset where it happened: `2027-07-14T14:00:00.000-04:00`. */
export type Moment = string;

export interface Clock {
  now(): Moment;
}

/** Small settings. Records never go here. */
export interface SettingsService {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
}

export interface DiskService {
  /** Null when the system will not say. */
  freeBytes(): Promise<number | null>;
}

export interface HapticsService {
  tick(): void;
}

export interface ImagePickerService {
  /** Puts the chosen JPEG or PNG at `path`, whose folder exists. False when none was chosen. */
  pick(path: string): Promise<boolean>;
}

export interface SystemService {
  appVersion: string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  onForeground(listener: () => void): Unsubscribe;
  /** While enabled, the screen does not lock after its idle timeout. */
  setKeepAwake(isEnabled: boolean): void;
}
