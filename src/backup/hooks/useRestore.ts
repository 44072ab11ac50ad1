import { useEffect, useState } from 'react';
import { ask } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useWorkspace } from '@/hooks';
import { useProfile } from '@/profile/ui';
import {
  closeBackup,
  openBackup,
  restoreBackup,
  type OpenedBackup,
} from '../actions/restore.action';
import type { StoredBackup } from '../api/folder.api';
import type { Losses } from '../api/losses.api';
import { useTransfer } from './useTransfer';

const REPLACE_MESSAGE =
  'The backup replaces your jobs, profile, templates, damage types and settings. This can’t be undone.';

const confirmRestore = ({ jobs, laterWork, signatures }: Losses, isNewPhone: boolean) => {
  const warnings = [
    jobs.length > 0 && `${countOf(jobs.length, 'job')} will be lost.`,
    laterWork.length > 0 && `${countOf(laterWork.length, 'job')} will lose later work.`,
    signatures > 0 && `That includes ${countOf(signatures, 'signed waiver')}.`,
  ].filter(Boolean);
  const hasLosses = warnings.length > 0;
  return ask(
    isNewPhone && !hasLosses
      ? {
          title: 'Restore this backup?',
          message: 'Its jobs, profile, templates and settings will be put on this phone.',
          yes: 'Restore',
        }
      : {
          title: 'Replace everything on this phone?',
          message: hasLosses ? `${warnings.join(' ')}\n\n${REPLACE_MESSAGE}` : REPLACE_MESSAGE,
          yes: 'Replace and restore',
          danger: true,
          acknowledge: hasLosses ? 'I understand that this work will be lost' : undefined,
        }
  );
};

/** Opens a backup to show what it holds, then asks and restores it. */
export const useRestore = () => {
  const workspace = useWorkspace();
  const isNewPhone = useProfile().data === null;
  const { run, ...transfer } = useTransfer('restore');
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const [isAsking, setAsking] = useState(false);
  useEffect(() => () => void closeBackup(workspace), [workspace]);

  const open = (backup: StoredBackup) =>
    run(async watcher => setOpened(await openBackup(workspace, backup, watcher)));

  const close = () => {
    setOpened(null);
    void closeBackup(workspace);
  };

  const restore = async () => {
    if (!opened || isAsking) return;
    setAsking(true);
    const agreed = await confirmRestore(opened.losses, isNewPhone);
    setAsking(false);
    if (!agreed) return;
    await run(async watcher => {
      try {
        await restoreBackup(workspace, opened, watcher);
      } catch (error) {
        setOpened(null);
        throw error;
      }
      // The app now reopens on the new data. Until then the page stays busy, so that nothing can
      // be saved into the old.
      await new Promise(() => {});
    });
  };

  return { ...transfer, opened, open, close, restore };
};
