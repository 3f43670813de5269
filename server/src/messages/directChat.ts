import { and, eq } from 'drizzle-orm';
import { memberSeenBy } from '../community/members.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { invalid } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { conversationMembers, conversations } from './tables.ts';

const newConversations: RateLimit = {
  name: 'conversation',
  points: 60,
  seconds: 3600,
  message: 'You can start 60 conversations an hour.',
};

const inOrder = (one: string, other: string): [string, string] => (one < other ? [one, other] : [other, one]);

export const directConversationId = async (db: Db, one: string, other: string): Promise<string | undefined> => {
  const [firstId, secondId] = inOrder(one, other);
  const [found] = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(eq(conversations.firstId, firstId), eq(conversations.secondId, secondId)));
  return found?.id;
};

/** Gives the id of the one conversation that two members have, and makes it if there is none. */
export const openDirectConversation = async (context: Context, memberId: string, otherId: string): Promise<string> => {
  const { db } = context;
  if (memberId === otherId) throw invalid('memberId', 'You cannot message yourself.');
  await memberSeenBy(db, memberId, otherId);

  const known = await directConversationId(db, memberId, otherId);
  if (known) return known;

  const [firstId, secondId] = inOrder(memberId, otherId);
  await spend(context, newConversations, memberId);
  const id = await db.transaction(async (tx) => {
    const [made] = await tx
      .insert(conversations)
      .values({ kind: 'direct', firstId, secondId })
      .onConflictDoNothing()
      .returning({ id: conversations.id });
    if (made)
      await tx
        .insert(conversationMembers)
        .values([firstId, secondId].map((userId) => ({ conversationId: made.id, userId })));
    return made?.id;
  });
  // With no id, the other member opened it at the same moment.
  return id ?? openDirectConversation(context, memberId, otherId);
};
