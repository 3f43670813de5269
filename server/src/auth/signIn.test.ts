import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { apiClient } from '../../../test/support/apiClient.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { profiles } from '../profile/tables.ts';
import { loginCodes, sessions, users } from './tables.ts';

const server = await startTestServer({ env: { TRUST_PROXY: 'loopback', LOG_LEVEL: 'silent' } });
afterAll(server.stop);

const newAddress = () => `${randomUUID()}@example.com`;
const verify = (email: string, code: string, hints = {}) =>
  server.nobody.post('/auth/verify', { email, code, ...hints });
const other = (code: string) => (code === '000000' ? '000001' : '000000');
const askCode = async (email: string) => {
  expect((await server.nobody.post('/auth/code', { email })).status).toBe(204);
  return server.mailbox.codeFor(email);
};

describe('a mailed code', () => {
  test('reaches the same account however the address and the code are typed', async () => {
    const first = await verify('ana@example.com', await askCode('ana@example.com'));
    const code = await askCode(' Ana@Example.com ');
    const again = await verify('\u202aANA@example.com\n', ` ${code.slice(0, 3)} ${code.slice(3)}`);

    expect(again.body.user).toEqual(first.body.user);
    expect((await apiClient(server.url, again.body.token).get('/me')).body).toMatchObject({
      email: 'ana@example.com',
      role: 'member',
    });
  });

  test('works once, even when sent five times at once', async () => {
    const email = newAddress();
    const code = await askCode(email);
    const replies = await Promise.all(range(5).map(() => verify(email, code)));
    expect(countBy(replies, ({ body }) => body.code ?? 'signed in')).toEqual({ 'signed in': 1, expired_code: 4 });
  });

  test('survives four wrong tries', async () => {
    const email = newAddress();
    const code = await askCode(email);
    await Promise.all(range(4).map(() => verify(email, other(code))));
    expect((await verify(email, code)).status).toBe(200);
  });

  test('is judged five times at most, however many guesses race', async () => {
    const email = newAddress();
    const code = await askCode(email);
    const guesses = await Promise.all(range(20).map(() => verify(email, other(code))));
    expect(countBy(guesses, ({ body }) => body.code)).toEqual({ wrong_code: 5, expired_code: 15 });
    expect(await verify(email, code)).toMatchObject({ status: 422, body: { code: 'expired_code', field: 'code' } });
  });

  test('expires after ten minutes', async () => {
    const email = newAddress();
    const code = await askCode(email);
    await server.db.update(loginCodes).set({ expiresAt: sql`${loginCodes.expiresAt} - interval '10 minutes'` });
    expect((await verify(email, code)).body.code).toBe('expired_code');
  });

  test('opens no other address', async () => {
    expect((await verify(newAddress(), await askCode(newAddress()))).status).toBe(422);
  });

  test('is sent five times an hour to one address', async () => {
    const email = newAddress();
    const replies = await Promise.all(range(7).map(() => server.nobody.post('/auth/code', { email })));
    expect(countBy(replies, ({ status }) => status)).toEqual({ 204: 5, 429: 2 });
    expect(Number(replies.find(({ status }) => status === 429).headers.get('retry-after'))).toBeGreaterThan(3500);
  });

  test('is sent a hundred times an hour for one client', async () => {
    const send = vi.spyOn(server.context.mail, 'send').mockResolvedValue();
    const askFrom = (client: string) =>
      server.nobody.post('/auth/code', { email: newAddress() }, { 'x-forwarded-for': client });
    const replies = await Promise.all(range(101).map(() => askFrom('203.0.113.1')));
    expect(countBy(replies, ({ status }) => status)).toEqual({ 204: 100, 429: 1 });
    expect((await askFrom('203.0.113.2')).status).toBe(204);
    send.mockRestore();
  });

  test('that cannot be sent is reported, and neither counts nor replaces the last one', async () => {
    const email = newAddress();
    const code = await askCode(email);
    const send = vi.spyOn(server.context.mail, 'send').mockRejectedValue(new Error('The mail server is down'));
    for (let tries = 0; tries < 6; tries++) {
      expect(await server.nobody.post('/auth/code', { email })).toMatchObject({
        status: 503,
        body: { code: 'mail_failed' },
      });
    }
    send.mockRestore();
    expect((await verify(email, code)).status).toBe(200);
  });

  test.each(['ana', 'ana@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'is not sent to %j',
    async (email) => {
      expect(await server.nobody.post('/auth/code', { email })).toMatchObject({
        status: 422,
        body: { field: 'email' },
      });
    },
  );
});

describe('a new account', () => {
  test('has a name that does not reveal its address', async () => {
    const { body } = await verify('beatriz@example.com', await askCode('beatriz@example.com'));
    expect(body.user.displayName).toMatch(/^Member \d{4}$/);
  });

  test("takes the phone's hints, drops odd ones, and ignores later ones", async () => {
    const email = newAddress();
    const { body } = await verify(email, await askCode(email), {
      currency: 'eur',
      timeZone: 'Nowhere/Land',
      weekStart: 0,
    });
    await verify(email, await askCode(email), { currency: 'JPY' });
    const [profile] = await server.db.select().from(profiles).where(eq(profiles.id, body.user.id));
    expect(profile).toMatchObject({ currency: 'EUR', timeZone: 'UTC', weekStart: 0 });
  });
});

describe('a session', () => {
  test('ends at sign-out, and leaves other phones signed in', async () => {
    const email = newAddress();
    const [phone, tablet] = await Promise.all([server.signIn({ email }), server.signIn({ email })]);
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).body.id).toBe(phone.user.id);
  });

  test('is renewed by use, and ends after 90 idle days', async () => {
    const ana = await server.signIn();
    const idle = (days: number) =>
      server.db
        .update(sessions)
        .set({ expiresAt: sql`${sessions.expiresAt} - make_interval(days => ${days})` })
        .where(eq(sessions.userId, ana.user.id));
    for (const [days, status] of [
      [80, 200],
      [80, 200],
      [91, 401],
    ]) {
      await idle(days);
      expect((await ana.get('/me')).status).toBe(status);
    }
  });

  test('answers as its own member among many parallel requests', async () => {
    const members = await Promise.all(range(10).map(() => server.signIn()));
    const replies = await Promise.all(
      ['made-up', ...members.map(({ token }) => token)].map((token) =>
        server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }),
      ),
    );
    expect(replies.map((reply) => reply.json().id)).toEqual([undefined, ...members.map(({ user }) => user.id)]);
  });

  test('is stored without its token', async () => {
    const { token } = await server.signIn();
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  test('comes with a refusal for a suspended member', async () => {
    const { user } = await server.signIn();
    await server.db.update(users).set({ suspended: true }).where(eq(users.id, user.id));
    expect(await verify(user.email, await askCode(user.email))).toMatchObject({
      status: 403,
      body: { code: 'suspended' },
    });
  });
});
