import { bigint, index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Look } from '@pleat/core/api/stylist';
import type { ChatReply, ChatTurn } from '@pleat/core/api/stylistChat';
import { userId } from '../auth/tables.ts';
import { createdAt, moment } from '../db/columns.ts';

export const chatThreads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey(),
    ownerId: userId(),
    title: text().notNull(),
    pieceIds: uuid().array().notNull(),
    createdAt: createdAt(),
    updatedAt: moment().notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId, table.updatedAt, table.id)],
);

export const chatTurns = pgTable(
  'chat_turns',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    sessionId: uuid().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    role: text().$type<ChatTurn['role']>().notNull(),
    text: text().notNull(),
    outfitDraft: json().$type<Look>(),
    details: json().$type<Omit<ChatReply, 'text' | 'look'>>(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.threadId, table.position)],
);
