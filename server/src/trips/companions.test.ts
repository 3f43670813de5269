import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { lisbon, tripClient } from '../../../test/support/tripClient.ts';
import { outfits } from '../outfits/tables.ts';

const server = await startTestServer();
afterAll(server.stop);

const owner = await tripClient(server);
const { path, piece, outfit } = owner;
const [event] = owner.events;
const shared = `/shared-trips/${owner.trip.id}`;
const coverPath = `${shared}/events/${event.id}/cover`;
const seatOf = (member) => `${path}/companions/${member.user.id}`;

const invite = (member) => owner.put(seatOf(member));
const join = (member) => member.post(`${shared}/accept`);
const leave = (member) => member.delete(seatOf(member));
const remove = (member) => owner.delete(seatOf(member));
const block = (member) => owner.put(`/blocks/${member.user.id}`);

const memberAfter = async (steps) => {
  const member = await server.signIn();
  for (const step of steps) await step(member);
  return member;
};

test.each([
  ['a stranger', 404, [join]],
  ['an invited member', 404, [invite]],
  ['one who declined', 404, [invite, leave, join]],
  ['a companion', 200, [invite, join, invite]],
  ['a companion who left', 404, [invite, join, leave]],
  ['a removed companion', 404, [invite, join, remove, join]],
  ['a blocked companion', 404, [invite, join, block, invite, join]],
])('%s gets %i for what a trip shares, and nothing else of its owner', async (_who, status, steps) => {
  const member = await memberAfter(steps);
  const { coverUrl } = await owner.read(coverPath);
  const { conversationId } = await owner.read(`${path}/companions`);

  for (const url of [`${path}/companions`, coverPath, coverUrl, `/conversations/${conversationId}/messages`]) {
    expect((await member.get(url)).status, url).toBe(status);
  }
  expect((await member.get(shared)).body.events ?? []).toHaveLength(status === 200 ? 3 : 0);

  for (const url of [
    path,
    `${path}/events`,
    `${path}/packing`,
    `/plan/${event.id}`,
    `/outfits/${outfit.id}`,
    `/pieces/${piece.id}`,
    piece.imageUrl,
  ]) {
    expect((await member.get(url)).status, url).toBe(404);
  }
  const updatedAt = new Date().toISOString();
  for (const [url, fields] of [
    [path, lisbon],
    [`${path}/events/${event.id}`, event],
    [`/pieces/${piece.id}`, piece],
    [seatOf(owner), {}],
  ]) {
    expect((await member.put(url, { ...fields, updatedAt })).status, url).toBe(403);
    expect((await member.delete(url)).status, url).toBe(403);
  }
  expect((await member.put(`${path}/packing/${randomUUID()}`, { label: 'Hat', updatedAt })).status).toBe(422);
});

test('a cover is drawn once, follows the look, and is withdrawn with it', async () => {
  const member = await memberAfter([invite, join]);
  const { id, date } = owner.events[1];
  const cover = async () => (await member.get(`${shared}/events/${id}/cover`)).body.coverUrl;
  const [first, again] = await Promise.all([cover(), cover()]);
  expect(again).toBe(first);

  const shoes = await owner.savePiece({ category: 'shoes' });
  await owner.savePlan({ id, date, outfitId: null, pieceIds: [piece.id, shoes.id] });
  const second = await cover();
  expect([(await member.get(first)).status, (await member.get(second)).status]).toEqual([404, 200]);

  await owner.delete(`/plan/${id}`);
  expect([await cover(), (await member.get(second)).status]).toEqual([null, 404]);
});

test('a look that a moderator hid is no longer shown to companions', async () => {
  const member = await memberAfter([invite, join]);
  const { coverUrl } = (await member.get(coverPath)).body;
  await server.db.update(outfits).set({ hiddenAt: new Date().toISOString() }).where(eq(outfits.id, outfit.id));
  expect((await member.get(coverUrl)).status).toBe(404);
  expect((await member.get(coverPath)).body).toEqual({ coverUrl: null });
});

test('of invitations sent at once, those past the limit are refused until a seat is free', async () => {
  const host = await tripClient(server);
  const guests = await Promise.all(Array.from({ length: 31 }, () => server.signIn()));
  const seats = guests.map(({ user }) => `${host.path}/companions/${user.id}`);
  const replies = await Promise.all(seats.map((seat) => host.put(seat)));
  expect(replies.filter(({ status }) => status !== 204)).toMatchObject([
    { status: 422, body: { message: 'A trip can have 30 companions.' } },
  ]);

  const refused = replies.findIndex(({ status }) => status === 422);
  await host.delete(seats.at(refused - 1));
  expect((await host.put(seats[refused])).status).toBe(204);
});

test('deleting a trip ends it for its companions, even if an edit brings it back', async () => {
  const host = await tripClient(server);
  const member = await server.signIn();
  await host.put(`${host.path}/companions/${member.user.id}`);
  await member.post(`/shared-trips/${host.trip.id}/accept`);
  expect((await member.get('/shared-trips')).body.items).toMatchObject([{ name: 'Lisbon', status: 'joined' }]);

  await host.delete(host.path);
  await host.write(host.path, { ...lisbon, updatedAt: new Date().toISOString() });
  expect((await member.get('/shared-trips')).body.items).toEqual([]);
  expect((await member.get('/conversations')).body.items).toEqual([]);
});
