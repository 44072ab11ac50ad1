import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAction, useWorkspace } from '@/hooks';
import { listBackups } from '../api/folder.api';

/** The chosen folder and its backups, or null. It lies outside the app, so it is read afresh. */
export const useBackupFolder = () => {
  const { services } = useWorkspace();
  const query = useQuery({
    queryKey: ['backup-folder'],
    staleTime: 0,
    queryFn: async () => {
      const folder = await services.backupFolder.current();
      return folder && { ...folder, backups: folder.reachable ? await listBackups(services) : [] };
    },
  });
  const { refetch } = query;
  useEffect(() => services.system.onForeground(() => void refetch()), [services, refetch]);

  const picker = useAction(() => services.backupFolder.choose(), { onSuccess: () => refetch() });
  /** False when no folder was chosen. A failure has shown its toast. */
  const choose = async () => !picker.isPending && picker.mutateAsync().catch(() => false);

  return { query, choose };
};

export type BackupFolder = ReturnType<typeof useBackupFolder>;
