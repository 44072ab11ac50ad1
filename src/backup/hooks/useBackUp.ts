import { useRef, useState } from 'react';
import { ask } from '@/components';
import { useWorkspace } from '@/hooks';
import { backUp } from '../actions/back-up.action';
import type { Manifest } from '../helpers/manifest.helper';
import { FOLDER_GONE } from '../helpers/refusals.helper';
import type { BackupFolder } from './useBackupFolder';
import { useTransfer } from './useTransfer';

/** "Back up now": asks for a folder when there is none or it is gone, and then backs up. */
export const useBackUp = (folder: BackupFolder) => {
  const workspace = useWorkspace();
  const { run, ...transfer } = useTransfer('backup');
  const [made, setMade] = useState<Manifest | null>(null);
  const started = useRef(false);

  const findFolder = async () => {
    const { data } = await folder.query.refetch();
    if (data?.reachable) return true;
    const question = {
      title: 'Choose the folder again',
      message: FOLDER_GONE,
      yes: 'Choose folder',
    };
    return (!data || (await ask(question))) && folder.choose();
  };

  const start = async () => {
    if (started.current) return;
    started.current = true;
    if (await findFolder()) {
      setMade(null);
      await run(async watcher => setMade((await backUp(workspace, watcher)).manifest));
      void folder.query.refetch();
    }
    started.current = false;
  };

  return { ...transfer, made, start };
};
