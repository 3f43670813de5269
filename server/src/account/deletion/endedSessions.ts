import dayjs from 'dayjs';
import { eq, lt } from 'drizzle-orm';
import { hashSecret } from '../../auth/secrets.ts';
import type { Db } from '../../db/database.ts';
import { endedSessions } from '../tables.ts';

/** Short of the 30 days within which nothing at all is left. */
const keptDays = 29;

export const endedByDeletion = async (db: Db, token: string): Promise<boolean> =>
  (await db.$count(endedSessions, eq(endedSessions.tokenHash, hashSecret(token)))) > 0;

export const forgetEndedSessions = async (db: Db): Promise<void> => {
  await db.delete(endedSessions).where(lt(endedSessions.endedAt, dayjs().subtract(keptDays, 'day').toDate()));
};
