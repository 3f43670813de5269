import { and, eq, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { signal } from './signals.ts';
import { conversationMembers, messages } from './tables.ts';

export const isMember = (conversationId: string, userId: string): SQL | undefined =>
  and(eq(conversationMembers.conversationId, conversationId), eq(conversationMembers.userId, userId));

/** Has the members' phones read the conversation again. */
export const announceChange = async (db: Queries, conversationId: string): Promise<void> => {
  const members = await db
    .select({ id: conversationMembers.userId })
    .from(conversationMembers)
    .where(eq(conversationMembers.conversationId, conversationId));
  await signal(db, { type: 'conversation.changed', conversationId, to: members.map(({ id }) => id) });
};

/** Open threads that show the look then lose its card, or get its new one. */
export const announceLookChange = async (db: Queries, outfitId: string): Promise<void> => {
  const showing = await db
    .selectDistinct({ id: messages.conversationId })
    .from(messages)
    .where(eq(messages.outfitId, outfitId));
  for (const { id } of showing) await announceChange(db, id);
};

export const addToConversation = async (db: Queries, conversationId: string, userId: string): Promise<void> => {
  const added = await db
    .insert(conversationMembers)
    .values({ conversationId, userId })
    .onConflictDoNothing()
    .returning();
  if (added.length > 0) await announceChange(db, conversationId);
};

/** History, images and live events all end with the commit, since each is checked against the members' table. */
export const removeFromConversation = async (db: Queries, conversationId: string, userId: string): Promise<void> => {
  await db.delete(conversationMembers).where(isMember(conversationId, userId));
  await signal(db, { type: 'conversation.changed', conversationId, to: [userId] });
  await announceChange(db, conversationId);
};
