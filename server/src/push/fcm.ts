import { importPKCS8, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { noticeSeconds, type PushSender, pushTimeoutMs } from './sender.ts';

export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const refusalSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

const accessTokenFor = async (account: ServiceAccount): Promise<string> => {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(pushTimeoutMs),
  });
  if (!response.ok) throw new Error(`FCM's sign-in answered ${response.status}`);
  return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
};

export const fcmSender = (url: string, account: ServiceAccount): PushSender => {
  // An access token lasts an hour.
  const accessTokens = new LRUCache<ServiceAccount, string>({ max: 1, ttl: 30 * 60_000, fetchMethod: accessTokenFor });
  return {
    send: async (token, { title, body, path }) => {
      const android = { priority: 'high', ttl: `${noticeSeconds}s`, notification: { tag: path } };
      const response = await fetch(new URL(`/v1/projects/${account.project_id}/messages:send`, url), {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessTokens.forceFetch(account)}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: { token, notification: { title, body }, data: { path }, android } }),
        signal: AbortSignal.timeout(pushTimeoutMs),
      });
      const details = refusalSchema.safeParse(await response.json()).data?.error.details;
      if (response.ok) return 'sent';
      if (details?.some(({ errorCode }) => errorCode === 'UNREGISTERED')) return 'dead';
      throw new Error(`FCM answered ${response.status}`);
    },
  };
};
