import { rm } from 'node:fs/promises';
import { isLive } from '@pleat/core/sync/merge';
import { syncedTypes } from '@pleat/core/sync/registry';
import { keyBy, omit } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { plainPhoto } from '../../../../test/support/apiClient.ts';
import { checkpoint } from '../../../../test/support/checkpoint.ts';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { actions } from '../../../../test/support/phoneActions.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';
import { openSqliteStore } from '../storage/sqliteStore.ts';

const newMember = phoneSuite();

/** Gives the function that restores it. */
const backUp = async ({ db }) => {
  await db.$client.query('drop schema if exists kept cascade');
  return (await checkpoint(db)).restore;
};

const content = (changes) =>
  keyBy(
    changes.map(({ type, record }) => ({ type, ...omit(record, ['editedAt', 'updatedAt', 'onboardingSteps']) })),
    ({ type, id }) => type + id,
  );
const onPhone = (phone) => content(syncedTypes.flatMap((type) => phone.list(type).map((record) => ({ type, record }))));
const onServer = async (member) =>
  content((await member.get('/sync')).body.items.filter(({ record }) => isLive(record)));

describe('after a backup is restored', () => {
  it('two phones bring back all that they had, whichever is first and however stale', async () => {
    const step = fc.record({ who: fc.nat(1), action: fc.constantFrom(...Object.keys(actions)), n: fc.nat(20) });
    const story = fc.asyncProperty(
      fc.array(step, { minLength: 24, maxLength: 30 }),
      fc.nat(1),
      async (steps, first) => {
        const account = await newMember();
        const phones = [await account.newPhone({ store: await openSqliteStore(nodeDatabase()) }), account.phone];
        const opening = ['addPiece', 'addPiece', 'addOutfit', 'plan'].map((action) => ({ who: 0, action, n: 0 }));
        let restore;
        for (const [index, { who, action, n }] of [...opening, ...steps].entries()) {
          if (index === 3 + (steps[0].n % 8)) restore = await backUp(account.server);
          await actions[action](phones[who], n, account);
          await phones[who].sync();
        }
        const before = await onServer(account.member);
        await restore();
        expect(await onServer(account.member)).not.toEqual(before);

        for (const who of [first, 1 - first, first]) expect(await phones[who].sync()).toBe(true);
        expect(await onServer(account.member)).toEqual(before);
        for (const phone of phones) expect([onPhone(phone), phone.status().notSaved]).toEqual([before, []]);
      },
    );
    await fc.assert(story, { seed: 5, numRuns: 3, endOnFailure: true });
  });

  it('edits that waited offline land on the lost records, though newer writes have passed the old version', async () => {
    const { server, member, phone, newPhone, shirt } = await newMember();
    const restore = await backUp(server);
    const days = { startDate: '2026-05-01', endDate: '2026-05-03' };
    const tripId = await phone.create('trip', { name: 'Porto', destination: 'Porto', lat: 41, lon: -8, ...days });
    const day = { date: '2026-05-02', occasion: 'date' };
    const id = await phone.create('tripEvent', { tripId, title: 'Dinner', ...day });
    const items = itemsOf([await phone.create('piece', shirt)]);
    const outfitId = await phone.create('outfit', { name: 'Look', items, tags: ['linen'] });
    const fields = { ...day, status: 'planned', outfitId, tripEventId: id };
    await phone.account().edit([{ action: 'create', type: 'plan', id, fields }]);
    await phone.sync();
    await phone.update('outfit', outfitId, { name: 'Renamed' });
    const shown = onPhone(phone);

    await restore();
    const other = await newPhone();
    for (let count = 0; count < 8; count++) await other.create('piece', shirt);
    await other.sync();

    phone.network = (request) => (request.startsWith('PUT /trips') ? 'replyLost' : 'delivered');
    expect(await phone.sync()).toBe(false);
    await phone.restart();
    expect(onPhone(phone)).toMatchObject(shown);
    phone.goOnline();
    await phone.sync();
    expect(await onServer(member)).toMatchObject(shown);
    expect(onPhone(phone)).toEqual(await onServer(member));
  });

  it('a write that was acknowledged but never pulled is sent again', async () => {
    const { server, member, phone, shirt } = await newMember();
    const restore = await backUp(server);
    const id = await phone.create('piece', shirt);
    phone.network = (request) => (request.startsWith('GET') ? 'lost' : 'delivered');
    await phone.sync();
    await restore();
    phone.goOnline();
    await phone.sync();
    expect((await member.get(`/pieces/${id}`)).status).toBe(200);
  });

  it.each([
    ['the store', 800],
    ['the original on the phone', 800],
    ['its thumbnail', 400],
    ['nowhere, and leaves a blank', 1],
  ])('a photo comes back from %s', async (source, width) => {
    const { server, member, phone } = await newMember();
    const restore = await backUp(server);
    const imageUrl = await phone.keepPhoto(await plainPhoto('red', 800, 600));
    const id = await phone.create('piece', { name: 'Shirt', category: 'top', imageUrl });
    await phone.sync();
    while (!source.includes('original') && phone.files.size > 0) {
      await expect.poll(() => phone.cachedImages.size).toBe(1);
      await phone.restart();
      await phone.sync();
    }
    if (source.includes('nowhere')) phone.cachedImages.clear();

    await restore();
    if (source !== 'the store') await rm(server.environment.MEDIA_DIR, { recursive: true });
    await phone.sync();
    const photo = await member.get((await member.get(`/pieces/${id}`)).body.imageUrl);
    expect((await sharp(photo.body).metadata()).width).toBe(width);
  });
});

it('a phone that the server has merely forgotten sends nothing', async () => {
  const { server, phone, shirt } = await newMember();
  await phone.remove('piece', await phone.create('piece', shirt));
  await phone.update('piece', await phone.create('piece', shirt), { laundry: 'dirty' });
  await phone.sync();
  await server.db.$client.query('delete from sync_readers');
  phone.requests.length = 0;
  expect(await phone.sync()).toBe(true);
  expect(phone.requests).toContain('GET /sync?since=0');
  expect(phone.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
});
