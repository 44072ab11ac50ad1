import { Banner } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import { useWorkspace } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Entitlement } from '@/storage';
import { PLAN_NAMES } from '../../../constants/plans';
import { isStale } from '../../../helpers/entitlement.helper';

export const CurrentPlan = ({ entitlement }: { entitlement: Entitlement }) => {
  const { dateOrder } = useSettings();
  const { plan, expiresAt, lastCheckedAt } = entitlement;
  const stale = isStale(entitlement, useWorkspace().services.clock.now());
  const paidThrough = expiresAt ? `Paid through ${formatDate(expiresAt, dateOrder)}` : 'Active';
  return (
    <Banner
      tone="success"
      icon="check-decagram"
      title={`Your plan: ${PLAN_NAMES[plan]}`}
      message={dotted(
        plan === 'lifetime' ? 'Yours for good' : paidThrough,
        stale &&
          lastCheckedAt &&
          `last confirmed by the store ${formatDate(lastCheckedAt, dateOrder)}`
      )}
    />
  );
};
