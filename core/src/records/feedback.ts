import { z } from 'zod';
import { limits } from '../limits.ts';
import { id, synced } from './fields.ts';

/** What a member told the stylist: a look that is "not for me", or two pieces never to pair. */
export const feedbackFields = z.object({
  kind: z.enum(['rejected', 'banned']),
  pieceIds: z.array(id).min(2).max(limits.outfitItems),
});
export type FeedbackFields = z.infer<typeof feedbackFields>;

export const feedbackSchema = feedbackFields.extend(synced);
export type Feedback = z.infer<typeof feedbackSchema>;
