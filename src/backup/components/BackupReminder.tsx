import { Row } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useOpenPages, useWorkspace } from '@/hooks';
import { isReadable } from '@/jobs';
import { useJobList } from '@/jobs/ui';
import { useSettings } from '@/profile/ui';
import { countOverdueJobs } from '../helpers/reminder.helper';

/** Draws nothing until a locked job has gone a week without a backup. */
export const BackupReminder = () => {
  const { clock } = useWorkspace().services;
  const { backedUpLockedJobIds } = useSettings();
  const openPages = useOpenPages();
  const count = countOverdueJobs(
    useJobList().jobs.filter(isReadable),
    backedUpLockedJobIds,
    clock.now()
  );
  return (
    count > 0 && (
      <Row
        icon="backup-restore"
        title="Time for a backup"
        subtitle={`${countOf(count, 'locked job is', 'locked jobs are')} only on this phone`}
        onPress={() => openPages({ name: 'Backup' })}
      />
    )
  );
};
