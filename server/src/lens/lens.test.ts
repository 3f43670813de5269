import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import type { LensOutput } from '@pleat/core/api/lens';
import { plainPhoto } from '../../../test/support/apiClient.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../../../test/support/cannedVision.ts';
import { startTestServer, type TestMember, type TestServer } from '../../../test/support/testServer.ts';
import { sweepMedia } from '../media/sweep.ts';
import { media } from '../media/tables.ts';
import { forgetAcceptedProposals } from './proposals.ts';
import type { VisionRequest } from './sighting.ts';

const vision = cannedVision();
let server: TestServer;
let ana: TestMember;

beforeAll(async () => {
  server = await startTestServer({ services: { vision } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  Object.assign(vision, { answer: () => [cannedShirt], requests: [], current: { state: 'ready', progress: 1 } });
  ana = await server.signIn();
});

/** Photos are told apart by their width. */
const upload = (...widths: number[]) =>
  Promise.all(widths.map(async (width) => ana.uploadPhoto(await plainPhoto('navy', width, 4))));
const widthOf = async ({ photo }: VisionRequest) => (await sharp(photo).metadata()).width;
const read = async (imageUrls: string[], more = {}) =>
  (await ana.ai<LensOutput>('lens', { imageUrls, ...more })).output!.photos;
const readOne = async (width: number) => (await read(await upload(width)))[0].items[0];
const savePiece = (id: string, fields: object) =>
  ana.put(`/pieces/${id}`, { name: 'Mine', category: 'top', updatedAt: new Date().toISOString(), ...fields });

describe('a batch', () => {
  it('proposes each item with pictures that only its owner can read, and that a piece can use', async () => {
    vision.answer = () => [cannedShirt, cannedJeans];
    const [{ items }] = await read(await upload(1));

    expect(items).toMatchObject([cannedShirt, cannedJeans]);
    expect(items[0]).not.toHaveProperty('signature');
    const { id, imageUrl, cutoutUrl } = items[1];
    expect((await ana.get(cutoutUrl)).status).toBe(200);
    expect((await (await server.signIn()).get(cutoutUrl)).status).toBe(404);
    expect((await savePiece(id, { imageUrl, cutoutUrl })).status).toBe(200);
  });

  it('goes on past a bad photo, and says when one has no clothing', async () => {
    vision.answer = async (request) => {
      if ((await widthOf(request)) === 1) throw new Error('Unreadable');
      return (await widthOf(request)) === 2 ? [] : [cannedShirt];
    };
    const photos = await read(await upload(1, 2, 3));
    expect(photos.map(({ status }) => status)).toEqual(['failed', 'no_clothing', 'done']);
    expect(photos[1].message).toMatch(/No clothing/);
  });

  it("refuses 21 photos by naming the limit, and someone else's photo", async () => {
    const [url] = await upload(1);
    const tooMany = await ana.post('/ai/lens', { imageUrls: Array(21).fill(url) });
    expect(tooMany).toMatchObject({ status: 422, body: { message: expect.stringContaining('20') } });
    expect((await (await server.signIn()).post('/ai/lens', { imageUrls: [url] })).status).toBe(422);
  });

  it('counts 20 photos as one request, and leaves adding by hand open at the limit', async () => {
    const urls = await upload(...range(1, 21));
    expect((await read(urls)).map(({ imageUrl, items }) => [imageUrl, items.length])).toEqual(
      urls.map((url) => [url, 1]),
    );

    vision.answer = () => [];
    for (let used = 1; used < 30; used++) await read([urls[0]]);
    expect(await ana.post('/ai/lens', { imageUrls: urls })).toMatchObject({ status: 429, body: { code: 'ai_limit' } });
    expect((await savePiece(randomUUID(), { imageUrl: urls[0] })).status).toBe(200);
  });

  it('keeps what it finished across a restart, retries only the rest, and flags the repeat', async () => {
    vision.answer = async (request, signal) => {
      if ((await widthOf(request)) > 2) await once(signal!, 'abort').then(() => signal!.throwIfAborted());
      return [cannedShirt];
    };
    const { id } = (await ana.post('/ai/lens', { imageUrls: await upload(1, 2, 1, 4, 5, 6) })).body;
    await vi.waitFor(
      async () => expect((await ana.get(`/ai/${id}`)).body.progress).toEqual({ done: 3, total: 6 }),
      30_000,
    );
    await server.restart();

    const before = await ana.finished<LensOutput>(id);
    expect(before.status).toBe('failed');
    Object.assign(vision, { answer: () => [cannedShirt], requests: [] });
    await ana.post(`/ai/${id}/retry`);
    const { photos } = (await ana.finished<LensOutput>(id)).output!;

    expect((await Promise.all(vision.requests.map(widthOf))).sort()).toEqual([4, 5, 6]);
    expect(photos.slice(0, 3)).toEqual(before.output!.photos.slice(0, 3));
    const first = photos[0].items[0].id;
    expect(photos.map(({ items }) => items[0].repeats?.id ?? null)).toEqual([null, null, first, null, null, null]);
  });
});

describe('repeats', () => {
  it('name an earlier proposal, then the piece that it became, and nothing once that is deleted', async () => {
    const { id, imageUrl } = await readOne(1);
    const second = await readOne(1);
    expect(second.repeats).toMatchObject({ kind: 'proposal', id, imageUrl });

    await savePiece(id, { imageUrl });
    const third = await readOne(1);
    expect(third.repeats).toEqual({ kind: 'piece', id, name: 'Mine', imageUrl });

    for (const path of [`/pieces/${id}`, `/lens/proposals/${second.id}`, `/lens/proposals/${third.id}`])
      await ana.delete(path);
    expect((await readOne(1)).repeats).toBeNull();
  });

  it('include a piece added by hand, which is read only once', async () => {
    const id = randomUUID();
    await savePiece(id, { imageUrl: (await upload(1))[0] });
    expect((await readOne(2)).repeats).toBeNull();
    expect((await readOne(1)).repeats).toMatchObject({ kind: 'piece', id });
    expect(vision.requests).toHaveLength(3);
  });

  it("never name another member's garment", async () => {
    await readOne(1);
    ana = await server.signIn();
    expect((await readOne(1)).repeats).toBeNull();
  });
});

it('cuts out an existing piece without proposing it', async () => {
  const [{ items }] = await read(await upload(1), { cutoutOf: 'top' });
  expect(vision.requests).toMatchObject([{ only: 'top' }]);
  expect((await ana.get(items[0].cutoutUrl)).status).toBe(200);
  expect((await readOne(1)).repeats).toBeNull();
});

it("keeps a proposal's pictures from the sweep until it is reviewed", async () => {
  const [waiting, dropped, accepted] = (await read(await upload(1, 2, 3))).map(({ items }) => items[0]);
  await (await server.signIn()).delete(`/lens/proposals/${waiting.id}`);
  await ana.delete(`/lens/proposals/${dropped.id}`);
  await savePiece(randomUUID(), { imageUrl: accepted.imageUrl });

  await forgetAcceptedProposals(server.context);
  await server.db.update(media).set({ unusedSince: new Date(0) });
  await sweepMedia(server.context);

  const urls = [waiting, dropped, accepted].flatMap(({ imageUrl, cutoutUrl }) => [imageUrl, cutoutUrl]);
  expect(await Promise.all(urls.map(async (url) => (await ana.get(url)).status))).toEqual([
    200, 200, 404, 404, 200, 404,
  ]);
});

it.each(['loading', 'unavailable'] as const)('says that it is %s, and refuses photos for free', async (state) => {
  vision.current = { state, progress: 0.4 };
  expect((await server.nobody.get('/health')).body).toMatchObject({
    capabilities: { lens: state },
    progress: { lens: 0.4 },
  });
  expect(await ana.post('/ai/lens', { imageUrls: await upload(1) })).toMatchObject({
    status: 503,
    body: { code: `lens_${state}` },
  });
  expect((await ana.get('/ai/usage')).body.used).toBe(0);
});
