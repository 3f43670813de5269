import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { databaseOn, openDatabase, openPool } from '@pleat/server/db/database';
import { migrateDatabase } from '@pleat/server/db/migrate';
import { freeAbandonedJobs } from '@pleat/server/jobs/heartbeat';
import { createLog } from '@pleat/server/log';
import { createTestDatabase } from '../support/testDatabase.ts';
import { runDrill } from '../../bench/faults/drill.ts';
import { cutDatabase, killWorker, stallMail, stallWeather, stopGracefully } from '../../bench/faults/faults.ts';
import { phoneWriter, plainWriter } from '../../bench/faults/members.ts';
import { startSite } from '../../bench/faults/site.ts';

const log = createLog('silent');
const database = await createTestDatabase();
const site = await startSite(database.url);
const writers = [await phoneWriter(site), await plainWriter(site)];
afterAll(async () => {
  await writers[0].stop();
  await site.stop();
  await database.drop();
});

/** Skips the half minute after which a runner's silence would be noticed. */
const skippingAhead = (fault) => async (site, outageMs) => {
  const check = await fault(site, outageMs);
  await site.db.$client.query(
    `update graphile_worker._private_jobs set locked_by = 'silent', locked_at = locked_at - interval '31 seconds'
     where locked_at is not null`,
  );
  await freeAbandonedJobs(site.db, log);
  return check;
};

const killBoth = (site) =>
  killWorker(
    { ...site, end: (signal) => site.end(signal, 'api', 'worker'), start: () => site.start('api', 'worker') },
    0,
  );

const stallBoth = async (site) => {
  const checks = await Promise.all([stallMail(site, 1500), stallWeather(site, 0)]);
  return () => Promise.all(checks.map((check) => check()));
};

test.each([
  ['the database is cut off', skippingAhead(cutDatabase)],
  ['the API and the worker are killed', skippingAhead(killBoth)],
  ['mail and weather stall', stallBoth],
])('no write is lost, and all goes on by itself, when %s', { timeout: 150_000 }, async (_name, fault) => {
  const { writes, lost } = await runDrill(site, writers, fault, 600);
  expect(writes).toBeGreaterThan(5);
  expect(lost).toBe(0);
});

test('both processes leave cleanly on SIGTERM, and wrote nothing but JSON', async () => {
  await stopGracefully(site);
  expect(site.log.map((line) => JSON.parse(line).msg).filter((message) => message === 'Stopped')).toHaveLength(2);
});

test.each([
  [20, 'worker'],
  [31, null],
])('a long job whose worker was last heard from %i seconds ago is held by %s', async (seconds, holder) => {
  await site.db.$client.query(`
    delete from job_runners; delete from graphile_worker._private_jobs; select graphile_worker.add_job('slow');
    update graphile_worker._private_jobs set locked_by = 'worker', locked_at = now() - interval '1 hour';
    insert into job_runners values ('worker', now() - interval '${seconds} seconds')`);
  await freeAbandonedJobs(site.db, log);
  expect((await site.db.execute(sql`select locked_by from graphile_worker.jobs`)).rows).toEqual([
    { locked_by: holder },
  ]);
});

test('a connection that dies as a transaction begins leaves its place in the pool', async () => {
  const pool = openPool(database.url, log, 1).once('acquire', (client) => client.connection.stream.destroy());
  const db = databaseOn(pool);
  await expect(db.transaction(async () => 'first')).rejects.toThrow('begin');
  expect(await db.transaction(async () => 'second')).toBe('second');
  await pool.end();
});

test('four processes can migrate an empty database at once', async () => {
  await site.db.$client.query('drop schema public, drizzle, graphile_worker cascade; create schema public');
  const starters = range(4).map(() => openDatabase(database.url, log));
  onTestFinished(async () => void (await Promise.all(starters.map((db) => db.$client.end()))));
  await Promise.all(starters.map((db) => migrateDatabase(db, log)));
  expect((await site.db.execute(sql`select from job_runners`)).rows).toEqual([]);
});
