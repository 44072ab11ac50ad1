import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconTile, Sheet, SideBySide, Text, toast, type IconName } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { formatMoment } from '@/helpers/time.helper';
import { formatBearing, formatBytes, formatFix } from '@/helpers/units.helper';
import { useAction } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Photo } from '@/storage';
import { checkPhoto } from '../../../actions/check-photo.action';
import { finishStamps } from '../../../actions/stamp-photos.action';
import { findPhoto } from '../../../helpers/shot.helper';
import { HandoverSheet } from './HandoverSheet';
import { Verdict } from './Verdict';

interface FactProps {
  icon: IconName;
  name: string;
  value: string;
  remark?: string | null;
  doubtful?: boolean;
}

const Fact = ({ icon, name, value, remark, doubtful }: FactProps) => (
  <View accessible className="flex-row gap-3">
    <IconTile name={icon} size={40} tone={doubtful ? 'warning' : 'accent-ink'} />
    <View className="flex-1">
      <Text variant="overline" tone="muted">
        {name}
      </Text>
      <Text selectable>{value}</Text>
      {!!remark && (
        <Text variant="caption" tone={doubtful ? 'warning' : 'muted'}>
          {remark}
        </Text>
      )}
    </View>
  </View>
);

interface Props {
  jobId: string;
  photo: Photo;
  onClose: () => void;
}

/** What was recorded with a photo, and the proof that its files are as they were. */
export const DetailsSheet = ({ jobId, photo, onClose }: Props) => {
  const { dateOrder, lengthUnit } = useSettings();
  const [wantsCopy, setWantsCopy] = useState(false);
  const check = useAction(checkPhoto);
  const stamping = useAction(finishStamps, {
    onSuccess: job => {
      if (!findPhoto(job, photo.id)?.stamp) {
        toast('error', 'There is no handover copy: the original is missing or damaged.');
      }
    },
  });
  const { fix, bearingDeg, stamp } = photo;

  const openCopy = () => {
    setWantsCopy(true);
    if (!stamp) stamping.mutate(jobId);
  };

  if (wantsCopy && stamp) {
    return <HandoverSheet jobId={jobId} stamp={stamp} onClose={() => setWantsCopy(false)} />;
  }
  return (
    <Sheet
      title="Photo details"
      onClose={onClose}
      footer={
        <>
          <View aria-live="polite" collapsable={false}>
            {check.data && <Verdict {...check.data} />}
          </View>
          <SideBySide>
            <Button
              title="Handover copy"
              variant="outline"
              size="md"
              busy={stamping.isPending}
              onPress={openCopy}
            />
            <Button
              title="Check hash"
              size="md"
              busy={check.isPending}
              onPress={() => check.mutate({ jobId, photo })}
            />
          </SideBySide>
        </>
      }>
      <Fact
        icon="clock-outline"
        name="Taken"
        value={formatMoment(photo.takenAt, dateOrder)}
        remark="By the device’s clock"
      />
      <Fact
        icon="crosshairs-gps"
        name="Location"
        value={photo.awaitingFix ? 'Waiting for GPS' : formatFix(fix, lengthUnit)}
        remark={
          fix &&
          dotted(
            `Located ${formatMoment(fix.at, dateOrder)}`,
            fix.mocked && 'Simulated: an app supplied it, not the GPS'
          )
        }
        doubtful={!fix || fix.mocked}
      />
      <Fact
        icon="compass-outline"
        name="Bearing"
        value={
          bearingDeg === null
            ? 'No compass reading'
            : `${formatBearing(bearingDeg)} from magnetic north`
        }
        doubtful={bearingDeg === null}
      />
      <Fact
        icon="fingerprint"
        name="SHA-256 of the original"
        value={photo.sha256}
        remark={dotted(`${photo.width} × ${photo.height} pixels`, formatBytes(photo.bytes))}
      />
    </Sheet>
  );
};
