import { fold } from '@/helpers/text.helper';
import { monthOf } from '@/helpers/time.helper';
import type { JobSummary } from '@/jobs';
import type { ChemicalEntry } from '@/storage';
import { concentrateL } from './measures.helper';

export interface Use {
  entry: ChemicalEntry;
  job: JobSummary;
}

export interface ProductTotal {
  product: string;
  volumeL: number;
  concentrateL: number;
  /** Oldest first. */
  uses: Use[];
}

type Group = [Use, ...Use[]];

const grouped = (uses: Use[], keyOf: (entry: ChemicalEntry) => string) => {
  const groups = new Map<string, Group>();
  for (const use of uses) {
    const key = keyOf(use.entry);
    const group = groups.get(key);
    if (group) group.push(use);
    else groups.set(key, [use]);
  }
  return groups;
};

/** Case, accents and spaces do not make another product. */
export const productKey = (product: string): string => fold(product).replace(/ /g, '');

/** By the calendar and clock where each was made, as they are shown. */
export const byDate = (a: ChemicalEntry, b: ChemicalEntry): number =>
  Number(a.at > b.at) - Number(a.at < b.at);

/** Each product's uses, oldest first. Thousands of entries share a few spellings, folded once. */
const byProduct = (uses: Use[]): Group[] => {
  const spellings = new Set(uses.map(({ entry }) => entry.product));
  const keys = new Map([...spellings].map(spelling => [spelling, productKey(spelling)]));
  const groups = grouped(uses, ({ product }) => keys.get(product) ?? product);
  return [...groups.values()].map(group => group.sort((a, b) => byDate(a.entry, b.entry)));
};

const usesOf = (jobs: JobSummary[]): Use[] =>
  jobs.flatMap(job => job.chemicals.map(entry => ({ entry, job })));

/** By the month where and when each was applied, which need not be the month of its job. */
export const usesByMonth = (jobs: JobSummary[]): Map<string, Use[]> =>
  grouped(usesOf(jobs), entry => monthOf(entry.at));

/** Largest first, each under its earliest spelling. */
export const totalsOf = (uses: Use[]): ProductTotal[] =>
  byProduct(uses)
    .map(group => ({
      product: group[0].entry.product,
      volumeL: group.reduce((sum, { entry }) => sum + entry.volumeL, 0),
      concentrateL: group.reduce((sum, { entry }) => sum + concentrateL(entry), 0),
      uses: group,
    }))
    .sort((a, b) => b.volumeL - a.volumeL || a.product.localeCompare(b.product));

/** The last entry of each product, the most recent first. */
export const lastMixes = (jobs: JobSummary[]): ChemicalEntry[] =>
  byProduct(usesOf(jobs))
    .map(([first, ...later]) => ({ ...(later.pop() ?? first).entry, product: first.entry.product }))
    .sort((a, b) => byDate(b, a));
