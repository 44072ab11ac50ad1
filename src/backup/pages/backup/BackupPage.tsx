import { Banner, Button, Row, Screen, Section, Text } from '@/components';
import { countOf } from '@/helpers/text.helper';
import type { PageProps } from '@/interfaces';
import { FolderRow } from '../../components/FolderRow';
import { ListBanner } from '../../components/ListBanner';
import { TransferProgress } from '../../components/TransferProgress';
import { describeContents, describeFlaw } from '../../helpers/manifest.helper';
import { useBackUp } from '../../hooks/useBackUp';
import { useBackupFolder } from '../../hooks/useBackupFolder';
import { LastBackup } from './ui/LastBackup';

export const BackupPage = ({ navigation }: PageProps<'Backup'>) => {
  const folder = useBackupFolder();
  const { step, failure, made, start, cancel, scrollRef } = useBackUp(folder);
  const stored = folder.query.data?.backups.filter(backup => backup.madeAt).length;

  return (
    <Screen
      scrollRef={scrollRef}
      title="Backup and restore"
      footer={
        step ? (
          <TransferProgress step={step} onCancel={cancel} />
        ) : (
          <Button title="Back up now" icon="content-save-outline" onPress={start} />
        )
      }>
      {failure !== null && <Banner tone="danger" title="No backup was made" message={failure} />}
      {made && (
        <>
          <Banner tone="success" title="Backed up and checked" message={describeContents(made)} />
          <ListBanner
            tone="warning"
            title={`${countOf(made.flaws.length, 'problem')} found on this phone`}
            message="Backed up as found. Keep your earlier backups, which may hold these whole."
            lines={made.flaws.map(describeFlaw)}
          />
        </>
      )}
      <LastBackup />
      <FolderRow folder={folder} disabled={step !== null} />
      <Row
        icon="backup-restore"
        title="Restore"
        subtitle={stored ? `${countOf(stored, 'backup')} in this folder` : 'From an earlier backup'}
        disabled={step !== null}
        onPress={() => navigation.navigate('Restore')}
      />
      <Section title="Good to know">
        <Text tone="muted">
          A backup is one ZIP of every job, photo and waiver, with your profile, templates and
          settings. Earlier backups stay until you delete them.
        </Text>
        <Text tone="muted">
          Choose a folder that would outlive this phone, such as a USB drive or a cloud drive.
          Anyone who can open the folder can read the backup.
        </Text>
      </Section>
    </Screen>
  );
};
