import { z } from 'zod';
import { id, stamp } from '../records/fields.ts';
import { errorSchema } from './errors.ts';

export const aiKindNames = ['chat', 'outfit', 'check', 'week', 'trip', 'shop', 'lens', 'tryon'] as const;
export type AiKindName = (typeof aiKindNames)[number];

export const aiStatuses = ['pending', 'done', 'failed'] as const;

export const aiProgressSchema = z.object({ done: z.int(), total: z.int() });
export type AiProgress = z.infer<typeof aiProgressSchema>;

export const aiSessionSchema = z.object({
  id,
  kind: z.enum(aiKindNames),
  status: z.enum(aiStatuses),
  /** Until the session is done, this is the part that has been kept so far, if its kind keeps any. */
  output: z.unknown().optional(),
  progress: aiProgressSchema.optional(),
  error: errorSchema.optional(),
  createdAt: stamp,
});
export type AiSession<Output = unknown> = Omit<z.infer<typeof aiSessionSchema>, 'output'> & { output?: Output };

export const aiHistorySchema = z.object({
  items: z.array(aiSessionSchema.extend({ input: z.unknown() })),
  nextCursor: z.string().nullable(),
});
export type AiHistory = z.infer<typeof aiHistorySchema>;

export const aiUsageSchema = z.object({ used: z.int(), limit: z.int(), resetAt: stamp });
export type AiUsage = z.infer<typeof aiUsageSchema>;
