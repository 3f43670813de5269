import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { rateLimits } from '../../http/tables.ts';

/** Drops the queued jobs and the rate limits that hold any of these, since no foreign key reaches them. */
export const forgetTraces = async (tx: Tx, marks: string[]): Promise<void> => {
  const anyIn = (text: SQLWrapper): SQL =>
    sql`exists (select from unnest(${sql.param(marks)}::text[]) as mark where strpos(${text}, mark) > 0)`;
  // The queue's public view leaves out the payload.
  await tx.execute(sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker._private_jobs where ${anyIn(sql`payload::text`)}))`);
  await tx.delete(rateLimits).where(anyIn(rateLimits.key));
};
