import { and, desc, eq, sql } from 'drizzle-orm';
import type { ActivityPage, ActivityQuery } from '@pleat/core/api/activity';
import type { Queries } from '../db/database.ts';
import { activityEvents } from './tables.ts';

/** Newest first, by when the member acted and not by when their phone came online. */
export const readHistory = async (
  db: Queries,
  ownerId: string,
  { cursor, limit }: ActivityQuery,
): Promise<ActivityPage> => {
  const { id, userId, at } = activityEvents;
  const rows = await db
    .select()
    .from(activityEvents)
    .where(and(eq(userId, ownerId), cursor && sql`(${at}, ${id}) < (${cursor[0]}, ${cursor[1]})`))
    .orderBy(desc(at), desc(id))
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${last.at}_${last.id}` : null };
};
