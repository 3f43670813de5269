import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { author } from '../../../test/support/community.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { minute } from '../../../test/support/wardrobe.ts';
import { publications } from './tables.ts';

const server = await startTestServer();
afterAll(server.stop);

const [viewer, followed, alsoFollowed, other] = await Promise.all([1, 2, 3, 4].map(() => author(server)));
await viewer.put(`/follows/${followed.user.id}`);
await viewer.put(`/follows/${alsoFollowed.user.id}`);
await followed.publish({ name: 'A', styleTags: ['boho', 'glam'], wearPreference: 'womenswear' });
await other.publish({ name: 'B', styleTags: ['boho'], wearPreference: 'menswear' });
await alsoFollowed.publish({ name: 'C' });
await followed.publish({ name: 'D', styleTags: ['classic'], wearPreference: 'menswear' });
const { id: retagged } = await followed.publish({ name: 'E' });
await followed.publish({ id: retagged, name: 'E', styleTags: ['glam'], wearPreference: 'womenswear' });

const namesAt = async (path: string, limit = 2, cursor = '') => {
  const { items, nextCursor } = await viewer.read(`${path}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
  return items.map(({ name }) => name).join('') + (nextCursor ? await namesAt(path, limit, nextCursor) : '');
};

test.each([
  ['feed=latest', 'EDCBA'],
  ['feed=following', 'EDCA'],
  ['style=boho', 'BA'],
  ['style=glam', 'EA'],
  ['wear=menswear', 'DB'],
  ['wear=unisex', 'C'],
  ['style=boho&wear=menswear', 'B'],
  ['feed=following&style=boho', 'A'],
  ['feed=following&wear=womenswear', 'EA'],
  ['style=edgy', ''],
])('the pages of %s hold each look once, newest first', async (query, names) => {
  expect(await namesAt(`/explore?${query}`)).toBe(names);
});

test('looks published in the same millisecond are neither skipped nor repeated', async () => {
  await server.db.update(publications).set({ publishedAt: minute(0) });
  expect([...(await namesAt('/explore?feed=latest', 1))].sort().join('')).toBe('ABCDE');
  expect([...(await namesAt('/explore?feed=following', 1))].sort().join('')).toBe('ACDE');
});

test.each(['cursor=x', 'style=x', 'wear=x', 'feed=x', 'limit=1000'])('%s is refused', async (query) => {
  expect((await viewer.get(`/explore?${query}`)).status).toBe(422);
});

test('a profile counts looks and follows, and following twice counts once', async () => {
  const path = `/members/${followed.user.id}`;
  await viewer.put(`/follows/${followed.user.id}`);
  expect(await viewer.read(path)).toMatchObject({ looks: 3, followers: 1, following: 0, followed: true });
  expect(await other.idsAt(`${path}/followers`)).toEqual([viewer.user.id]);

  await viewer.delete(`/follows/${followed.user.id}`);
  expect(await viewer.read(path)).toMatchObject({ followers: 0, followed: false });
  expect(await other.idsAt(`/members/${viewer.user.id}/following`)).toEqual([alsoFollowed.user.id]);
});

test('only a public look can be saved, and unsaving takes it off the list', async () => {
  const { id } = await other.saveOutfit([other.piece]);
  expect((await viewer.put(`/saved-looks/${id}`)).status).toBe(404);
  await viewer.put(`/saved-looks/${retagged}`);
  await viewer.put(`/saved-looks/${retagged}`);
  expect(await viewer.idsAt('/saved-looks')).toEqual([retagged]);
  expect(await other.read(`/explore/${retagged}`)).toMatchObject({ saved: false });
  await viewer.delete(`/saved-looks/${retagged}`);
  expect(await viewer.idsAt('/saved-looks')).toEqual([]);
});

test.each(['follows', 'blocks'])('/%s takes neither oneself nor a member who does not exist', async (path) => {
  expect((await viewer.put(`/${path}/${viewer.user.id}`)).status).toBe(422);
  expect((await viewer.put(`/${path}/${randomUUID()}`)).status).toBe(404);
});

test('a block hides two members from each other and ends their follows, until the blocker lifts it', async () => {
  const [one, two] = await Promise.all([1, 2].map(() => author(server, { displayName: 'twin' })));
  const pairs = [
    [one, two],
    [two, one],
  ];
  const avatars = new Map();
  for (const [member, target] of pairs) {
    avatars.set(member, (await member.saveProfile({ avatarUrl: await member.uploadPhoto() })).avatarUrl);
    await member.put(`/follows/${target.user.id}`);
  }
  const expectSight = async (status: number) => {
    for (const [member, target] of pairs) {
      const pages = ['', '/looks', '/followers', '/following'].map((page) => `/members/${target.user.id}${page}`);
      for (const path of [...pages, avatars.get(target)]) expect((await member.get(path)).status).toBe(status);
      expect(await member.idsAt('/members?q=twin')).toEqual(status === 200 ? [target.user.id] : []);
    }
  };
  const heard = new Promise((resolve) => server.context.events.subscribe('block', resolve));

  await one.put(`/blocks/${two.user.id}`);
  expect(await heard).toEqual({ blockerId: one.user.id, blockedId: two.user.id, blocked: true });
  await two.delete(`/blocks/${one.user.id}`);
  await expectSight(404);
  expect((await two.put(`/follows/${one.user.id}`)).status).toBe(404);
  expect([await one.idsAt('/blocks'), await two.idsAt('/blocks')]).toEqual([[two.user.id], []]);

  await one.delete(`/blocks/${two.user.id}`);
  await expectSight(200);
  expect(await one.read(`/members/${two.user.id}`)).toMatchObject({ followers: 0, following: 0 });
});

test('search finds the start of any word of a name, as people type it, and never an address', async () => {
  const { user } = await server.signIn({ displayName: 'Crêpe.de-Chine d’été' });
  const found = (typed: string) => viewer.idsAt(`/members?q=${encodeURIComponent(typed)}`);
  for (const typed of ['crepe', ' CRÊ ', 'chine cre', '@crepe.de-ch', "d'ete"])
    expect(await found(typed)).toEqual([user.id]);
  for (const typed of ['%%', '__', "':* | !", '\\\\', '🧵🧵', user.email]) expect(await found(typed)).toEqual([]);
});
