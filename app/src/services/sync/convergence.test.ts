import { isLive } from '@pleat/core/sync/merge';
import { syncedTypes } from '@pleat/core/sync/registry';
import { keyBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { actions, hour } from '../../../../test/support/phoneActions.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { openSqliteStore } from '../storage/sqliteStore.ts';

const newMember = phoneSuite();

const who = fc.nat(1);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ who, action: fc.constantFrom(...Object.keys(actions)), n: fc.nat(20) }) },
  // A sync whose connection fails after some requests, on the way out or on the way back.
  { weight: 1, arbitrary: fc.record({ who, delivered: fc.nat(4), failure: fc.constantFrom('replyLost', 'lost') }) },
);
const skew = fc.integer({ min: -48 * hour, max: 48 * hour });
const byId = (records) => keyBy(records, ({ id }) => id);

it('leaves two phones equal with the server, whatever they edit offline and in whatever order they replay', async () => {
  const story = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 45 }), skew, skew, async (steps, a, b) => {
    const account = await newMember();
    const first = await account.newPhone({ skewMs: a, store: await openSqliteStore(nodeDatabase()) });
    for (const action of ['addPiece', 'addPiece', 'addPiece', 'addOutfit', 'plan']) {
      await actions[action](first, 0, account);
    }
    await first.sync();
    const phones = [first, await account.newPhone({ skewMs: b })];

    const created = [];
    for (const { who, action, n, delivered, failure } of steps) {
      const phone = phones[who];
      let requests = 0;
      phone.network = (request) => (request.includes('/media') || requests++ < delivered ? 'delivered' : failure);
      if (action) created.push(await actions[action](phone, n, account));
      else await phone.sync();
    }
    for (const phone of [...phones, first]) {
      phone.goOnline();
      expect(await phone.sync()).toBe(true);
    }

    const { items } = (await account.member.get('/sync')).body;
    expect(items.map(({ record }) => record.id)).toEqual(expect.arrayContaining(created.filter(Boolean)));
    for (const phone of phones) {
      expect(phone.status()).toMatchObject({ pending: 0, notSaved: [] });
      for (const type of syncedTypes) {
        const onServer = items.flatMap((item) => (item.type === type && isLive(item.record) ? [item.record] : []));
        expect(byId(phone.list(type))).toEqual(byId(onServer));
      }
    }
  });
  await fc.assert(story, { seed: 3, numRuns: 12, endOnFailure: true });
});
