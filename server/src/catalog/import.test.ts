import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { feedFile, googleTable, shop } from '../../../test/support/feedFiles.ts';
import { lacksSharedData, needingSharedData, sharedData } from '../../../test/support/sharedData.ts';
import { createTestDatabase } from '../../../test/support/testDatabase.ts';
import { openDatabase } from '../db/database.ts';
import { createLog } from '../log.ts';
import { readArguments } from './arguments.ts';
import { importFeed, type ImportOptions } from './importFeed.ts';
import { summaryOf } from './report.ts';
import { storeListings } from './store.ts';
import { products } from './tables.ts';

const database = await createTestDatabase();
const db = openDatabase(database.url, createLog('error'));
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

const load = (content: string, options: ImportOptions = {}) =>
  importFeed(feedFile(content), { ...options, store: (listings, sources) => storeListings(db, listings, sources) });
const stored = () => db.select().from(products).orderBy(products.title);
const onSale = async () => (await stored()).filter(({ available }) => available).map(({ title }) => title);

describe('importing', () => {
  beforeEach(async () => void (await db.delete(products)));

  test('again updates in place, withdraws what is gone or sold out, and brings it back under the same id', async () => {
    const whole = googleTable([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    await load(whole);
    const before = await stored();
    expect((await load(whole)).changes).toEqual({ written: 0, withdrawn: 0 });

    const { changes } = await load(
      googleTable([
        { id: 'a', price: '8.50 USD' },
        { id: 'b', availability: 'out of stock' },
      ]),
    );
    expect(changes).toEqual({ written: 1, withdrawn: 2 });
    expect(await stored()).toMatchObject([
      { id: before[0]?.id, price: '8.50' },
      { available: false },
      { available: false },
    ]);

    await load(whole);
    expect(await stored()).toEqual(before);
  });

  test('leaves other stores, currencies and named sources alone, even when all is sold out', async () => {
    await load(googleTable([{ id: 'a' }]));
    await load(googleTable([{ id: 'b' }], 'other.example'));
    await load(googleTable([{ id: 'c', price: '9.00 EUR' }]));
    await load(googleTable([{ id: 'd' }]), { source: 'outlet' });
    await load(googleTable([{ id: 'a', availability: 'out of stock' }]));
    expect(await onSale()).toEqual(['Shirt b', 'Shirt c', 'Shirt d']);
  });

  test('a file that fails at its end, or has lost its pictures, changes nothing', async () => {
    await load(googleTable([{}, {}]));
    const before = await stored();
    const cheaper = googleTable(Array.from({ length: 600 }, () => ({ price: '1.00 USD' })));
    await expect(load(`${cheaper}600\tShi`)).rejects.toThrow('Line 602');
    const bare = googleTable([{ image_link: '' }, { image_link: '' }, { availability: 'out of stock' }]);
    await expect(load(bare)).rejects.toThrow('no http(s) image');
    expect(await stored()).toEqual(before);
  });

  test("a merchant's text is stored as text", async () => {
    await load(googleTable([{ title: `Shirt\0 '); drop table products; -- \\ ${'👕'.repeat(200)}` }]));
    expect(await onSale()).toEqual([expect.stringMatching(/^Shirt '\); drop table products; -- \\ 👕+$/u)]);
  });

  test('the command needs only DATABASE_URL, and a dry run not even that', { timeout: 60_000 }, async () => {
    const file = feedFile(googleTable([{}, { title: 'Mug', price: '4.05 USD' }]));
    const lastLine = async (flags: string[], settings: object) => {
      const args = ['--import', 'tsx', `${import.meta.dirname}/import.command.ts`, file, ...flags];
      const { stdout } = await promisify(execFile)(process.execPath, args, { env: { ...process.env, ...settings } });
      return stdout.trim().split('\n').at(-1);
    };
    const summary = '{"products":2,"lowestPriceSum":"14.05","imported":1,"skipped":1}';
    expect(await lastLine(['--dry-run'], { DATABASE_URL: '' })).toBe(summary);
    expect(await lastLine([], { DATABASE_URL: database.url })).toBe(summary);
    expect(await onSale()).toEqual(['Shirt 0']);
  });
});

test('arguments are tidied, and a wrong one is named', () => {
  const given = readArguments(['a.csv', '--currency', 'eur', '--store-url', 'https://shop.example/']);
  expect(given).toEqual({ file: 'a.csv', currency: 'EUR', storeUrl: 'https://shop.example', dryRun: false });
  expect(() => readArguments(['a.csv', '--currency', 'dollars'])).toThrow('--currency must be');
  expect(() => readArguments(['a.csv', '--store-url', 'ftp://shop.example'])).toThrow('--store-url must be');
  expect(() => readArguments([])).toThrow('Name one file');
});

test.skipIf(lacksSharedData)(
  needingSharedData("merchants' own files give their known counts and sums"),
  { timeout: 60_000 },
  async () => {
    type Known = { distinctProducts: number; productsAvailable: number | null; sumOfLowestPrices: string };
    const known = JSON.parse(readFileSync(sharedData('feeds/expected.json'), 'utf8')) as Record<string, Known>;

    const fromSpreadsheet = (path: string) => {
      const [header = [], ...rows] = Papa.parse<string[]>(readFileSync(path, 'utf8'), { skipEmptyLines: true }).data;
      const withCommas = rows.map((row) => row.map((cell) => cell.replace(/^(\d+)\.(\d+( USD)?)$/, '$1,$2')));
      const table = [['Our products'], header.map((name) => name.toUpperCase()), [''], ...withCommas];
      return feedFile(`\uFEFF${Papa.unparse(table, { delimiter: ';' })}`);
    };

    for (const [name, { distinctProducts, productsAvailable, sumOfLowestPrices }] of Object.entries(known)) {
      const original = sharedData(`feeds/${name}`);
      for (const path of name.endsWith('.xml') ? [original] : [original, fromSpreadsheet(original)]) {
        const outcome = await importFeed(path, shop);
        expect(summaryOf(outcome), name).toMatchObject({
          products: distinctProducts,
          lowestPriceSum: sumOfLowestPrices,
        });
        if (productsAvailable !== null) expect(outcome.inStock, name).toBe(productsAvailable);
        if (name.includes('home-goods')) expect(outcome.imported).toBe(0);
      }
    }
  },
);
