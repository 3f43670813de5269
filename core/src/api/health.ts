import { z } from 'zod';

export const capabilityStateSchema = z.enum(['ready', 'loading', 'unavailable']);
export type CapabilityState = z.infer<typeof capabilityStateSchema>;

export const healthSchema = z.object({
  capabilities: z.record(z.string(), capabilityStateSchema),
  /** How far each capability that is loading has come, from 0 to 1. */
  progress: z.record(z.string(), z.number()).optional(),
});
export type Health = z.infer<typeof healthSchema>;
export type Capabilities = Health['capabilities'];
