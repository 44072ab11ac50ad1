import { Banner, Button, Screen } from '@/components';
import { TransferProgress } from '../../components/TransferProgress';
import { useRestore } from '../../hooks/useRestore';
import { BackupList } from './ui/BackupList';
import { BackupPreview } from './ui/BackupPreview';

export const RestorePage = () => {
  const { step, failure, opened, open, close, restore, cancel, scrollRef } = useRestore();
  const choices = opened && (
    <>
      <Button title="Restore this backup" icon="backup-restore" onPress={restore} />
      <Button title="Choose another" variant="plain" size="md" onPress={close} />
    </>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      title="Restore"
      footer={step ? <TransferProgress step={step} onCancel={cancel} /> : choices}>
      {failure !== null && (
        <Banner tone="danger" title="Nothing on this phone was changed" message={failure} />
      )}
      {opened ? (
        <BackupPreview {...opened} />
      ) : (
        <BackupList disabled={step !== null} onOpen={open} />
      )}
    </Screen>
  );
};
