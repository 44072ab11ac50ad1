import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { capitalize, fold, matcherFor, searchable, typedText } from '@/helpers/text.helper';
import type { DamageType } from '@/storage';
import { BUILT_IN_TYPES } from '../constants/damage-types';
import { isReadable, type ListedJob } from './summary.helper';

export const newTypeSchema = z.object({
  label: typedText(LIMITS.label).min(1, 'Enter a name for the damage.').overwrite(capitalize),
});
export type NewType = z.infer<typeof newTypeSchema>;

export const iconOfType = (typeId: string) =>
  BUILT_IN_TYPES.find(({ id }) => id === typeId)?.icon ?? 'tag';

export const typeIn = (types: DamageType[], typeId: string): DamageType => {
  const type = types.find(({ id }) => id === typeId);
  if (!type) throw new Refusal('This damage type no longer exists.');
  return type;
};

export const typeNamed = (types: DamageType[], label: string): DamageType | undefined =>
  types.find(type => fold(type.label) === fold(label));

export const byLabel = (a: DamageType, b: DamageType): number =>
  fold(a.label) < fold(b.label) ? -1 : 1;

/** The picker's list: the most used first. A search finds hidden types too. */
export const typesToPick = (types: DamageType[], query = ''): DamageType[] => {
  const matches = matcherFor(query);
  return types
    .filter(type => (fold(query) ? matches(searchable(type.label)) : !type.hidden))
    .sort((a, b) => b.useCount - a.useCount || byLabel(a, b));
};

export const countJobsUsing = (jobs: ListedJob[], typeId: string): number =>
  jobs.filter(job => isReadable(job) && job.damageTypeIds.includes(typeId)).length;
