import { and, inArray } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { removeFromConversation } from '../messages/membership.ts';
import { tripConversationId } from '../messages/tripChat.ts';
import { tripMembers, trips } from './tables.ts';

/** After a block, neither member stays on the other's trips or in their chats. */
export const partWays = async (tx: Tx, pair: string[]): Promise<void> => {
  const theirTrips = tx.select({ id: trips.id }).from(trips).where(inArray(trips.ownerId, pair));
  const seats = await tx
    .delete(tripMembers)
    .where(and(inArray(tripMembers.userId, pair), inArray(tripMembers.tripId, theirTrips)))
    .returning();
  for (const { tripId, userId } of seats) {
    const conversationId = await tripConversationId(tx, tripId);
    if (conversationId) await removeFromConversation(tx, conversationId, userId);
  }
};
