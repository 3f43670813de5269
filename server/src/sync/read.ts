import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { RecordOf, SyncedType } from '@pleat/core/sync/registry';
import type { Queries } from '../db/database.ts';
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

/** Finds nothing for a deleted record, or for someone else's. */
export const findRecord = async <T extends SyncedType>(
  db: Queries,
  type: T,
  ownerId: string,
  id: string,
): Promise<RecordOf<T> | undefined> => {
  const { table } = storage[type];
  const [found] = await recordsWhere(db, type, ownerId, and(eq(table.id, id), isNull(table.deletedAt)));
  return found;
};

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

/** Rises whenever any of the member's records changes. */
export const currentVersion = async (db: Queries, ownerId: string): Promise<number> => {
  const [state] = await db
    .select({ version: syncStates.version })
    .from(syncStates)
    .where(eq(syncStates.ownerId, ownerId));
  return state?.version ?? 0;
};
