import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Itinerary, SharedTrip } from '@pleat/core/api/trips';
import { tripFields } from '@pleat/core/records/trip';
import { publicMember } from '../community/members.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { profiles } from '../profile/tables.ts';
import { tripEvents, tripMembers, trips } from './tables.ts';

/** Other members' trips that this one has joined or is invited to. */
export const sharedTrips = (db: Db, memberId: string, condition?: SQL): Promise<SharedTrip[]> =>
  db
    .select({
      ...pick(getTableColumns(trips), ['id', ...tripFields.keyof().options]),
      owner: publicMember,
      status: tripMembers.status,
    })
    .from(tripMembers)
    .innerJoin(trips, eq(trips.id, tripMembers.tripId))
    .innerJoin(profiles, eq(profiles.id, trips.ownerId))
    .where(and(eq(tripMembers.userId, memberId), memberVisibleTo(memberId, trips.ownerId), condition));

/** An invitation shows where and when. The events come with accepting it. */
export const readItinerary = async (db: Db, memberId: string, tripId: string): Promise<Itinerary> => {
  const [trip] = await sharedTrips(db, memberId, eq(trips.id, tripId));
  if (!trip) throw notFound();
  if (trip.status === 'invited') return { ...trip, events: [] };
  const events = await db
    .select(pick(getTableColumns(tripEvents), ['id', 'date', 'title', 'occasion', 'approved']))
    .from(tripEvents)
    .where(and(eq(tripEvents.tripId, tripId), isNull(tripEvents.deletedAt)))
    .orderBy(tripEvents.date, tripEvents.createdAt);
  return { ...trip, events };
};
