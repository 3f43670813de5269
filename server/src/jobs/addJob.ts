import { sql } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';

type JobOptions = {
  runAt?: Date;
  maxAttempts?: number;
  /** A job replaces any waiting one that has the same key. */
  key?: string;
};

/** Inside a transaction, the job commits or rolls back with it. */
export const addJob = async (db: Queries, name: string, payload: object, options: JobOptions = {}): Promise<void> => {
  await db.execute(sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json,
    run_at => ${options.runAt ?? null}, max_attempts => ${options.maxAttempts ?? null},
    job_key => ${options.key ?? null})`);
};
