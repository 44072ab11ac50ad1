import type { z } from 'zod';
import { Refusal } from '@/helpers/errors.helper';
import type { FileService } from '@/interfaces';
import { decodeDocument, NewerFormat } from './format';

export interface DocumentSpec<Data> {
  folder: string;
  /** Its files are `<name>.<n>.json`. */
  name: string;
  /** For messages: "this job". */
  title: string;
  schema: z.ZodType<Data>;
}

export interface Latest<Data> {
  /** Null when the document was never written. */
  data: Data | null;
  awaitsCopy: boolean;
  highest: number;
  /** Generations above the one that loaded, which did not. */
  unreadable: number[];
  /** The generation that loaded, and those before it, newest first. */
  kept: number[];
}

/** Every generation was read, and none has valid content. Never thrown for an I/O error. */
export class UnreadableDocument extends Refusal {
  constructor(title: string) {
    super(`The saved data of ${title} can’t be read. Its files have been kept.`);
  }
}

export const generationPath = (spec: DocumentSpec<unknown>, n: number, ending = 'json') =>
  `${spec.folder}/${spec.name}.${n}.${ending}`;

/** A document's state with nothing loaded: every generation, newest first, counts as unreadable. */
export const listGenerations = async <Data>(
  files: FileService,
  spec: DocumentSpec<Data>
): Promise<Latest<Data>> => {
  const pattern = new RegExp(`^${spec.name}\\.(\\d+)\\.(json|unreadable)$`);
  const found = (await files.list(spec.folder))
    .flatMap(({ name }) => {
      const match = pattern.exec(name);
      return match ? [{ n: Number(match[1]), setAside: match[2] !== 'json' }] : [];
    })
    .sort((a, b) => b.n - a.n);
  const unreadable = found.filter(file => !file.setAside).map(file => file.n);
  return { data: null, awaitsCopy: false, highest: found[0]?.n ?? 0, unreadable, kept: [] };
};

/**
 * Reads the highest generation that parses and validates. Writes nothing. An I/O error rejects
 * without a fallback, because that generation's content may be valid.
 */
export const readLatest = async <Data>(
  files: FileService,
  spec: DocumentSpec<Data>
): Promise<Latest<Data>> => {
  const nothing = await listGenerations(files, spec);
  const { highest, unreadable: generations } = nothing;

  for (const [skipped, n] of generations.entries()) {
    const text = await files.readText(generationPath(spec, n));
    try {
      return {
        ...decodeDocument(spec.name, spec.schema, text),
        highest,
        unreadable: generations.slice(0, skipped),
        kept: generations.slice(skipped),
      };
    } catch (error) {
      // Falling back past a newer format would bury the newer data under the next save.
      if (error instanceof NewerFormat) throw error;
    }
  }
  if (highest > 0) throw new UnreadableDocument(spec.title);
  return nothing;
};
