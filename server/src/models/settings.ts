import { homedir } from 'node:os';
import { join } from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';

export const modelSettingsSchema = z.object({
  MODEL_DIR: z.string().default(() => join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'pleat', 'models')),
  MODEL_HUB_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .default('https://huggingface.co'),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** For commands that need the models and none of the server's other settings. */
export const readModelSettings = (): ModelSettings => modelSettingsSchema.parse(pickBy(process.env, Boolean));
