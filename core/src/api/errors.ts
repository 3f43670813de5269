import { z } from 'zod';

/** Every refusal. `message` is fit to show; some codes add details of their own. */
export const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** The input that a 422 is about, such as `items.0.x`. */
  field: z.string().optional(),
  /** When a 429 lifts. */
  resetAt: z.iso.datetime().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
