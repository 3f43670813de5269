import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { memoryStore } from '../../../../test/support/memoryStore.ts';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { migrations } from './migrations.ts';
import { openSqliteStore } from './sqliteStore.ts';

const folder = mkdtempSync(join(tmpdir(), 'pleat-store-'));
afterAll(() => rmSync(folder, { recursive: true }));
const newFile = () => join(folder, randomUUID());

const row = (id, name = id, type = 'piece') => ({ type, record: { id, name } });
const entry = (position, more = {}) => ({ position, creates: true, write: { type: 'piece', fields: null }, ...more });
const photo = (address, more = {}) => ({ address, keptAt: 1, ...more });
const checkpoint = (version) => ({ version, complete: true, serverTime: 'now', clockOffset: -5, shape: '' });
const empty = { rows: [], queue: [], photos: [], proposals: [], outbox: [], checkpoint: undefined };

/** Each gives a new storage, as a function that opens it. */
const storages = {
  SQLite:
    (file = newFile()) =>
    () =>
      openSqliteStore(nodeDatabase(file)),
  memory:
    (store = memoryStore()) =>
    async () =>
      store,
};

describe.each(Object.entries(storages))('the %s store', (_name, newStorage) => {
  it('starts empty', async () => {
    expect(await (await newStorage()()).load()).toEqual(empty);
  });

  it('has everything after a restart', async () => {
    const open = newStorage();
    const stored = {
      rows: [row('a')],
      queue: [entry(1)],
      photos: [photo('local:a')],
      proposals: [{ id: 'a' }],
      outbox: [{ clientId: 'a' }],
      checkpoint: checkpoint(3),
    };
    const store = await open();
    void store.commit(stored);
    await store.close();
    expect(await (await open()).load()).toEqual(stored);
  });

  it('keeps the last reply at each path over a restart', async () => {
    const open = newStorage();
    const store = await open();
    for (const reply of [['old'], ['new']]) await store.replies.keep('/activity', reply);
    await store.close();
    const { replies } = await open();
    expect([await replies.read('/activity'), await replies.read('/other')]).toEqual([['new'], null]);
  });

  it('replaces by key, and tells types apart', async () => {
    const store = await newStorage()();
    await store.commit({ rows: [row('a'), row('a', 'look', 'outfit')], queue: [entry(1)], photos: [photo('local:a')] });
    await store.commit({ checkpoint: checkpoint(1) });
    const newer = { queue: [entry(1, { sent: true })], photos: [photo('local:a', { url: '/a' })] };
    await store.commit({ ...newer, rows: [row('a', 'renamed')], checkpoint: checkpoint(2) });

    const { rows, ...rest } = await store.load();
    expect(new Set(rows)).toEqual(new Set([row('a', 'renamed'), row('a', 'look', 'outfit')]));
    expect(rest).toEqual({ ...newer, proposals: [], outbox: [], checkpoint: checkpoint(2) });
  });

  it('gives the queue in order, without what was dropped', async () => {
    const store = await newStorage()();
    await store.commit({ queue: [10, 2, 1, 9].map((at) => entry(at)), photos: [photo('local:a'), photo('local:b')] });
    await store.commit({ proposals: [{ id: 'a' }, { id: 'b' }] });
    await store.commit({ dropProposals: ['a'], dropPositions: [9, 77], dropPhotos: ['local:a'] });
    expect(await store.load()).toMatchObject({
      queue: [entry(1), entry(2), entry(10)],
      photos: [photo('local:b')],
      proposals: [{ id: 'b' }],
    });
  });

  it('applies overlapping commits in the order of the calls', async () => {
    const store = await newStorage()();
    await Promise.all(
      Array.from({ length: 20 }, (_, turn) => store.commit({ rows: [row('a', turn)], checkpoint: checkpoint(turn) })),
    );
    expect(await store.load()).toMatchObject({ rows: [row('a', 19)], checkpoint: checkpoint(19) });
  });

  it('keeps any text and any number exactly', async () => {
    const store = await newStorage()();
    const value = fc.oneof(fc.string({ unit: 'binary' }), fc.double({ min: 1e-9, max: 1e15, noNaN: true }));
    await fc.assert(
      fc.asyncProperty(value, async (name) => {
        await store.commit({ rows: [row('a', name)] });
        expect((await store.load()).rows).toEqual([row('a', name)]);
      }),
      { seed: 1, numRuns: 40, examples: [[`'); DROP TABLE rows; -- "\\ \0 👗`]] },
    );
  });
});

describe('the SQLite store', () => {
  it('keeps none of a commit that fills the disk, and works again afterwards', async () => {
    const database = nodeDatabase(newFile());
    const store = await openSqliteStore(database);
    await database.execAsync('PRAGMA max_page_count = 20');

    const tooMuch = { rows: [row('a')], queue: [entry(1, { filler: 'x'.repeat(1_000_000) })] };
    await expect(store.commit(tooMuch)).rejects.toThrow(/full/);
    expect(await store.load()).toEqual(empty);

    await store.commit({ rows: [row('b')], queue: [entry(2)] });
    expect((await store.load()).rows).toEqual([row('b')]);
  });

  it('leaves a database from a newer app untouched', async () => {
    const file = newFile();
    const database = nodeDatabase(file);
    await (await openSqliteStore(database)).commit({ queue: [entry(1)] });
    await database.execAsync(`PRAGMA user_version = ${migrations.length + 1}`);

    await expect(openSqliteStore(database)).rejects.toThrow(/newer version/);
    expect(await nodeDatabase(file).getAllAsync('SELECT position FROM queue', [])).toEqual([{ position: 1 }]);
  });
});
