import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { FollowList, MemberProfile, PublicMember } from '@pleat/core/api/members';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import { limits } from '@pleat/core/limits';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { ApiError, invalid } from '../http/errors.ts';
import { profiles } from '../profile/tables.ts';
import { takePairTurn } from './blocks.ts';
import { memberSeenBy, publicMember } from './members.ts';
import { follows, publications } from './tables.ts';
import { lookVisibleTo, memberVisibleTo } from './visibility.ts';

const sides = {
  followers: { own: follows.followeeId, other: follows.followerId },
  following: { own: follows.followerId, other: follows.followeeId },
};

const inList = (viewerId: string, id: string, list: FollowList): SQL | undefined =>
  and(eq(sides[list].own, id), memberVisibleTo(viewerId, sides[list].other));

const between = (followerId: string, followeeId: string): SQL | undefined =>
  and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));

export const follow = (db: Db, followerId: string, followeeId: string): Promise<void> =>
  db.transaction(async (tx) => {
    if (followerId === followeeId) throw invalid('id', 'You cannot follow yourself.');
    await takePairTurn(tx, followerId, followeeId);
    await memberSeenBy(tx, followerId, followeeId);
    await tx.insert(follows).values({ followerId, followeeId }).onConflictDoNothing();

    const limit = limits.following;
    if ((await tx.$count(follows, eq(follows.followerId, followerId))) > limit) {
      throw new ApiError(422, 'limit_reached', `You can follow ${limit.toLocaleString('en')} members.`, { limit });
    }
  });

export const unfollow = async (db: Db, followerId: string, followeeId: string): Promise<void> => {
  await db.delete(follows).where(between(followerId, followeeId));
};

export const listFollows = async (
  db: Db,
  viewerId: string,
  { id, list }: { id: string; list: FollowList },
  query: PageQuery,
): Promise<Page<PublicMember>> => {
  await memberSeenBy(db, viewerId, id);
  const { other } = sides[list];
  const rows = await db
    .select({ ...publicMember, at: follows.createdAt })
    .from(follows)
    .innerJoin(profiles, eq(profiles.id, other))
    .where(and(inList(viewerId, id, list), pastCursor(follows.createdAt, other, query)))
    .orderBy(desc(follows.createdAt), desc(other))
    .limit(query.limit + 1);
  return toPage(rows, query);
};

/** Each figure counts what the viewer would find in its list. */
export const readMemberProfile = async (db: Db, viewerId: string, id: string): Promise<MemberProfile> => ({
  ...(await memberSeenBy(db, viewerId, id)),
  looks: await db.$count(publications, and(eq(publications.ownerId, id), lookVisibleTo(viewerId))),
  followers: await db.$count(follows, inList(viewerId, id, 'followers')),
  following: await db.$count(follows, inList(viewerId, id, 'following')),
  followed: (await db.$count(follows, between(viewerId, id))) > 0,
});
