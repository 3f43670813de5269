import type { Authorization, Provider } from '@pleat/core/api/auth';
import { AuthRequest, fetchDiscoveryAsync, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

/** Gets an authorization code, with PKCE. The server exchanges it, so no provider's token ever reaches the phone. */
export const authorize = async ({ issuer, clientId }: Provider): Promise<Authorization | null> => {
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    usePKCE: true,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(await fetchDiscoveryAsync(issuer.replace(/\/$/, '')));

  if (result.type === 'error' && result.error && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri, nonce };
};
