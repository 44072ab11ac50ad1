import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { fold, typedText } from '@/helpers/text.helper';
import type { Stop } from '@/storage';

const SHORTEST_REASON = 3;

export const noAccessSchema = z.object({
  reason: typedText(LIMITS.reason).refine(
    reason => [...reason].length >= SHORTEST_REASON,
    `Give a reason of at least ${SHORTEST_REASON} characters.`
  ),
});

const COMMON_REASONS = [
  'Locked gate',
  'Dog in yard',
  'Vehicle in the way',
  'Overgrown',
  'Shared wall',
  'Unsafe footing',
];

/** The element of `reasons` that equals `text`, ignoring case, accents and extra whitespace. */
export const findReason = (reasons: string[], text: string): string | undefined =>
  reasons.find(reason => fold(reason) === fold(text));

/** The common reasons, then those saved on `stops` (one obstacle often blocks several). */
export const listSuggestedReasons = (stops: Stop[]): string[] => {
  const reasons = [...COMMON_REASONS];
  for (const text of stops.map(stop => stop.noAccess?.reason)) {
    if (text && !findReason(reasons, text)) reasons.push(text);
  }
  return reasons;
};
