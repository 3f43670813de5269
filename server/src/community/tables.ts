import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { type StyleTag, styleTags, type WearPreference } from '@pleat/core/vocabulary/terms';
import { userId } from '../auth/tables.ts';
import type { FrozenPiece } from '../outfits/frozenCover.ts';
import { outfits } from '../outfits/tables.ts';
import { stamp } from '../sync/columns.ts';

const now = sql`now()`;

/** One row for each public outfit: what was frozen of it, and what the feed sorts and filters by. */
export const publications = pgTable(
  'publications',
  {
    outfitId: uuid()
      .primaryKey()
      .references(() => outfits.id, { onDelete: 'cascade' }),
    ownerId: userId(),
    coverUrl: text().notNull(),
    pieces: jsonb().$type<FrozenPiece[]>().notNull(),
    styleTags: text().array().$type<StyleTag[]>().notNull(),
    wearPreference: text().$type<WearPreference>().notNull(),
    publishedAt: stamp().notNull(),
  },
  (table) => [
    index().on(table.coverUrl),
    // It carries the filters, so that an author's looks are sifted without reading their scattered rows.
    index('publications_by_author_index').on(
      table.ownerId,
      table.publishedAt,
      table.outfitId,
      table.wearPreference,
      table.styleTags,
    ),
    index().on(table.wearPreference, table.publishedAt, table.outfitId),
    // With an index of its own, a page of a rare style costs no more than a page of a common one.
    ...styleTags.map((style) =>
      index(`publications_${style}_index`)
        .on(table.wearPreference, table.publishedAt, table.outfitId)
        .where(sql.raw(`'${style}' = any(style_tags)`)),
    ),
  ],
);

export const savedLooks = pgTable(
  'saved_looks',
  {
    userId: userId(),
    outfitId: uuid()
      .notNull()
      .references(() => outfits.id, { onDelete: 'cascade' }),
    savedAt: stamp().notNull().default(now),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.outfitId] }),
    index().on(table.userId, table.savedAt, table.outfitId),
    index().on(table.outfitId),
  ],
);

export const follows = pgTable(
  'follows',
  { followerId: userId(), followeeId: userId(), createdAt: stamp().notNull().default(now) },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followerId, table.createdAt, table.followeeId),
    index().on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: userId(), blockedId: userId(), createdAt: stamp().notNull().default(now) },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
