import { and, eq, gt, max, sql } from 'drizzle-orm';
import type { AiUsage } from '@pleat/core/api/ai';
import { limits } from '@pleat/core/limits';
import type { Queries } from '../db/database.ts';
import { profiles } from '../profile/tables.ts';
import { nextMidnight } from './midnight.ts';
import { aiSessions } from './tables.ts';

const endOfMembersDay = async (db: Queries, ownerId: string): Promise<Date> => {
  const [profile] = await db.select({ timeZone: profiles.timeZone }).from(profiles).where(eq(profiles.id, ownerId));
  return nextMidnight(new Date(), profile?.timeZone ?? 'UTC');
};

/** The day's first request fixes when the day ends, so a change of time zone doesn't move it. */
export const readUsage = async (db: Queries, ownerId: string): Promise<AiUsage> => {
  const { status, deadline, countsUntil } = aiSessions;
  const [today] = await db
    .select({
      used: sql`count(*) filter (where ${status} = 'done' or (${status} = 'pending' and ${deadline} > now()))`.mapWith(
        Number,
      ),
      endsAt: max(countsUntil),
    })
    .from(aiSessions)
    .where(and(eq(aiSessions.ownerId, ownerId), gt(countsUntil, new Date())));
  const resetAt = today?.endsAt ?? (await endOfMembersDay(db, ownerId));
  return { used: today?.used ?? 0, limit: limits.aiRequestsPerDay, resetAt: resetAt.toISOString() };
};
