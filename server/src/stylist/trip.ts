import { and, eq, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { tripInputSchema, tripOutputSchema } from '@pleat/core/api/tripStyling';
import type { Trip, TripEvent } from '@pleat/core/records/trip';
import { tripSteps } from '@pleat/core/stylist/trip/styleTrip';
import { inTurns } from '../ai/inTurns.ts';
import { defineAiKind } from '../ai/kind.ts';
import type { Db } from '../db/database.ts';
import { ApiError, notFound } from '../http/errors.ts';
import { findRecord, recordsWhere } from '../sync/read.ts';
import { tripEvents } from '../trips/tables.ts';
import { forecastFor } from '../weather/forecast.ts';
import { assertCanDress, loadStylist } from './wardrobe.ts';

export const eventsOf = (db: Db, ownerId: string, tripId: string): Promise<TripEvent[]> =>
  recordsWhere(db, 'tripEvent', ownerId, and(eq(tripEvents.tripId, tripId), isNull(tripEvents.deletedAt)));

const tripToStyle = async (db: Db, ownerId: string, tripId: string): Promise<{ trip: Trip; events: TripEvent[] }> => {
  const [trip, events] = await Promise.all([findRecord(db, 'trip', ownerId, tripId), eventsOf(db, ownerId, tripId)]);
  if (!trip) throw notFound();
  if (events.length === 0)
    throw new ApiError(422, 'no_events', 'This trip has no events yet. Add one, and it can be styled.');
  return { trip, events: sortBy(events, ['date', 'createdAt']) };
};

export const tripKind = defineAiKind({
  name: 'trip',
  queue: 'styling',
  input: tripInputSchema,
  output: tripOutputSchema,
  async admit({ db }, { ownerId, input }) {
    await tripToStyle(db, ownerId, input.tripId);
    assertCanDress(await loadStylist(db, ownerId));
  },
  async run(context, { ownerId, input, signal }) {
    const { trip, events } = await tripToStyle(context.db, ownerId, input.tripId);
    const [stylist, forecast] = await Promise.all([
      loadStylist(context.db, ownerId),
      forecastFor(
        context,
        trip,
        events.map(({ date }) => date),
      ),
    ]);
    const itinerary = {
      lat: trip.lat,
      events: events.map((event) => ({ ...event, weather: forecast.get(event.date) ?? null })),
    };
    return inTurns(tripSteps(stylist, itinerary, input), signal);
  },
});
