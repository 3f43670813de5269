import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { plainPhoto } from '../../../test/support/apiClient.ts';
import { author } from '../../../test/support/community.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { itemsOf, minute } from '../../../test/support/wardrobe.ts';
import { users } from '../auth/tables.ts';
import { sweepMedia } from '../media/sweep.ts';
import { outfits } from '../outfits/tables.ts';

const server = await startTestServer();
afterAll(server.stop);
const viewer = await author(server);
const jobWait = { timeout: 30_000 };

/** Names the colour at each point of a cover, given as fractions of the board. */
const colorsOn = async (coverUrl: string, ...points: [number, number][]) => {
  const { data, info } = await sharp((await viewer.get(coverUrl)).body)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const at = 4 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    if (data[at + 3] < 128) return 'clear';
    return data[at] > data[at + 2] ? 'red' : 'blue';
  });
};

const pieceIn = async (member, color: string, fields = {}, size = [60, 60]) =>
  member.savePiece({ imageUrl: await member.uploadPhoto(await plainPhoto(color, ...size)), ...fields });

test('the cover is ready when the write returns, with each piece placed, layered and turned clockwise', async () => {
  const ana = await author(server);
  const [bar, square] = [await pieceIn(ana, 'red', {}, [100, 20]), await pieceIn(ana, 'blue')];
  const { coverUrl } = await ana.publish({
    items: [
      { pieceId: bar.id, x: 0.5, y: 0.5, scale: 2, rotation: 45, z: 2 },
      { pieceId: square.id, x: 0.5, y: 0.5, scale: 0.8, rotation: 0, z: 1 },
    ],
  });
  const seen = await colorsOn(coverUrl, [0.5, 0.5], [0.8, 0.725], [0.2, 0.725], [0.33, 0.63], [0.28, 0.63]);
  expect(seen).toEqual(['red', 'red', 'clear', 'blue', 'clear']);
});

test('pieces of any size and angle may hang over the edge', async () => {
  const ana = await author(server);
  const items = [];
  for (const [z, rotation] of [0, 90, -180, 33.3, -360, 0.01, 269.5].entries()) {
    const { id } = await ana.savePiece();
    items.push({ pieceId: id, x: z % 2, y: z % 3 ? 1 : 0, scale: z < 4 ? 4 : 0.1, rotation, z });
  }
  expect(await colorsOn((await ana.publish({ items })).coverUrl, [0.01, 0.01])).toEqual(['blue']);
});

test('nothing private is in any reply, and the cover is the only image served', async () => {
  const ana = await author(server, { displayName: 'quiet.tailoring' });
  const piece = await ana.savePiece({
    name: 'Secret navy shirt',
    subcategory: 'Secret',
    brand: 'Secret',
    notes: 'Secret',
    price: '987.65',
  });
  await ana.saveProfile({ goals: 'Secret', homeCity: 'Secret', wearPreference: 'menswear' });
  const ownCover = await ana.uploadPhoto();
  const { id, coverUrl } = await ana.publish({ tags: ['Secret'], coverUrl: ownCover, occasion: 'work' }, [piece]);
  await viewer.put(`/saved-looks/${id}`);

  const look = {
    id,
    name: 'Look',
    coverUrl,
    author: { id: ana.user.id, displayName: 'quiet.tailoring', avatarUrl: null },
    occasion: 'work',
    styleTags: [],
    wearPreference: 'unisex',
    pieces: [{ category: 'top', subcategory: 'shirt', colors: ['navy'], pattern: null }],
    publishedAt: expect.any(String),
    saved: true,
  };
  expect(await viewer.read(`/explore/${id}`)).toEqual(look);
  expect((await viewer.read('/explore')).items[0]).toEqual(look);
  expect((await viewer.read(`/members/${ana.user.id}/looks`)).items).toEqual([look]);
  expect((await viewer.read('/saved-looks')).items[0]).toEqual({ id, look });
  for (const path of [ownCover, piece.imageUrl, `/outfits/${id}`, `/pieces/${piece.id}`]) {
    expect((await viewer.get(path)).status).toBe(404);
  }
});

test('a piece cropped from a person appears only as its cutout', async () => {
  const ana = await author(server);
  const cutoutUrl = await ana.uploadPhoto(await plainPhoto('blue'));
  const cutOut = await pieceIn(ana, 'red', { fromPerson: true, cutoutUrl, showCutout: false });
  const uncut = await pieceIn(ana, 'red', { fromPerson: true });

  const look = await ana.publish({}, [cutOut, uncut]);
  expect(await colorsOn(look.coverUrl, [0.5, 0.5])).toEqual(['blue']);
  expect(look.pieces).toHaveLength(1);
  await expect(ana.publish({}, [uncut])).rejects.toThrow(/422: None of the pieces/);
});

test('the cover outlives a deleted piece, a rename and the sweep, and is drawn again when the items change', async () => {
  const ana = await author(server);
  const red = await pieceIn(ana, 'red');
  const { id, coverUrl, publishedAt } = await ana.publish({}, [red]);

  await ana.delete(`/pieces/${red.id}`);
  await ana.delete(red.imageUrl);
  expect(await ana.publish({ id, name: 'Renamed' }, [red])).toMatchObject({ name: 'Renamed', coverUrl, publishedAt });
  await server.db.execute(
    sql`update media set unused_since = now() - interval '40 days' where owner_id = ${ana.user.id}`,
  );
  await sweepMedia(server.context);
  expect(await colorsOn(coverUrl, [0.5, 0.5])).toEqual(['red']);

  const redrawn = await ana.publish({ id }, [await pieceIn(ana, 'blue')]);
  expect(redrawn.publishedAt).toBe(publishedAt);
  expect(await colorsOn(redrawn.coverUrl, [0.5, 0.5])).toEqual(['blue']);
  expect((await viewer.get(coverUrl)).status).toBe(404);
});

test('a replaced photo leaves the cover, while a deleted piece stays on it', async () => {
  const ana = await author(server);
  const [shirt, deleted] = [await pieceIn(ana, 'red'), await pieceIn(ana, 'red')];
  const items = [shirt, deleted].map(({ id }, z) => ({
    pieceId: id,
    x: 0.5,
    y: z ? 0.8 : 0.2,
    scale: 0.5,
    rotation: 0,
    z,
  }));
  const { id, coverUrl, publishedAt } = await ana.publish({ items });

  await ana.delete(`/pieces/${deleted.id}`);
  await pieceIn(ana, 'blue', { id: shirt.id });

  await expect.poll(async () => (await viewer.get(coverUrl)).status, jobWait).toBe(404);
  const redrawn = await viewer.read(`/explore/${id}`);
  expect(redrawn.publishedAt).toBe(publishedAt);
  expect(await colorsOn(redrawn.coverUrl, [0.5, 0.2], [0.5, 0.8])).toEqual(['blue', 'red']);
});

test('a look goes private when the only picture that others may see is taken off its piece', async () => {
  const ana = await author(server);
  const piece = await ana.savePiece({ fromPerson: true, cutoutUrl: await ana.uploadPhoto() });
  const { id, coverUrl } = await ana.publish({}, [piece]);

  await ana.savePiece({ id: piece.id, imageUrl: piece.imageUrl, fromPerson: true, cutoutUrl: null });

  await expect.poll(async () => (await viewer.get(coverUrl)).status, jobWait).toBe(404);
  expect(await ana.read(`/outfits/${id}`)).toMatchObject({ visibility: 'private', publishedAt: null });
});

test.each(
  Object.entries({
    'it is made private': (ana, { id }) => ana.saveOutfit([ana.piece], { id, visibility: 'private' }),
    'it is deleted': (ana, { id }) => ana.delete(`/outfits/${id}`),
    'its cover is deleted': (ana, { coverUrl }) => ana.delete(coverUrl),
    'it is hidden': (_, { id }) =>
      server.db
        .update(outfits)
        .set({ hiddenAt: minute(0) })
        .where(eq(outfits.id, id)),
    'its author is suspended': (ana) =>
      server.db.update(users).set({ suspended: true }).where(eq(users.id, ana.user.id)),
    'its author blocks the viewer': (ana) => ana.put(`/blocks/${viewer.user.id}`),
    'the viewer blocks its author': (ana) => viewer.put(`/blocks/${ana.user.id}`),
  }),
)('a look and its cover are gone once %s', async (_, withdraw) => {
  const ana = await author(server);
  const look = await ana.publish();
  await viewer.put(`/follows/${ana.user.id}`);
  await viewer.put(`/saved-looks/${look.id}`);
  const { status, headers } = await viewer.get(look.coverUrl);
  expect(status).toBe(200);

  await withdraw(ana, look);
  expect(await viewer.idsAt('/explore')).not.toContain(look.id);
  expect(await viewer.idsAt('/explore?feed=following')).not.toContain(look.id);
  expect((await viewer.read('/saved-looks')).items).toContainEqual({ id: look.id, look: null });
  for (const path of [`/explore/${look.id}`, look.coverUrl, `${look.coverUrl}?size=thumb`]) {
    expect((await viewer.get(path, { 'if-none-match': headers.get('etag') })).status).toBe(404);
  }
});

test('publishing a hidden look again does not bring it back', async () => {
  const ana = await author(server);
  const { id } = await ana.publish();
  await server.db
    .update(outfits)
    .set({ hiddenAt: minute(0) })
    .where(eq(outfits.id, id));
  await ana.saveOutfit([ana.piece], { id, visibility: 'private' });
  expect(await ana.publish({ id, hiddenAt: null })).toMatchObject({ code: 'not_found' });
});

test('a look that comes back from deletion comes back private', async () => {
  const ana = await author(server);
  const { id } = await ana.publish();
  await ana.delete(`/outfits/${id}?updatedAt=${minute(50)}`);
  const { body } = await ana.put(`/outfits/${id}`, {
    name: 'Back',
    items: itemsOf([ana.piece.id]),
    updatedAt: minute(60),
  });
  expect(body).toMatchObject({ deletedAt: null, visibility: 'private', publishedAt: null });
  expect(await viewer.idsAt('/explore')).not.toContain(id);
});

test('more members can publish at once than the server has connections', async () => {
  const members = await Promise.all(range(12).map(() => author(server)));
  const looks = await Promise.all(members.map((member) => member.publish()));
  expect(await viewer.idsAt('/explore')).toEqual(expect.arrayContaining(looks.map(({ id }) => id)));
});
