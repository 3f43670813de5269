import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { accessEndedCode } from '@pleat/core/api/socket';
import { chatPair, tripChat } from '../../../test/support/chatMembers.ts';
import { author } from '../../../test/support/community.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { users } from '../auth/tables.ts';
import { grantRole } from './role.ts';

const server = await startTestServer();
afterAll(server.stop);
const moderator = await server.signIn({ role: 'moderator', displayName: 'On duty' });

const report = (member, targetType, targetId, more = {}) =>
  member.post('/reports', { targetType, targetId, reason: 'spam', ...more });
const reportId = async (...args) => (await report(...args)).body.id;
const read = async (id) => (await moderator.get(`/reports/${id}`)).body;
const decide = (id, action, note?) => moderator.post(`/reports/${id}/actions`, { action, note });

const reportedLook = async () => {
  const [ana, ben] = await Promise.all([author(server), server.signIn({ displayName: 'The reporter' })]);
  const look = await ana.publish({ name: 'Buy followers' });
  return { ana, ben, look, id: await reportId(ben, 'outfit', look.id, { details: 'Words of the reporter' }) };
};

test('a snapshot outlives edits, the look, its cover and the reporter, and goes with its subject', async () => {
  const { ana, ben, look, id } = await reportedLook();
  const cover = (await ben.get(look.coverUrl)).body;
  await ana.saveOutfit([ana.piece], { id: look.id, name: 'Innocent' });
  await ana.delete(look.coverUrl);
  await ana.delete(`/outfits/${look.id}`);
  await server.db.delete(users).where(eq(users.id, ben.user.id));

  const { snapshot, reporter } = await read(id);
  expect([snapshot.name, reporter]).toEqual(['Buy followers', null]);
  expect((await moderator.get(snapshot.imageUrls[0])).body).toEqual(cover);

  await server.db.delete(users).where(eq(users.id, ana.user.id));
  expect(await read(id)).toMatchObject({ code: 'not_found' });
  expect((await moderator.get(snapshot.imageUrls[0])).status).toBe(404);
});

test('a member can report only what they can see, and never their own', async () => {
  const { ana, ben, id } = await chatPair(server);
  const stranger = await server.signIn();
  const outfit = await ana.saveOutfit([await ana.savePiece()]);
  const direct = await ana.say(id, { text: 'Rude' });
  const onTrip = await ana.say(await tripChat(server, ana, [ben]), { text: 'Rude' });
  await Promise.all([ben, stranger].map(({ user }) => ana.put(`/blocks/${user.id}`)));

  const replies = await Promise.all([
    report(ben, 'outfit', outfit.id),
    report(ben, 'outfit', randomUUID()),
    report(ben, 'message', onTrip.id),
    report(stranger, 'message', direct.id),
    report(moderator, 'message', direct.id),
    report(stranger, 'user', ana.id),
    report(ana, 'message', direct.id),
    report(ben, 'message', direct.id, { reason: ' ' }),
    report(ben, 'message', direct.id),
    report(ben, 'user', ana.id),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 422, 422, 200, 200]);
});

test('a report sent twice is one, and the 31st in an hour is refused', async () => {
  const [ana, ben] = await Promise.all([server.signIn(), server.signIn()]);
  const ids = await Promise.all(Array.from({ length: 29 }, () => reportId(ben, 'user', ana.user.id)));
  expect(new Set(ids).size).toBe(1);
  expect(await read(await reportId(ben, 'user', ana.user.id, { details: 'More' }))).toMatchObject({ details: 'More' });
  expect(await report(ben, 'user', ana.user.id)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('hiding a look closes every report of it, tells its owner, and holds until it is restored', async () => {
  const { ana, ben, look, id } = await reportedLook();
  const second = await reportId(await server.signIn(), 'outfit', look.id);
  const { version } = await ana.read('/sync');
  const both = await Promise.all([decide(id, 'hide', 'No adverts'), decide(id, 'hide', 'No adverts')]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 409]);

  expect(await read(second)).toMatchObject({ status: 'actioned', hidden: true });
  expect((await ben.get(look.coverUrl)).status).toBe(404);
  expect(JSON.stringify(await ana.read(`/sync?since=${version}`))).toContain('"hiddenAt":"');
  expect((await ana.read('/notices')).items).toMatchObject([{ action: 'hide', about: look.name, note: 'No adverts' }]);

  await ana.saveOutfit([ana.piece], { id: look.id, visibility: 'private' });
  await ana.publish({ id: look.id, hiddenAt: null }, [await ana.savePiece()]);
  expect((await ben.get(`/explore/${look.id}`)).status).toBe(404);
  await decide(id, 'restore');
  expect((await ben.get(`/explore/${look.id}`)).status).toBe(200);
});

test('a moderator sees the reported message alone, and hiding takes it from the conversation', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  await ana.say(id, { text: 'Unreported' });
  const imageUrl = await ana.uploadPhoto();
  const filed = await reportId(ben, 'message', (await ana.say(id, { text: 'Rude', imageUrl })).id);

  const { body } = await decide(filed, 'hide');
  expect(body).toMatchObject({ hidden: true, snapshot: { text: 'Rude', imageUrls: [expect.any(String)] } });
  expect(JSON.stringify(body)).not.toContain('Unreported');
  expect((await ben.read(history)).items.at(-1)).toMatchObject({ hidden: true, text: '', imageUrl: null });
  expect((await ben.get(imageUrl)).status).toBe(404);
});

test('a warning needs words, names nobody, and stays until it is acknowledged', async () => {
  const { ana, ben, id } = await reportedLook();
  expect(await decide(id, 'warn', ' ')).toMatchObject({ status: 422, body: { field: 'note' } });
  await decide(id, 'warn', 'No adverts');

  const { items } = await ana.read('/notices');
  expect(items).toMatchObject([{ action: 'warn', note: 'No adverts' }]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`reporter|On duty|${ben.user.id}|${moderator.user.id}`));
  await ana.delete(`/notices/${items[0].id}`);
  expect((await ana.read('/notices')).items).toEqual([]);
});

test('a suspension closes sockets and sessions until it is lifted, and both are on record', async () => {
  const { ana, ben } = await chatPair(server);
  const id = await reportId(ben, 'user', ana.id);
  await decide(id, 'suspend', 'Third time');
  expect(await ana.closed).toBe(accessEndedCode);
  expect(await ana.get('/me')).toMatchObject({ status: 403, body: { code: 'suspended' } });

  expect((await decide(id, 'lift')).body.history).toMatchObject([
    { action: 'lift', moderatorName: 'On duty' },
    { action: 'suspend', moderatorName: 'On duty', note: 'Third time' },
  ]);
  expect(await ana.get('/notices')).toMatchObject({ status: 200, body: { items: [] } });
});

test('dismissing changes only the queue, whose pages add up to its counts', async () => {
  const { ben, look, id } = await reportedLook();
  await decide(id, 'dismiss');
  expect((await ben.get(`/explore/${look.id}`)).status).toBe(200);

  const listed = { open: 0, actioned: 0, dismissed: 0 };
  for (const status of Object.keys(listed)) {
    for (let cursor = ''; cursor !== null;) {
      const { body } = await moderator.get(`/reports?status=${status}&limit=2${cursor && `&cursor=${cursor}`}`);
      listed[status] += body.items.length;
      cursor = body.nextCursor;
    }
  }
  expect(await read('counts')).toEqual({ ...listed, dismissed: 1 });
});

test('the role is granted and withdrawn by address, and never opens a report about its holder', async () => {
  const { ana, id } = await reportedLook();
  await grantRole(server.db, [ana.user.email.toUpperCase(), 'moderator']);
  expect(await ana.idsAt('/reports')).not.toContain(id);
  expect((await ana.post(`/reports/${id}/actions`, { action: 'dismiss' })).status).toBe(404);

  await grantRole(server.db, [ana.user.email, 'member']);
  expect((await ana.get('/reports')).status).toBe(403);
  await expect(grantRole(server.db, ['unknown@pleat.test', 'moderator'])).rejects.toThrow('sign in once');
  await expect(grantRole(server.db, [ana.user.email, 'admin'])).rejects.toThrow('Usage');
});
