import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { PushAddress } from '@pleat/core/api/push';
import { sessions, userId } from '../auth/tables.ts';

/** A phone that takes notifications. It belongs to a session, so signing out removes it. */
export const devices = pgTable(
  'devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: userId(),
    platform: text().$type<PushAddress['platform']>().notNull(),
    token: text().notNull().unique('devices_token_unique'),
    remindedOn: date(),
  },
  (table) => [index().on(table.userId)],
);
