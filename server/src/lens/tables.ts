import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userId } from '../auth/tables.ts';
import { createdAt } from '../db/columns.ts';
import { media } from '../media/tables.ts';

/** An item awaits review until its row is deleted or a piece takes its id or its image. */
export const lensProposals = pgTable(
  'lens_proposals',
  {
    id: uuid().primaryKey(),
    ownerId: userId(),
    /** The session and the photo's place in it, by which a retry replaces what an interrupted attempt left. */
    origin: text().notNull(),
    name: text().notNull(),
    photoUrl: text().notNull(),
    imageUrl: text().notNull(),
    cutoutUrl: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.ownerId, table.origin)],
);

/** What the garment in an image looks like. Empty when the image shows none. */
export const lensSignatures = pgTable('lens_signatures', {
  mediaId: uuid()
    .primaryKey()
    .references(() => media.id, { onDelete: 'cascade' }),
  imageUrl: text().notNull().unique(),
  signature: text().notNull(),
});
