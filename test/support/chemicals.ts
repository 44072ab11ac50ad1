import { saveChemicalEntry, type TypedEntry } from '@/chemicals';
import type { TestApp } from './app';

/** Logs 10 L of 12.5% sodium hypochlorite at 1:4, today, unless told otherwise. Gives the job. */
export const addChemical = (
  { workspace }: TestApp,
  jobId: string,
  typed: Partial<TypedEntry> = {}
) =>
  saveChemicalEntry(workspace, {
    jobId,
    product: 'Sodium hypochlorite',
    concentration: '12.5',
    partsProduct: '1',
    partsWater: '4',
    volume: { amount: '10', unit: 'L' },
    surface: 'Vinyl',
    method: 'downstream',
    dwell: '10',
    rinsed: true,
    date: 'today',
    airTemp: '',
    ...typed,
  });
