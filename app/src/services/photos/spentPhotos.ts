import { partition } from 'es-toolkit';
import type { KeptPhoto, Stored } from '../storage/LocalStore.ts';
import { localPhotosOf } from './mediaFields.ts';

/** A photo that no edit holds may belong to an import that the member has yet to review. */
const unusedPhotoMs = 30 * 24 * 3_600_000;

/** Tells the copies that can go from those still needed. Done at start, when no screen or form holds one. */
export const sortPhotos = ({ photos, queue }: Stored, now: number): { spent: string[]; needed: KeptPhoto[] } => {
  const queued = new Set(queue.flatMap(({ write }) => localPhotosOf(write)));
  const [needed, spent] = partition(
    photos,
    ({ address, replaced, keptAt }) => queued.has(address) || (!replaced && now - keptAt < unusedPhotoMs),
  );
  return { spent: spent.map(({ address }) => address), needed };
};
