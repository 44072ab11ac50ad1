import { createEmitter } from '@/helpers/emitter.helper';
import type { SystemService } from '@/interfaces';
import { version } from '../../package.json';
import { controls } from '../controls';

const PERMISSIONS = ['camera', 'location', 'speech'] as const;
const NOTICE_MS = 3000;

const foreground = createEmitter();

document.addEventListener('visibilitychange', () => {
  if (!document.hidden) foreground.emit();
});

// On a phone a permission changes in the system settings, so the app then returns to the front.
controls.subscribe((now, before) => {
  if (PERMISSIONS.some(name => now[name] !== before[name])) foreground.emit();
});

export const system: SystemService = {
  appVersion: version,
  onForeground: foreground.on,
  // A computer keeps running with its display off.
  setKeepAwake: () => undefined,
  /** Plays a user who allows everything there and comes back. */
  openSettings: async () => {
    controls.setState({ camera: 'granted', location: 'granted', speech: 'granted' });
    const notice = Object.assign(document.createElement('div'), {
      className: 'system-notice',
      role: 'status',
      textContent: 'A phone opens its settings here. Every permission is now granted.',
    });
    document.body.append(notice);
    setTimeout(() => notice.remove(), NOTICE_MS);
  },
};
