import { eq } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { announceChange } from './membership.ts';
import { messages } from './tables.ts';

/** Takes the text and images from everyone, on open screens too. The message keeps its place in the thread. */
export const hideMessage = async (db: Queries, id: string, hiddenAt: Date | null = new Date()): Promise<void> => {
  const [message] = await db.update(messages).set({ hiddenAt }).where(eq(messages.id, id)).returning();
  if (message) await announceChange(db, message.conversationId);
};
