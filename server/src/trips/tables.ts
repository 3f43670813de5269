import { boolean, date, doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { CompanionStatus } from '@pleat/core/api/trips';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import { userId } from '../auth/tables.ts';
import { createdAt } from '../db/columns.ts';
import { syncedColumns, syncedIndexes } from '../sync/columns.ts';

export const trips = pgTable(
  'trips',
  {
    ...syncedColumns,
    name: text().notNull(),
    destination: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  syncedIndexes,
);

const ofTrip = {
  tripId: uuid()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' }),
};

export const tripEvents = pgTable(
  'trip_events',
  {
    ...syncedColumns,
    ...ofTrip,
    date: date().notNull(),
    title: text().notNull(),
    occasion: text().$type<Occasion>().notNull(),
    outfitId: uuid(),
    approved: boolean().notNull(),
  },
  (table) => [...syncedIndexes(table), index().on(table.tripId)],
);

export const packingItems = pgTable(
  'packing_items',
  {
    ...syncedColumns,
    ...ofTrip,
    pieceId: uuid(),
    label: text().notNull(),
    manual: boolean().notNull(),
    packed: boolean().notNull(),
  },
  (table) => [...syncedIndexes(table), index().on(table.tripId)],
);

/** A trip's companions, and those invited to be. Its owner is the trip's `ownerId`. */
export const tripMembers = pgTable(
  'trip_members',
  { ...ofTrip, userId: userId(), status: text().$type<CompanionStatus>().notNull(), createdAt: createdAt() },
  (table) => [primaryKey({ columns: [table.tripId, table.userId] }), index().on(table.userId)],
);

/** What companions see of an event's look. It is drawn when one of them first asks, and again if `signature` differs. */
export const tripCovers = pgTable(
  'trip_covers',
  {
    eventId: uuid()
      .primaryKey()
      .references(() => tripEvents.id, { onDelete: 'cascade' }),
    signature: text().notNull(),
    coverUrl: text().notNull(),
  },
  (table) => [index().on(table.coverUrl)],
);
