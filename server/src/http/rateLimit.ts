import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import { ApiError } from './errors.ts';
import { rateLimits } from './tables.ts';

export type RateLimit = { name: string; points: number; seconds: number; message: string };

/** Counts one use by `key`, across all processes, and refuses with 429 past the limit. Gives a way to undo it. */
export const spend = async ({ db }: Context, limit: RateLimit, key: string): Promise<() => Promise<unknown>> => {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.seconds,
  });
  await limiter.consume(key).catch((refusal: unknown) => {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const resetAt = new Date(Date.now() + refusal.msBeforeNext).toISOString();
    throw new ApiError(429, 'rate_limited', limit.message, { resetAt });
  });
  return () => limiter.reward(key);
};

export const forgetLapsedLimits = async ({ db }: Context): Promise<void> => {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
};
