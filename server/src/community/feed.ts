import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { FeedQuery, PublicLook } from '@pleat/core/api/explore';
import { type Page, type PageQuery, pageSizes } from '@pleat/core/api/pages';
import { wearPreferences } from '@pleat/core/vocabulary/terms';
import type { Db } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { looksWhere } from './looks.ts';
import { memberSeenBy } from './members.ts';
import { follows, publications } from './tables.ts';
import { lookVisibleTo } from './visibility.ts';

// A page is merged from lanes: one for each wear preference, or for each author. Every lane is a short walk down an
// index that is already in order, so a page costs the same however many looks there are.

type Wanted = PageQuery & Pick<FeedQuery, 'style' | 'wear'>;
type Feed = FeedQuery['feed'] | 'author';
/** What the SQL of a page depends on. */
type Shape = { feed: Feed; rows: number; byWear: boolean; byStyle: boolean; continues: boolean };
type Optional = Slot<string | undefined>;

const { outfitId, ownerId, publishedAt, styleTags, wearPreference } = publications;

const newest = (rows: number): SQL => sql.raw(`order by published_at desc, outfit_id desc limit ${rows}`);

const lanesOf = ({ feed, rows, byWear }: Shape, wanted: SQL | undefined, memberId: SQLWrapper): SQL => {
  const lane = (own?: SQL, length = rows): SQL =>
    sql`(select ${outfitId}, ${publishedAt} from ${publications} where ${and(own, wanted)} ${newest(length)})`;
  if (feed === 'author') return lane(eq(ownerId, memberId));
  if (feed === 'latest') {
    const lanes = wearPreferences.map((wear) => lane(eq(wearPreference, wear)));
    return byWear ? lane() : sql.join(lanes, sql` union all `);
  }
  // A page has no more authors than looks, so only those with the newest next looks are read further.
  const followed = eq(ownerId, follows.followeeId);
  return sql`
    select looks.* from (
      select ${follows.followeeId} from ${follows}, lateral ${lane(followed, 1)} next_look
      where ${follows.followerId} = ${memberId} ${newest(rows)}
    ) ${follows}, lateral ${lane(followed)} looks`;
};

const pageQueryOf = memoize(
  (shape: Shape) =>
    prepared((db, viewerId: Slot, memberId: Slot, wear: Optional, style: Optional, at: Optional, id: Optional) => {
      const wanted = and(
        eq(wearPreference, wear).if(shape.byWear),
        sql`${style} = any(${styleTags})`.if(shape.byStyle),
        pastCursor(publishedAt, outfitId, { cursor: [at, id] })?.if(shape.continues),
        lookVisibleTo(viewerId),
      );
      const ids = sql`select outfit_id from (${lanesOf(shape, wanted, memberId)}) lanes ${newest(shape.rows)}`;
      return looksWhere(db, viewerId, sql`${outfitId} = any(array(${ids}))`);
    }),
  { getCacheKey: (shape) => JSON.stringify(shape) },
);

/** `memberId` is the author, or the follower. */
const readPage = async (
  db: Db,
  viewerId: string,
  memberId: string,
  query: Wanted & { feed: Feed },
): Promise<Page<PublicLook>> => {
  const { feed, wear, style, cursor, limit } = query;
  const rows = 1 + (limit > pageSizes.usual ? pageSizes.most : pageSizes.usual);
  const read = pageQueryOf({ feed, rows, byWear: !!wear, byStyle: !!style, continues: !!cursor });
  const looks = await read(db, viewerId, memberId, wear, style, cursor?.[0], cursor?.[1]);
  return toPage(
    looks.map((look) => ({ ...look, at: look.publishedAt })),
    query,
  );
};

export const readFeed = (db: Db, viewerId: string, query: FeedQuery): Promise<Page<PublicLook>> =>
  readPage(db, viewerId, viewerId, query);

export const looksBy = async (db: Db, viewerId: string, id: string, query: PageQuery): Promise<Page<PublicLook>> => {
  await memberSeenBy(db, viewerId, id);
  return readPage(db, viewerId, id, { ...query, feed: 'author' });
};
