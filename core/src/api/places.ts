import { z } from 'zod';

export const placeSchema = z.object({
  id: z.int(),
  name: z.string(),
  /** The state, where the country's towns often share names. */
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ items: z.array(placeSchema), nextCursor: z.null() });
export type PlaceList = z.infer<typeof placeListSchema>;
