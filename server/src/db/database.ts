import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Db = NodePgDatabase & { $client: pg.Pool };
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];
/** For a query that may run inside a transaction or outside one. */
export type Queries = Db | Tx;

export const openPool = (url: string, log: Logger, size: number): pg.Pool => {
  // Every query here is short, so compiling one that the planner overrates takes far longer than running it.
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10_000,
    options: '-c jit=off',
  });
  // Unheard, the error of a dropped connection would end the process. The pool replaces it by itself.
  const report = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
};

export const openDatabase = (url: string, log: Logger): Db => drizzle(openPool(url, log, 10), { casing: 'snake_case' });
