import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ActivityType } from '@pleat/core/api/activity';
import { userId } from '../auth/tables.ts';
import { stamp } from '../sync/columns.ts';

export const activityEvents = pgTable(
  'activity_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userId(),
    type: text().$type<ActivityType>().notNull(),
    refId: uuid().notNull(),
    at: stamp().notNull(),
    name: text(),
    date: date(),
    count: integer().notNull().default(1),
  },
  (table) => [index().on(table.userId, table.at, table.id), index().on(table.refId)],
);
