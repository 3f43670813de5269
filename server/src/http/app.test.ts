import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { allFeatures } from '../features.ts';
import { addJob } from '../jobs/addJob.ts';
import { createLog } from '../log.ts';

const failingQuery = async ({ db }) => db.execute(sql`select ${'private words'} from nowhere`);
const faulty = {
  routes: (app, context) => void app.get('/fault', () => failingQuery(context)),
  jobs: { fault: failingQuery },
};

let logged = '';
const log = createLog('debug', { write: (line) => (logged += line) });
const server = await startTestServer({ services: { log }, features: [...allFeatures, faulty] });
afterAll(server.stop);

test('a fault is logged without parameters or tokens, and its reply tells nothing', async () => {
  const ana = await server.signIn();
  const { status, body } = await ana.get(`/fault?token=${ana.token}`);
  await ana.get(`/missing?token=${ana.token}`);
  await addJob(server.db, 'fault', {}, { maxAttempts: 1 });
  await vi.waitFor(() => expect(logged).toContain('Failed task'), 20_000);

  expect([status, body]).toEqual([500, { code: 'server_error', message: expect.stringContaining('try again') }]);
  expect(logged).toContain('does not exist');
  expect(logged).not.toContain('private words');
  expect(logged).not.toContain(ana.token);
});

test('broken JSON is a 422, and a body past the limit a 413 that names it', async () => {
  const broken = await server.app.inject({
    method: 'POST',
    url: '/auth/code',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  expect([broken.statusCode, broken.json().code]).toEqual([422, 'invalid']);

  const large = await server.app.inject({ method: 'POST', url: '/auth/code', body: { email: 'a'.repeat(2 ** 20) } });
  expect([large.statusCode, large.json().message]).toEqual([413, expect.stringContaining('1 MB')]);
});

test('a call that takes no body may still name JSON as its type', async () => {
  const { token } = await server.signIn();
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  const statusOf = async (url) => (await server.app.inject({ method: 'POST', url, headers })).statusCode;
  expect([await statusOf('/auth/code'), await statusOf('/auth/sign-out')]).toEqual([422, 204]);
});

test('health lists an unset service as unavailable', async () => {
  expect((await server.nobody.get('/health')).body.capabilities).toMatchObject({
    weather: 'unavailable',
    places: 'ready',
  });
});

test('the OpenAPI document gives each route its schemas and its need of a token', async () => {
  const { paths } = (await server.nobody.get('/openapi.json')).body;
  const { security, requestBody } = paths['/auth/verify'].post;
  expect([security, requestBody.content['application/json'].schema.required]).toEqual([[], ['code']]);
  expect(paths['/pieces/{id}'].put.security).toEqual([{ bearer: [] }]);
});

test("a reply stays out of a phone's cache unless its route says otherwise", async () => {
  const ana = await server.signIn();
  const cachingOf = async (url) =>
    (await server.app.inject({ url, headers: { authorization: `Bearer ${ana.token}` } })).headers['cache-control'];
  expect(await cachingOf('/conversations')).toBe('no-store');
  expect(await cachingOf(await ana.uploadPhoto())).toContain('immutable');
});

test('a connection that has sent nothing does not hold up a shutdown', async () => {
  const silent = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(server.app.server, 'connection');
  await Promise.all([once(silent, 'close'), server.restart()]);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
