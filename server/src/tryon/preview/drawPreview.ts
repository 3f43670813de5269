import sharp from 'sharp';
import { decodePhoto } from '../../lens/pixels/pictures.ts';
import { type Box, fromRaster, regionOf } from '../../lens/pixels/raster.ts';
import { inPhoto } from '../../lens/pixels/shape.ts';
import type { Preview, PreviewRequest, Refusal } from './preview.ts';

const places: [string, Box][] = [
  ['shoes', [0.2, 0.92, 0.6, 0.08]],
  ['bottom', [0.15, 0.42, 0.7, 0.52]],
  ['top', [0, 0.16, 1, 0.35]],
  ['dress', [0, 0.16, 1, 0.55]],
  ['outerwear', [0, 0.15, 1, 0.45]],
];

export const drawPreview = async ({ photo: file, body, garments }: PreviewRequest): Promise<Preview | Refusal> => {
  const photo = await decodePhoto(file);
  const layers = [];
  for (const [category, box] of places) {
    const { left, top, ...size } = regionOf(inPhoto(box, body.frame), photo);
    for (const { image } of garments.filter((garment) => garment.category === category))
      layers.push({
        left,
        top,
        input: await sharp(image)
          .resize({ ...size, fit: 'fill' })
          .png()
          .toBuffer(),
      });
  }
  if (layers.length === 0) return { refusal: 'nothing_to_fit' };
  return {
    image: await fromRaster(photo).composite(layers).jpeg().toBuffer(),
    leftOut: garments.flatMap(({ category }, index) => (places.some(([each]) => each === category) ? [] : [index])),
  };
};
