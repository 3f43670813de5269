import { eq, ne } from 'drizzle-orm';
import type { Queries, Tx } from '../db/database.ts';
import { addToConversation, announceChange } from './membership.ts';
import { conversations } from './tables.ts';

export const tripConversationId = async (db: Queries, tripId: string): Promise<string | undefined> => {
  const [found] = await db.select({ id: conversations.id }).from(conversations).where(eq(conversations.tripId, tripId));
  return found?.id;
};

/** Makes the trip's conversation with its owner in it, or gives the one there is the trip's present name. */
export const openTripConversation = async (
  tx: Tx,
  trip: { id: string; ownerId: string; name: string },
): Promise<string> => {
  const [changed] = await tx
    .insert(conversations)
    .values({ kind: 'trip', tripId: trip.id, firstId: trip.ownerId, title: trip.name })
    .onConflictDoUpdate({
      target: conversations.tripId,
      set: { title: trip.name },
      setWhere: ne(conversations.title, trip.name),
    })
    .returning({ id: conversations.id });
  const id = changed?.id ?? (await tripConversationId(tx, trip.id));
  if (!id) throw new Error('A trip conversation went while its row was locked');
  if (changed) await announceChange(tx, id);
  await addToConversation(tx, id, trip.ownerId);
  return id;
};

/** Deletes the conversation with all its messages. */
export const closeTripConversation = async (tx: Tx, tripId: string): Promise<void> => {
  const id = await tripConversationId(tx, tripId);
  if (!id) return;
  await announceChange(tx, id);
  await tx.delete(conversations).where(eq(conversations.id, id));
};
