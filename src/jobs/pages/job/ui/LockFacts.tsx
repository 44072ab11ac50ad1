import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Icon, Sheet, Text } from '@/components';
import { shortSeal } from '@/helpers/hash.helper';
import { formatDateTime, formatMoment } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import { useSettings } from '@/profile/ui';
import type { Job } from '@/storage';
import { describeFix } from '../../../helpers/band.helper';
import { Fact } from './Fact';

/** When, where and how the job was locked. A tap shows the whole seal. */
export const LockFacts = ({ job, lockedAt }: { job: Job; lockedAt: Moment }) => {
  const { dateOrder, lengthUnit } = useSettings();
  const [open, setOpen] = useState(false);
  const { absence, waiver, seal } = job;
  const at = absence?.at ?? waiver?.signedAt ?? lockedAt;
  const place = describeFix((absence ?? waiver)?.fix ?? null, lengthUnit);

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint="Shows the full seal."
        className="flex-row items-center gap-3 p-3 active:opacity-70"
        onPress={() => setOpen(true)}>
        <Icon name="shield-lock" size={30} tone={absence ? 'warning' : 'success'} />
        <View className="flex-1">
          <Text variant="strong">
            {absence ? 'Absent' : 'Signed'} {formatDateTime(at, dateOrder)}
          </Text>
          {absence && (
            <Text variant="caption" numberOfLines={2}>
              {absence.reason}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {place}
          </Text>
          <Text variant="caption" tone="muted">
            {seal && `Seal ${shortSeal(seal.sha256)}`}
          </Text>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Pressable>
      {open && (
        <Sheet title="Sealed record" onClose={() => setOpen(false)}>
          <Text tone="muted">
            The seal is a fingerprint of this job’s photos, pins and waiver as they stood at the
            lock. It prints on each PDF page, and a record that was changed no longer matches it.
          </Text>
          <Card className="gap-3">
            <Fact label="Customer absent" value={absence?.reason} />
            <Fact label="Signed by" value={!absence && waiver?.signerName} />
            <Fact label="Time" value={formatMoment(at, dateOrder)} />
            <Fact label="Location" value={place} />
            <Fact label="Seal (SHA-256)" value={seal?.sha256} />
          </Card>
        </Sheet>
      )}
    </>
  );
};
