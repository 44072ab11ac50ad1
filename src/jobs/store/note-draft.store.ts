import { createStore } from 'zustand/vanilla';
import { createQueue } from '@/helpers/queue.helper';
import { explainFailure, perWorkspace, type Pin, type Workspace } from '@/storage';
import { editPin } from '../actions/edit-pin.action';

interface DraftState {
  /** What was typed, followed by the words heard so far. */
  text: string;
  /** True from the press until the last words have arrived. */
  hearing: boolean;
  /** Why `text` is not saved. */
  error?: string;
}

const followedBy = (text: string, words: string): string =>
  text + (words && /\S$/.test(text) ? ' ' : '') + words;

const createDraft = (workspace: Workspace, jobId: string, pin: Pin) => {
  const store = createStore<DraftState>(() => ({ text: pin.note, hearing: false }));
  const enqueue = createQueue();
  /** A new press can come before the last one's final words. */
  const takes = new Set<{ words: string }>();
  let settled = pin.note;
  let saved = pin.note;

  // Each turn writes the latest text, so keys pressed during one write share the next.
  const save = (): Promise<boolean> =>
    enqueue(async () => {
      const note = store.getState().text;
      try {
        if (note !== saved) await editPin(workspace, { jobId, pinId: pin.id, note });
        saved = note;
        store.setState({ error: undefined });
        return true;
      } catch (error) {
        store.setState({ error: await explainFailure(workspace.services, error) });
        return false;
      }
    });

  const write = (text: string) => {
    settled = text;
    store.setState({
      text: [...takes].map(take => take.words).reduce(followedBy, settled),
      hearing: takes.size > 0,
    });
    void save();
  };

  const dictate = () => {
    const take = { words: '' };
    takes.add(take);
    write(settled);
    const dictation = workspace.services.speech.listen(partial => {
      take.words = partial;
      write(settled);
    });
    // Words that were shown stay, even if the recognizer then fails or takes them back.
    const words = dictation.words
      .then(final => (take.words = final || take.words))
      .finally(() => {
        takes.delete(take);
        write(followedBy(settled, take.words));
      });
    return { ...dictation, words };
  };

  return { store, write, dictate, save, discard: () => write(saved) };
};

export type NoteDraft = ReturnType<typeof createDraft>;

const drafts = perWorkspace(() => new Map<string, NoteDraft>());

/**
 * A pin's note while it is written, saved at every change. It outlives the pin's sheet, since the
 * last dictated words may arrive after that has closed.
 */
export const noteDraftOf = (workspace: Workspace, jobId: string, pin: Pin): NoteDraft => {
  const draft = drafts(workspace).get(pin.id) ?? createDraft(workspace, jobId, pin);
  drafts(workspace).set(pin.id, draft);
  return draft;
};
