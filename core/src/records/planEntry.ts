import { z } from 'zod';
import { limits } from '../limits.ts';
import { occasions } from '../vocabulary/terms.ts';
import { day, id, stamp, synced } from './fields.ts';

export const planStatuses = ['planned', 'worn', 'changed', 'skipped'] as const;
export type PlanStatus = (typeof planStatuses)[number];

const pieceIds = z
  .array(id)
  .max(limits.outfitItems)
  .overwrite((list) => [...new Set(list)]);

/** An entry names a saved outfit or lists loose pieces. */
export const planEntryFields = z.object({
  date: day,
  occasion: z.enum(occasions),
  status: z.enum(planStatuses),
  outfitId: id.nullable(),
  pieceIds,
  changedToOutfitId: id.nullable(),
  /** What was worn, fixed at the moment of marking so that later edits to the outfit leave history alone. */
  wornPieceIds: pieceIds,
  /** The entry has this id as its own, so an event has one entry however many phones approve its look. */
  tripEventId: id.nullable(),
});
export type PlanEntryFields = z.infer<typeof planEntryFields>;

export const planEntrySchema = planEntryFields.extend({
  ...synced,
  /** When the entry was marked worn or changed, which is the moment that its pieces became dirty. */
  markedAt: stamp.nullish(),
});
export type PlanEntry = z.infer<typeof planEntrySchema>;

export const planEntryDefaults: Omit<PlanEntryFields, 'date' | 'occasion' | 'status'> = {
  outfitId: null,
  pieceIds: [],
  changedToOutfitId: null,
  wornPieceIds: [],
  tripEventId: null,
};
