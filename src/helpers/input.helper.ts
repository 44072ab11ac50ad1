import type { z } from 'zod';
import { Refusal } from './errors.helper';

/** Holds an action's input to the same schema as its form, and refuses in the same words. */
export const accept = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
};
