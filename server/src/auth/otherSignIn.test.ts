import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startIssuer } from '../../../dev/server/issuer.ts';
import { startSmsGateway } from '../../../dev/server/smsGateway.ts';
import { authorizationFrom } from '../../../test/support/authorization.ts';
import { startTestServer } from '../../../test/support/testServer.ts';

const texts = [];
const gateway = await startSmsGateway((sms) => texts.push(sms));
const issuer = await startIssuer();
const server = await startTestServer({
  env: { SMS_URL: gateway.url, OIDC_PROVIDERS: JSON.stringify([{ ...issuer.provider, clientSecret: 'secret' }]) },
});
afterAll(() => Promise.all([server.stop(), gateway.stop(), issuer.stop()]));

const signInWith = async (claims, changes = {}) => {
  issuer.claims = { sub: randomUUID(), ...claims };
  return server.nobody.post('/auth/social', { ...(await authorizationFrom(issuer.provider.issuer)), ...changes });
};

test('the methods that are set up are listed, without secrets', async () => {
  expect((await server.nobody.get('/auth/methods')).body).toEqual({ phone: true, providers: [issuer.provider] });
});

test('a phone number gives the same account however it is typed', async () => {
  const ids = new Set();
  for (const phone of ['+31612345678', ' +31 (0)6 1234-5678', '0031 6 12345678']) {
    await server.nobody.post('/auth/code', { phone });
    expect(texts.at(-1).to).toBe('+31612345678');
    ids.add((await server.nobody.post('/auth/verify', { phone, code: texts.at(-1).text.slice(0, 6) })).body.user.id);
  }
  expect(ids.size).toBe(1);
});

test.each(['0612345678', '+31 6 123', '+44 909 879 0000'])('%s gets a message and no text', async (phone) => {
  const sent = texts.length;
  expect(await server.nobody.post('/auth/code', { phone })).toMatchObject({ status: 422, body: { field: 'phone' } });
  expect(texts).toHaveLength(sent);
});

test('accounts join only on a verified email', async () => {
  const { user } = await server.signIn({ email: 'joined@pleat.test' });
  const accountFor = async (claims) => (await signInWith(claims)).body.user.id;
  expect(await accountFor({ email: user.email, email_verified: false })).not.toBe(user.id);
  expect(await accountFor({ email: 'ｊoined@pleat.test', email_verified: true })).not.toBe(user.id);
  expect(await accountFor({ sub: 'known', email: 'Joined@pleat.test', email_verified: true })).toBe(user.id);
  expect(await accountFor({ sub: 'known' })).toBe(user.id);
});

test.each([
  ['issuer', { iss: 'https://other.pleat.test' }, {}],
  ['audience', { aud: 'another-app' }, {}],
  ['expiry', { exp: 1 }, {}],
  ['nonce', {}, { nonce: randomUUID() }],
  ['PKCE verifier', {}, { codeVerifier: 'x'.repeat(43) }],
])('a wrong %s is refused', async (_, claims, changes) => {
  expect(await signInWith(claims, changes)).toMatchObject({ status: 422, body: { code: 'social_refused' } });
});

test('a wrong signature is refused', async () => {
  issuer.server.service.once('beforeResponse', ({ body }) => (body.id_token = `${body.id_token.slice(0, -8)}AAAAAAAA`));
  expect(await signInWith({})).toMatchObject({ status: 422, body: { code: 'social_refused' } });
});
