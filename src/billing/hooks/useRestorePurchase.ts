import { toast } from '@/components';
import { useAction } from '@/hooks';
import { restorePurchase } from '../actions/plan.action';
import { PLAN_NAMES } from '../constants/plans';

export const useRestorePurchase = () =>
  useAction(restorePurchase, {
    onSuccess: ({ plan }) =>
      plan === 'none'
        ? toast('warning', 'The store has no active purchase for this account.')
        : toast('success', `${PLAN_NAMES[plan]} plan restored.`),
  });
