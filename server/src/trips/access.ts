import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Queries } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { tripMembers, trips } from './tables.ts';

/** For a query on `trips`: the member has accepted an invitation, and no block or suspension hides the owner. */
export const accompaniedBy = (memberId: string): SQL => sql`(
  exists (select from ${tripMembers} m where m.trip_id = ${trips}.id and m.user_id = ${memberId} and m.status = 'joined')
  and ${memberVisibleTo(memberId, sql`${trips}.owner_id`)})`;

/** The owner of a trip that the member owns or has joined. Anyone else gets the 404 of a missing trip. */
export const hostSeenBy = async (db: Queries, memberId: string, tripId: string): Promise<string> => {
  const [trip] = await db
    .select({ ownerId: trips.ownerId })
    .from(trips)
    .where(
      and(eq(trips.id, tripId), isNull(trips.deletedAt), or(eq(trips.ownerId, memberId), accompaniedBy(memberId))),
    );
  if (!trip) throw notFound();
  return trip.ownerId;
};
