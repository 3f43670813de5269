import { difference } from 'es-toolkit';
import { noClothesFound } from './cutouts.ts';
import { refused, type TryOnEngine } from './engine.ts';
import { bodyIn } from './photo.ts';

export const previewEngine: TryOnEngine = {
  quality: 'preview',
  needsLens: true,
  study: async (context, photo, signal) => {
    const body = await bodyIn(context, photo, signal);
    if ('refusal' in body) throw refused(body);

    return async (clothes) => {
      const garments = clothes.filter(({ isCutout }) => isCutout);
      if (garments.length === 0) throw noClothesFound();
      const preview = await context.vision.drawPreview({ photo: photo.file, body, garments }, signal);
      if ('refusal' in preview) throw refused(preview);
      const drawn = garments.filter((_, index) => !preview.leftOut.includes(index));
      return { image: preview.image, leftOut: difference(clothes, drawn) };
    };
  },
};
