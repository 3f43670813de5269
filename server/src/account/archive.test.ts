import { randomBytes } from 'node:crypto';
import { mapKeys, omit, pick, range } from 'es-toolkit';
import Papa from 'papaparse';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { archiveLimits, partBytes } from '@pleat/core/api/account';
import { plainPhoto } from '../../../test/support/apiClient.ts';
import { importer, unzipped, zipped } from '../../../test/support/archives.ts';
import { checkpoint } from '../../../test/support/checkpoint.ts';
import { jobsDone } from '../../../test/support/jobsDone.ts';
import { livedInAccount } from '../../../test/support/livedInAccount.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { asText } from './export/closetCsv.ts';
import { allKinds } from './kinds/allKinds.ts';

const stored = new Map();
const mediaStore = {
  put: async (key, bytes) => void stored.set(key, bytes),
  get: async (key) => stored.get(key),
  remove: async (key) => void stored.delete(key),
};
const server = await startTestServer({ services: { mediaStore }, env: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);
const { owner, others, things } = await livedInAccount(server);
const { rowsOf } = await checkpoint(server.db);

const exportOf = async (member, query = '') => (await member.get(`/me/export${query}`)).body;
const importing = (member) => importer(server.url, member.token);
const recordsIn = (archive, kind: string) => JSON.parse(archive[`records/${kind}.json`] ?? '[]');

const zip = await exportOf(owner);
const files = await unzipped(zip);
const manifest = JSON.parse(files['pleat.json']);
const edited = (kind: string, change) => ({ [`records/${kind}.json`]: JSON.stringify(change(recordsIn(files, kind))) });
const withPieces = (fields) => edited('pieces', (pieces) => pieces.map((piece) => ({ ...piece, ...fields })));
const fileOf = (url: string) => `photos/${url.split('/').at(-1)}.webp`;
const shirtPhoto = fileOf(owner.shirt.imageUrl);

describe('an export', () => {
  test('holds every kind of record, and the photos as they are served', async () => {
    expect(allKinds.map(({ name }) => name).filter((kind) => recordsIn(files, kind).length === 0)).toEqual([]);
    expect(recordsIn(files, 'account')).toMatchObject([{ identities: [{ subject: owner.user.email }] }]);
    expect(recordsIn(files, 'following')).toMatchObject([{ displayName: others.stranger.user.displayName }]);
    expect(recordsIn(files, 'favorite-products')).toMatchObject([{ product: { title: 'Linen coat' } }]);
    for (const url of things['the closet'].images) expect(files[fileOf(url)]).toEqual((await owner.get(url)).body);
  });

  test('holds nothing private of others, no report about the member, and no token', () => {
    const everything = Object.values(files).join();
    const secrets = [
      ...Object.values(others).flatMap(({ words, tripWords, user }) => [words, tripWords, user.email]),
      ...things['a report'].marks,
      ...things['a warning'].marks,
      'the-phone-of-the-owner',
      'tokenHash',
    ];
    expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
  });

  test('breaks off when the store fails, and never ends as a zip with photos missing', async () => {
    const get = vi.spyOn(mediaStore, 'get').mockRejectedValue(new Error('Down'));
    await expect(exportOf(owner)).rejects.toThrow();
    get.mockRestore();
  });

  test.each([
    ['', ',', '1299.50'],
    ['?decimalComma=true', ';', '1299,50'],
  ])('has the closet as a sheet for Excel%s', async (query, delimiter, Price) => {
    const ana = await wardrobeClient(server);
    const notes = 'Für "Zoë";\nhand wash, cold';
    await ana.savePiece({ name: '=SUM(A1:A9)', size: '8/10', notes, price: '1299.50', colors: ['black', 'white'] });
    await ana.delete(`/pieces/${(await ana.savePiece()).id}`);
    const sheet = (await unzipped(await exportOf(ana, query)))['closet.csv'];

    expect(sheet.toString('hex', 0, 3)).toBe('efbbbf');
    expect(Papa.parse(String(sheet), { delimiter, header: true, skipEmptyLines: true }).data).toMatchObject([
      { Name: "'=SUM(A1:A9)", Size: "'8/10", Notes: notes, Price, Colours: 'black, white' },
    ]);
  });

  test('marks as text what a spreadsheet would run or convert, and nothing else', () => {
    const risky = [
      '=1+1\nx',
      '+44 20',
      '-x',
      '@a',
      ' =1',
      '＝1',
      '00',
      '10-12',
      '1E5',
      '38,5',
      'March 11',
      'TRUE',
      '5%',
    ];
    expect(risky.map(asText)).toEqual(risky.map((value) => `'${value}`));
    const plain = ['38', 'M', 'W32 L34', '501 jeans', 'May', 'a=b', '7 For All Mankind'];
    expect(plain.map(asText)).toEqual(plain);
  });
});

describe('an import', () => {
  const restored = allKinds
    .filter((kind) => kind.restore && !['profile', 'blocks'].includes(kind.name))
    .map(({ name }) => name);
  /** Each record with its ids replaced by the name of what they point at. */
  const contentOf = (archive) => {
    const all = restored.flatMap((kind) => recordsIn(archive, kind).map((record) => ({ kind, ...record })));
    const names = new Map(all.map(({ id, name, title }) => [id, name ?? title]));
    const lines = all.map((record) => JSON.stringify(omit(record, ['visibility', 'publishedAt'])));
    return lines.map((line) => line.replaceAll(/[\da-f-]{36}/g, (id) => names.get(id) ?? 'id')).sort();
  };

  test('brings every record and photo into a new account, shows others nothing, and adds nothing twice', async () => {
    const [heir, before] = [await wardrobeClient(server), await rowsOf(owner.user.id)];
    await heir.saveProfile({ currency: 'GBP' });
    const { version } = await heir.read('/sync?since=0');
    expect(await importing(heir).run(zip)).toMatchObject({
      stage: 'done',
      added: { pieces: 4, 'try-ons': manifest.records['try-ons'].count, blocks: 1 },
    });

    const again = await exportOf(heir);
    expect(contentOf(await unzipped(again))).toEqual(contentOf(files));
    const pulled = (await heir.read(`/sync?since=${version}`)).items.map(({ record }) => record);
    const jeans = pulled.find(({ name }) => name === 'Jeans');
    expect(jeans).toMatchObject({ wearCount: 2, lastWornOn: '2026-01-02', laundry: 'dirty', price: '19.90' });
    expect(await sharp((await heir.get(jeans.imageUrl)).body).metadata()).toMatchObject({ width: 90, height: 70 });
    expect((await owner.get(jeans.imageUrl)).status).toBe(404);

    const profile = pulled.find(({ id }) => id === heir.user.id);
    expect(profile).toMatchObject({ goals: owner.words, currency: 'GBP', homeCity: 'Lisbon', lat: 38.7 });
    const { items: tryOns } = await heir.read('/try-ons');
    expect(new Set(tryOns.map(({ photoUrl }) => photoUrl))).toEqual(new Set([profile.tryOnPhotoUrl]));
    const shown = { displayName: heir.user.displayName, avatarUrl: null, looks: 0, following: 0 };
    expect(await others.stranger.read(`/members/${heir.user.id}`)).toMatchObject(shown);
    expect(pulled.filter(({ visibility }) => visibility === 'public')).toEqual([]);

    await jobsDone(server);
    const keys = [...stored.keys()];
    for (const member of [heir, owner]) {
      for (const file of [zip, again]) {
        expect(pick(await importing(member).run(file), ['stage', 'added'])).toEqual({ stage: 'done', added: {} });
      }
    }
    await owner.delete('/me/import');
    await jobsDone(server);
    expect([...stored.keys()]).toEqual(keys);
    const records = (rows) => rows.filter(({ row }) => !row.counts);
    expect(records(await rowsOf(owner.user.id))).toEqual(records(before));

    const worn = pulled.find(({ status }) => status === 'changed');
    await heir.delete(`/plan/${worn.id}`);
    expect(await heir.read(`/pieces/${jeans.id}`)).toMatchObject({ wearCount: 1, lastWornOn: '2026-01-01' });
  });

  test('takes a zip that Finder or Explorer made again, in several parts', async () => {
    const inFolder = mapKeys(files, (_, name) => `Pleät copy/${name}`);
    const finder = { ...inFolder, '__MACOSX/Pleät copy/._pleat.json': 'x', '.DS_Store': randomBytes(partBytes) };
    const explorer = (await zipped(inFolder, true)).toString('latin1').replaceAll('t copy/', 't copy\\');
    for (const again of [await zipped(finder), Buffer.from(explorer, 'latin1')]) {
      expect(await importing(await server.signIn()).run(again)).toMatchObject({ added: { pieces: 4 } });
    }
  });

  test('recounts wears, and strips a swapped photo as an upload is stripped', async () => {
    const heir = await wardrobeClient(server);
    const sideways = await sharp(await plainPhoto())
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await importing(heir).run(await zipped({ ...files, ...withPieces({ wearCount: 99 }), [shirtPhoto]: sideways }));
    const shirt = (await heir.read('/pieces')).items.find(({ name }) => name === 'Shirt');
    const { format, width, exif } = await sharp((await heir.get(shirt.imageUrl)).body).metadata();
    expect([shirt.wearCount, format, width, exif]).toEqual([2, 'webp', 80, undefined]);
  });

  test('carries more records than fit in one file, both ways', async () => {
    const [piece] = recordsIn(files, 'pieces').filter(({ deletedAt }) => !deletedAt);
    const more = JSON.stringify(range(500).map(() => ({ ...piece, id: crypto.randomUUID() })));
    const records = { ...manifest.records, pieces: { count: 505, files: 2 } };
    const large = { ...files, 'records/pieces-2.json': more, 'pleat.json': JSON.stringify({ ...manifest, records }) };
    const [first, second] = [await server.signIn(), await server.signIn()];
    await importing(first).run(await zipped(large));
    expect(await importing(second).run(await exportOf(first))).toMatchObject({ added: { pieces: 504 } });
  });

  const altered = (changes) => () => zipped({ ...files, ...changes });
  const flipped = (at: number) => () => Buffer.from(zip).fill(0xff, at, at + 8);
  const [tryOnPhoto] = recordsIn(files, 'profile').map(({ tryOnPhotoUrl }) => tryOnPhotoUrl);

  test.each([
    ['is empty', () => Buffer.alloc(0)],
    ['is not a zip', () => plainPhoto()],
    ['is cut short', () => zip.subarray(0, zip.length / 2)],
    ['pieces.json is damaged', flipped(zip.indexOf('records/pieces.json') + 19)],
    ['webp is damaged', flipped(zip.indexOf(shirtPhoto) + 90)],
    ['has no pleat.json', altered({ 'pleat.json': undefined })],
    ['newer Pleat', altered({ 'pleat.json': JSON.stringify({ ...manifest, version: 2 }) })],
    ['several exports', altered({ 'older/pleat.json': '{}' })],
    ['outfits.json is missing', altered({ 'records/outfits.json': undefined })],
    ['webp is missing', altered({ [shirtPhoto]: undefined })],
    ['trips.json is not valid JSON', altered({ 'records/trips.json': '[{' })],
    ['trips.json can be 32 MB', altered({ 'records/trips.json': Buffer.alloc(archiveLimits.recordFileBytes + 1) })],
    ['pieces.json, record 1, category', altered(withPieces({ category: 'hat' }))],
    ['decimal places', altered(withPieces({ price: '1.999' }))],
    ['a piece that the export does not hold', altered(edited('pieces', () => []))],
    ['a photo outside the export', altered(withPieces({ imageUrl: 'https://shop.test/shirt.png' }))],
    ['both try-on and the closet', altered(withPieces({ imageUrl: tryOnPhoto }))],
    ['cannot be saved', altered(edited('activity', (lines) => [{ ...lines[0], count: 2 ** 40 }]))],
    ['is not a JPEG', altered({ [shirtPhoto]: '<svg xmlns="http://www.w3.org/2000/svg"/>' })],
  ])('changes nothing, and says "%s"', async (cause, make) => {
    await jobsDone(server);
    const member = await server.signIn();
    const state = async () => [await rowsOf(member.user.id), [...stored.keys()]];
    const before = await state();

    const outcome = await importing(member).run(await make());
    expect(outcome).toMatchObject({ stage: 'failed', error: { message: expect.stringContaining(cause) } });
    await member.delete('/me/import');
    await jobsDone(server);
    expect(await state()).toEqual(before);
  });

  test('refuses an oversized zip before any of it is sent', async () => {
    const { status, body } = await owner.post('/me/import', { bytes: archiveLimits.bytes + 1 });
    expect([status, body.message]).toEqual([413, 'An export can be 8 GB at most.']);
  });

  /** Lets `meanwhile` happen while the import is storing its first photos. */
  const interrupted = async (member, meanwhile) => {
    let waited;
    const put = vi.spyOn(mediaStore, 'put').mockImplementation(async (key, bytes) => {
      if (key.endsWith('.webp')) await (waited ??= meanwhile());
      stored.set(key, bytes);
    });
    await importing(member).send(zip);
    await vi.waitUntil(() => !!waited, 20_000);
    put.mockRestore();
  };

  test('that is stopped midway leaves nothing', async () => {
    const member = await server.signIn();
    const before = [await rowsOf(member.user.id), stored.size];
    await interrupted(member, () => member.delete('/me/import'));
    await jobsDone(server);
    expect([await rowsOf(member.user.id), stored.size]).toEqual(before);
  });

  test('goes on after a restart', async () => {
    const member = await server.signIn();
    const { stopping } = server.context;
    await interrupted(member, () => new Promise((resolve) => stopping.addEventListener('abort', resolve)));
    expect((await member.post('/me/import', { bytes: 9 })).body.code).toBe('import_busy');
    expect((await member.get('/pieces')).body.items).toEqual([]);
    await server.restart();
    expect(await importing(member).outcome()).toMatchObject({ stage: 'done', added: { pieces: 4 } });
  });
});
