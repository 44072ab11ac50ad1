import { z } from 'zod';
import { Refusal } from '@/helpers/errors.helper';

/** Raising it needs an entry in MIGRATIONS and a stored fixture of the new version. */
export const FORMAT_VERSION = 1;

/** The entry for version n turns the data of the named document into version n + 1. */
export const MIGRATIONS: Record<number, (name: string, data: unknown) => unknown> = {};

export class NewerFormat extends Refusal {
  constructor() {
    super('This was saved by a newer version of Asfound. Update the app to open it.');
  }
}

const envelopeSchema = z.object({
  format: z.int().positive(),
  /** Marks the first of two copies that belong together. */
  awaitsCopy: z.boolean().default(false),
  data: z.unknown(),
});

export const encodeDocument = (data: unknown, awaitsCopy: boolean): string =>
  JSON.stringify({ format: FORMAT_VERSION, ...(awaitsCopy && { awaitsCopy }), data });

export const decodeDocument = <Data>(name: string, schema: z.ZodType<Data>, text: string) => {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.format > FORMAT_VERSION) throw new NewerFormat();
  let { data } = envelope;
  for (let version = envelope.format; version < FORMAT_VERSION; version++) {
    data = MIGRATIONS[version]?.(name, data);
  }
  return { data: schema.parse(data), awaitsCopy: envelope.awaitsCopy };
};
