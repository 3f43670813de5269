import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { retry } from 'es-toolkit';
import type pg from 'pg';
import { openDatabase } from '@pleat/server/db/database';
import { migrateDatabase } from '@pleat/server/db/migrate';
import { createLog } from '@pleat/server/log';
import { migrationsFolder } from '@pleat/server/paths';
import { loadPlaces } from '@pleat/server/places/load';
import { administer, createDatabase, databaseUrl, hasDatabase } from '../../dev/server/postgres.ts';

export type TestDatabase = { url: string; drop: () => Promise<void> };

const digest = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 10);

// Each checkout keeps one migrated template, and replaces it when its migrations change.
const templatePrefix = `pleat_template_${digest(migrationsFolder)}_`;

const ensureTemplate = async (admin: pg.Client): Promise<string> => {
  const template = templatePrefix + digest(readMigrationFiles({ migrationsFolder }));
  await admin.query('select pg_advisory_lock(hashtext($1))', [templatePrefix]);
  if (await hasDatabase(admin, template)) return template;

  const stale = await admin.query('select datname from pg_database where starts_with(datname, $1)', [templatePrefix]);
  for (const { datname } of stale.rows) await admin.query(`drop database ${datname} with (force)`);

  // It gets its name last, so an interrupted run leaves no half-made template.
  const draft = `${templatePrefix}draft`;
  await createDatabase(admin, draft);
  const log = createLog('error');
  const db = openDatabase(databaseUrl(draft), log);
  try {
    await migrateDatabase(db, log);
    // With the large cities in place, no test server spends its time loading every town.
    await loadPlaces(db, { minPopulation: 200_000 });
  } finally {
    await db.$client.end();
  }
  await admin.query(`alter database ${draft} rename to ${template}`);
  return template;
};

export const createTestDatabase = async (): Promise<TestDatabase> => {
  const name = `pleat_test_${randomBytes(6).toString('hex')}`;
  const template = await administer(ensureTemplate);
  await administer((admin) => createDatabase(admin, name, template));
  return {
    url: databaseUrl(name),
    drop: async () => {
      // An ordinary role may not end an autovacuum worker, so it has to wait for one.
      const drop = () => administer((admin) => admin.query(`drop database ${name} with (force)`));
      await retry(drop, { retries: 20, delay: 500 });
    },
  };
};
