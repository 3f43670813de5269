import { type MediaPurpose, reclaimedAtOnce, reclaimedSchema } from '@pleat/core/api/media';
import type { Write } from '@pleat/core/sync/write';
import { chunk, mapValues } from 'es-toolkit';
import type { ApiClient } from '../api/client.ts';
import type { ImageCache } from '../device/Device.ts';
import { isLocalPhoto } from '../device/localPhoto.ts';
import type { KeptPhotos } from './keptPhotos.ts';
import { mediaEntries } from './mediaFields.ts';

export interface LostPhotoParts {
  api: ApiClient;
  photos: KeptPhotos;
  images: Pick<ImageCache, 'load'>;
  signal: AbortSignal;
}

/** One grey pixel. A piece must have a photo, and is better kept without its own than lost. */
const blank =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWO4e/cuAAUyApiWENc5AAAAAElFTkSuQmCC';

/** Gives the addresses whose files the server does not have either. */
const reclaim = async ({ api, signal }: LostPhotoParts, purposes: Map<string, MediaPurpose>): Promise<Set<string>> => {
  const missing = [];
  const claims = [...purposes].filter(([url]) => !isLocalPhoto(url)).map(([url, purpose]) => ({ url, purpose }));
  for (const images of chunk(claims, reclaimedAtOnce)) {
    missing.push(...(await api.post('/media/reclaim', { images }, reclaimedSchema, { signal })).missing);
  }
  return new Set(missing);
};

/**
 * Finds the best that is left of each photo that the server has lost: its own file, this phone's original, or the
 * thumbnail kept for offline use. Gives the function that points a write at those.
 */
export const recoverPhotos = async (
  parts: LostPhotoParts,
  writes: Write[],
  proposed: string[],
): Promise<(write: Write) => Write> => {
  const { api, photos, images } = parts;
  const named = writes.flatMap(({ type, fields }) => mediaEntries(type, fields ?? {}));
  const purposes = new Map<string, MediaPurpose>([
    ...proposed.map((url) => [url, 'general'] as const),
    ...photos.uploads(),
    ...named.map(([field, url]) => [url, field === 'tryOnPhotoUrl' ? 'tryon' : 'general'] as const),
  ]);
  const missing = await reclaim(parts, purposes);
  for (const url of missing) await photos.markLost(url);

  const keepThumbnail = (url: string): Promise<string | null> =>
    images
      .load(api.image(url, 'thumb'))
      .then(({ uri }) => photos.keep(uri, purposes.get(url)))
      .catch(() => null);
  const copies = new Map<unknown, string | null>();
  for (const [field, url] of named) {
    if (!missing.has(url) || copies.has(url)) continue;
    const copy = photos.localCopy(url) ?? (await keepThumbnail(url));
    copies.set(url, copy ?? (field === 'imageUrl' ? await photos.keep(blank) : null));
  }

  const mended = (value: unknown): unknown => (copies.has(value) ? copies.get(value) : value);
  return (write) => ({ ...write, fields: write.fields && mapValues(write.fields, mended) });
};
