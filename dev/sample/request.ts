const REQUEST_KEY = 'samples-pending';

/** Reloads first, so that no running app has the data directory open while samples are written. */
export const requestSamples = () => {
  sessionStorage.setItem(REQUEST_KEY, 'yes');
  location.reload();
};

/** `requestSamples` applies once, to any install. `?sample` applies only to a fresh install. */
export const consumeSampleRequest = (): 'always' | 'if-fresh' | null => {
  const isRequested = sessionStorage.getItem(REQUEST_KEY) !== null;
  sessionStorage.removeItem(REQUEST_KEY);
  if (isRequested) return 'always';
  return new URLSearchParams(location.search).has('sample') ? 'if-fresh' : null;
};
