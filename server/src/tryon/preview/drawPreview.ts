import { compact } from 'es-toolkit';
import sharp from 'sharp';
import { fromRaster, regionOf, toRaster } from '../../lens/pixels/raster.ts';
import { padded } from '../../lens/pixels/shape.ts';
import { unpackMap } from './body.ts';
import { readCloth } from './fitting/cloth.ts';
import { fitOutfit } from './fitting/outfit.ts';
import { wearerOf } from './fitting/wearer.ts';
import { dress } from './painting/dress.ts';
import { openStudio } from './painting/studio.ts';
import { isInView } from './pose/build.ts';
import type { Preview, PreviewRequest, Refusal } from './preview.ts';

/** As much as a phone shows. The time to draw grows with the square of this. */
const longestSide = 1280;

export const drawPreview = async ({ photo: file, body, garments }: PreviewRequest): Promise<Preview | Refusal> => {
  const { frame, pose } = body;
  if (!isInView(pose, 'thigh') && garments.some(({ category }) => category === 'bottom'))
    return { refusal: 'legs_hidden' };

  const fit = { fit: 'inside', withoutEnlargement: true } as const;
  const photo = await toRaster(sharp(file, { autoOrient: true }).resize(longestSide, longestSide, fit));
  const stature = (pose.stature * frame[3] * photo.height) / body.map.height;
  const clothes = await Promise.all(garments.map((garment) => readCloth(garment, stature)));

  const map = unpackMap(body.map);
  const wearer = wearerOf(pose, map);
  const outfit = fitOutfit(compact(clothes), wearer);
  const worn = new Set(Object.values(outfit).flatMap((pieces) => pieces.map(({ cloth }) => cloth)));
  if (worn.size === 0)
    return { refusal: clothes.some((cloth) => cloth?.category === 'shoes') ? 'feet_hidden' : 'nothing_to_fit' };

  // A full skirt or a bag can reach beyond the person's own frame.
  const stage = padded(frame, 0.05, photo);
  const studio = openStudio(photo, stage, body);
  dress(studio, { map, wearer, skinTone: body.skinTone }, outfit);

  const { left, top, width, height } = regionOf(stage, photo);
  const painted = { input: Buffer.from(studio.canvas.data), raw: { width, height, channels: 3 as const }, left, top };
  return {
    image: await fromRaster(photo).composite([painted]).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer(),
    leftOut: clothes.flatMap((cloth, index) => (cloth && worn.has(cloth) ? [] : [index])),
  };
};
