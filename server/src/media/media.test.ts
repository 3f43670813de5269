import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { mediaIdOf } from '@pleat/core/api/media';
import { limits } from '@pleat/core/limits';
import { plainPhoto } from '../../../test/support/apiClient.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { itemsOf } from '../../../test/support/wardrobe.ts';
import { allFeatures } from '../features.ts';
import { deleteImages, storeImage } from './images.ts';
import { assertOwnMedia } from './ownership.ts';
import { sweepMedia } from './sweep.ts';
import { media } from './tables.ts';

const granted = new Set<string>();
const server = await startTestServer({
  features: [...allFeatures, { grantsMedia: async (_context, _member, { url }) => granted.has(url) }],
});
afterAll(server.stop);
const [ana, ben] = await Promise.all([server.signIn(), server.signIn()]);

const filesOf = async (url: string) =>
  (await readdir(server.environment.MEDIA_DIR, { recursive: true })).filter((file) => file.includes(mediaIdOf(url)));

describe('an upload', () => {
  test('with EXIF orientation 6 and a position is upright in both sizes, and the position is gone', async () => {
    const photo = await sharp(await plainPhoto('red', 800, 600))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } })
      .toBuffer();
    const url = await ana.uploadPhoto(photo);
    for (const [path, size] of [
      [url, [600, 800]],
      [`${url}?size=thumb`, [300, 400]],
    ] as const) {
      const { width, height, exif } = await sharp((await ana.get(path)).body).metadata();
      expect([width, height, exif]).toEqual([...size, undefined]);
    }
  });

  test('keeps its transparency', async () => {
    const cutout = await sharp(await plainPhoto())
      .extend({ top: 10, background: '#0000' })
      .png()
      .toBuffer();
    const { body } = await ana.get(`${await ana.uploadPhoto(cutout)}?size=thumb`);
    const alpha = await sharp(body).extractChannel('alpha').raw().toBuffer();
    expect([alpha.at(0), alpha.at(-1)]).toEqual([0, 255]);
  });

  test('in Display P3 keeps its colour', async () => {
    const photo = await sharp(await plainPhoto('rgb(220,30,40)'))
      .withIccProfile('p3')
      .png()
      .toBuffer();
    const [red, green, blue] = await sharp((await ana.get(await ana.uploadPhoto(photo))).body)
      .raw()
      .toBuffer();
    expect(Math.hypot(red - 220, green - 30, blue - 40)).toBeLessThan(6);
  });

  test.each([
    ['empty', ''],
    ['text', 'Not a photo'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('that is %s is refused', async (_kind, content) => {
    expect(await ana.upload(Buffer.from(content))).toMatchObject({ status: 422, body: { code: 'not_an_image' } });
  });

  test('that is cut short is refused', async () => {
    const photo = await plainPhoto('red', 800, 600);
    expect(await ana.upload(photo.subarray(0, photo.length / 2))).toMatchObject({
      status: 422,
      body: { code: 'damaged_image' },
    });
  });

  test('past a limit is refused by its name', async () => {
    expect(await ana.upload(Buffer.alloc(limits.photoBytes + 1))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('25 MB') },
    });

    const vast = await plainPhoto();
    vast.write('2af82af8', vast.indexOf('ffc0', 0, 'hex') + 5, 'hex'); // The frame header now says 11,000 × 11,000.
    expect(await ana.upload(vast)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('110 megapixels') },
    });
  });

  test('without a file is told what to send', async () => {
    for (const body of [{ file: 'x' }, new FormData()]) {
      expect(await ana.post('/media', body)).toMatchObject({ status: 422, body: { field: 'file' } });
    }
  });
});

describe('an image', () => {
  test('is shown to others only while a feature grants it, cached or not', async () => {
    const url = await ana.uploadPhoto();
    granted.add(url);
    const { status, headers } = await ben.get(url);
    expect([status, headers.get('cache-control')]).toEqual([200, 'private, no-cache']);
    const cached = { 'if-none-match': headers.get('etag') };
    expect((await ben.get(url, cached)).status).toBe(304);

    granted.delete(url);
    expect((await ben.get(url, cached)).status).toBe(404);
  });

  test('for try-on cannot be granted, nor used for anything else', async () => {
    const url = await ana.uploadPhoto(undefined, 'tryon');
    granted.add(url);
    expect([(await ana.get(url)).status, (await ben.get(url)).status]).toEqual([200, 404]);
    await assertOwnMedia(server.db, ana.user.id, { tryOnPhotoUrl: url }, 'tryon');
    await expect(assertOwnMedia(server.db, ana.user.id, { coverUrl: url })).rejects.toThrow('only for try-on');
  });

  test("in a record must be the owner's, on this server", async () => {
    const own = await ana.uploadPhoto();
    for (const cutoutUrl of [await ben.uploadPhoto(), `https://example.com${own}`, `/media/${randomUUID()}`, '']) {
      await expect(assertOwnMedia(server.db, ana.user.id, { imageUrl: own, cutoutUrl })).rejects.toMatchObject({
        status: 422,
        details: { field: 'cutoutUrl' },
      });
    }
  });

  test('is deleted with its files, and deleting it again is harmless', async () => {
    const url = await ana.uploadPhoto();
    expect(await filesOf(url)).toHaveLength(2);
    expect([(await ana.delete(url)).status, (await ana.delete(url)).status, (await ana.get(url)).status]).toEqual([
      204, 204, 404,
    ]);
    expect(await filesOf(url)).toEqual([]);
  });

  test('cannot be deleted while a piece shows it, and leaves an outfit that it covered', async () => {
    const [imageUrl, cutoutUrl, coverUrl] = await Promise.all([1, 2, 3].map(() => ana.uploadPhoto()));
    const [pieceId, outfit, updatedAt] = [randomUUID(), `/outfits/${randomUUID()}`, new Date()];
    await ana.put(`/pieces/${pieceId}`, { name: 'Shirt', category: 'top', imageUrl, cutoutUrl, updatedAt });
    await ana.put(outfit, { name: 'Look', items: itemsOf([pieceId]), coverUrl, updatedAt });

    for (const url of [imageUrl, cutoutUrl]) {
      expect(await ana.delete(url)).toMatchObject({ status: 409, body: { code: 'media_in_use', pieceId } });
      expect((await ana.get(url)).status).toBe(200);
    }
    expect([(await ana.delete(coverUrl)).status, (await ana.get(outfit)).body.coverUrl]).toEqual([204, null]);
    await ana.delete(`/pieces/${pieceId}`);
    expect((await ana.delete(imageUrl)).status).toBe(204);
  });

  test('that meets a full disk leaves nothing behind', async () => {
    const { user } = await server.signIn();
    const { mediaStore } = server.context;
    const keys = [];
    const put = async (key, bytes) => {
      keys.push(key);
      await mediaStore.put(key, bytes.subarray(0, 10));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    };
    const storing = storeImage({ db: server.db, mediaStore: { ...mediaStore, put } }, user.id, await plainPhoto());
    await expect(storing).rejects.toThrow('No space');
    expect(await Promise.all(keys.map(mediaStore.get))).toEqual([undefined, undefined]);
    expect(await server.db.$count(media, eq(media.ownerId, user.id))).toBe(0);
  });

  test('cannot be reclaimed by someone else, or once it is deleted', async () => {
    const url = await ana.uploadPhoto();
    const missingFor = async (member) =>
      (await member.post('/media/reclaim', { images: [{ url, purpose: 'general' }] })).body.missing;
    expect([await missingFor(ana), await missingFor(ben), (await ben.get(url)).status]).toEqual([[], [url], 404]);
    await server.db.transaction(async (tx) => {
      await deleteImages(tx, ana.user.id, [url]);
      // The workers are behind.
      await tx.execute(sql`select graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where created_at = now()), run_at => now() + interval '1 hour')`);
    });
    expect(await filesOf(url)).toHaveLength(2);
    expect([await missingFor(ben), await missingFor(ana), (await ben.get(url)).status]).toEqual([[url], [url], 404]);
  });
});

describe('the sweep', () => {
  const savePiece = async (imageUrl: string) => {
    const piece = { name: 'Shirt', category: 'top', imageUrl, updatedAt: new Date().toISOString() };
    expect((await ana.put(`/pieces/${randomUUID()}`, piece)).status).toBe(200);
  };
  const age = (url: string, days: number) =>
    server.db
      .update(media)
      .set({ unusedSince: sql`${media.unusedSince} - make_interval(days => ${days})` })
      .where(eq(media.id, mediaIdOf(url)));

  test('takes only what nothing has pointed at for 30 days', async () => {
    const urls = await Promise.all([1, 2, 3, 4].map(() => ana.uploadPhoto()));
    const [used, usedLate, recent, abandoned] = urls;
    await savePiece(used);
    await sweepMedia(server.context);
    await Promise.all([age(used, 31), age(usedLate, 31), age(recent, 29), age(abandoned, 31)]);
    await savePiece(usedLate);
    await sweepMedia(server.context);

    expect(await Promise.all(urls.map(async (url) => (await ana.get(url)).status))).toEqual([200, 200, 200, 404]);
    await vi.waitFor(async () => expect(await filesOf(abandoned)).toEqual([]), 20_000);
  });

  test("is told of every image column in members' tables", async () => {
    const dialect = new PgDialect({ casing: 'snake_case' });
    const declared = allFeatures
      .flatMap((feature) => feature.mediaInUse ?? [])
      .map((query) => dialect.sqlToQuery(query).sql);
    const { rows } = await server.db.execute<{ table_name: string; column_name: string }>(sql`
      select table_name, column_name from information_schema.columns
      where column_name ~ '(image|cutout|cover|avatar|photo)_url'
        and table_name in (select conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass)`);

    expect(rows).not.toEqual([]);
    expect(
      rows.filter(
        (row) => !declared.some((query) => query.includes(row.table_name) && query.includes(row.column_name)),
      ),
    ).toEqual([]);
  });
});
