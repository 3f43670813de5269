import { z } from 'zod';

export const capabilityStateSchema = z.enum(['ready', 'loading', 'unavailable']);
export type CapabilityState = z.infer<typeof capabilityStateSchema>;

export const healthSchema = z.object({ capabilities: z.record(z.string(), capabilityStateSchema) });
export type Health = z.infer<typeof healthSchema>;
export type Capabilities = Health['capabilities'];
