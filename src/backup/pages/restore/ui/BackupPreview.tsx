import { View } from 'react-native';
import { Banner, Card, IconTile, Text } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { formatBytes } from '@/helpers/units.helper';
import { useSettings } from '@/profile/ui';
import type { OpenedBackup } from '../../../actions/restore.action';
import { ListBanner } from '../../../components/ListBanner';
import { contentsOf, describeFlaw } from '../../../helpers/manifest.helper';

export const BackupPreview = ({ manifest, losses }: OpenedBackup) => {
  const { dateOrder } = useSettings();
  const { jobs, locked, photos, bytes } = contentsOf(manifest);

  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconTile name="archive-outline" />
          <View className="flex-1">
            <Text role="heading" variant="strong">
              {formatDateTime(manifest.createdAt, dateOrder)}
            </Text>
            <Text variant="caption" tone="muted">
              {dotted(manifest.businessName, formatBytes(bytes))}
            </Text>
          </View>
        </View>
        <View className="flex-row border-t border-line pt-3">
          {Object.entries({ Jobs: jobs, Locked: locked, Photos: photos }).map(([label, count]) => (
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
        message="In this backup, but without what is named here."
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
