import { toMoment } from '@/helpers/time.helper';
import type { Clock } from '@/interfaces';

export const clock: Clock = { now: () => toMoment(new Date()) };
