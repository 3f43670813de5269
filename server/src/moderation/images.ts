import { eq } from 'drizzle-orm';
import { mediaIdOf, type MediaSize } from '@pleat/core/api/media';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { findImage, readImageFile } from '../media/images.ts';
import { reportImages } from './tables.ts';

/** Gives the copy's address, or nothing for an image that has just been deleted. Many reports share one copy. */
export const copyForModerators = async (context: Context, url: string): Promise<string | undefined> => {
  const id = mediaIdOf(url);
  const image = id && (await findImage(context.db, id));
  if (!image) return undefined;
  const [full, thumb] = await Promise.all([readImageFile(context, id, 'full'), readImageFile(context, id, 'thumb')]);
  await context.db.insert(reportImages).values({ id, ownerId: image.ownerId, full, thumb }).onConflictDoNothing();
  return `/reports/images/${id}`;
};

export const readCopy = async (db: Db, id: string, size: MediaSize): Promise<Buffer> => {
  const [copy] = await db.select({ file: reportImages[size] }).from(reportImages).where(eq(reportImages.id, id));
  if (!copy) throw notFound();
  return copy.file;
};
