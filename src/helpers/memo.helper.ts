/** Shares one run of `load` for each key. A run that fails is forgotten, so it can be retried. */
export const oncePerKey = <Key, Value>(load: (key: Key) => Promise<Value>) => {
  const runs = new Map<Key, Promise<Value>>();
  const get = (key: Key): Promise<Value> => {
    const run =
      runs.get(key) ??
      load(key).catch((error: unknown) => {
        runs.delete(key);
        throw error;
      });
    runs.set(key, run);
    return run;
  };
  return Object.assign(get, { runs });
};
