import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { typedText } from '@/helpers/text.helper';

const SHORTEST_REASON = 3;

export const noAccessSchema = z.object({
  reason: typedText(LIMITS.reason).refine(
    reason => [...reason].length >= SHORTEST_REASON,
    `Give a reason of at least ${SHORTEST_REASON} characters.`
  ),
});
