import { existsSync } from 'node:fs';
import { attempt, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { providerSchema } from '@pleat/core/api/auth';
import { bucketSettings, type MediaSettings, s3SettingsSchema } from './media/settings.ts';
import { modelSettingsSchema } from './models/settings.ts';
import { pushSettingsSchema, pushSettingsComplete } from './push/settings.ts';

const required = z.string({ error: 'is not set' });
const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const onByDefault = z.stringbool({ error: 'must be true or false' }).default(true);
const portMessage = 'must be a number from 0 to 65535';

const json = z.string().transform((text, { issues }): unknown => {
  const [error, value] = attempt((): unknown => JSON.parse(text));
  if (error) issues.push({ code: 'custom', input: text, message: 'must be JSON' });
  return value;
});

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  SMTP_URL: required.regex(/^smtps?:\/\/./, 'must be an smtp:// or smtps:// address'),
  MAIL_FROM: required.includes('@', { error: 'must hold an email address' }),
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65535, portMessage).default(4000),
  /** Addresses or ranges of the reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().optional(),
  /** Off, the process only answers requests and leaves the job queue to others. */
  RUN_WORKERS: onByDefault,
  /** Off, the process only works the job queue and opens no port. */
  RUN_API: onByDefault,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+(:\w*)?@.+\/\d+$/, 'must be like https://KEY@HOST/PROJECT')
    .optional(),
  WEATHER_URL: httpUrl.optional(),
  ...modelSettingsSchema.shape,
  CHAT_MODEL_URL: httpUrl.optional(),
  CHAT_MODEL_NAME: z.string().optional(),
  CHAT_MODEL_KEY: z.string().optional(),
  TRYON_MODEL_URL: httpUrl.optional(),
  TRYON_MODEL_NAME: z.string().optional(),
  TRYON_MODEL_KEY: z.string().optional(),
  SMS_URL: httpUrl.optional(),
  SMS_TOKEN: z.string().optional(),
  OIDC_PROVIDERS: json.pipe(z.array(providerSchema.extend({ clientSecret: z.string().optional() }))).default([]),
  ...pushSettingsSchema.shape,
});
export type Settings = Omit<z.infer<typeof settingsSchema>, 'MEDIA_DIR'> & MediaSettings;

export type Environment = Record<string, string | undefined>;

/** A fault in the set-up, whose message alone tells the operator what to do. */
export class SetupError extends Error {}

export const readSettings = (environment: Environment): Settings => {
  const given = pickBy(environment, (value) => Boolean(value?.trim()));
  const usesBucket = Object.keys(s3SettingsSchema.shape).some((name) => name in given);
  const schema: z.ZodType<Settings> = usesBucket ? settingsSchema.extend(bucketSettings) : settingsSchema;
  const result = schema
    .refine(({ RUN_API, RUN_WORKERS }) => RUN_API || RUN_WORKERS, {
      path: ['RUN_API'],
      error: 'and RUN_WORKERS cannot both be false',
    })
    .check(pushSettingsComplete)
    .safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SetupError(['Check these settings (.env.example describes them):', ...faults].join('\n'));
};

/** The process's environment, with `.env` in the current folder filling what it leaves unset. */
export const loadEnvironment = (): Environment => {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
};
