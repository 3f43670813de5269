import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { mediaIdOf } from '@pleat/core/api/media';
import { stageOf } from '@pleat/core/api/tryOn';
import { plainPhoto } from '../../../test/support/apiClient.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../../../test/support/cannedVision.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { plainCutout, tryOnClient } from '../../../test/support/tryOnClient.ts';
import { products } from '../catalog/tables.ts';
import { sweepMedia } from '../media/sweep.ts';
import { media } from '../media/tables.ts';
import { tryOnBodies } from './tables.ts';

const files = new Map();
const mediaStore = {
  put: async (key, bytes) => void files.set(key, bytes),
  get: async (key) => files.get(key),
  remove: async (key) => void files.delete(key),
};
const vision = cannedVision();
const downloadPicture = (url) => (url.endsWith('gone') ? Promise.reject(new Error('404')) : plainCutout('#0000ff'));
const server = await startTestServer({ services: { vision, mediaStore, downloadPicture } });
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const isStored = (url) => [...files.keys()].some((key) => key.includes(mediaIdOf(url)));
const tryOnImages = ({ user }) => server.db.$count(media, and(eq(media.ownerId, user.id), eq(media.purpose, 'tryon')));

const colorsIn = async (member, url) => {
  const pixels = chunk(
    [
      ...(await sharp((await member.get(url)).body)
        .removeAlpha()
        .raw()
        .toBuffer()),
    ],
    3,
  );
  const shows = (channel) => pixels.some((pixel) => 2 * pixel[channel] - pixel[0] - pixel[1] - pixel[2] > 100);
  return ['red', 'green', 'blue'].filter((_, channel) => shows(channel));
};

describe('what can be tried on', () => {
  test('pieces and outfits, with the body found and each cutout made once', async () => {
    const ana = await tryOnClient(server);
    const jeans = await ana.savePiece({
      category: 'bottom',
      imageUrl: await ana.uploadPhoto(await plainPhoto('#0000ff')),
    });
    const outfit = await ana.saveOutfit([ana.top, jeans]);
    const [findBody, call] = [vi.spyOn(vision, 'findBody'), vi.spyOn(vision, 'call')];

    const { output } = await ana.tryOn({ outfitId: outfit.id });
    expect(output).toMatchObject({ quality: 'preview', leftOut: [] });
    expect(await colorsIn(ana, output.imageUrl)).toEqual(['red', 'blue']);
    expect(await colorsIn(ana, (await ana.tryOn({ pieceIds: [jeans.id] })).output.imageUrl)).toEqual(['blue']);
    expect([findBody.mock.calls.length, call.mock.calls.length]).toEqual([1, 1]);
    expect(await ana.history()).toMatchObject([
      { source: 'pieces' },
      { ...output, source: 'outfit', photoUrl: ana.photoUrl },
    ]);
  });

  test('a picture gives all the clothes in it, or says that it has none', async () => {
    const ana = await tryOnClient(server);
    const drawPreview = vi.spyOn(vision, 'drawPreview');
    vi.spyOn(vision, 'answer').mockReturnValueOnce([cannedShirt, cannedJeans]).mockReturnValueOnce([]);
    const tryPicture = async (color) => ana.tryOn({ imageUrl: await ana.uploadPhoto(await plainPhoto(color)) });

    expect((await tryPicture('#00ff00')).status).toBe('done');
    expect(drawPreview.mock.calls[0][0].garments).toMatchObject([{ subcategory: 'shirt' }, { subcategory: 'jeans' }]);
    expect((await tryPicture('#123456')).error.code).toBe('no_clothing');
  });

  test('products with the pieces that they finish, naming one whose picture is gone', async () => {
    const ana = await tryOnClient(server);
    const listing = {
      source: 's',
      storeName: 'S',
      title: 'T',
      price: '9',
      currency: 'USD',
      storeUrl: 'https://s.test',
    };
    const row = (category, imageUrl) => ({
      ...listing,
      id: randomUUID(),
      category,
      imageUrl,
      colors: [],
      wearPreference: 'unisex',
      available: true,
    });
    const [jeans, coat] = [row('bottom', 'https://s.test/1'), row('outerwear', 'https://s.test/gone')];
    await server.db.insert(products).values([jeans, coat]);

    const { output } = await ana.tryOn({ productIds: [jeans.id, coat.id], pieceIds: [ana.top.id] });
    expect(await colorsIn(ana, output.imageUrl)).toEqual(['red', 'blue']);
    expect(output.leftOut).toEqual([{ category: 'outerwear', subcategory: null }]);
    expect((await ana.tryOn({ productIds: [coat.id] })).error.code).toBe('no_pictures');
  });

  test('a community look, from its public pictures alone and only while it can be seen', async () => {
    const [ana, bea] = await Promise.all([tryOnClient(server), tryOnClient(server)]);
    const onBea = await bea.uploadPhoto(await plainPhoto('#00ff00'));
    const look = await bea.saveOutfit(
      [await bea.savePiece({ cutoutUrl: bea.top.cutoutUrl, imageUrl: onBea, fromPerson: true })],
      { visibility: 'public' },
    );
    const secret = await bea.saveOutfit([bea.top]);
    const statusOf = async (input) => (await ana.post('/ai/tryon', input)).status;

    const { output } = await ana.tryOn({ outfitId: look.id });
    expect(await colorsIn(ana, output.imageUrl)).toEqual(['red']);
    expect((await bea.get(output.imageUrl)).status).toBe(404);
    expect(await statusOf({ outfitId: secret.id })).toBe(404);
    expect(await statusOf({ pieceIds: [bea.top.id] })).toBe(422);
    expect(await statusOf({ imageUrl: onBea })).toBe(422);
    await bea.put(`/blocks/${ana.user.id}`);
    expect(await statusOf({ outfitId: look.id })).toBe(404);
  });
});

test('progress follows the work', async () => {
  const ana = await tryOnClient(server);
  const stages = [];
  for (const step of ['findBody', 'call', 'drawPreview']) {
    const work = vision[step];
    vi.spyOn(vision, step).mockImplementation(async (...given) => {
      stages.push(stageOf((await ana.read('/sessions')).items[0].progress));
      return work(...given);
    });
  }
  await ana.tryOn({ imageUrl: await ana.uploadPhoto(await plainPhoto('#654321')) });
  expect(stages).toEqual(['body', 'clothes', 'dressing']);
});

test('no models, no person and no photo each get their own answer, and cost nothing', async () => {
  const ana = await tryOnClient(server);
  const ask = async () => (await ana.post('/ai/tryon', { pieceIds: [ana.top.id] })).body.code;
  expect((await ana.read('/health')).capabilities).toMatchObject({ tryOn: 'ready', photoTryOn: 'unavailable' });

  const status = vi.spyOn(vision, 'status').mockReturnValue({ state: 'unavailable', progress: 0 });
  expect((await ana.read('/health')).capabilities.tryOn).toBe('unavailable');
  expect(await ask()).toBe('lens_unavailable');
  status.mockRestore();

  vi.spyOn(vision, 'findBody').mockResolvedValue({ refusal: 'no_person' });
  expect((await ana.tryOn()).error).toMatchObject({ code: 'no_person', field: 'tryOnPhotoUrl' });
  await ana.delete(ana.photoUrl);
  expect(await ask()).toBe('no_photo');
  expect((await ana.read('/ai/usage')).used).toBe(0);
});

test('a result saved to a public outfit is its owner’s alone, and can be no cover or photo', async () => {
  const [ana, bea] = await Promise.all([tryOnClient(server), tryOnClient(server)]);
  const outfit = await ana.saveOutfit([ana.top], { visibility: 'public' });
  const look = await bea.read(`/explore/${outfit.id}`);
  const { id, imageUrl } = (await ana.tryOn()).output;
  const save = async (member, outfitId) => (await member.put(`/try-ons/${id}/outfit`, { outfitId })).status;

  expect(await save(ana, (await bea.saveOutfit([bea.top])).id)).toBe(422);
  expect([await save(ana, outfit.id), await save(bea, null)]).toEqual([200, 403]);
  expect(await ana.history(`?outfitId=${outfit.id}`)).toMatchObject([{ id }]);
  expect(await bea.history(`?outfitId=${outfit.id}`)).toEqual([]);
  expect(await bea.read(`/explore/${outfit.id}`)).toEqual(look);
  for (const url of [imageUrl, ana.photoUrl, `/try-ons/${id}`]) expect((await bea.get(url)).status).toBe(404);
  expect((await bea.post('/try-ons/delete', { ids: [id] })).status).toBe(403);
  await expect(ana.saveOutfit([ana.top], { coverUrl: imageUrl })).rejects.toThrow('422');
  await expect(ana.saveProfile({ tryOnPhotoUrl: imageUrl })).rejects.toThrow('422');

  await save(ana, null);
  expect(await ana.history(`?outfitId=${outfit.id}`)).toEqual([]);
});

test('the history outlasts the sweep, pages, and deletes several at once', async () => {
  const ana = await tryOnClient(server);
  const [first, second, third] = [await ana.tryOn(), await ana.tryOn(), await ana.tryOn()].map(({ output }) => output);
  await server.db
    .update(media)
    .set({ unusedSince: new Date(0) })
    .where(eq(media.ownerId, ana.user.id));
  await sweepMedia(server.context);

  const { nextCursor } = await ana.read('/try-ons?limit=2');
  expect(await ana.history(`?cursor=${nextCursor}`)).toMatchObject([first]);
  await ana.post('/try-ons/delete', { ids: [first.id, third.id, mediaIdOf(ana.photoUrl)] });
  expect(await ana.history()).toMatchObject([second]);
  expect([first.imageUrl, second.imageUrl, third.imageUrl, ana.photoUrl].map(isStored)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

describe.each([
  ['deleted', (ana) => ana.delete(ana.photoUrl), 0],
  ['taken off the profile', (ana) => ana.saveProfile({ tryOnPhotoUrl: null }), 0],
  ['replaced', async (ana) => ana.saveProfile({ tryOnPhotoUrl: await ana.newPhoto() }), 1],
])('a photo that is %s', (_, lose, imagesLeft) => {
  test('takes its results and its outline with it', async () => {
    const ana = await tryOnClient(server);
    const { imageUrl } = (await ana.tryOn()).output;
    await lose(ana);

    expect(await ana.history()).toEqual([]);
    expect(await tryOnImages(ana)).toBe(imagesLeft);
    expect(await server.db.$count(tryOnBodies, eq(tryOnBodies.ownerId, ana.user.id))).toBe(0);
    await expect.poll(() => [imageUrl, ana.photoUrl].some(isStored), { timeout: 10_000 }).toBe(false);
  });

  test('while its result is being stored leaves none', async () => {
    const ana = await tryOnClient(server);
    const put = vi.spyOn(mediaStore, 'put').mockImplementationOnce(async (key, bytes) => {
      await lose(ana);
      files.set(key, bytes);
    });

    expect((await ana.tryOn()).error.code).toBe('photo_changed');
    expect(await tryOnImages(ana)).toBe(imagesLeft);
    expect(files.has(put.mock.calls[0][0])).toBe(false);
  });
});

test('a photo from an offline phone is not kept when its edit has been overtaken', async () => {
  const ana = await tryOnClient(server);
  const { output } = await ana.tryOn();
  const late = await ana.newPhoto();
  const profile = await ana.saveProfile({ tryOnPhotoUrl: late, updatedAt: '2001-01-01T00:00:00Z' });

  expect(profile.tryOnPhotoUrl).toBe(ana.photoUrl);
  expect((await ana.get(late)).status).toBe(404);
  expect(await ana.history()).toMatchObject([output]);
});
