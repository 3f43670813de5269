import { eq, sql } from 'drizzle-orm';
import { isEqual, pickBy } from 'es-toolkit';
import { isLive } from '@pleat/core/sync/merge';
import { type RecordOf, registry, type SyncedType } from '@pleat/core/sync/registry';
import { prepared, type Slot } from '../db/prepared.ts';
import { ApiError, forbidden } from '../http/errors.ts';
import type { OwnerLock } from './ownerLock.ts';
import { storage } from './storage.ts';
import { syncStates } from './tables.ts';

const storeCounts = prepared((db, ownerId: Slot, counts: Slot) =>
  db
    .update(syncStates)
    .set({ counts: sql`${counts}` })
    .where(eq(syncStates.ownerId, ownerId)),
);

export const changeCount = async ({ tx, ownerId, counts }: OwnerLock, type: SyncedType, by: number): Promise<void> => {
  const { limit = Infinity } = registry[type];
  const count = (counts[type] ?? 0) + by;
  if (by > 0 && count > limit) {
    throw new ApiError(422, 'limit_reached', `An account can hold ${limit.toLocaleString('en')} ${type}s.`, { limit });
  }
  counts[type] = count;
  await storeCounts(tx, ownerId, JSON.stringify(counts));
};

/** Writes the row as it is, with no rule or hook. */
export const storeRecord = async <T extends SyncedType>(
  lock: OwnerLock,
  type: T,
  before: RecordOf<T> | undefined,
  after: RecordOf<T>,
): Promise<void> => {
  const { tx, ownerId, version } = lock;
  const { table } = storage[type];
  if (isLive(before) !== isLive(after)) await changeCount(lock, type, isLive(after) ? 1 : -1);

  if (before) {
    const held: Record<string, unknown> = before;
    const changed = pickBy<typeof held>(after, (value, field) => !isEqual(value, held[field]));
    await tx
      .update(table)
      .set({ ...changed, version })
      .where(eq(table.id, after.id));
  } else {
    const { rowCount } = await tx
      .insert(table)
      .values({ ...after, ownerId, version })
      .onConflictDoNothing();
    // Another member took this id a moment ago.
    if (rowCount === 0) throw forbidden();
  }
};
