import { createStore } from 'zustand/vanilla';
import { perWorkspace } from '@/storage';
import type { ListedJob } from '../helpers/summary.helper';

/** The months that have loaded so far, each newest first. */
export type Months = Record<string, ListedJob[]>;

export const summariesStore = perWorkspace(() => createStore<Months>(() => ({})));

export const newestFirst = (months: Months): ListedJob[] =>
  Object.keys(months)
    .sort()
    .reverse()
    .flatMap(month => months[month] ?? []);
