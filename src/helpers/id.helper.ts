import { v4, v7 } from 'uuid';
import type { Moment } from '@/interfaces';
import { millisOf } from './time.helper';

export const newId = (): string => v4();

/** An id that sorts by time and tells its own month. */
export const newDatedId = (moment: Moment): string => v7({ msecs: millisOf(moment) });

/** The instant inside a dated id, in UTC. */
export const momentOfId = (id: string): Moment =>
  new Date(parseInt(id.replace('-', '').slice(0, 12), 16)).toISOString();
