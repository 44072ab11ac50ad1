import type { NeedsPermission, Unsubscribe } from '@/interfaces';
import { controls } from '../controls';

/** There is no prompt: the control is the user's answer. */
export const permissionOf = (control: 'camera' | 'location'): NeedsPermission => {
  const permission = async () => controls.getState()[control];
  return { permission, requestPermission: permission };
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
