import { and, gt, lte, sql } from 'drizzle-orm';
import type { Pull } from '@pleat/core/api/sync';
import { type Change, syncedTypes } from '@pleat/core/sync/registry';
import type { Db, Queries } from '../db/database.ts';
import { currentVersion, recordsWhere } from './read.ts';
import { storage } from './storage.ts';

type PullQuery = { since: number; limit: number };

/** The version of the change that fills a page, if so many are waiting. What one write changed is never split. */
const pageEnd = async (db: Queries, ownerId: string, { since, limit }: PullQuery): Promise<number | undefined> => {
  const versions = Object.values(storage).map(
    ({ table }) =>
      sql`(select version from ${table} where owner_id = ${ownerId} and version > ${since} order by version limit ${limit})`,
  );
  const { rows } = await db.execute<{ version: string }>(
    sql`${sql.join(versions, sql` union all `)} order by version offset ${limit - 1} limit 1`,
  );
  return rows[0] && Number(rows[0].version);
};

const readPage = async (db: Queries, ownerId: string, query: PullQuery): Promise<Omit<Pull, 'serverTime'>> => {
  const latest = await currentVersion(db, ownerId);
  // A phone is ahead only after the database was restored from a backup. It would then miss changes, so it starts over.
  const since = query.since > latest ? 0 : query.since;
  const version = (await pageEnd(db, ownerId, { ...query, since })) ?? latest;

  const items: Change[] = [];
  for (const type of syncedTypes) {
    const { table } = storage[type];
    const records = await recordsWhere(db, type, ownerId, and(gt(table.version, since), lte(table.version, version)));
    for (const record of records) items.push({ type, record } as Change);
  }
  return { items, version, hasMore: version < latest };
};

export const pull = async (db: Db, ownerId: string, query: PullQuery): Promise<Pull> => {
  const page =
    query.since === (await currentVersion(db, ownerId))
      ? { items: [], version: query.since, hasMore: false }
      : await db.transaction((tx) => readPage(tx, ownerId, query), { isolationLevel: 'repeatable read' });
  return { ...page, serverTime: new Date().toISOString() };
};
