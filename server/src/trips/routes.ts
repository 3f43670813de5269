import { z } from 'zod';
import { eventCoverSchema, itinerarySchema, sharedTripPageSchema, tripPartySchema } from '@pleat/core/api/trips';
import { id } from '@pleat/core/records/fields';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { noContent } from '../http/schemas.ts';
import { accept, invite, part, readParty } from './companions.ts';
import { eventCover } from './covers.ts';
import { readItinerary, sharedTrips } from './sharedTrips.ts';

const trip = z.object({ tripId: id });
const seatChange = { schema: { params: trip.extend({ userId: id }), response: noContent } };

/** Trips, events and packing items themselves are synced records, with the routes that all of those have. */
export const tripRoutes = (app: App, context: Context): void => {
  const { db } = context;

  app.get(
    '/trips/:tripId/companions',
    { schema: { params: trip, response: { 200: tripPartySchema } } },
    ({ member, params }) => readParty(db, member.id, params.tripId),
  );

  app.put('/trips/:tripId/companions/:userId', seatChange, async ({ member, params }, reply) => {
    await invite(context, member.id, params);
    return reply.code(204).send();
  });

  app.delete('/trips/:tripId/companions/:userId', seatChange, async ({ member, params }, reply) => {
    await part(db, member.id, params);
    return reply.code(204).send();
  });

  app.get('/shared-trips', { schema: { response: { 200: sharedTripPageSchema } } }, async ({ member }) => ({
    items: await sharedTrips(db, member.id),
    nextCursor: null,
  }));

  app.get(
    '/shared-trips/:tripId',
    { schema: { params: trip, response: { 200: itinerarySchema } } },
    ({ member, params }) => readItinerary(db, member.id, params.tripId),
  );

  app.post(
    '/shared-trips/:tripId/accept',
    { schema: { params: trip, response: noContent } },
    async ({ member, params }, reply) => {
      await accept(db, { ...params, userId: member.id });
      return reply.code(204).send();
    },
  );

  app.get(
    '/shared-trips/:tripId/events/:id/cover',
    { schema: { params: trip.extend({ id }), response: { 200: eventCoverSchema } } },
    ({ member, params }) => eventCover(context, member.id, params.tripId, params.id),
  );
};
