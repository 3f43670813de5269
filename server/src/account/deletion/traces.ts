import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../../db/database.ts';
import { rateLimits } from '../../http/tables.ts';
import { queuedJobs } from '../../jobs/queuedJobs.ts';

/** Drops the queued jobs and the rate limits that hold any of these, since no foreign key reaches them. */
export const forgetTraces = async (tx: Tx, marks: string[]): Promise<void> => {
  const anyIn = (text: SQLWrapper): SQL =>
    sql`exists (select from unnest(${sql.param(marks)}::text[]) as mark where strpos(${text}, mark) > 0)`;
  await tx.execute(sql`select graphile_worker.complete_jobs(array(
    select id from ${queuedJobs} where ${anyIn(sql`payload`)}))`);
  await tx.delete(rateLimits).where(anyIn(rateLimits.key));
};
