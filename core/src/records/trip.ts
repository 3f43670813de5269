import { z } from 'zod';
import { limits } from '../limits.ts';
import { occasions } from '../vocabulary/terms.ts';
import { day, id, synced, text } from './fields.ts';

const name = text(limits.nameLength).min(1);

export const tripFields = z.object({
  name,
  destination: text(200).min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  startDate: day,
  endDate: day,
});
export type TripFields = z.infer<typeof tripFields>;

export const tripSchema = tripFields.extend(synced);
export type Trip = z.infer<typeof tripSchema>;

export const tripEventFields = z.object({ tripId: id, date: day, title: name, occasion: z.enum(occasions) });
export type TripEventFields = z.infer<typeof tripEventFields>;

/** An event's look is the calendar entry that has the event's own id. `approved` and `outfitId` follow that entry. */
export const tripEventSchema = tripEventFields.extend({ ...synced, approved: z.boolean(), outfitId: id.nullable() });
export type TripEvent = z.infer<typeof tripEventSchema>;

/** Something that the member put on the list (`manual`), or the tick of a piece that a look put there. */
export const packingItemFields = z.object({
  tripId: id,
  pieceId: id.nullable(),
  label: name,
  manual: z.boolean(),
  packed: z.boolean(),
});
export type PackingItemFields = z.infer<typeof packingItemFields>;

export const packingItemSchema = packingItemFields.extend(synced);
export type PackingItem = z.infer<typeof packingItemSchema>;
