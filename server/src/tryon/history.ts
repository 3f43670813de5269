import { and, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { mediaUrlOf } from '@pleat/core/api/media';
import type { Page } from '@pleat/core/api/pages';
import type { TryOn, TryOnOutput, TryOnQuery } from '@pleat/core/api/tryOn';
import { assertMayChange } from '../access/gate.ts';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { invalid, notFound } from '../http/errors.ts';
import { deleteImages, removeImageFiles, storeImage } from '../media/images.ts';
import { findRecord } from '../sync/read.ts';
import { holdPhoto, type Photo } from './photo.ts';
import { tryOns } from './tables.ts';

const tryOn = {
  ...omit(getTableColumns(tryOns), ['ownerId', 'photoId']),
  imageUrl: sql`${tryOns.id}`.mapWith(mediaUrlOf),
  photoUrl: sql`${tryOns.photoId}`.mapWith(mediaUrlOf),
};

/** The member's results, newest first. */
export const tryOnsWhere = (db: Queries, ownerId: string, condition?: SQL, limit?: number): Promise<TryOn[]> => {
  const all = db
    .select(tryOn)
    .from(tryOns)
    .where(and(eq(tryOns.ownerId, ownerId), condition))
    .orderBy(desc(tryOns.at), desc(tryOns.id));
  return limit ? all.limit(limit) : all;
};

export const listTryOns = async (db: Queries, ownerId: string, query: TryOnQuery): Promise<Page<TryOn>> => {
  const saved = query.outfitId ? eq(tryOns.savedToOutfitId, query.outfitId) : undefined;
  const wanted = and(saved, pastCursor(tryOns.at, tryOns.id, query));
  return toPage(await tryOnsWhere(db, ownerId, wanted, query.limit + 1), query);
};

export const readTryOn = async (db: Queries, ownerId: string, id: string): Promise<TryOn> => {
  const [found] = await tryOnsWhere(db, ownerId, eq(tryOns.id, id));
  if (!found) throw notFound();
  return found;
};

/** Those of the ids that are in a history, which must be the member's own. */
const ownIds = async (db: Queries, memberId: string, ids: string[]): Promise<string[]> => {
  const rows = await db.select({ id: tryOns.id, ownerId: tryOns.ownerId }).from(tryOns).where(inArray(tryOns.id, ids));
  for (const row of rows) assertMayChange(memberId, row);
  return rows.map(({ id }) => id);
};

const erase = async (context: Context, ownerId: string, ids: string[]): Promise<void> => {
  await context.db.transaction((tx) => deleteImages(tx, ownerId, ids.map(mediaUrlOf)));
  await removeImageFiles(context, ids);
};

export const deleteTryOns = async (context: Context, memberId: string, ids: string[]): Promise<void> =>
  erase(context, memberId, await ownIds(context.db, memberId, ids));

export const keepTryOn = async (
  context: Context,
  photo: Photo,
  image: Buffer,
  facts: Pick<TryOn, 'source' | 'input' | 'quality' | 'leftOut'>,
): Promise<TryOnOutput> => {
  const { id, url } = await storeImage(context, photo.ownerId, image, 'tryon');
  try {
    await context.db.transaction(async (tx) => {
      await holdPhoto(tx, photo);
      await tx.insert(tryOns).values({ ...facts, id, ownerId: photo.ownerId, photoId: photo.id });
    });
  } catch (error) {
    await erase(context, photo.ownerId, [id]);
    throw error;
  }
  return { ...facts, id, imageUrl: url };
};

/** A null outfit takes the result off the one that it is saved to. */
export const saveToOutfit = async (
  db: Queries,
  memberId: string,
  id: string,
  outfitId: string | null,
): Promise<TryOn> => {
  await ownIds(db, memberId, [id]);
  if (outfitId && !(await findRecord(db, 'outfit', memberId, outfitId))) {
    throw invalid('outfitId', 'That outfit is not among yours.');
  }
  await db.update(tryOns).set({ savedToOutfitId: outfitId }).where(eq(tryOns.id, id));
  return readTryOn(db, memberId, id);
};
