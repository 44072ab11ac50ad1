import { createStore, type StoreApi } from 'zustand/vanilla';

declare global {
  interface Window {
    mirroredStores?: Record<string, unknown>;
  }
}

const otherWindow = (): Window | undefined => (parent === window ? frames[0] : parent);

/** A store that the panel's page and the app's iframe both hold, and keep equal without delay. */
export const createMirroredStore = <State>(name: string, initial: () => State) => {
  const twin = () => otherWindow()?.mirroredStores?.[name] as StoreApi<State> | undefined;
  const store = createStore<State>(() => twin()?.getState() ?? initial());
  // The echo ends at once, because zustand ignores the very object that it already holds.
  store.subscribe(() => twin()?.setState(store.getState(), true));
  window.mirroredStores = { ...window.mirroredStores, [name]: store };
  return store;
};
