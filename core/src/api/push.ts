import { z } from 'zod';

/** Where a phone takes notifications: its APNs or FCM device token. */
export const pushAddressSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{16,1000}$/, 'Must be a device token'),
});
export type PushAddress = z.infer<typeof pushAddressSchema>;

/** `path` is the deep link that a tap opens. */
export const noticeSchema = z.object({ title: z.string(), body: z.string(), path: z.string().startsWith('/') });
export type Notice = z.infer<typeof noticeSchema>;
