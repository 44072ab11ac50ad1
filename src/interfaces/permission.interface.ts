export type Permission = 'granted' | 'denied' | 'undetermined';

export interface NeedsPermission {
  /** Never shows a prompt. */
  permission(): Promise<Permission>;
  /** Shows the system's prompt where it still will. */
  requestPermission(): Promise<Permission>;
}
