import { createStore } from 'zustand/vanilla';
import { createAppStore, type AppStoreState } from '../../dev/stand-ins/app-store';

/**
 * An app store that a test steers with `set({ plan, store, expiresAt })`. A slow store answers,
 * and a pending purchase goes through, once the test sets `store` again: nothing waits on a timer.
 */
export const createBilling = (now: () => Date | number = Date.now) => {
  const state = createStore<AppStoreState>(() => ({ plan: 'none', store: 'ok' }));
  let visits = 0;

  const untilNoLongerSlow = () =>
    new Promise<void>(resolve => {
      const stop = state.subscribe(({ store }) => {
        if (store === 'slow') return;
        stop();
        resolve();
      });
    });

  return {
    ...createAppStore({
      state,
      now,
      linger: untilNoLongerSlow,
      manageSubscription: async () => void visits++,
    }),
    set: (change: Partial<AppStoreState>) => state.setState(change),
    /** How often the store's subscription page was opened. */
    subscriptionPageVisits: () => visits,
  };
};
