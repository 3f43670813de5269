import { boolean, date, index, integer, jsonb, numeric, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import type { Piece } from '@pleat/core/records/piece';
import { syncedColumns, syncedIndexes } from '../sync/columns.ts';

export const pieces = pgTable(
  'pieces',
  {
    ...syncedColumns,
    name: text().notNull(),
    category: text().$type<Piece['category']>().notNull(),
    subcategory: text(),
    colors: text().array().$type<Piece['colors']>().notNull(),
    seasons: text().array().$type<Piece['seasons']>().notNull(),
    occasions: text().array().$type<Piece['occasions']>().notNull(),
    tags: text().array().notNull(),
    pattern: text().$type<Piece['pattern']>(),
    material: text().$type<Piece['material']>(),
    warmth: smallint(),
    formality: smallint(),
    layer: text().$type<Piece['layer']>(),
    openToe: boolean(),
    brand: text(),
    size: text(),
    /** Without a fixed scale, PostgreSQL keeps the digits that were sent. */
    price: numeric(),
    currency: text().notNull(),
    purchaseMonth: text(),
    notes: text().notNull(),
    imageUrl: text().notNull(),
    cutoutUrl: text(),
    showCutout: boolean().notNull(),
    fromPerson: boolean().notNull(),
    laundry: text().$type<Piece['laundry']>().notNull(),
    laundrySet: jsonb().$type<Piece['laundrySet']>(),
    wearsPerWash: smallint().notNull(),
    favorite: boolean().notNull(),
    archived: boolean().notNull(),
    wearCount: integer().notNull(),
    lastWornOn: date(),
  },
  (table) => [...syncedIndexes(table), index().on(table.imageUrl)],
);
