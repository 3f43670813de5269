import { z } from 'zod';
import { day, id, stamp } from '../records/fields.ts';
import { momentCursor } from './pages.ts';

export const activityTypes = [
  'piece_added',
  'piece_washed',
  'piece_archived',
  'piece_deleted',
  'outfit_saved',
  'outfit_deleted',
  'day_planned',
  'day_worn',
  'day_changed',
  'day_skipped',
  'style_profile_updated',
] as const;
export type ActivityType = (typeof activityTypes)[number];

export const activityEventSchema = z.object({
  id,
  type: z.enum(activityTypes),
  /** The piece, outfit, plan entry or profile that the line is about. */
  refId: id,
  at: stamp,
  /** The piece's or outfit's name at the time. A day of loose pieces has none. */
  name: z.string().nullable(),
  /** The calendar day of a `day_` line. */
  date: day.nullable(),
  /** How many pieces were handled in one go; `refId` and `name` are the first of them. */
  count: z.int(),
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

export const activityPageSchema = z.object({ items: z.array(activityEventSchema), nextCursor: z.string().nullable() });
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const activityQuery = z.object({
  cursor: momentCursor.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type ActivityQuery = z.infer<typeof activityQuery>;
