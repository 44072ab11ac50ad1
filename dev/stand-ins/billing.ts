import { controls } from '../controls';
import { createAppStore } from './app-store';

const SLOW_STORE_MS = 4000;

export const billing = createAppStore({
  state: controls,
  now: Date.now,
  linger: () => new Promise(resolve => setTimeout(resolve, SLOW_STORE_MS)),
  manageSubscription: async () => {
    const { plan } = controls.getState();
    const subscribed = plan === 'weekly' || plan === 'yearly';
    const page = 'On a phone this opens the store’s subscription page.';
    if (!subscribed) window.alert(page);
    else if (window.confirm(`${page} End the ${plan} plan now?`)) {
      controls.setState({ plan: 'none' });
    }
  },
});
