import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { keyBy, without } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { allFeatures } from '@pleat/server/features';
import { migrationsFolder } from '@pleat/server/paths';
import { placesFeature } from '@pleat/server/places/feature';
import { openSqliteStore } from '../../app/src/services/storage/sqliteStore.ts';
import { administer, createDatabase, databaseUrl } from '../../dev/server/postgres.ts';
import { nodeDatabase } from '../support/nodeDatabase.ts';
import { testPhone } from '../support/testPhone.ts';
import { startTestServer } from '../support/testServer.ts';

/** One member's rows, photo and phone, as the first release wrote them. Never edit them to make this test pass. */
const released = (name) => new URL(`released/${name}`, import.meta.url);
const releasedMigrations = 11;

const journal = JSON.parse(await readFile(join(migrationsFolder, 'meta/_journal.json'), 'utf8'));

const releasedDatabase = async () => {
  const name = `pleat_test_${randomBytes(6).toString('hex')}`;
  await administer((admin) => createDatabase(admin, name));
  onTestFinished(() => administer((admin) => admin.query(`drop database ${name} with (force)`)));

  const folder = await mkdtemp(join(tmpdir(), 'pleat-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(migrationsFolder, folder, { recursive: true });
  const entries = journal.entries.slice(0, releasedMigrations);
  await writeFile(join(folder, 'meta/_journal.json'), JSON.stringify({ entries }));

  const db = drizzle(databaseUrl(name));
  await migrate(db, { migrationsFolder: folder });
  await db.$client.query(await readFile(released('server.sql'), 'utf8'));
  await db.$client.end();
  return databaseUrl(name);
};

const byName = (records) => keyBy(records, ({ name }) => name);

test("the first release's database, photos and phone open whole, and the unsent edits sync", async () => {
  const server = await startTestServer({
    env: { DATABASE_URL: await releasedDatabase() },
    features: without(allFeatures, placesFeature),
  });
  onTestFinished(server.stop);
  await cp(released('media'), server.environment.MEDIA_DIR, { recursive: true });
  const ana = await server.signIn({ email: 'ana@pleat.test' });

  const file = nodeDatabase();
  await file.execAsync(await readFile(released('phone.sql'), 'utf8'));
  const phone = await testPhone({ url: server.url, token: ana.token, store: await openSqliteStore(file) });
  onTestFinished(() => phone.account().stop());

  const closet = {
    'Linen shirt': expect.objectContaining({ price: '19.90', wearCount: 1, laundry: 'dirty' }),
    Jeans: expect.objectContaining({ category: 'bottom' }),
  };
  expect([byName(phone.list('piece')), phone.status().pending]).toEqual([closet, 2]);

  expect(await phone.sync()).toBe(true);
  expect(phone.status()).toMatchObject({ pending: 0, notSaved: [] });
  const pieces = byName((await ana.get('/pieces')).body.items);
  expect([pieces, byName(phone.list('piece'))]).toEqual([closet, pieces]);
  expect((await ana.get('/outfits')).body.items).toMatchObject([
    { visibility: 'private', items: [{ pieceId: pieces['Linen shirt'].id }, { pieceId: pieces.Jeans.id }] },
  ]);
  expect((await ana.get(pieces.Jeans.imageUrl)).status).toBe(200);
});

test('migrations are dated in order, since an upgrade skips any that is older than the last one applied', () => {
  const dates = journal.entries.map(({ when }) => when);
  expect(dates).toEqual(dates.toSorted((a, b) => a - b));
});
