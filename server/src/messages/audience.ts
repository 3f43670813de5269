import { eq } from 'drizzle-orm';
import { suspended } from '../access/member.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Db } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { ApiError, forbidden } from '../http/errors.ts';
import { conversationMembers, conversations } from './tables.ts';

const membersOf = prepared((db, senderId: Slot, conversationId: Slot) =>
  db
    .select({
      id: conversationMembers.userId,
      kind: conversations.kind,
      reachable: memberVisibleTo(senderId, conversationMembers.userId).mapWith(Boolean),
    })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationMembers.conversationId))
    .where(eq(conversations.id, conversationId)),
);

/** The same words for a block and a suspension, so that neither is given away. */
export const closedConversation = (): ApiError => new ApiError(403, 'blocked', 'You cannot message this member.');

export type Audience = { recipientIds: string[]; closed: boolean };

/** The gate of every socket event: who else is told of what the sender does in this conversation. */
export const audienceOf = async (db: Db, senderId: string, conversationId: string): Promise<Audience> => {
  const members = await membersOf(db, senderId, conversationId);
  const sender = members.find(({ id }) => id === senderId);
  if (!sender) throw forbidden('You are not in this conversation.');
  if (!sender.reachable) throw suspended();
  const recipientIds = members.filter((member) => member !== sender && member.reachable).map(({ id }) => id);
  return { recipientIds, closed: sender.kind === 'direct' && recipientIds.length === 0 };
};
