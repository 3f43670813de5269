import { partition } from 'es-toolkit';
import type { KeptPhoto, Stored } from '../storage/LocalStore.ts';
import { localPhotosOf } from './mediaFields.ts';

/** A photo that no edit holds may belong to an import that the member has yet to review. */
const unusedPhotoMs = 30 * 24 * 3_600_000;

/** A try-on photo gets no such grace, since the member may have deleted it. */
const mayBeWanted = ({ replaced, purpose, keptAt }: KeptPhoto, now: number): boolean =>
  !replaced && purpose !== 'tryon' && now - keptAt < unusedPhotoMs;

/** Tells the copies that can go from those still needed. Done at start, when no screen or form holds one. */
export const sortPhotos = ({ photos, queue }: Stored, now: number): { spent: string[]; needed: KeptPhoto[] } => {
  const queued = new Set(queue.flatMap(({ write }) => localPhotosOf(write)));
  const [needed, spent] = partition(photos, (photo) => queued.has(photo.address) || mayBeWanted(photo, now));
  return { spent: spent.map(({ address }) => address), needed };
};
