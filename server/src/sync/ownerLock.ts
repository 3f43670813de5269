import { sql } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { syncStates } from './tables.ts';

/** The right to change one member's records. Every row changed under it takes its `version`. */
export type OwnerLock = typeof syncStates.$inferSelect & { tx: Tx };

const takeVersion = prepared((db, ownerId: Slot) =>
  db
    .insert(syncStates)
    .values({ ownerId, version: 1 })
    .onConflictDoUpdate({ target: syncStates.ownerId, set: { version: sql`${syncStates.version} + 1` } })
    .returning(),
);

/**
 * Takes the member's next version and holds their row until the transaction ends. Versions therefore commit in order,
 * which a timestamp or a sequence would not promise, and a pull can never pass over a slow write.
 */
export const lockOwner = async (tx: Tx, ownerId: string): Promise<OwnerLock> => {
  const [state] = await takeVersion(tx, ownerId);
  if (!state) throw new Error('An upsert returned no row');
  return { ...state, tx };
};
