import type { ConditionRecord } from '@/storage';

/** The waiver's status as pins.csv, manifest.json and README.txt state it. */
export const describeWaiverStatus = ({ waiver, absence }: ConditionRecord): string => {
  if (waiver) return 'Signed';
  return absence ? 'Not signed: the customer was absent' : 'Not signed';
};
