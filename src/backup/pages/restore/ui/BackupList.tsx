import { Button, Placeholder, Row, Section, Waiting } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { formatBytes } from '@/helpers/units.helper';
import { useSettings } from '@/profile/ui';
import type { StoredBackup } from '../../../api/folder.api';
import { FolderRow } from '../../../components/FolderRow';
import { FOLDER_GONE } from '../../../helpers/refusals.helper';
import { useBackupFolder, type BackupFolder } from '../../../hooks/useBackupFolder';

interface Props {
  disabled: boolean;
  onOpen: (backup: StoredBackup) => void;
}

const whyEmpty = ({ data, error }: BackupFolder['query']) => {
  if (error) return { title: 'Choose the folder again', message: error.message };
  if (!data) {
    return {
      title: 'Where are your backups?',
      message:
        'Choose the folder that you backed up to. You will see what a backup holds before anything changes.',
    };
  }
  return data.reachable
    ? {
        title: 'No backups here',
        message: `The folder “${data.name}” holds no backup. Try another.`,
      }
    : { title: 'Choose the folder again', message: FOLDER_GONE };
};

export const BackupList = ({ disabled, onOpen }: Props) => {
  const { dateOrder } = useSettings();
  const folder = useBackupFolder();
  const { query } = folder;

  if (query.isPending) return <Waiting query={query} />;
  if (query.isError || !query.data?.backups.length) {
    return (
      <Placeholder icon="folder-search-outline" {...whyEmpty(query)}>
        <Button title="Choose folder" onPress={folder.choose} />
      </Placeholder>
    );
  }
  return (
    <>
      <FolderRow folder={folder} disabled={disabled} />
      <Section title="Choose a backup">
        {query.data.backups.map((backup, index) => (
          <Row
            key={backup.name}
            icon={backup.madeAt ? 'archive-outline' : 'folder-zip-outline'}
            title={backup.madeAt ? formatDateTime(backup.madeAt, dateOrder) : backup.name}
            // A cloud folder may not know the size of a file that it has yet to download.
            subtitle={dotted(
              index === 0 && backup.madeAt && 'Newest',
              backup.size > 0 && formatBytes(backup.size)
            )}
            disabled={disabled}
            onPress={() => onOpen(backup)}
          />
        ))}
      </Section>
    </>
  );
};
