import { createHash, randomBytes, randomUUID } from 'node:crypto';

/** What a phone brings back from the stand-in issuer's sign-in page, for `POST /auth/social`. */
export const authorizationFrom = async (issuer: string) => {
  const proof = { codeVerifier: randomBytes(32).toString('hex'), nonce: randomUUID(), redirectUri: 'pleat://sign-in' };
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: proof.redirectUri,
    nonce: proof.nonce,
    code_challenge: createHash('sha256').update(proof.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const page = await fetch(`${issuer}/authorize?${query}`, { redirect: 'manual' });
  return { issuer, code: new URL(page.headers.get('location') ?? '').searchParams.get('code'), ...proof };
};
