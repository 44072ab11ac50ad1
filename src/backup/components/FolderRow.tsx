import { IconTile, Row } from '@/components';
import type { BackupFolder } from '../hooks/useBackupFolder';

const describe = ({ data, error, isPending }: BackupFolder['query']) => {
  if (error) return error.message;
  if (isPending) return 'Looking for it';
  if (!data) return 'Not chosen yet';
  return data.reachable ? data.name : `${data.name} can’t be reached. Choose it again.`;
};

export const FolderRow = ({ folder, disabled }: { folder: BackupFolder; disabled: boolean }) => {
  const { query, choose } = folder;
  const isLost = query.isError || query.data?.reachable === false;
  return (
    <Row
      icon="folder-outline"
      leading={isLost ? <IconTile name="folder-alert-outline" tone="warning" /> : undefined}
      title="Backup folder"
      subtitle={describe(query)}
      disabled={disabled}
      onPress={choose}
    />
  );
};
