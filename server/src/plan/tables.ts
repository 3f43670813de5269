import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { PlanEntry } from '@pleat/core/records/planEntry';
import { pieces } from '../closet/tables.ts';
import { stamp, syncedColumns, syncedIndexes } from '../sync/columns.ts';

export const planEntries = pgTable(
  'plan_entries',
  {
    ...syncedColumns,
    date: date().notNull(),
    occasion: text().$type<PlanEntry['occasion']>().notNull(),
    status: text().$type<PlanEntry['status']>().notNull(),
    outfitId: uuid(),
    pieceIds: uuid().array().notNull(),
    changedToOutfitId: uuid(),
    wornPieceIds: uuid().array().notNull(),
    markedAt: stamp(),
    tripEventId: uuid(),
  },
  syncedIndexes,
);

/** One row for each piece of each marked entry. Wear counts, last-worn days and laundry derive from these. */
export const wears = pgTable(
  'wears',
  {
    planEntryId: uuid()
      .notNull()
      .references(() => planEntries.id, { onDelete: 'cascade' }),
    pieceId: uuid()
      .notNull()
      .references(() => pieces.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    markedAt: stamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.planEntryId, table.pieceId] }), index().on(table.pieceId)],
);
