import { and, eq, isNull } from 'drizzle-orm';
import { limits } from '@pleat/core/limits';
import type { Trip } from '@pleat/core/records/trip';
import { isLive } from '@pleat/core/sync/merge';
import { isDuring } from '@pleat/core/trips/days';
import { effectsOfEvent, effectsOfTrip } from '@pleat/core/trips/effects';
import { ApiError, invalid } from '../http/errors.ts';
import { closeTripConversation, openTripConversation } from '../messages/tripChat.ts';
import type { Hooks, Writing } from '../sync/hooks.ts';
import { findRecord } from '../sync/read.ts';
import { entriesOf, loadTrip, storeEffects } from './effects.ts';
import { tripEvents, tripMembers } from './tables.ts';

type OfTrip = { tripId: string };

const tripOf = async ({ tx, ownerId }: Writing, before: OfTrip | undefined, { tripId }: OfTrip): Promise<Trip> => {
  if (before && before.tripId !== tripId) throw invalid('tripId', 'This belongs to another trip.');
  const trip = await findRecord(tx, 'trip', ownerId, tripId);
  if (!trip) throw new ApiError(422, 'trip_deleted', 'The trip that this belongs to was deleted.');
  return trip;
};

export const tripHooks: Hooks<'trip'> = {
  afterSave: async (writing, before, trip) => {
    const { tx, ownerId } = writing;
    await storeEffects(writing, await loadTrip(writing, trip.id), (records) => effectsOfTrip(records, before, trip));
    if (isLive(trip)) {
      await openTripConversation(tx, { ...trip, ownerId });
    } else {
      await tx.delete(tripMembers).where(eq(tripMembers.tripId, trip.id));
      await closeTripConversation(tx, trip.id);
    }
  },
};

export const tripEventHooks: Hooks<'tripEvent'> = {
  settle: async (writing, before, event) => {
    if (!isLive(event)) return event;
    const trip = await tripOf(writing, before, event);
    const isNew = !isLive(before);
    if ((isNew || event.date !== before?.date) && !isDuring(event.date, trip)) {
      const message = `An event must be on a day of the trip, from ${trip.startDate} to ${trip.endDate}.`;
      throw new ApiError(422, 'outside_trip', message, { field: 'date' });
    }
    const others = and(eq(tripEvents.tripId, trip.id), isNull(tripEvents.deletedAt));
    const limit = limits.tripEvents;
    if (isNew && (await writing.tx.$count(tripEvents, others)) >= limit) {
      throw new ApiError(422, 'limit_reached', `A trip can hold ${limit} events.`, { limit });
    }
    return event;
  },

  afterSave: async (writing, _before, event) =>
    storeEffects(writing, { plan: await entriesOf(writing, [event]) }, (records) => effectsOfEvent(records, event)),
};

export const packingHooks: Hooks<'packing'> = {
  settle: async (writing, before, item) => {
    if (isLive(item)) await tripOf(writing, before, item);
    return item;
  },
};
