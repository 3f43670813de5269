import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AiKindName, AiProgress, AiSession } from '@pleat/core/api/ai';
import type { ErrorReply } from '@pleat/core/api/errors';
import { userId } from '../auth/tables.ts';
import { createdAt, moment } from '../db/columns.ts';
import type { AiQueue } from './kind.ts';

export const aiSessions = pgTable(
  'ai_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: userId(),
    kind: text().$type<AiKindName>().notNull(),
    queue: text().$type<AiQueue>().notNull(),
    status: text().$type<AiSession['status']>().notNull().default('pending'),
    /** A worker may write only to the attempt that it was given. */
    attempt: integer().notNull().default(1),
    input: json().notNull(),
    output: json(),
    progress: json().$type<AiProgress>(),
    error: json().$type<ErrorReply>(),
    deadline: moment().notNull(),
    /** The end of the member's day whose limit this counts against. */
    countsUntil: moment().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.ownerId, table.kind, table.createdAt, table.id),
    index().on(table.ownerId, table.countsUntil),
    index('ai_sessions_pending_index')
      .on(table.ownerId)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type AiSessionRow = typeof aiSessions.$inferSelect;
