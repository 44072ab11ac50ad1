import type { Moment } from '@/interfaces';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:MM:SS.mmm'.length;

/** Stands still until a test moves it, and ignores the machine's time zone. */
export const createClock = (start: Moment = '2027-04-14T09:12:44.000-04:00') => {
  let now = start;
  return {
    now: () => now,
    set: (moment: Moment) => void (now = moment),
    /** Keeps the offset. */
    advance: (millis: number) => {
      const wall = new Date(Date.parse(`${now.slice(0, WALL_CLOCK_LENGTH)}Z`) + millis);
      now = wall.toISOString().slice(0, WALL_CLOCK_LENGTH) + now.slice(WALL_CLOCK_LENGTH);
    },
  };
};
