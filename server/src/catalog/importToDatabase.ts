import { DrizzleQueryError } from 'drizzle-orm';
import { openDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createLog } from '../log.ts';
import { loadEnvironment, SetupError } from '../settings.ts';
import { importFeed, type ImportOptions, type Outcome } from './importFeed.ts';
import { storeListings } from './store.ts';

/** Takes DATABASE_URL and no other setting, so a catalogue can be loaded before the server first starts. */
export const importToDatabase = async (path: string, options: ImportOptions): Promise<Outcome> => {
  const url = loadEnvironment().DATABASE_URL?.trim();
  if (!url) throw new SetupError('DATABASE_URL is not set. Set it, or check the file with --dry-run.');
  const log = createLog('error');
  const db = openDatabase(url, log);
  try {
    await migrateDatabase(db, log);
    return await importFeed(path, { ...options, store: (listings, sources) => storeListings(db, listings, sources) });
  } catch (error) {
    // Its own message would quote a thousand products.
    if (error instanceof DrizzleQueryError)
      throw new SetupError(`The database failed: ${String(error.cause?.message)}.`);
    throw error;
  } finally {
    await db.$client.end();
  }
};
