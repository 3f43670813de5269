import { z } from 'zod';

const required = z.string({ error: 'is not set' });

export const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
  S3_BUCKET: required,
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
  S3_REGION: z.string().default('us-east-1'),
});
export type S3Settings = z.infer<typeof s3SettingsSchema>;

export type MediaSettings = { MEDIA_DIR: string } | (S3Settings & { MEDIA_DIR?: undefined });

/** Takes the folder's place once any of its settings is given. */
export const bucketSettings = {
  ...s3SettingsSchema.shape,
  MEDIA_DIR: z.undefined({ error: 'must be unset when the S3_ settings are used' }).optional(),
};
