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

/** Only the shape. The server knows each country's numbers. */
export const phoneSchema = asTyped
  .overwrite((value) => value.replace(/^00/, '+'))
  .regex(/^\(?\+[\d\s()./\p{Pd}]{6,}$/u, 'Enter a phone number with its country code, such as +44');

const address = { email: emailSchema.optional(), phone: phoneSchema.optional() };
const oneAddress = z.refine<{ email?: string; phone?: string }>(({ email, phone }) => !email !== !phone, {
  path: ['email'],
  error: 'Give either an email address or a phone number',
});

export const codeRequestSchema = z.object(address).check(oneAddress);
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

export const verifyRequestSchema = profileHintsSchema.extend({ ...address, code: codeSchema }).check(oneAddress);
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

export const providerSchema = z.object({
  name: z.string().min(1),
  issuer: z.url({ protocol: /^https?$/ }),
  clientId: z.string().min(1),
});
export type Provider = z.infer<typeof providerSchema>;

/** The ways to sign in that this server has besides email. */
export const signInMethodsSchema = z.object({ phone: z.boolean(), providers: z.array(providerSchema) });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

/** What the phone brings back from a provider's sign-in page. */
export const authorizationSchema = z.object({
  code: z.string().min(1).max(4000),
  codeVerifier: z.string().min(43).max(128),
  redirectUri: z.url().max(500),
  nonce: z.string().min(16).max(200),
});
export type Authorization = z.infer<typeof authorizationSchema>;

export const socialRequestSchema = profileHintsSchema.extend({ issuer: z.string(), ...authorizationSchema.shape });
export type SocialRequest = z.infer<typeof socialRequestSchema>;
