import { addWeeks, addYears } from 'date-fns';
import { createEmitter } from '@/helpers/emitter.helper';
import { codedError } from '@/helpers/errors.helper';
import type { Billing, BillingFault, OwnedPlan, PaidPlan } from '@/interfaces';

export interface AppStoreState {
  plan: OwnedPlan['plan'];
  store: 'ok' | 'slow' | 'refuses' | 'pending' | 'cancelled' | 'unreachable';
  /** Left out, a subscription ends one term from now. */
  expiresAt?: string | null;
}

interface AppStoreOptions {
  state: {
    getState: () => AppStoreState;
    setState: (change: Pick<AppStoreState, 'plan'>) => void;
    subscribe: (listener: (state: AppStoreState, before: AppStoreState) => void) => unknown;
  };
  now: () => Date | number;
  /** What a slow store does before it answers. */
  linger: () => Promise<unknown>;
  manageSubscription: Billing['manageSubscription'];
}

const SAMPLE_PRICES = { weekly: '$4.99', yearly: '$59.99', lifetime: '$149.99' };

/** An app store that behaves as `state` says, for the dev app and the tests alike. */
export const createAppStore = (options: AppStoreOptions): Billing => {
  const { state, now, linger, manageSubscription } = options;
  const changes = createEmitter<OwnedPlan>();
  let awaitingApproval: PaidPlan | null = null;

  const owned = (): OwnedPlan => {
    const { plan, expiresAt } = state.getState();
    if (plan === 'none' || plan === 'lifetime') return { plan, expiresAt: null };
    if (expiresAt !== undefined) return { plan, expiresAt };
    return { plan, expiresAt: (plan === 'weekly' ? addWeeks : addYears)(now(), 1).toISOString() };
  };

  const reach = async () => {
    if (state.getState().store === 'slow') await linger();
    const { store } = state.getState();
    if (store === 'unreachable') {
      throw codedError<BillingFault>('unreachable', 'The store could not be reached.');
    }
    return store;
  };

  const refusal = () => codedError<BillingFault>('refused', 'The store declined the request.');

  state.subscribe(({ plan, store }, before) => {
    if (awaitingApproval && store === 'ok') {
      const approved = awaitingApproval;
      awaitingApproval = null;
      state.setState({ plan: approved });
    } else if (plan !== before.plan && store !== 'unreachable') {
      changes.emit(owned());
    }
  });

  return {
    getPlan: () => reach().then(owned),
    getPrices: () => reach().then(() => SAMPLE_PRICES),
    purchase: async plan => {
      const store = await reach();
      if (store === 'refuses') throw refusal();
      if (store === 'cancelled') return { status: 'cancelled' };
      if (store === 'pending') {
        awaitingApproval = plan;
        return { status: 'pending' };
      }
      state.setState({ plan });
      return { status: 'purchased', owned: owned() };
    },
    restore: async () => {
      if ((await reach()) === 'refuses') throw refusal();
      return owned();
    },
    onChange: changes.on,
    manageSubscription,
  };
};
