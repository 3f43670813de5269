import { existsSync } from 'node:fs';
import { z } from 'zod';

const file = z.string().refine(existsSync, 'must name a file that exists');

export const apnsSettingsSchema = z.object({
  APNS_HOST: z.string(),
  APNS_KEY_FILE: file,
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_TOPIC: z.string(),
});
export const fcmSettingsSchema = z.object({ FCM_URL: z.url(), FCM_SERVICE_ACCOUNT_FILE: file });

export const pushSettingsSchema = apnsSettingsSchema.extend(fcmSettingsSchema.shape).partial();

/** Half of a service's settings is a mistake, not a wish to leave it off. */
export const pushSettingsComplete = z.superRefine<Record<string, unknown>>((settings, context) => {
  for (const names of [apnsSettingsSchema, fcmSettingsSchema].map(({ shape }) => Object.keys(shape))) {
    const unset = names.filter((name) => settings[name] === undefined);
    if (unset.length === names.length) continue;
    for (const name of unset) context.addIssue({ code: 'custom', path: [name], message: 'is not set' });
  }
});
