import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Authorization, Provider } from '@pleat/core/api/auth';

export type IdentityProvider = Provider & {
  /** The verified claims, or undefined if the proof does not hold. It throws if the issuer cannot be reached. */
  claimsFor: (authorization: Authorization) => Promise<JWTPayload | undefined>;
};

type Endpoints = { tokenUrl: string; keys: JWTVerifyGetKey };

const timeoutMs = 8000;
const discoverySchema = z.object({ token_endpoint: z.url(), jwks_uri: z.url() });
const tokensSchema = z.object({ id_token: z.string() });

const discover = async (issuer: string): Promise<Endpoints> => {
  const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(timeoutMs),
  });
  const found = discoverySchema.parse(await response.json());
  return { tokenUrl: found.token_endpoint, keys: createRemoteJWKSet(new URL(found.jwks_uri)) };
};

export const openIdProvider = ({
  clientSecret,
  ...provider
}: Provider & { clientSecret?: string }): IdentityProvider => {
  const { issuer, clientId } = provider;
  let endpoints: Endpoints | undefined;

  return {
    ...provider,
    claimsFor: async ({ code, codeVerifier, redirectUri, nonce }) => {
      endpoints ??= await discover(issuer);
      const grant = { grant_type: 'authorization_code', code, code_verifier: codeVerifier, redirect_uri: redirectUri };
      const response = await fetch(endpoints.tokenUrl, {
        method: 'POST',
        body: new URLSearchParams({
          ...grant,
          client_id: clientId,
          ...(clientSecret && { client_secret: clientSecret }),
        }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 400) return undefined;
      if (!response.ok) throw new Error(`The issuer answered ${response.status}`);

      try {
        const token = tokensSchema.parse(await response.json()).id_token;
        const { payload } = await jwtVerify(token, endpoints.keys, {
          issuer,
          audience: clientId,
          requiredClaims: ['exp'],
          clockTolerance: 30,
        });
        return payload.nonce === nonce && (payload.azp ?? clientId) === clientId ? payload : undefined;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
};
