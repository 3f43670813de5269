import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { queueLogger } from '../jobs/queueLogger.ts';
import { migrationsFolder } from '../paths.ts';
import { SetupError } from '../settings.ts';
import type { Db } from './database.ts';

/** Safe when several processes start at once: they take turns. */
export const migrateDatabase = async (db: Db, log: Logger): Promise<void> => {
  const client = await db.$client.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`The database cannot be opened (${message || String(code)}): check DATABASE_URL.`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('pleat:migrate'))`);
    await runMigrations({ pgPool: db.$client, logger: queueLogger(log) });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
};
