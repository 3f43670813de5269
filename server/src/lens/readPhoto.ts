import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import { readImage } from '../media/images.ts';
import type { Sighting, VisionRequest } from './sighting.ts';

export const lensUnavailable = (): ApiError =>
  new ApiError(503, 'lens_unavailable', 'This server cannot read photos just now.');

/** Refuses a request that needs the lens while it can't work. */
export const assertLensReady = ({ vision }: Context): void => {
  const { state, progress } = vision.status();
  if (state === 'loading') {
    const message = 'The lens is still getting ready. Try again in a few minutes.';
    throw new ApiError(503, 'lens_loading', message, { progress });
  }
  if (state === 'unavailable') throw lensUnavailable();
};

type Reading = { ownerId: string; imageUrl: string; signal: AbortSignal } & Partial<Omit<VisionRequest, 'photo'>>;

/** The items and the person in one of a member's images. It stores nothing. */
export const readPhoto = async (context: Context, reading: Reading): Promise<Sighting> => {
  const { ownerId, imageUrl, signal, pictures = false, only } = reading;
  const photo = await readImage(context, ownerId, imageUrl);
  const sighting = await context.vision.call({ photo, pictures, only }, signal);
  context.log.debug({ items: sighting.items.length, ...sighting.usage }, 'The lens read a photo');
  return sighting;
};
