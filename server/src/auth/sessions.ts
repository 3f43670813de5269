import { randomBytes } from 'node:crypto';
import dayjs from 'dayjs';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Member } from '../access/member.ts';
import { batched } from '../db/batched.ts';
import type { Db, Queries } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import { recheckSockets } from '../messages/signals.ts';
import { hashSecret } from './secrets.ts';
import { sessions, users } from './tables.ts';

/** A session ends after this long without use. */
const idleDays = 90;

const freshExpiry = (): Date => dayjs().add(idleDays, 'day').toDate();

export const openSession = async (db: Queries, userId: string): Promise<string> => {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ userId, tokenHash: hashSecret(token), expiresAt: freshExpiry() });
  return token;
};

export const closeSession = async (db: Queries, sessionId: string): Promise<void> => {
  const [closed] = await db.delete(sessions).where(eq(sessions.id, sessionId)).returning();
  if (closed) await recheckSockets(db, closed.userId);
};

const liveSessions = prepared((db, hashes: Slot<string[]>) =>
  db
    .select({
      member: { id: users.id, role: users.role, suspended: users.suspended, sessionId: sessions.id },
      dueForRenewal: sql<boolean>`${sessions.expiresAt} <= now() + make_interval(days => ${idleDays - 1})`,
      tokenHash: sessions.tokenHash,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isAnyOf(sessions.tokenHash, hashes), gt(sessions.expiresAt, sql`now()`))),
);

/** Every request asks the database and none a cache, so that sign-out and suspension are immediate. */
export const sessionFinder = (db: Db): ((token: string) => Promise<Member | undefined>) => {
  const find = batched(async (hashes) => new Map((await liveSessions(db, hashes)).map((row) => [row.tokenHash, row])));

  return async (token) => {
    const found = await find(hashSecret(token));
    if (!found) return undefined;
    if (found.dueForRenewal) {
      await db.update(sessions).set({ expiresAt: freshExpiry() }).where(eq(sessions.id, found.member.sessionId));
    }
    return found.member;
  };
};
