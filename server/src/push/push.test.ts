import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startPushReceiver } from '../../../dev/server/pushReceiver.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { tripClient } from '../../../test/support/tripClient.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { readSettings } from '../settings.ts';
import { apnsSender } from './apns.ts';
import { notify } from './notify.ts';
import { sendReminders } from './reminders.ts';
import { devices } from './tables.ts';

const received = [];
const receiver = await startPushReceiver((push) => received.push(push));
const server = await startTestServer({ services: { push: { android: receiver.sender } } });
afterAll(() => Promise.all([server.stop(), receiver.stop()]));

const notice = { title: 'Hello', body: 'There', path: '/closet' };
const register = async (member, token = randomUUID()) => {
  await member.put('/device', { platform: 'android', token });
  return token;
};
const pushesTo = async (token) => {
  const waiting = async () =>
    (await server.db.execute(sql`select from graphile_worker.jobs where task_identifier = 'sendPush'`)).rowCount;
  await expect.poll(waiting, { timeout: 30_000 }).toBe(0);
  return received.filter((push) => push.token === token);
};

test('a phone notifies only whoever signed in on it last, and nobody after sign-out', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const token = await register(second, await register(first));
  await notify(server.db, [first.user.id], notice);
  await notify(server.db, [second.user.id], { fromId: first.user.id, body: 'There', path: '/closet' });
  expect(await pushesTo(token)).toMatchObject([
    { notification: { title: first.user.displayName }, data: { path: '/closet' } },
  ]);
  await second.post('/auth/sign-out');
  expect(await server.db.$count(devices, eq(devices.token, token))).toBe(0);
});

test('an invitation notifies once, however often it is sent, and opens the trip', async () => {
  const [host, guest] = [await tripClient(server), await server.signIn()];
  const token = await register(guest);
  const invite = () => host.put(`${host.path}/companions/${guest.user.id}`);
  await Promise.all([invite(), invite()]);
  expect(await pushesTo(token)).toMatchObject([
    {
      notification: { title: host.user.displayName, body: 'Invites you to Lisbon' },
      data: { path: `/shared-trips/${host.trip.id}` },
    },
  ]);
});

test('a dead token is dropped', async () => {
  const member = await server.signIn();
  const token = await register(member);
  receiver.deadTokens.add(token);
  await notify(server.db, [member.user.id], notice);
  expect(await pushesTo(token)).toEqual([]);
  expect(await server.db.$count(devices, eq(devices.token, token))).toBe(0);
});

test('the reminder comes once, in the evening of the member’s zone, and only if asked for', async () => {
  const tokens = [];
  for (const eveningReminder of [true, false]) {
    const member = await wardrobeClient(server, { timeZone: 'Asia/Tokyo' });
    await member.saveProfile({ eveningReminder, updatedAt: new Date().toISOString() });
    await member.savePlan({ date: '2027-03-11', pieceIds: [(await member.savePiece()).id] });
    tokens.push(await register(member));
  }
  await sendReminders(server.db, new Date('2027-03-10T18:45+09:00'));
  expect(await pushesTo(tokens[0])).toEqual([]);
  for (const time of ['19:00', '19:15']) await sendReminders(server.db, new Date(`2027-03-10T${time}+09:00`));
  expect(await pushesTo(tokens[0])).toMatchObject([{ data: { path: '/calendar?day=2027-03-11' } }]);
  expect(await pushesTo(tokens[1])).toEqual([]);
});

test('half of a push service’s settings is refused at start', () => {
  expect(() => readSettings({ ...server.environment, APNS_KEY_ID: 'A' })).toThrow('APNS_TEAM_ID is not set');
});

test('APNs gets a signed alert with the path where the app reads it, and its 410 marks a token dead', async () => {
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=apns -addext subjectAltName=IP:127.0.0.1';
  const [key, cert] = execFileSync('openssl', command.split(' '), { encoding: 'utf8', stdio: 'pipe' }).split(
    /(?=-----BEGIN)/,
  );
  const requests = [];
  const apns = createSecureServer({ key, cert }, async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    if (request.url === '/3/device/live') response.end();
    else response.writeHead(410).end('{"reason":"Unregistered"}');
  }).listen(0, '127.0.0.1');
  await once(apns, 'listening');

  const sender = apnsSender('app.pleat', {
    address: '127.0.0.1',
    port: apns.address().port,
    ca: [cert],
    token: { key, keyId: 'KEY', teamId: 'TEAM' },
  });
  expect([await sender.send('live', notice), await sender.send('gone', notice)]).toEqual(['sent', 'dead']);
  expect(requests[0]).toMatchObject({
    headers: { 'apns-topic': 'app.pleat', authorization: expect.stringMatching(/^bearer /) },
    body: { aps: { alert: { title: 'Hello', body: 'There' } }, body: { path: '/closet' } },
  });
  await sender.close();
  apns.close();
});
