import { addDays, localDay } from '@pleat/core/dates';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../test/support/testServer.ts';
import { sampleAccounts } from './sampleAccounts.ts';
import { seed } from './seed.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  const failingStore = { ...server.context.mediaStore, put: vi.fn().mockRejectedValue(new Error('Disk full')) };
  await expect(seed({ ...server.context, mediaStore: failingStore })).rejects.toThrow('Disk full');
  await seed(server.context);
});
afterAll(() => server.stop());

test.each(['womenswear', 'menswear'] as const)('the %s login is whole after an interrupted first run', async (name) => {
  const sample = sampleAccounts[name];
  const member = await server.signIn({ email: `${name}@pleat.test` });
  const list = async (path) => (await member.get(path)).body.items;
  const [pieces, outfits, plan, [profile]] = await Promise.all(['/pieces', '/outfits', '/plan', '/profile'].map(list));
  const today = localDay(new Date());

  expect(profile).toMatchObject(sample.profile);
  expect(pieces).toHaveLength(sample.pieces.length);
  expect((await member.get(pieces[0].imageUrl)).status).toBe(200);
  expect(outfits).toHaveLength(8);
  expect(plan).toContainEqual(expect.objectContaining({ date: today, status: 'planned' }));
  expect(plan).toContainEqual(expect.objectContaining({ date: addDays(today, -42), status: 'worn' }));
  expect(pieces.filter((piece) => piece.wearCount > 0).length).toBeGreaterThan(20);

  const inLaundry = pieces.filter((piece) => piece.laundry !== 'clean');
  expect(Object.fromEntries(inLaundry.map((piece) => [piece.name, piece.laundry]))).toEqual(sample.laundry);
});

test('the moderator login is a moderator', async () => {
  const { user } = await server.signIn({ email: 'moderator@pleat.test' });
  expect(user.role).toBe('moderator');
});

test('seeding again changes nothing, and a deleted piece stays deleted', async () => {
  const member = await server.signIn({ email: 'menswear@pleat.test' });
  const [piece] = (await member.get('/pieces')).body.items;
  await member.delete(`/pieces/${piece.id}`);
  const { version } = (await member.get('/sync')).body;

  await seed(server.context);

  expect((await member.get(`/sync?since=${version}`)).body.items).toEqual([]);
});
