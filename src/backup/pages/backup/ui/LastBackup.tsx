import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { isReadable } from '@/jobs';
import { useJobList } from '@/jobs/ui';
import { useSettings } from '@/profile/ui';
import { lockedSince } from '../../../helpers/reminder.helper';

export const LastBackup = () => {
  const { lastBackupAt, dateOrder } = useSettings();
  const waiting = lockedSince(useJobList().jobs.filter(isReadable), lastBackupAt).length;
  const isCovered = lastBackupAt !== null && waiting === 0;
  const since = waiting > 0 ? countOf(waiting, 'job has', 'jobs have') : 'No job has';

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
          {lastBackupAt
            ? `${since} been locked since.`
            : 'This phone holds the only copy of your records.'}
        </Text>
      </View>
    </Card>
  );
};
