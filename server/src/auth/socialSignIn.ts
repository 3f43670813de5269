import { emailSchema, profileHintsSchema, type SignedIn, type SocialRequest } from '@pleat/core/api/auth';
import type { JWTPayload } from 'jose';
import type { Context } from '../context.ts';
import { ApiError, invalid } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { signInAs } from './accounts.ts';

const perClient: RateLimit = {
  name: 'social-client',
  points: 100,
  seconds: 3600,
  message: 'One network can try 100 sign-ins an hour. Try again later.',
};

const verifiedEmailOf = ({ email, email_verified: verified }: JWTPayload): string | undefined => {
  // Some issuers send the flag as text.
  if (typeof email !== 'string' || (verified !== true && verified !== 'true')) return undefined;
  // An address that only looks like another, once tidied, is not the one that the issuer verified.
  const address = emailSchema.safeParse(email).data;
  return address?.length === Buffer.byteLength(email) ? address : undefined;
};

export const signInSocially = async (
  context: Context,
  request: SocialRequest,
  clientAddress: string,
): Promise<SignedIn> => {
  const provider = context.identityProviders.find(({ issuer }) => issuer === request.issuer);
  if (!provider) throw invalid('issuer', 'This server does not offer that way to sign in.');
  await spend(context, perClient, clientAddress);

  const claims = await provider.claimsFor(request).catch((err: unknown) => {
    context.log.error({ err }, 'A sign-in provider could not be reached');
    throw new ApiError(503, 'provider_failed', `${provider.name} cannot be reached. Try again, or use your email.`);
  });
  if (!claims?.sub)
    throw new ApiError(422, 'social_refused', `${provider.name} did not confirm that sign-in. Try again.`);

  return signInAs(
    context.db,
    { provider: provider.issuer, subject: claims.sub, verifiedEmail: verifiedEmailOf(claims) },
    profileHintsSchema.parse(request),
  );
};
