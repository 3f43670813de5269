import { z } from 'zod';
import { limits } from '../limits.ts';
import { day, id } from '../records/fields.ts';
import { conditions } from '../vocabulary/terms.ts';
import { excludedIds, lookSchema, pieceIds, shown, style } from './stylist.ts';
import { weatherSchema } from './weather.ts';

export const tripInputSchema = z.object({
  tripId: id,
  /** On unless turned off: the fewest pieces that still give good looks. */
  packLight: z.boolean().optional(),
  /** Everything worn up to the end of this day is clean again after it. */
  washDate: day.nullish(),
  maxShoes: z.int().min(1).max(20).nullish(),
  /** Looks that stay as they are while other events are redone. Those already marked in the calendar always stay. */
  kept: z
    .array(z.object({ eventId: id, pieceIds: pieceIds.min(1) }))
    .max(limits.tripEvents)
    .optional(),
  shown,
  style,
  excludedIds,
  /** For the days that have no forecast. */
  conditions: z.enum(conditions).nullish(),
});
export type TripInput = z.infer<typeof tripInputSchema>;

export const tripOutputSchema = z.object({
  events: z.array(z.object({ eventId: z.uuid(), look: lookSchema.optional(), weather: weatherSchema.nullable() })),
  /** The suitcase: every distinct piece of the looks. */
  pieceIds: z.array(z.uuid()),
  /** Where the closet was too small for the usual limits on wearing things again. */
  notes: z.array(z.string()),
});
export type TripOutput = z.infer<typeof tripOutputSchema>;
