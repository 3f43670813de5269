import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type { PublicMember } from '@pleat/core/api/members';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import type { Db, Tx } from '../db/database.ts';
import { publish } from '../db/events.ts';
import { takeTurn } from '../db/locks.ts';
import { invalid, notFound } from '../http/errors.ts';
import { profiles } from '../profile/tables.ts';
import { partWays } from '../trips/partWays.ts';
import { publicMember } from './members.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { blocks, follows } from './tables.ts';

/** The live event that follows a block or its end. */
export const blockTopic = 'block';
export type BlockEvent = { blockerId: string; blockedId: string; blocked: boolean };

/** Whatever a block forbids takes this turn before it checks, so that it can't slip past a block being made. */
export const takePairTurn = (tx: Tx, one: string, other: string): Promise<void> =>
  takeTurn(tx, 'pair', [one, other].sort().join());

export const applyBlock = async (tx: Tx, blockerId: string, blockedId: string): Promise<void> => {
  const pair = [blockerId, blockedId];
  await takePairTurn(tx, blockerId, blockedId);
  await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  await tx.delete(follows).where(and(inArray(follows.followerId, pair), inArray(follows.followeeId, pair)));
  await partWays(tx, pair);
  await publish(tx, blockTopic, { blockerId, blockedId, blocked: true } satisfies BlockEvent);
};

export const block = (db: Db, blockerId: string, blockedId: string): Promise<void> =>
  db.transaction(async (tx) => {
    if (blockerId === blockedId) throw invalid('id', 'You cannot block yourself.');
    if ((await tx.$count(profiles, eq(profiles.id, blockedId))) === 0) throw notFound();
    await applyBlock(tx, blockerId, blockedId);
  });

export const unblock = (db: Db, blockerId: string, blockedId: string): Promise<void> =>
  db.transaction(async (tx) => {
    const { rowCount } = await tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    if (rowCount) await publish(tx, blockTopic, { blockerId, blockedId, blocked: false } satisfies BlockEvent);
  });

/** Names alone, since no picture is served across a block. */
export const listBlocked = async (db: Db, blockerId: string, query: PageQuery): Promise<Page<PublicMember>> => {
  const rows = await db
    .select({ ...publicMember, avatarUrl: sql<null>`null`, at: blocks.createdAt })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), pastCursor(blocks.createdAt, blocks.blockedId, query)))
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(query.limit + 1);
  return toPage(rows, query);
};
