import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { FeedQuery, PublicLook } from '@pleat/core/api/explore';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import { wearPreferences } from '@pleat/core/vocabulary/terms';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { looksWhere } from './looks.ts';
import { memberSeenBy } from './members.ts';
import { follows, publications } from './tables.ts';
import { lookVisibleTo } from './visibility.ts';

// A page is merged from lanes: one for each wear preference, or for each author. Every lane is a short walk down an
// index that is already in order, so a page costs the same however many looks there are.

type Wanted = PageQuery & Pick<FeedQuery, 'style' | 'wear'>;

const { outfitId, ownerId, publishedAt, styleTags, wearPreference } = publications;

const newestFirst = sql`order by published_at desc, outfit_id desc`;

const lane = (viewerId: string, wanted: Wanted, length: number, author?: string | typeof follows.followeeId): SQL => {
  const condition = and(
    author === undefined ? undefined : eq(ownerId, author),
    wanted.wear && eq(wearPreference, wanted.wear),
    wanted.style && sql`${wanted.style} = any(${styleTags})`,
    pastCursor(publishedAt, outfitId, wanted),
    lookVisibleTo(viewerId),
  );
  return sql`(select ${outfitId}, ${publishedAt} from ${publications} where ${condition} ${newestFirst} limit ${length})`;
};

const latestLanes = (viewerId: string, wanted: Wanted): SQL => {
  const wears = wanted.wear ? [wanted.wear] : wearPreferences;
  const lanes = wears.map((wear) => lane(viewerId, { ...wanted, wear }, wanted.limit + 1));
  return sql.join(lanes, sql` union all `);
};

/** A page has no more authors than looks, so only those with the newest next looks are read further. */
const followedLanes = (viewerId: string, wanted: Wanted): SQL => sql`
  select looks.* from (
    select ${follows.followeeId} from ${follows}, lateral ${lane(viewerId, wanted, 1, follows.followeeId)} next_look
    where ${follows.followerId} = ${viewerId} ${newestFirst} limit ${wanted.limit + 1}
  ) ${follows}, lateral ${lane(viewerId, wanted, wanted.limit + 1, follows.followeeId)} looks`;

const merge = async (db: Db, viewerId: string, query: PageQuery, lanes: SQL): Promise<Page<PublicLook>> => {
  const ids = sql`select outfit_id from (${lanes}) lanes ${newestFirst} limit ${query.limit + 1}`;
  const looks = await looksWhere(db, viewerId, sql`${outfitId} = any(array(${ids}))`);
  return toPage(
    looks.map((look) => ({ ...look, at: look.publishedAt })),
    query,
  );
};

export const readFeed = (db: Db, viewerId: string, query: FeedQuery): Promise<Page<PublicLook>> =>
  merge(db, viewerId, query, (query.feed === 'following' ? followedLanes : latestLanes)(viewerId, query));

export const looksBy = async (db: Db, viewerId: string, id: string, query: PageQuery): Promise<Page<PublicLook>> => {
  await memberSeenBy(db, viewerId, id);
  return merge(db, viewerId, query, lane(viewerId, query, query.limit + 1, id));
};
