import { eq } from 'drizzle-orm';
import { mediaIdOf, mediaUrlOf } from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import type { Queries, Tx } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { media } from '../media/tables.ts';
import { findRecord } from '../sync/read.ts';
import { type Body, bodyVersion } from './preview/body.ts';
import type { Refusal } from './preview/preview.ts';
import { tryOnBodies, tryOns } from './tables.ts';

/** A member's try-on photo. */
export type Photo = { id: string; ownerId: string; file: Buffer };

export const photoIdOf = async (db: Queries, ownerId: string): Promise<string> => {
  const profile = await findRecord(db, 'profile', ownerId, ownerId);
  const id = mediaIdOf(profile?.tryOnPhotoUrl ?? '');
  if (!id) throw new ApiError(422, 'no_photo', 'Add a photo of yourself first.', { field: 'tryOnPhotoUrl' });
  return id;
};

const lockPhoto = async (db: Queries, id: string, strength: 'key share' | 'update'): Promise<boolean> =>
  (await db.select({ id: media.id }).from(media).where(eq(media.id, id)).for(strength)).length > 0;

/** Refuses to go on with a deleted photo. In a transaction, it also makes a deletion wait for the commit. */
export const holdPhoto = async (db: Queries, { id }: Photo): Promise<void> => {
  if (!(await lockPhoto(db, id, 'key share'))) {
    throw new ApiError(409, 'photo_changed', 'Your photo was changed or deleted meanwhile, so nothing was kept.');
  }
};

/** The results of a photo that is being deleted. Its lock keeps any more from being added. */
export const resultsMadeFrom = async (tx: Tx, url: string): Promise<string[]> => {
  const photoId = mediaIdOf(url);
  if (!photoId || !(await lockPhoto(tx, photoId, 'update'))) return [];
  const results = await tx.select({ id: tryOns.id }).from(tryOns).where(eq(tryOns.photoId, photoId));
  return results.map(({ id }) => mediaUrlOf(id));
};

export const bodyIn = async ({ db, vision }: Context, photo: Photo, signal: AbortSignal): Promise<Body | Refusal> => {
  const [known] = await db.select().from(tryOnBodies).where(eq(tryOnBodies.photoId, photo.id));
  if (known?.body.version === bodyVersion) return known.body;

  const body = await vision.findBody(photo.file, signal);
  if ('refusal' in body) return body;
  await db.transaction(async (tx) => {
    await holdPhoto(tx, photo);
    await tx
      .insert(tryOnBodies)
      .values({ photoId: photo.id, ownerId: photo.ownerId, body })
      .onConflictDoUpdate({ target: tryOnBodies.photoId, set: { body } });
  });
  return body;
};
