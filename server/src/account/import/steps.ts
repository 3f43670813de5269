import { and, eq, gte, TransactionRollbackError } from 'drizzle-orm';
import { chunk, sortBy } from 'es-toolkit';
import { isUnderWay } from '@pleat/core/api/account';
import type { MediaPurpose } from '@pleat/core/api/media';
import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { deleteImages, storeImage } from '../../media/images.ts';
import { photoFile } from '../format.ts';
import { importPhotos, type ImportRow, imports } from '../tables.ts';
import { type Archive, openArchive } from './archive.ts';
import { findImport, lockImport, queueStep, releaseFiles } from './imports.ts';
import { partReader } from './parts.ts';
import { restoreRecords } from './restore.ts';
import { openZip } from './zip.ts';

type Step = (context: Context, row: ImportRow, archive: Archive) => Promise<unknown>;
type WantedPhoto = typeof importPhotos.$inferSelect;

/**
 * A job gives up its worker after a turn, so that notifications don't wait for a whole import. Each turn reads the zip's
 * directory anew, so a large zip gets longer ones.
 */
const turnMs = (openingMs: number): number => Math.max(5000, 20 * openingMs);
const photosAtOnce = 4;

/** Commits `work` and the change that it returns, unless the import was cancelled or moved on meanwhile. */
const commit = ({ db }: Context, row: ImportRow, work: (tx: Tx) => Promise<Partial<ImportRow>>): Promise<boolean> =>
  db.transaction(async (tx) => {
    const asFound = and(eq(imports.id, row.id), eq(imports.stage, row.stage), eq(imports.done, row.done));
    if (!(await lockImport(tx, asFound))) return false;
    await tx
      .update(imports)
      .set(await work(tx))
      .where(asFound);
    return true;
  });

/** Imports the records and takes them back. That finds every fault before any photo is worked on, and the photos needed. */
const rehearse: Step = (context, row, archive) =>
  commit(context, row, async (tx) => {
    const needed = new Map<string, MediaPurpose>();
    await tx
      .transaction(async (trial) => {
        await restoreRecords(trial, row.ownerId, archive, (id, purpose) => {
          needed.set(id, purpose);
          return null;
        });
        trial.rollback();
      })
      .catch((error: unknown) => {
        if (!(error instanceof TransactionRollbackError)) throw error;
      });

    const found = [...needed].map(([sourceId, purpose]) => ({ sourceId, purpose, offset: archive.offsetOf(sourceId) }));
    const photos = sortBy(found, ['offset']).map((photo, position) => ({ ...photo, position, importId: row.id }));
    for (const rows of chunk(photos, 5000)) await tx.insert(importPhotos).values(rows);
    return { stage: photos.length > 0 ? 'photos' : 'saving', total: photos.length };
  });

const storePhoto = async (context: Context, ownerId: string, archive: Archive, photo: WantedPhoto): Promise<string> => {
  const file = await archive.readPhoto(photo.sourceId);
  const { url } = await storeImage(context, ownerId, file, photo.purpose).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.status, error.code, `${photoFile(photo.sourceId)}: ${error.message}`);
  });
  return url;
};

/** Stores the next few photos. They are deleted again unless all of them come to be counted. */
const storeBatch = async (context: Context, row: ImportRow, archive: Archive): Promise<void> => {
  const ofImport = eq(importPhotos.importId, row.id);
  const photos = await context.db
    .select()
    .from(importPhotos)
    .where(and(ofImport, gte(importPhotos.position, row.done)))
    .orderBy(importPhotos.position)
    .limit(photosAtOnce);
  const work = photos.map((photo) => storePhoto(context, row.ownerId, archive, photo));
  const stored = (await Promise.allSettled(work)).flatMap((result) => ('value' in result ? result.value : []));
  const takeBack = (): Promise<void> => context.db.transaction((tx) => deleteImages(tx, row.ownerId, stored));
  if (stored.length < photos.length) await takeBack();
  const urls = await Promise.all(work);

  const counted = await commit(context, row, async (tx) => {
    for (const [place, { position }] of photos.entries()) {
      await tx
        .update(importPhotos)
        .set({ url: urls[place] })
        .where(and(ofImport, eq(importPhotos.position, position)));
    }
    const done = row.done + photos.length;
    return { done, stage: done < row.total ? 'photos' : 'saving' };
  });
  if (!counted) await takeBack();
};

/** All the records commit as one. */
const save: Step = (context, row, archive) =>
  commit(context, row, async (tx) => {
    const photos = await tx.select().from(importPhotos).where(eq(importPhotos.importId, row.id));
    const copies = new Map(photos.map(({ sourceId, url }) => [sourceId, url]));
    const added = await restoreRecords(tx, row.ownerId, archive, (id) => copies.get(id) ?? null);
    await releaseFiles(tx, row, 'keep');
    return { stage: 'done', added };
  });

const steps = { checking: rehearse, photos: storeBatch, saving: save };

/** Takes an import further. Each step commits where it has come to, so after a crash the job goes on from there. */
export const advanceImport = async (context: Context, id: string): Promise<void> => {
  const { db, mediaStore, stopping } = context;
  let archive: Archive | undefined;
  const startedAt = Date.now();
  let until = Infinity;

  while (Date.now() < until && !stopping.aborted) {
    const row = await findImport(db, eq(imports.id, id));
    if (!row || !isUnderWay(row.stage)) return;
    try {
      archive ??= await openArchive(await openZip(partReader(mediaStore, id), row.bytes));
      until = Math.min(until, Date.now() + turnMs(Date.now() - startedAt));
      await steps[row.stage](context, row, archive);
    } catch (error) {
      // Anything but a refusal is the server's trouble, and the queue tries again.
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      await commit(context, row, async (tx) => {
        await releaseFiles(tx, row, 'delete');
        return { stage: 'failed', error: error.reply };
      });
    }
  }
  await queueStep(db, id);
};
