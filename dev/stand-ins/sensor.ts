import type { NeedsPermission, Unsubscribe } from '@/interfaces';
import { controls } from '../controls';

/** There is no prompt: asking while the control is undetermined grants it. */
export const permissionOf = (control: 'camera' | 'location'): NeedsPermission => {
  const read = () => controls.getState()[control];
  return {
    permission: async () => read(),
    requestPermission: async () => {
      if (read() === 'undetermined') controls.setState({ [control]: 'granted' });
      return read();
    },
  };
};

/** Reports at once, whenever a control changes, and every second. */
export const keepReporting = (report: () => void): Unsubscribe => {
  const timer = setInterval(report, 1000);
  const unsubscribe = controls.subscribe(report);
  report();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};
