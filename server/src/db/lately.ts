import type { Db } from './database.ts';

/** Every open app asks for `/health`, so a yes from the database is believed for a second. */
export const trueLately = (check: (db: Db) => Promise<boolean>): ((db: Db) => Promise<boolean>) => {
  const trueUntil = new WeakMap<Db, number>();
  return async (db) => {
    if (performance.now() < (trueUntil.get(db) ?? 0)) return true;
    const isTrue = await check(db);
    if (isTrue) trueUntil.set(db, performance.now() + 1000);
    return isTrue;
  };
};
