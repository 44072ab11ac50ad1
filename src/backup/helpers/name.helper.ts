import { dayOf, formatTime } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';

/** `Asfound-backup-2027-04-14-091244.zip`. Clocks go back, so a name in use gets a number. */
export const backupName = (at: Moment, taken: string[]): string => {
  const stem = `Asfound-backup-${dayOf(at)}-${formatTime(at).replace(/:/g, '')}`;
  let name = `${stem}.zip`;
  for (let n = 2; taken.includes(name); n++) name = `${stem}_${n}.zip`;
  return name;
};

/** The wall-clock time in a backup's name. Null once it has been renamed. */
export const timeInName = (name: string): string | null => {
  const [, day, ...time] = /^Asfound-backup-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)/i.exec(name) ?? [];
  return day ? `${day}T${time.join(':')}` : null;
};
