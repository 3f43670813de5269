import { ApiError } from '../../http/errors.ts';
import { refused, type TryOnEngine } from '../engine.ts';
import { bodyIn } from '../photo.ts';
import { dressingEdit } from './edit.ts';
import type { ImageEditor } from './imageEditor.ts';

export const photoEngine = (editImage: ImageEditor): TryOnEngine => ({
  quality: 'photo',
  needsLens: false,
  study: async (context, photo, signal) => {
    // A model copes with any framing, but given nobody it would invent someone.
    const body = context.vision.status().state === 'ready' ? await bodyIn(context, photo, signal) : undefined;
    if (body && 'refusal' in body && body.refusal === 'no_person') throw refused(body);

    return async (clothes) => {
      const edit = await dressingEdit(photo.file, clothes);
      try {
        return { image: await editImage(edit, signal), leftOut: [] };
      } catch (err) {
        context.log.error({ err }, 'The try-on model gave no image: check TRYON_MODEL_URL');
        throw new ApiError(502, 'model_failed', 'The try-on model could not make a picture. Please try again.');
      }
    };
  },
});
