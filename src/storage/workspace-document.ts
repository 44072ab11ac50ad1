import { openDocument, type DocumentOptions, type StoredDocument } from './document';
import type { Workspace } from './workspace';

/** A document whose saves reach the screens under `key`, and whose fallback the user hears of. */
export const workspaceDocument = <Data>(
  workspace: Workspace,
  key: readonly string[],
  options: Omit<DocumentOptions<Data>, 'onSaved'>
): StoredDocument<Data> =>
  openDocument(workspace.services.files, {
    ...options,
    onSaved: data => workspace.saved.emit({ key, data }),
    onFallback: () => {
      workspace.tell({
        title: 'Opened an earlier copy',
        message: `The last save of ${options.title} was damaged, so the save before it is shown. Check your latest change.`,
      });
      options.onFallback?.();
    },
  });
