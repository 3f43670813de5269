import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Db = NodePgDatabase & { $client: pg.Pool };
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];
/** For a query that may run inside a transaction or outside one. */
export type Queries = Db | Tx;

const sessionSettings = [
  // Every query here is short, so compiling one that the planner overrates takes far longer than running it.
  'jit=off',
  // The default is for spinning disks, and has a table of a few thousand rows read whole to find one of them.
  'random_page_cost=1.1',
  // A machine that vanishes in mid-transaction would otherwise hold its member's lock for two hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 15_000,
  options: sessionSettings.map((setting) => `-c ${setting}`).join(' '),
});

export const openPool = (url: string, log: Logger, size: number): pg.Pool => {
  const pool = new pg.Pool({ ...connectionTo(url), max: size });
  // Unheard, the error of a dropped connection would end the process. The pool replaces it by itself.
  const report = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
};

const naming = { casing: 'snake_case' } as const;

export const databaseOn = (pool: pg.Pool): Db => {
  const db = drizzle(pool, naming);
  const byClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never gives a connection back when its BEGIN fails, so each outage would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const onClient = byClient.get(client) ?? drizzle(client, naming);
    byClient.set(client, onClient);
    return onClient.transaction(work, config).finally(() => client.release());
  };
  return db;
};

export const openDatabase = (url: string, log: Logger): Db => databaseOn(openPool(url, log, 10));
