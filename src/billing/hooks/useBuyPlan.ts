import { toast } from '@/components';
import { useAction } from '@/hooks';
import { buyPlan } from '../actions/plan.action';
import { PLAN_NAMES } from '../constants/plans';

/** Each toast also replaces that of an earlier, declined attempt. */
export const useBuyPlan = () =>
  useAction(buyPlan, {
    onSuccess: (status, plan) => {
      if (status === 'purchased') toast('success', `${PLAN_NAMES[plan]} plan started.`);
      if (status === 'pending') toast('success', 'The store has your request.');
    },
  });
