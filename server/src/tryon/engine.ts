import type { TryOnQuality } from '@pleat/core/api/tryOn';
import type { Context } from '../context.ts';
import { ApiError } from '../http/errors.ts';
import type { Photo } from './photo.ts';
import { type Garment, type Refusal, refusalMessages } from './preview/preview.ts';

/** Where the lens could not cut a garment out, its image is the whole picture. */
export type Clothing = Garment & { isCutout: boolean };

type Dress = (clothes: Clothing[]) => Promise<{ image: Buffer; leftOut: Clothing[] }>;

export type TryOnEngine = {
  quality: TryOnQuality;
  needsLens: boolean;
  /** Takes the photo first, so that one it cannot use is refused before any work on the clothes. */
  study: (context: Context, photo: Photo, signal: AbortSignal) => Promise<Dress>;
};

/** Naming a field tells the app that the same request would be refused again. */
export const refused = ({ refusal }: Refusal): ApiError =>
  new ApiError(422, refusal, refusalMessages[refusal], {
    field: refusal === 'nothing_to_fit' ? 'pieceIds' : 'tryOnPhotoUrl',
  });
