import { createQueue } from '@/helpers/queue.helper';
import type { FileService } from '@/interfaces';
import { encodeDocument } from './format';
import {
  generationPath,
  listGenerations,
  readLatest,
  UnreadableDocument,
  type DocumentSpec,
  type Latest,
} from './generations';

export interface DocumentOptions<Data> extends DocumentSpec<Data> {
  /** True for a change that no fallback may undo. It is then written twice. */
  isFinal?: (before: Data | null, after: Data) => boolean;
  onSaved?: (data: Data) => void;
  onFallback?: () => void;
  onSetAside?: () => void;
}

export interface StoredDocument<Data> {
  read(): Promise<Data | null>;
  /** Changes run one at a time. Giving back the same object writes nothing. */
  update(change: (current: Data | null) => Data | Promise<Data>): Promise<Data>;
  /**
   * Recovers from a failed `read` by reading again. If no generation has valid content, the document
   * reads as null from then on and its files are kept. An I/O error or `NewerFormat` still rejects.
   */
  setAside(): Promise<Data | null>;
  /** Runs `remove` between writes; from then on the document reads as never written. */
  erase(remove: () => Promise<void>): Promise<void>;
}

/**
 * A JSON document that survives a crash at any step. A phone gives no fsync and iOS will not move
 * onto an existing file, so each save goes to a name never used before, and the one before stays.
 */
export const openDocument = <Data>(
  files: FileService,
  options: DocumentOptions<Data>
): StoredDocument<Data> => {
  const enqueue = createQueue();
  let loaded: Latest<Data> | undefined;

  const commit = async (state: Latest<Data>, data: Data, awaitsCopy: boolean) => {
    const temporary = `${options.folder}/${options.name}.tmp`;
    const n = ++state.highest;
    if (state.kept.length === 0) await files.makeFolder(options.folder);
    await files.writeText(temporary, encodeDocument(data, awaitsCopy));
    await files.move(temporary, generationPath(options, n));
    Object.assign(state, { data, awaitsCopy, kept: [n, ...state.kept] });
  };

  // The save is already made by now, so a failure here must not be reported as a failed save.
  // The next load finds what was left undone.
  const tidy = async (state: Latest<Data>) => {
    try {
      if (state.awaitsCopy && state.data) await commit(state, state.data, false);
      for (const n of state.unreadable.splice(0)) {
        await files.move(generationPath(options, n), generationPath(options, n, 'unreadable'));
      }
      for (const n of state.kept.splice(2)) await files.remove(generationPath(options, n));
    } catch {
      return;
    }
  };

  const load = async () => {
    if (loaded) return loaded;
    const state = await readLatest(files, options);
    if (state.unreadable.length > 0) options.onFallback?.();
    if (state.awaitsCopy) await tidy(state);
    return (loaded = state);
  };

  return {
    read: () => enqueue(async () => (await load()).data),
    update: change =>
      enqueue(async () => {
        const state = await load();
        const data = await change(state.data);
        if (data === state.data) return data;
        // Never save what could not be loaded again.
        options.schema.parse(data);
        await commit(state, data, options.isFinal?.(state.data, data) ?? false);
        await tidy(state);
        options.onSaved?.(data);
        return data;
      }),
    setAside: () =>
      enqueue(async () => {
        try {
          return (await load()).data;
        } catch (error) {
          if (!(error instanceof UnreadableDocument)) throw error;
          loaded = await listGenerations(files, options);
          options.onSetAside?.();
          return null;
        }
      }),
    erase: remove =>
      enqueue(async () => {
        await remove();
        loaded = { data: null, awaitsCopy: false, highest: 0, unreadable: [], kept: [] };
      }),
  };
};
