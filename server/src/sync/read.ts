import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { isLive } from '@pleat/core/sync/merge';
import type { RecordOf, SyncedType } from '@pleat/core/sync/registry';
import type { Queries } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import { storage } from './storage.ts';
import { syncStates } from './tables.ts';

/** The member's records that meet a condition, tombstones included. */
export const recordsWhere = async <T extends SyncedType>(
  db: Queries,
  type: T,
  ownerId: string,
  condition: SQL | undefined,
): Promise<RecordOf<T>[]> => {
  const { table, record } = storage[type];
  const rows = await db
    .select(record)
    .from(table)
    .where(and(eq(table.ownerId, ownerId), condition));
  return rows as RecordOf<T>[];
};

export const allRecords = <T extends SyncedType>(db: Queries, type: T, ownerId: string): Promise<RecordOf<T>[]> =>
  recordsWhere(db, type, ownerId, isNull(storage[type].table.deletedAt));

const byIds = memoize((type: SyncedType) => {
  const { table, record } = storage[type];
  return prepared((db, ids: Slot<string[]>) =>
    db.select({ ownerId: table.ownerId, record }).from(table).where(isAnyOf(table.id, ids)),
  );
});

/** Whoever owns them, tombstones included. */
export const heldRecords = <T extends SyncedType>(
  db: Queries,
  type: T,
  ids: string[],
): Promise<{ ownerId: string; record: RecordOf<T> }[]> => byIds(type)(db, ids);

/** Those of the records that are the member's, tombstones included. */
export const recordsWithIds = async <T extends SyncedType>(
  db: Queries,
  type: T,
  ownerId: string,
  ids: string[],
): Promise<RecordOf<T>[]> =>
  (await heldRecords(db, type, ids)).filter((held) => held.ownerId === ownerId).map(({ record }) => record);

/** Finds nothing for a deleted record, or for someone else's. */
export const findRecord = async <T extends SyncedType>(
  db: Queries,
  type: T,
  ownerId: string,
  id: string,
): Promise<RecordOf<T> | undefined> => (await recordsWithIds(db, type, ownerId, [id])).find(isLive);

export const listRecords = async <T extends SyncedType>(
  db: Queries,
  type: T,
  ownerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
  condition?: SQL,
): Promise<{ items: RecordOf<T>[]; nextCursor: string | null }> => {
  const { table, record } = storage[type];
  const rows = await db
    .select(record)
    .from(table)
    .where(
      and(eq(table.ownerId, ownerId), isNull(table.deletedAt), condition, cursor ? gt(table.id, cursor) : undefined),
    )
    .orderBy(table.id)
    .limit(limit + 1);
  const items = rows.slice(0, limit) as RecordOf<T>[];
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
};

const versionOf = prepared((db, ownerId: Slot) =>
  db.select({ version: syncStates.version }).from(syncStates).where(eq(syncStates.ownerId, ownerId)),
);

/** Rises whenever any of the member's records changes. */
export const currentVersion = async (db: Queries, ownerId: string): Promise<number> =>
  (await versionOf(db, ownerId))[0]?.version ?? 0;
