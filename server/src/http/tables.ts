import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The columns, in order, that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
