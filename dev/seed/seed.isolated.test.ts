import { addDays, localDay } from '@pleat/core/dates';
import { styleTags } from '@pleat/core/vocabulary/terms';
import { users } from '@pleat/server/auth/tables';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../test/support/testServer.ts';
import { sampleAccounts } from './sampleAccounts.ts';
import { sampleCalendar } from './sampleCalendar.ts';
import { seed } from './seed.ts';

vi.mock('./sampleCalendar.ts', { spy: true });
// Full-size pictures and covers would take most of this file's time.
vi.mock(import('../garments/drawGarment.ts'), async (original) => {
  const { drawGarment } = await original();
  return { drawGarment: (garment) => drawGarment(garment, 32) };
});
vi.mock(import('@pleat/server/outfits/drawCover'), async (original) => ({
  ...(await original()),
  drawCover: ([{ picture }]) => Promise.resolve(picture),
}));

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  vi.mocked(sampleCalendar).mockImplementationOnce(() => {
    throw new Error('Interrupted after the pieces and outfits');
  });
  await expect(seed(server.context)).rejects.toThrow('Interrupted');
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

test('Explore has a look of every style, and the members follow someone', async () => {
  const member = await server.signIn({ email: 'menswear@pleat.test' });
  const { items } = (await member.get('/explore')).body;
  expect(new Set(items.flatMap((look) => look.styleTags))).toEqual(new Set(styleTags));
  expect((await member.get('/explore?feed=following')).body.items).toHaveLength(3);
});

test('the moderator login is a moderator', async () => {
  const { user } = await server.signIn({ email: 'moderator@pleat.test' });
  expect(user.role).toBe('moderator');
});

test('a login has conversations, with an unread outfit in the latest', async () => {
  const member = await server.signIn({ email: 'womenswear@pleat.test' });
  expect((await member.get('/conversations')).body.items).toMatchObject([
    { unread: 2, lastMessage: { look: { name: 'Tweed and navy' } } },
    { unread: 0 },
  ]);
});

test('seeding again changes nothing, and a deleted piece stays deleted', async () => {
  const member = await server.signIn({ email: 'menswear@pleat.test' });
  const [piece] = (await member.get('/pieces')).body.items;
  await member.delete(`/pieces/${piece.id}`);
  const { version } = (await member.get('/sync')).body;

  await seed(server.context);

  expect((await member.get(`/sync?since=${version}`)).body.items).toEqual([]);
});

test('suspended logins do not stop the server from starting', async () => {
  await server.db.update(users).set({ suspended: true });
  await expect(seed(server.context)).resolves.toBeUndefined();
});
