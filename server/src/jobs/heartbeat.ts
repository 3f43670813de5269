import { setTimeout as sleep } from 'node:timers/promises';
import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Db } from '../db/database.ts';
import { jobRunners } from './tables.ts';

const beatEveryMs = 5000;
const presumedDead = sql`now() - interval '30 seconds'`;

const beat = async (db: Db, runnerIds: string[]): Promise<void> => {
  await db.execute(sql`
    insert into ${jobRunners} (id) select unnest(${sql.param(runnerIds)}::text[])
    on conflict (id) do update set seen_at = now()`);
};

/** Hands out again the jobs of runners that have fallen silent. The queue itself would wait four hours. */
export const freeAbandonedJobs = async (db: Db, log: Logger): Promise<void> => {
  await db.delete(jobRunners).where(lt(jobRunners.seenAt, presumedDead));
  const { rows } = await db.execute<{ jobs: string[] }>(sql`
    select array_agg(task_identifier) as jobs, graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < ${presumedDead} and locked_by not in (select id from ${jobRunners})
    group by locked_by`);
  for (const { jobs } of rows) log.warn({ jobs }, 'A worker fell silent, so its jobs were queued again');
};

/** Until the signal aborts, vouches for this process's runners and looks out for dead ones. */
export const keepBeating = async (db: Db, log: Logger, runnerIds: Set<string>, signal: AbortSignal): Promise<void> => {
  let beatsInARow = 0;
  while (await sleep(beatEveryMs, true, { signal }).catch(() => false)) {
    try {
      await beat(db, [...runnerIds]);
      // After an outage everyone looks dead, so the others first get time to be heard.
      if (++beatsInARow > 2) await freeAbandonedJobs(db, log);
    } catch (err) {
      beatsInARow = 0;
      log.warn({ err }, 'The workers could not report that they are alive');
    }
  }
};
