import { View } from 'react-native';
import { Banner, Card, IconTile, Text } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import type { OpenedBackup } from '../../../actions/restore.action';
import { ListBanner } from '../../../components/ListBanner';
import { contentsOf, describeFlaw } from '../../../helpers/manifest.helper';

export const BackupPreview = ({ manifest, losses }: OpenedBackup) => {
  const { dateOrder } = useSettings();
  const { jobs, locked, photos } = contentsOf(manifest);
  const totals = [
    { count: jobs, label: jobs === 1 ? 'Job' : 'Jobs' },
    { count: locked, label: 'Locked' },
    { count: photos, label: photos === 1 ? 'Photo' : 'Photos' },
  ];

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile name="archive-outline" />
          <View className="flex-1">
            <Text role="heading" variant="strong">
              {formatDateTime(manifest.createdAt, dateOrder)}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {manifest.businessName ?? 'No business profile'}
            </Text>
          </View>
        </View>
        <View className="flex-row border-t border-line pt-3">
          {totals.map(({ label, count }) => (
            <View key={label} accessible className="flex-1 items-center">
              <Text variant="heading">{count}</Text>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {losses.jobs.length + losses.laterWork.length === 0 && (
        <Banner tone="success" title="No job on this phone would be lost" />
      )}
      <ListBanner
        tone="danger"
        title={`${countOf(losses.jobs.length, 'job')} would be lost`}
        message="On this phone, but not in this backup."
        lines={losses.jobs}
      />
      <ListBanner
        tone="danger"
        title={`${countOf(losses.laterWork.length, 'job')} would lose later work`}
        message="Added or changed since this backup."
        lines={losses.laterWork}
      />
      <ListBanner
        tone="warning"
        title={`${countOf(manifest.flaws.length, 'problem')} from before the backup`}
        message="The rest can still be restored."
        lines={manifest.flaws.map(describeFlaw)}
      />
    </>
  );
};
