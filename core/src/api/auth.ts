import { z } from 'zod';
import { id, stamp } from '../records/fields.ts';
import { profileFields } from '../records/profile.ts';

export const codeLength = 6;
export const codeMinutes = 10;

/** Pasted text brings spaces and invisible direction marks, and some keyboards type full-width characters. */
const asTyped = z
  .string()
  .max(320)
  .overwrite((value) =>
    value
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim(),
  );

export const emailSchema = asTyped
  .toLowerCase()
  .check(
    z.email({ pattern: z.regexes.html5Email, error: 'Enter an email address such as ana@example.com', abort: true }),
  )
  .regex(/@.+\./, 'Enter an email address such as ana@example.com');

export const codeSchema = asTyped
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${codeLength}}$`), `Enter the ${codeLength} digits of the code`);

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const { displayName, currency, timeZone, temperatureUnit, weekStart } = profileFields.shape;

/** What the phone knows, to start a new account's profile. An odd value is dropped, so it never blocks sign-in. */
export const profileHintsSchema = z.object({
  displayName: displayName.optional().catch(undefined),
  currency: currency.optional().catch(undefined),
  timeZone: timeZone.optional().catch(undefined),
  temperatureUnit: temperatureUnit.optional().catch(undefined),
  weekStart: weekStart.optional().catch(undefined),
});
export type ProfileHints = z.infer<typeof profileHintsSchema>;

export const verifyRequestSchema = profileHintsSchema.extend({ email: emailSchema, code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const roles = ['member', 'moderator'] as const;
export type Role = (typeof roles)[number];

export const userSchema = z.object({
  id,
  role: z.enum(roles),
  email: z.string().nullable(),
  displayName: z.string(),
  createdAt: stamp,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
