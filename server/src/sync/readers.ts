import dayjs from 'dayjs';
import { and, eq, lt, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { type Seen, wentBackCode } from '@pleat/core/sync/seen';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { appliedWrites, syncReaders, syncStates } from './tables.ts';

const remembered = memoize((db: Db) =>
  db
    .select({ version: syncReaders.version, writeId: appliedWrites.writeId })
    .from(syncStates)
    .leftJoin(
      syncReaders,
      and(eq(syncReaders.ownerId, syncStates.ownerId), eq(syncReaders.reader, sql.placeholder('reader'))),
    )
    .leftJoin(
      appliedWrites,
      and(eq(appliedWrites.ownerId, syncStates.ownerId), eq(appliedWrites.writeId, sql.placeholder('writeId'))),
    )
    .where(eq(syncStates.ownerId, sql.placeholder('ownerId')))
    .prepare('remembered_of_reader'),
);

/**
 * Refuses a phone that was told more than the database remembers telling it, which means that a backup was restored.
 * The owner's version could not show that, since other phones' writes soon raise it again.
 */
export const assertRemembered = async (db: Db, ownerId: string, { reader, version, writeId }: Seen): Promise<void> => {
  const [known] = await remembered(db).execute({ ownerId, reader, writeId: writeId ?? null });
  if ((known?.version ?? 0) < version || (writeId && !known?.writeId)) {
    throw new ApiError(409, wentBackCode, 'The server has gone back to an earlier state.');
  }
};

export const rememberPull = async (db: Db, ownerId: string, seen: Seen, version: number): Promise<void> => {
  if (version <= seen.version) return;
  await db
    .insert(syncReaders)
    .values({ ownerId, reader: seen.reader, version })
    .onConflictDoUpdate({
      target: [syncReaders.ownerId, syncReaders.reader],
      set: { version: sql`greatest(${syncReaders.version}, ${version})`, pulledAt: sql`now()` },
    });
};

/** A phone that is forgotten compares all of its records once, and finds nothing to send. */
export const forgetOldReaders = async ({ db }: Context): Promise<void> => {
  await db.delete(syncReaders).where(lt(syncReaders.pulledAt, dayjs().subtract(180, 'day').toDate()));
};
