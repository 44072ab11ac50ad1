import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { isReadable } from '@/jobs';
import { useJobList } from '@/jobs/ui';
import { useSettings } from '@/profile/ui';
import { listUnbackedLockTimes } from '../../../helpers/reminder.helper';

export const LastBackup = () => {
  const { lastBackupAt, backedUpLockedJobIds, dateOrder } = useSettings();
  const jobs = useJobList().jobs.filter(isReadable);
  const missingCount = listUnbackedLockTimes(jobs, backedUpLockedJobIds).length;
  const isCovered = lastBackupAt !== null && missingCount === 0;
  const coverage = isCovered
    ? 'Every locked job is in this backup.'
    : `${countOf(missingCount, 'locked job is', 'locked jobs are')} not in this backup.`;

  return (
    <Card className="items-center gap-3">
      <IconTile
        size={64}
        name={isCovered ? 'shield-check-outline' : 'shield-alert-outline'}
        tone={isCovered ? 'success' : 'warning'}
      />
      <View className="gap-1 self-stretch">
        <Text variant="overline" tone="muted" className="text-center">
          Last backup
        </Text>
        <Text variant="title" className="text-center">
          {lastBackupAt ? formatDateTime(lastBackupAt, dateOrder) : 'Never'}
        </Text>
        <Text tone="muted" className="text-center">
          {lastBackupAt ? coverage : 'This phone holds the only copy of your records.'}
        </Text>
      </View>
    </Card>
  );
};
