import { sql } from 'drizzle-orm';

/** The `id` and `payload` text of every job that has yet to succeed. The queue's public view leaves out the payload. */
export const queuedJobs = sql`(select id, payload::text from graphile_worker._private_jobs) as queued`;
