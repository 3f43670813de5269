import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../db/columns.ts';

/** The queue runners that are alive. The id is the one under which a runner locks its jobs. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  seenAt: moment().notNull().defaultNow(),
});
