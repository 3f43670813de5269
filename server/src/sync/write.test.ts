import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { limits } from '@pleat/core/limits';
import { pieceDefaults } from '@pleat/core/records/piece';
import { draftEdit } from '@pleat/core/sync/write';
import { startTestServer } from '../../../test/support/testServer.ts';
import { itemsOf, minute } from '../../../test/support/wardrobe.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { appliedWrites, syncStates } from './tables.ts';
import { forgetOldWrites } from './write.ts';

let server, ana;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (ana = await wardrobeClient(server, { currency: 'EUR' })));
afterAll(() => server.stop());

const newPiece = (fields) => ana.write(`/pieces/${randomUUID()}`, { ...ana.shirt, ...fields });

test('the smallest body makes a piece with defaults and its owner’s currency', async () => {
  const piece = await ana.savePiece();
  expect(piece).toMatchObject({ ...pieceDefaults, currency: 'EUR', wearCount: 0, deletedAt: null });
  expect(await ana.read(`/pieces/${piece.id}`)).toEqual(piece);
  expect(await ana.read('/pieces')).toEqual({ items: [piece], nextCursor: null });
});

test('a duplicate of a piece worn 9 times keeps its fields and has no wears', async () => {
  const original = await ana.savePiece({ brand: 'Acme', colors: ['black', 'white'] });
  const copy = await ana.savePiece({ ...original, id: randomUUID(), wearCount: 9, lastWornOn: '2026-01-01' });
  expect(copy).toMatchObject({ brand: 'Acme', colors: ['black', 'white'], wearCount: 0, lastWornOn: null });
});

test('prices and text read back exactly', async () => {
  const tags = ['a,b', '"quoted"', '{x}', 'back\\slash', 'NULL', '👗', "it's"];
  for (const price of ['19.90', '999999999999.99']) {
    const { id } = await ana.savePiece({ price, tags, notes: "'); drop table pieces; --" });
    expect(await ana.read(`/pieces/${id}`)).toMatchObject({ price, tags, notes: "'); drop table pieces; --" });
  }
});

test.each([
  [{ price: '19.999' }, 'price'],
  [{ price: '500.5', currency: 'JPY' }, 'price'],
  [{ name: ' ' }, 'name'],
  [{ name: 'a\0b' }, 'name'],
  [{ category: undefined }, 'category'],
  [{ updatedAt: '0000-01-01T00:00:00Z' }, 'updatedAt'],
  [{ imageUrl: `/media/${randomUUID()}` }, 'imageUrl'],
])('%j is refused, naming %s', async (fields, field) => {
  expect(await newPiece(fields)).toMatchObject({ status: 422, body: { field } });
  expect((await ana.read('/pieces')).items).toEqual([]);
});

test('an older plain write loses whole, whatever its UTC offset, and gets the winner back', async () => {
  const { id } = await ana.savePiece();
  const piece = await ana.savePiece({ id, name: 'Later', updatedAt: '2026-05-01T12:00:00Z' });
  expect(await ana.savePiece({ id, name: 'Earlier', favorite: true, updatedAt: '2026-05-01T13:00:00+02:00' })).toEqual(
    piece,
  );
});

test('a rename from a stale phone leaves a look private', async () => {
  const pieces = [await ana.savePiece()];
  const { id } = await ana.saveOutfit(pieces, { visibility: 'public' });
  await ana.saveOutfit(pieces, { id, visibility: 'private' });
  expect(await ana.saveOutfit(pieces, { id, name: 'Friday' })).toMatchObject({ name: 'Friday', visibility: 'private' });
});

test('a deleted outfit stays deleted for older writes, and comes back private for a later one', async () => {
  const pieces = [await ana.savePiece()];
  const { id } = await ana.saveOutfit(pieces, { visibility: 'public' });
  expect((await ana.delete(`/outfits/${id}?updatedAt=${minute(10)}`)).status).toBe(204);
  expect((await ana.saveOutfit(pieces, { id, updatedAt: minute(9) })).deletedAt).toBe(minute(10));
  expect((await ana.get(`/outfits/${id}`)).status).toBe(404);
  expect((await ana.read('/outfits')).items).toEqual([]);
  await ana.saveOutfit(pieces, { id, visibility: 'public', updatedAt: minute(11) });
  expect(await ana.read(`/outfits/${id}`)).toMatchObject({ deletedAt: null, visibility: 'private' });
});

test('a deletion older than the last edit loses', async () => {
  const piece = await ana.savePiece({ updatedAt: minute(10) });
  await ana.delete(`/pieces/${piece.id}?updatedAt=${minute(9)}`);
  expect(await ana.read(`/pieces/${piece.id}`)).toEqual(piece);
});

test('a future stamp counts as now, and its repeat cannot undo a later edit, even months on', async () => {
  const wrongClock = { id: randomUUID(), name: 'Early', updatedAt: '2999-01-01T00:00:00Z', writeId: randomUUID() };
  const { id, updatedAt } = await ana.savePiece(wrongClock);
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  await ana.savePiece({ id, name: 'Renamed', updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString() });
  await server.db.update(appliedWrites).set({ createdAt: new Date(0) });
  await forgetOldWrites(server.context);
  expect((await ana.savePiece(wrongClock)).name).toBe('Renamed');
});

test('a refused write can be sent again under the same id', async () => {
  const piece = { id: randomUUID() };
  const write = { id: randomUUID(), writeId: randomUUID() };
  await expect(ana.saveOutfit([piece], write)).rejects.toThrow('422');
  await ana.savePiece(piece);
  expect((await ana.saveOutfit([piece], write)).incomplete).toBe(false);
});

test('parallel edits of different fields from stale copies are all kept', async () => {
  const seen = await ana.savePiece();
  const edits = [{ name: 'Oxford' }, { favorite: true }, { brand: 'Acme' }, { size: 'M' }, { laundry: 'in_wash' }];
  const stamp = (index) => ({ updatedAt: minute(10 + index), writeId: randomUUID() });
  await Promise.all(edits.map((edit, index) => ana.sendWrite(draftEdit('piece', seen.id, seen, edit, stamp(index)))));
  expect(await ana.read(`/pieces/${seen.id}`)).toMatchObject(Object.assign({}, ...edits));
});

test('setting winter on 40 pieces changes nothing else, and the list pages through them all', async () => {
  const pieces = await Promise.all(range(40).map((index) => ana.savePiece({ notes: `No. ${index}`, tags: ['knit'] })));
  await Promise.all(pieces.map(({ id }) => ana.savePiece({ id, seasons: ['winter'] })));
  const first = await ana.read('/pieces?limit=20');
  const second = await ana.read(`/pieces?limit=20&cursor=${first.nextCursor}`);
  expect(second.nextCursor).toBeNull();
  const expected = pieces.map(({ id, notes, tags }) => ({ id, notes, tags, seasons: ['winter'] }));
  expect([...first.items, ...second.items]).toMatchObject(expected.sort((a, b) => (a.id < b.id ? -1 : 1)));
});

test('someone else’s records are 404 to read, 403 to write, and cannot be used', async () => {
  const ben = await wardrobeClient(server);
  const piece = await ana.savePiece();
  const outfit = await ana.saveOutfit([piece], { visibility: 'public' });
  const replies = await Promise.all([
    ben.get(`/pieces/${piece.id}`),
    ben.get(`/outfits/${outfit.id}`),
    ben.get(`/profile/${ana.user.id}`),
    ben.write(`/pieces/${piece.id}`, ben.shirt),
    ben.delete(`/outfits/${outfit.id}`),
    ben.write(`/profile/${ana.user.id}`, { displayName: 'Ben' }),
    ben.write(`/profile/${randomUUID()}`, { displayName: 'Ben' }),
    ben.write(`/pieces/${randomUUID()}`, ana.shirt),
    ben.write(`/outfits/${randomUUID()}`, { name: 'Look', items: itemsOf([piece.id]) }),
    ben.write(`/plan/${randomUUID()}`, { ...ben.day, outfitId: outfit.id }),
    ben.write(`/plan/${randomUUID()}`, {
      ...ben.day,
      status: 'worn',
      pieceIds: [(await ben.savePiece()).id],
      wornPieceIds: [piece.id],
    }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 403, 403, 403, 403, 422, 422, 422, 422]);
  expect(await ana.read(`/pieces/${piece.id}`)).toEqual(piece);
  expect(JSON.stringify(await ben.read('/sync'))).not.toContain(piece.id);
});

test('parallel writes stop exactly at the account’s limit, where edits still save and a deletion makes room', async () => {
  await server.db
    .update(syncStates)
    .set({ counts: { piece: limits.pieces - 3 } })
    .where(eq(syncStates.ownerId, ana.user.id));
  const replies = await Promise.all(range(8).map(() => newPiece({})));
  const added = replies.filter((reply) => reply.status === 200);
  expect(added).toHaveLength(3);
  expect(replies.find((reply) => reply.status === 422).body.message).toBe('An account can hold 20,000 pieces.');
  await ana.savePiece({ id: added[0].body.id, name: 'Renamed' });
  await ana.delete(`/pieces/${added[0].body.id}`);
  expect((await newPiece({})).status).toBe(200);
});

test('an outfit is incomplete while one of its pieces is deleted, even one saved after the deletion', async () => {
  const pieces = [await ana.savePiece(), await ana.savePiece()];
  const outfit = await ana.saveOutfit(pieces);
  await ana.delete(`/pieces/${pieces[0].id}?updatedAt=${minute(10)}`);
  expect(await ana.read(`/outfits/${outfit.id}`)).toEqual({ ...outfit, incomplete: true });
  expect((await ana.saveOutfit(pieces, { incomplete: false })).incomplete).toBe(true);
  await ana.savePiece({ id: pieces[0].id, updatedAt: minute(11) });
  expect((await ana.read('/outfits')).items).toMatchObject([{ incomplete: false }, { incomplete: false }]);
});

test('an outfit keeps its cover through a rename, and loses it when its pieces change', async () => {
  const pieces = [await ana.savePiece(), await ana.savePiece()];
  const { id, coverUrl } = await ana.saveOutfit(pieces, { coverUrl: ana.shirt.imageUrl });
  expect((await ana.saveOutfit(pieces, { id, name: 'Friday' })).coverUrl).toBe(coverUrl);
  expect((await ana.saveOutfit([pieces[0]], { id })).coverUrl).toBeNull();
});

test('a new photo of a piece drops the covers that show the old one, and no others', async () => {
  const pieces = [await ana.savePiece(), await ana.savePiece()];
  const holder = await ana.saveOutfit(pieces, { coverUrl: ana.shirt.imageUrl });
  const other = await ana.saveOutfit([pieces[1]], { coverUrl: ana.shirt.imageUrl });
  await ana.savePiece({ id: pieces[0].id, imageUrl: await ana.uploadPhoto() });
  await ana.savePiece({ id: pieces[1].id, name: 'Blouse' });
  expect(await ana.read(`/outfits/${holder.id}`)).toEqual({ ...holder, coverUrl: null });
  expect(await ana.read(`/outfits/${other.id}`)).toEqual(other);
});

test('a copy of a public outfit with other shoes is private, and leaves the original alone', async () => {
  const [top, boots, sandals] = await Promise.all(
    ['top', 'shoes', 'shoes'].map((category) => ana.savePiece({ category })),
  );
  const original = await ana.saveOutfit([top, boots], { visibility: 'public' });
  expect((await ana.saveOutfit([top, sandals])).visibility).toBe('private');
  expect(await ana.read(`/outfits/${original.id}`)).toEqual(original);
});
