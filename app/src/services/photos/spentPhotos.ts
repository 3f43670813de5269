import { once, partition } from 'es-toolkit';
import type { KeptPhoto, Stored } from '../storage/LocalStore.ts';
import { liveMediaUrls, localPhotosOf } from './mediaFields.ts';

/** How long a photo is kept that exists nowhere else, though nothing here holds it. */
const unusedPhotoMs = 7 * 24 * 3_600_000;

/** Tells the copies that can go from those still needed. Done at start, when no screen or form holds one. */
export const sortPhotos = (stored: Stored, now: number): { spent: string[]; needed: KeptPhoto[] } => {
  const held = new Set([
    ...stored.queue.flatMap(({ write }) => localPhotosOf(write)),
    ...[...stored.proposals, ...stored.outbox].map(({ photo }) => photo),
  ]);
  const inRecords = once(() => new Set(liveMediaUrls(stored.rows)));
  const [needed, spent] = partition(
    stored.photos,
    ({ address, url, replaced, keptAt }) =>
      held.has(address) || (url ? !replaced && inRecords().has(url) : now - keptAt < unusedPhotoMs),
  );
  return { spent: spent.map(({ address }) => address), needed };
};
