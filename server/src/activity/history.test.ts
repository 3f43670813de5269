import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { minute } from '../../../test/support/wardrobe.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test('the history tells what happened, without edits, repeats or undone marks', async () => {
  const ana = await wardrobeClient(server);
  const pieces = [];
  for (const name of ['Tee', 'Vest', 'Polo']) pieces.push(await ana.savePiece({ name }));
  await ana.savePiece({ id: pieces[1].id, name: 'Gilet', favorite: true });
  const outfit = await ana.saveOutfit(pieces, { name: 'Friday' });
  const { id } = await ana.savePlan({ outfitId: outfit.id });
  for (const status of ['skipped', 'planned', 'worn', 'worn']) await ana.savePlan({ id, status });
  for (const { id, name } of pieces.slice(0, 2)) await ana.savePiece({ id, name, laundry: 'clean' });
  await ana.savePiece({ name: 'Coat', updatedAt: minute(600) });
  await ana.delete(`/pieces/${pieces[2].id}`);

  expect((await ana.read('/activity')).items).toMatchObject([
    { type: 'piece_deleted', name: 'Polo', refId: pieces[2].id },
    { type: 'piece_added', name: 'Coat', count: 1, at: minute(600) },
    { type: 'piece_washed', name: 'Tee', count: 2 },
    { type: 'day_worn', name: 'Friday', date: '2026-01-01' },
    { type: 'day_planned', name: 'Friday', date: '2026-01-01' },
    { type: 'outfit_saved', name: 'Friday' },
    { type: 'piece_added', name: 'Tee', count: 3 },
  ]);
});

test('pages hold each of a member’s own lines once, even lines of the same moment', async () => {
  const ben = await wardrobeClient(server);
  const pieces = [await ben.savePiece()];
  await Promise.all(range(5).map(() => ben.saveOutfit(pieces, { updatedAt: minute(5) })));
  const first = await ben.read('/activity?limit=3');
  const second = await ben.read(`/activity?limit=3&cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map((line) => line.refId)).size).toBe(6);
  expect(second.nextCursor).toBeNull();
  expect((await ben.get('/activity?cursor=yesterday')).status).toBe(422);
});
