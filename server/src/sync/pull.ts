import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { memoize, sum } from 'es-toolkit';
import type { Pull } from '@pleat/core/api/sync';
import { type Change, type SyncedType, syncedTypes } from '@pleat/core/sync/registry';
import type { Db, Queries } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { currentVersion } from './read.ts';
import { storage } from './storage.ts';
import { syncStates } from './tables.ts';

type PullQuery = { since: number; limit: number };

/** The owner's version, and for each type the versions of its first records after `since`. */
const waiting = prepared((db, ownerId: Slot, since: Slot<number>, limit: Slot<number>) => {
  const versionsOf = syncedTypes.map(
    (type) => sql`array(select version from ${storage[type].table}
      where owner_id = ${ownerId} and version > (select ${since}::bigint) order by version limit (select ${limit}::int))`,
  );
  const versions = sql<number[][]>`json_build_array(${sql.join(versionsOf, sql`, `)})`;
  return db.select({ latest: syncStates.version, versions }).from(syncStates).where(eq(syncStates.ownerId, ownerId));
});

const changedRecords = memoize((type: SyncedType) => {
  const { table, record } = storage[type];
  return prepared((db, ownerId: Slot, since: Slot<number>, until: Slot<number>) =>
    db
      .select(record)
      .from(table)
      .where(and(eq(table.ownerId, ownerId), gt(table.version, since), lte(table.version, until))),
  );
});

type Page = Omit<Pull, 'serverTime'>;

/** Also tells whether the page is whole, which it is unless a record was changed again while it was being read. */
const readPage = async (db: Queries, ownerId: string, { since, limit }: PullQuery): Promise<[Page, boolean]> => {
  const { latest, versions } = (await waiting(db, ownerId, since, limit))[0] ?? { latest: 0, versions: [] };
  // A phone is ahead only after the database was restored from a backup. It would then miss changes, so it starts over.
  if (since > latest) return readPage(db, ownerId, { since: 0, limit });
  // A page ends with the change that fills it. What one write changed is never split.
  const version = versions.flat().sort((a, b) => a - b)[limit - 1] ?? latest;
  const counts = versions.map((ofType) => ofType.filter((changed) => changed <= version).length);

  const items: Change[] = [];
  for (const type of syncedTypes.filter((_type, at) => counts[at])) {
    const records = await changedRecords(type)(db, ownerId, since, version);
    for (const record of records) items.push({ type, record } as Change);
  }
  return [{ items, version, hasMore: version < latest }, items.length === sum(counts) && items.length < limit];
};

/** `latest` is the owner's version, where the caller has just read it. */
export const pull = async (db: Db, ownerId: string, query: PullQuery, latest?: number): Promise<Pull> => {
  const stamped = (page: Page): Pull => ({ ...page, serverTime: new Date().toISOString() });
  const behind = (latest ?? (await currentVersion(db, ownerId))) - query.since;
  if (behind === 0) return stamped({ items: [], version: query.since, hasMore: false });
  // Most pulls follow a write or two, and seldom need a snapshot.
  if (behind < 10) {
    const [page, isWhole] = await readPage(db, ownerId, query);
    if (isWhole) return stamped(page);
  }
  const [page] = await db.transaction((tx) => readPage(tx, ownerId, query), { isolationLevel: 'repeatable read' });
  return stamped(page);
};
