import { Banner } from '@/components';
import { formatDateTime } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import type { Job } from '@/storage';
import { describeFix } from '../../../helpers/band.helper';

/** Why nothing can be edited: when and where the job was locked. */
export const LockBanner = ({ job: { lockedAt, absence, waiver } }: { job: Job }) => {
  const { dateOrder, lengthUnit } = useSettings();
  if (!lockedAt) return null;
  const time = formatDateTime(absence?.at ?? waiver?.signedAt ?? lockedAt, dateOrder);
  return (
    <Banner
      tone={absence ? 'warning' : 'success'}
      icon="lock"
      title={`${absence ? 'Customer absent' : 'Signed'} ${time}`}
      message={describeFix((absence ?? waiver)?.fix ?? null, lengthUnit)}
    />
  );
};
