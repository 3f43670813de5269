import { boolean, doublePrecision, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type { Outfit } from '@pleat/core/records/outfit';
import { pieces } from '../closet/tables.ts';
import { stamp, syncedColumns, syncedIndexes } from '../sync/columns.ts';

export const outfits = pgTable(
  'outfits',
  {
    ...syncedColumns,
    name: text().notNull(),
    occasion: text().$type<Outfit['occasion']>(),
    visibility: text().$type<Outfit['visibility']>().notNull(),
    source: text().$type<Outfit['source']>().notNull(),
    coverUrl: text(),
    tags: text().array().notNull(),
    seasons: text().array().$type<Outfit['seasons']>().notNull(),
    styleTags: text().array().$type<Outfit['styleTags']>().notNull(),
    wearPreference: text().$type<Outfit['wearPreference']>(),
    incomplete: boolean().notNull(),
    publishedAt: stamp(),
    hiddenAt: stamp(),
  },
  syncedIndexes,
);

export const outfitItems = pgTable(
  'outfit_items',
  {
    outfitId: uuid()
      .notNull()
      .references(() => outfits.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    pieceId: uuid()
      .notNull()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    scale: doublePrecision().notNull(),
    rotation: doublePrecision().notNull(),
    z: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.outfitId, table.position] }), index().on(table.pieceId)],
);
