import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { MediaPurpose } from '@pleat/core/api/media';
import { userId } from '../auth/tables.ts';
import { createdAt, moment } from '../db/columns.ts';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ownerId: userId(),
    purpose: text().$type<MediaPurpose>().notNull().default('general'),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: createdAt(),
    /** When the sweep first found that nothing points at it. */
    unusedSince: moment(),
  },
  (table) => [index().on(table.ownerId)],
);
export type MediaRow = typeof media.$inferSelect;
