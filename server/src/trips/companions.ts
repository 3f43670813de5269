import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { TripParty } from '@pleat/core/api/trips';
import { limits } from '@pleat/core/limits';
import { assertMayChange } from '../access/gate.ts';
import { takePairTurn } from '../community/blocks.ts';
import { memberSeenBy, publicMember } from '../community/members.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Context } from '../context.ts';
import type { Db, Tx } from '../db/database.ts';
import { ApiError, invalid, notFound } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { addToConversation, removeFromConversation } from '../messages/membership.ts';
import { openTripConversation, tripConversationId } from '../messages/tripChat.ts';
import { profiles } from '../profile/tables.ts';
import { notify } from '../push/notify.ts';
import { hostSeenBy } from './access.ts';
import { tripMembers, trips } from './tables.ts';

export type Seat = { tripId: string; userId: string };

const invitations: RateLimit = {
  name: 'trip-invitations',
  points: 100,
  seconds: 86_400,
  message: 'You have sent 100 invitations today. Try again tomorrow.',
};

const isSeat = ({ tripId, userId }: Seat): SQL | undefined =>
  and(eq(tripMembers.tripId, tripId), eq(tripMembers.userId, userId));

/** Changes to a trip's party take turns, with each other and with the trip's deletion. */
const lockTrip = async (tx: Tx, id: string): Promise<typeof trips.$inferSelect> => {
  const [trip] = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, id), isNull(trips.deletedAt)))
    .for('no key update');
  if (!trip) throw notFound();
  return trip;
};

export const invite = async (context: Context, ownerId: string, seat: Seat): Promise<void> => {
  await spend(context, invitations, ownerId);
  await context.db.transaction(async (tx) => {
    await takePairTurn(tx, ownerId, seat.userId);
    const trip = await lockTrip(tx, seat.tripId);
    assertMayChange(ownerId, trip);
    if (seat.userId === ownerId) throw invalid('userId', 'You are on this trip already.');
    await memberSeenBy(tx, ownerId, seat.userId);

    const { rowCount } = await tx
      .insert(tripMembers)
      .values({ ...seat, status: 'invited' })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    const limit = limits.tripCompanions;
    if ((await tx.$count(tripMembers, eq(tripMembers.tripId, trip.id))) > limit) {
      throw new ApiError(422, 'limit_reached', `A trip can have ${limit} companions.`, { limit });
    }
    await notify(tx, [seat.userId], {
      fromId: ownerId,
      body: `Invites you to ${trip.name}`,
      path: `/shared-trips/${trip.id}`,
    });
  });
};

export const accept = (db: Db, seat: Seat): Promise<void> =>
  db.transaction(async (tx) => {
    const trip = await lockTrip(tx, seat.tripId);
    await memberSeenBy(tx, seat.userId, trip.ownerId);
    const { rowCount } = await tx.update(tripMembers).set({ status: 'joined' }).where(isSeat(seat));
    if (rowCount === 0) throw notFound();
    await addToConversation(tx, await openTripConversation(tx, trip), seat.userId);
  });

/** The owner removes a companion or withdraws an invitation; anyone else can only decline or leave. */
export const part = (db: Db, memberId: string, seat: Seat): Promise<void> =>
  db.transaction(async (tx) => {
    const trip = await lockTrip(tx, seat.tripId);
    if (seat.userId !== memberId) assertMayChange(memberId, trip);
    const { rowCount } = await tx.delete(tripMembers).where(isSeat(seat));
    if (rowCount) await removeFromConversation(tx, await openTripConversation(tx, trip), seat.userId);
  });

export const readParty = async (db: Db, viewerId: string, tripId: string): Promise<TripParty> => {
  const ownerId = await hostSeenBy(db, viewerId, tripId);
  // The owner sees everyone, to be able to remove anyone.
  const shown =
    ownerId === viewerId
      ? undefined
      : and(eq(tripMembers.status, 'joined'), memberVisibleTo(viewerId, tripMembers.userId));
  const companions = await db
    .select({ ...publicMember, status: tripMembers.status })
    .from(tripMembers)
    .innerJoin(profiles, eq(profiles.id, tripMembers.userId))
    .where(and(eq(tripMembers.tripId, tripId), shown))
    .orderBy(tripMembers.createdAt);
  const conversationId = (await tripConversationId(db, tripId)) ?? null;
  return { owner: await memberSeenBy(db, viewerId, ownerId), companions, conversationId };
};
