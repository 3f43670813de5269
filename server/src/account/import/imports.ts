import dayjs from 'dayjs';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { archiveLimits, isUnderWay, partCount, partLength } from '@pleat/core/api/account';
import type { Context } from '../../context.ts';
import type { Db, Queries, Tx } from '../../db/database.ts';
import { takeTurn } from '../../db/locks.ts';
import { ApiError, invalid } from '../../http/errors.ts';
import { type RateLimit, spend } from '../../http/rateLimit.ts';
import { addJob } from '../../jobs/addJob.ts';
import { deleteImages } from '../../media/images.ts';
import { importPhotos, type ImportRow, imports } from '../tables.ts';
import { partKey, storedParts } from './parts.ts';
import { notAZip, tooLarge } from './refusals.ts';

const starts: RateLimit = { name: 'import', points: 20, seconds: 86_400, message: 'You can start 20 imports a day.' };

export const findImport = async (db: Queries, where: SQL): Promise<ImportRow | undefined> =>
  (await db.select().from(imports).where(where))[0];

/** Whatever changes an import holds its row, so that a step and a cancellation never cross. */
export const lockImport = async (tx: Tx, where: SQL | undefined): Promise<ImportRow | undefined> =>
  (await tx.select().from(imports).where(where).for('update'))[0];

export const queueStep = (db: Queries, id: string): Promise<void> => addJob(db, 'advanceImport', { id });

/** Lets go of the zip and, unless records now show them, of the photos stored so far. */
export const releaseFiles = async (tx: Tx, row: ImportRow, photos: 'keep' | 'delete'): Promise<void> => {
  const stored = await tx
    .delete(importPhotos)
    .where(eq(importPhotos.importId, row.id))
    .returning({ url: importPhotos.url });
  const unwanted = photos === 'delete' ? stored.flatMap(({ url }) => url ?? []) : [];
  for (const urls of chunk(unwanted, 1000)) await deleteImages(tx, row.ownerId, urls);
  const zip = storedParts(row);
  if (zip.parts > 0) await addJob(tx, 'removeImportParts', zip);
};

/** Cancels an import, or forgets how a finished one went. */
export const discardImport = async (tx: Tx, where: SQL | undefined): Promise<boolean> => {
  const row = await lockImport(tx, where);
  if (!row) return false;
  await releaseFiles(tx, row, 'delete');
  await tx.delete(imports).where(eq(imports.id, row.id));
  return true;
};

export const discardIdleImports = async (db: Db): Promise<void> => {
  const idle = lt(imports.activeAt, dayjs().subtract(1, 'day').toDate());
  while (await db.transaction((tx) => discardImport(tx, idle)));
};

export const startImport = async (context: Context, ownerId: string, bytes: number): Promise<ImportRow> => {
  if (bytes > archiveLimits.bytes) throw tooLarge('An export', archiveLimits.bytes);
  if (bytes === 0) throw new ApiError(422, 'not_a_zip', 'That file is empty.');
  await spend(context, starts, ownerId);

  return context.db.transaction(async (tx) => {
    await takeTurn(tx, 'import', ownerId);
    const own = eq(imports.ownerId, ownerId);
    if (isUnderWay((await lockImport(tx, own))?.stage)) {
      throw new ApiError(409, 'import_busy', 'Another import is still under way.');
    }
    await discardImport(tx, own);
    const [row] = await tx
      .insert(imports)
      .values({ ownerId, bytes, total: partCount(bytes) })
      .returning();
    if (!row) throw new Error('An insert returned no row');
    return row;
  });
};

type Part = { id: string; index: number; bytes: Buffer };

/** Parts come in order, a repeat is harmless, and the last one starts the work. */
export const receivePart = ({ db, mediaStore }: Context, ownerId: string, part: Part): Promise<ImportRow> =>
  db.transaction(async (tx) => {
    const { id, index, bytes } = part;
    const row = await lockImport(tx, and(eq(imports.id, id), eq(imports.ownerId, ownerId)));
    if (!row) throw new ApiError(404, 'not_found', 'This import was cancelled. Choose the file again.');
    if (row.stage !== 'uploading' || index < row.done) return row;
    if (index > row.done) throw invalid('index', `Part ${row.done} comes next.`);
    const expected = partLength(row.bytes, index);
    if (bytes.length !== expected) throw invalid('body', `Part ${index} must have ${expected} bytes.`);
    if (index === 0 && bytes.toString('latin1', 0, 2) !== 'PK') throw notAZip();

    await mediaStore.put(partKey(id, index), bytes);
    const isLast = index === row.total - 1;
    const progress = isLast ? ({ stage: 'checking', done: 0, total: 0 } as const) : { done: index + 1 };
    await tx.update(imports).set(progress).where(eq(imports.id, id));
    if (isLast) await queueStep(tx, id);
    return { ...row, ...progress };
  });
