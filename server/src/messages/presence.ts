import { and, eq, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { audienceOf } from './audience.ts';
import { isMember } from './membership.ts';
import { signal } from './signals.ts';
import { conversationMembers, conversations } from './tables.ts';

/** A read mark never moves back, or past the newest message. Without `seq` it goes to the newest. */
export const markRead = async (db: Db, userId: string, conversationId: string, seq?: number): Promise<void> => {
  const { recipientIds } = await audienceOf(db, userId, conversationId);
  const readSeq = sql`least(${seq ?? null}::int, ${conversations.lastSeq})`;
  const [moved] = await db
    .update(conversationMembers)
    .set({ readSeq })
    .from(conversations)
    .where(
      and(
        eq(conversations.id, conversationId),
        isMember(conversationId, userId),
        lt(conversationMembers.readSeq, readSeq),
      ),
    )
    .returning({ seq: conversationMembers.readSeq });
  if (moved) await signal(db, { type: 'read', to: [userId, ...recipientIds], conversationId, userId, seq: moved.seq });
};

export const showTyping = async (db: Db, userId: string, conversationId: string): Promise<void> => {
  const { recipientIds } = await audienceOf(db, userId, conversationId);
  await signal(db, { type: 'typing', to: recipientIds, conversationId, userId });
};
