import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { announceChange } from './membership.ts';
import { conversationMembers, type MessageRow, messages } from './tables.ts';

/** The message, if it is in one of the member's conversations and not hidden. */
export const messageSeenBy = async (db: Queries, userId: string, id: string): Promise<MessageRow | undefined> => {
  const [message] = await db
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(conversationMembers, eq(conversationMembers.conversationId, messages.conversationId))
    .where(and(eq(messages.id, id), eq(conversationMembers.userId, userId), isNull(messages.hiddenAt)));
  return message;
};

/** Takes the text and images from everyone, on open screens too. The message keeps its place in the thread. */
export const hideMessage = async (db: Queries, id: string, hiddenAt: Date | null = new Date()): Promise<void> => {
  const [message] = await db.update(messages).set({ hiddenAt }).where(eq(messages.id, id)).returning();
  if (message) await announceChange(db, message.conversationId);
};
