import { and, eq, lte, sql } from 'drizzle-orm';
import { limits } from '@pleat/core/limits';
import type { Queries } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { aiSessions } from './tables.ts';

// Deadlines are set and read by the database's clock, the one that all processes share.
export const freshDeadline = sql`clock_timestamp() + make_interval(secs => ${limits.aiDeadlineSeconds})`;
export const msToDeadline = sql`ceil(extract(epoch from ${aiSessions.deadline} - clock_timestamp()) * 1000)`.mapWith(
  Number,
);

export const timedOut = (): ApiError =>
  new ApiError(504, 'timeout', `That took longer than ${limits.aiDeadlineSeconds} seconds. Please try again.`);

/** Whoever looks at an overdue session fails it, so the deadline holds even when its worker is dead. */
export const failOverdue = async (db: Queries, ownerId: string): Promise<void> => {
  await db
    .update(aiSessions)
    .set({ status: 'failed', error: timedOut().reply })
    .where(
      and(
        eq(aiSessions.ownerId, ownerId),
        eq(aiSessions.status, 'pending'),
        lte(aiSessions.deadline, sql`clock_timestamp()`),
      ),
    );
};
