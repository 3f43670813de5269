import { setImmediate } from 'node:timers/promises';

/** Look-ups made in one turn of the event loop share a query. It starts after all of them, so none reads stale rows. */
export const batched = <Value>(
  load: (keys: string[]) => Promise<Map<string, Value>>,
): ((key: string) => Promise<Value | undefined>) => {
  const keys: string[] = [];
  let batch: Promise<Map<string, Value>> | undefined;
  return async (key) => {
    keys.push(key);
    batch ??= setImmediate().then(() => {
      batch = undefined;
      return load(keys.splice(0));
    });
    return (await batch).get(key);
  };
};
