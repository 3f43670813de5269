import { type MutableToken, OAuth2Server } from 'oauth2-mock-server';
import type { Provider } from '@pleat/core/api/auth';

export type Issuer = {
  provider: Provider;
  /** What its next tokens say. */
  claims: Record<string, unknown>;
  server: OAuth2Server;
  stop: () => Promise<void>;
};

/** An OpenID Connect issuer on loopback that signs anyone in at once. */
export const startIssuer = async (): Promise<Issuer> => {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  const issuer: Issuer = {
    provider: { name: 'Sample ID', issuer: server.issuer.url, clientId: 'pleat' },
    claims: { sub: 'sample', email: 'social@pleat.test', email_verified: true },
    server,
    stop: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) => Object.assign(payload, issuer.claims));
  return issuer;
};
