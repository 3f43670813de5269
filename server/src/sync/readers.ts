import dayjs from 'dayjs';
import { and, eq, lt, sql } from 'drizzle-orm';
import { type Seen, wentBackCode } from '@pleat/core/sync/seen';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { ApiError } from '../http/errors.ts';
import { appliedWrites, syncReaders, syncStates } from './tables.ts';

const remembered = prepared((db, ownerId: Slot, reader: Slot, writeId: Slot<string | null>) =>
  db
    .select({ latest: syncStates.version, version: syncReaders.version, writeId: appliedWrites.writeId })
    .from(syncStates)
    .leftJoin(syncReaders, and(eq(syncReaders.ownerId, syncStates.ownerId), eq(syncReaders.reader, reader)))
    .leftJoin(appliedWrites, and(eq(appliedWrites.ownerId, syncStates.ownerId), eq(appliedWrites.writeId, writeId)))
    .where(eq(syncStates.ownerId, ownerId)),
);

/**
 * Refuses a phone that was told more than the database remembers telling it, which means that a backup was restored.
 * The owner's version could not show that, since other phones' writes soon raise it again. Gives that version.
 */
export const assertRemembered = async (
  db: Db,
  ownerId: string,
  { reader, version, writeId }: Seen,
): Promise<number> => {
  const [known] = await remembered(db, ownerId, reader, writeId ?? null);
  if ((known?.version ?? 0) < version || (writeId && !known?.writeId)) {
    throw new ApiError(409, wentBackCode, 'The server has gone back to an earlier state.');
  }
  return known?.latest ?? 0;
};

const notePull = prepared((db, ownerId: Slot, reader: Slot, version: Slot<number>) =>
  db
    .insert(syncReaders)
    .values({ ownerId, reader, version })
    .onConflictDoUpdate({
      target: [syncReaders.ownerId, syncReaders.reader],
      set: { version: sql`greatest(${syncReaders.version}, ${version})`, pulledAt: sql`now()` },
    }),
);

export const rememberPull = async (db: Db, ownerId: string, seen: Seen, version: number): Promise<void> => {
  if (version > seen.version) await notePull(db, ownerId, seen.reader, version);
};

/** A phone that is forgotten compares all of its records once, and finds nothing to send. */
export const forgetOldReaders = async ({ db }: Context): Promise<void> => {
  await db.delete(syncReaders).where(lt(syncReaders.pulledAt, dayjs().subtract(180, 'day').toDate()));
};
