import { z } from 'zod';
import { id } from '../records/fields.ts';
import { tripEventSchema, tripFields } from '../records/trip.ts';
import { publicMemberSchema } from './members.ts';
import { pageOf } from './pages.ts';

export const companionStatuses = ['invited', 'joined'] as const;
export type CompanionStatus = (typeof companionStatuses)[number];
const status = z.enum(companionStatuses);

/** Only the owner is told who has yet to answer. */
export const tripPartySchema = z.object({
  owner: publicMemberSchema,
  companions: z.array(publicMemberSchema.extend({ status })),
  conversationId: id.nullable(),
});
export type TripParty = z.infer<typeof tripPartySchema>;

/** Someone else's trip, as an invitation shows it. */
export const sharedTripSchema = tripFields.extend({ id, owner: publicMemberSchema, status });
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const sharedTripPageSchema = pageOf(sharedTripSchema);

const sharedEventSchema = tripEventSchema.pick({ id: true, date: true, title: true, occasion: true, approved: true });
export type SharedEvent = z.infer<typeof sharedEventSchema>;

export const itinerarySchema = sharedTripSchema.extend({ events: z.array(sharedEventSchema) });
export type Itinerary = z.infer<typeof itinerarySchema>;

/** Null when the event has no look, or none of its pieces has a picture that others may see. */
export const eventCoverSchema = z.object({ coverUrl: z.string().nullable() });
export type EventCover = z.infer<typeof eventCoverSchema>;
