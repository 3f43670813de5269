import { eq, inArray } from 'drizzle-orm';
import { mediaUrlOf } from '@pleat/core/api/media';
import { users } from '../../auth/tables.ts';
import type { Context } from '../../context.ts';
import type { Queries } from '../../db/database.ts';
import { deleteImages, removeImageFiles } from '../../media/images.ts';
import { media } from '../../media/tables.ts';
import { discardImport } from '../import/imports.ts';
import { closedAccounts, imports } from '../tables.ts';
import { forgetTraces } from './traces.ts';

const batchSize = 200;

const someImages = async (db: Queries, userId: string): Promise<string[]> => {
  const rows = await db.select({ id: media.id }).from(media).where(eq(media.ownerId, userId)).limit(batchSize);
  return rows.map(({ id }) => id);
};

const eraseAccount = async (context: Context, userId: string): Promise<void> => {
  const { db, stopping } = context;
  // Files go before their rows, so after a crash the rows still say what is left.
  for (let ids = await someImages(db, userId); ids.length > 0; ids = await someImages(db, userId)) {
    if (stopping.aborted) return;
    await removeImageFiles(context, ids);
    await db.delete(media).where(inArray(media.id, ids));
  }

  await db.transaction(async (tx) => {
    // A request that began before the deletion may have added something since. Under this lock, none can.
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    await discardImport(tx, eq(imports.ownerId, userId));
    await deleteImages(tx, userId, (await someImages(tx, userId)).map(mediaUrlOf));
    await forgetTraces(tx, [userId]);
    // Every table that names a member cascades from this row.
    await tx.delete(users).where(eq(users.id, userId));
  });
};

/** Runs after each deletion, and on a schedule for whatever a crash or an outage cut short. */
export const eraseClosedAccounts = async (context: Context): Promise<void> => {
  const failures: unknown[] = [];
  for (const { userId } of await context.db.select().from(closedAccounts)) {
    await eraseAccount(context, userId).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
};
