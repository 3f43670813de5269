import { createHash } from 'node:crypto';
import { mean, sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import type { Clothing } from './engine.ts';
import type { Garment } from './preview/preview.ts';

export type Kind = Omit<Garment, 'image'>;

export type CutoutCache = LRUCache<string, Clothing[]>;

/** The lens takes over a second for each picture, and people try the same piece in one look after another. */
export const cutoutCache = (): CutoutCache =>
  new LRUCache({
    maxSize: 32 * 2 ** 20,
    sizeCalculation: (clothes) => 1024 + sumBy(clothes, ({ image }) => image.length),
    ttl: 30 * 60_000,
    ttlAutopurge: true,
  });

export const noClothesFound = (): ApiError =>
  new ApiError(422, 'no_clothing', 'No clothes were found in that picture. Try one that shows the whole garment.', {
    field: 'imageUrl',
  });

/** Rounded corners or a thin clear margin do not make a photo a cutout. */
const isCutOut = async (picture: Buffer): Promise<boolean> => {
  if (!(await sharp(picture).metadata()).hasAlpha) return false;
  const alpha = await sharp(picture).resize(32, 32, { fit: 'fill' }).extractChannel('alpha').raw().toBuffer();
  return mean([...alpha]) < 0.97 * 255;
};

/** The garment in a picture of a known kind, or else everything that the lens can name in it. */
export const clothesIn = async (
  { vision, tryOnCutouts }: Context,
  picture: Buffer,
  kind: Kind | undefined,
  signal: AbortSignal,
): Promise<Clothing[]> => {
  const whole = kind ? [{ ...kind, image: picture, isCutout: await isCutOut(picture) }] : [];
  if (whole[0]?.isCutout || vision.status().state !== 'ready') return whole;

  const key = [createHash('sha256').update(picture).digest('hex'), kind?.category, kind?.subcategory].join();
  let found = tryOnCutouts.get(key);
  if (!found) {
    const { items } = await vision.call({ photo: picture, pictures: true, only: kind?.category }, signal);
    found = items.flatMap(({ pictures, ...seen }) => {
      const { category, subcategory } = kind ?? seen;
      return category && pictures ? { category, subcategory, image: pictures.cutout, isCutout: true } : [];
    });
    tryOnCutouts.set(key, found);
  }
  return found.length > 0 ? found : whole;
};
