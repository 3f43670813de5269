import { sql } from 'drizzle-orm';
import { index, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { TryOn } from '@pleat/core/api/tryOn';
import { userId } from '../auth/tables.ts';
import { media } from '../media/tables.ts';
import { outfits } from '../outfits/tables.ts';
import { stamp } from '../sync/columns.ts';
import type { Body } from './preview/body.ts';

/** A result has its image's id, and goes when the image does. */
export const tryOns = pgTable(
  'try_ons',
  {
    id: uuid()
      .primaryKey()
      .references(() => media.id, { onDelete: 'cascade' }),
    ownerId: userId(),
    photoId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    source: text().$type<TryOn['source']>().notNull(),
    input: jsonb().$type<TryOn['input']>().notNull(),
    quality: text().$type<TryOn['quality']>().notNull(),
    leftOut: jsonb().$type<TryOn['leftOut']>().notNull(),
    savedToOutfitId: uuid().references(() => outfits.id, { onDelete: 'set null' }),
    at: stamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    index().on(table.ownerId, table.at, table.id),
    index().on(table.photoId),
    index().on(table.savedToOutfitId),
  ],
);

/** Finding the body is a preview's slow step, so it is done once for each photo. */
export const tryOnBodies = pgTable(
  'try_on_bodies',
  {
    photoId: uuid()
      .primaryKey()
      .references(() => media.id, { onDelete: 'cascade' }),
    ownerId: userId(),
    body: json().$type<Body>().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
