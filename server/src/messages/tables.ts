import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ConversationKind } from '@pleat/core/api/messages';
import { userId, users } from '../auth/tables.ts';
import { createdAt, moment } from '../db/columns.ts';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<ConversationKind>().notNull(),
    /** The trip's owner, or the lower of a direct conversation's two ids. */
    firstId: userId(),
    secondId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    tripId: uuid(),
    /** The trip's name. A direct conversation goes by the other member's. */
    title: text(),
    /** Raised under the row's lock, so messages commit in the order of their numbers. */
    lastSeq: integer().notNull().default(0),
    activeAt: createdAt(),
  },
  (table) => [
    uniqueIndex().on(table.firstId, table.secondId),
    index().on(table.secondId),
    uniqueIndex().on(table.tripId),
  ],
);

/** The one thing that gives access to a conversation, its live events and its images. */
export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    userId: userId(),
    readSeq: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: userId(),
    /** Made on the phone, so that a message sent again is stored once. */
    clientId: uuid().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    outfitId: uuid(),
    /** A private look's name and cover, frozen for this conversation. A public one is read from its publication. */
    outfitName: text(),
    coverUrl: text(),
    createdAt: createdAt(),
    hiddenAt: moment(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
    index().on(table.imageUrl).where(isNotNull(table.imageUrl)),
    index().on(table.coverUrl).where(isNotNull(table.coverUrl)),
    index().on(table.outfitId).where(isNotNull(table.outfitId)),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
