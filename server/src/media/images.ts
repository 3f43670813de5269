import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import {
  mediaIdOf,
  type MediaPurpose,
  type MediaSize,
  mediaSizes,
  mediaUrlOf,
  type StoredImage,
} from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import { batchedOn } from '../db/batched.ts';
import type { Queries, Tx } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import { notFound } from '../http/errors.ts';
import { addJob } from '../jobs/addJob.ts';
import { encodeImage } from './encode.ts';
import { media, type MediaRow } from './tables.ts';

export type ImageStorage = Pick<Context, 'mediaStore'> & { db: Queries };

export const fileKey = (id: string, size: MediaSize): string => `${id}-${size}.webp`;

const imagesByIds = prepared((db, ids: Slot<string[]>) => db.select().from(media).where(isAnyOf(media.id, ids)));

export const findImage = async (db: Queries, id: string): Promise<MediaRow | undefined> =>
  (await imagesByIds(db, [id]))[0];

/** A screen asks for dozens of pictures at once. */
export const findAskedImage = batchedOn(
  async (db, ids) => new Map((await imagesByIds(db, ids)).map((image) => [image.id, image])),
);

/** Keeps an upload, or an image that a feature made. It is readable when this returns. */
export const storeImage = async (
  { db, mediaStore }: ImageStorage,
  ownerId: string,
  file: Buffer,
  purpose: MediaPurpose = 'general',
): Promise<StoredImage> => {
  const { width, height, files } = await encodeImage(file);
  const id = randomUUID();
  // The row comes first, so that the sweep finds whatever a crash leaves behind.
  await db.insert(media).values({ id, ownerId, purpose, width, height });
  const writes = mediaSizes.map((size) => mediaStore.put(fileKey(id, size), files[size]));
  await Promise.all(writes).catch(async (error: unknown) => {
    // On a full disk, the remains of each retry would take whatever room is made.
    await Promise.allSettled(writes);
    await removeImageFiles({ mediaStore }, [id])
      .then(() => db.delete(media).where(eq(media.id, id)))
      .catch(noop);
    throw error;
  });
  // Its account was erased while the files were being written, so no row is left to lead anyone to them.
  if (!(await findImage(db, id))) {
    await removeImageFiles({ mediaStore }, [id]);
    throw notFound();
  }
  return { id, url: mediaUrlOf(id), width, height };
};

/** The stored WebP file. The caller has checked who may see it. */
export const readImageFile = async ({ mediaStore }: ImageStorage, id: string, size: MediaSize): Promise<Buffer> => {
  const file = await mediaStore.get(fileKey(id, size));
  if (!file) throw notFound();
  return file;
};

/** One of the member's own images, for a feature to work on. */
export const readImage = async (
  context: Context,
  ownerId: string,
  url: string,
  size: MediaSize = 'full',
): Promise<Buffer> => {
  const id = mediaIdOf(url);
  if (!id || (await findImage(context.db, id))?.ownerId !== ownerId) throw notFound();
  return readImageFile(context, id, size);
};

/** The images stop being served when the transaction commits, and a job then removes their files. */
export const deleteImages = async (tx: Tx, ownerId: string, urls: string[]): Promise<void> => {
  const wanted = urls.flatMap((url) => mediaIdOf(url) ?? []);
  const deleted = await tx
    .delete(media)
    .where(and(eq(media.ownerId, ownerId), inArray(media.id, wanted)))
    .returning({ id: media.id });
  if (deleted.length > 0) await addJob(tx, 'removeImageFiles', { ids: deleted.map(({ id }) => id) });
};

export const removeImageFiles = async ({ mediaStore }: Pick<Context, 'mediaStore'>, ids: string[]): Promise<void> => {
  for (const id of ids) await Promise.all(mediaSizes.map((size) => mediaStore.remove(fileKey(id, size))));
};

/** Like `deleteImages`, for one image and all that were made from it. Gives their ids. */
export const deleteWithDerived = async (
  { features }: Context,
  tx: Tx,
  ownerId: string,
  url: string,
): Promise<string[]> => {
  const urls = [url];
  for (const feature of features) urls.push(...((await feature.mediaMadeFrom?.(tx, url)) ?? []));
  await deleteImages(tx, ownerId, urls);
  return urls.flatMap((deleted) => mediaIdOf(deleted) ?? []);
};

/** Deletes an image at its owner's request, with whatever the features keep of it. */
export const eraseImage = async (context: Context, { id, ownerId }: MediaRow): Promise<void> => {
  const url = mediaUrlOf(id);
  const ids = await context.db.transaction(async (tx) => {
    for (const feature of context.features) await feature.onMediaErased?.(tx, { url, ownerId });
    return deleteWithDerived(context, tx, ownerId, url);
  });
  // Someone who deletes a photo of themselves is told that it is gone only once it is.
  await removeImageFiles(context, ids);
};
