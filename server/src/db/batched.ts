import { setImmediate } from 'node:timers/promises';
import { memoize } from 'es-toolkit';
import type { Db } from './database.ts';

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

/** The same, for a look-up that is declared before there is a database. */
export const batchedOn = <Value>(
  load: (db: Db, keys: string[]) => Promise<Map<string, Value>>,
): ((db: Db, key: string) => Promise<Value | undefined>) => {
  const on = memoize((db: Db) => batched((keys) => load(db, keys)));
  return (db, key) => on(db)(key);
};
