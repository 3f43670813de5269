import { isLive } from '@pleat/core/sync/merge';
import { syncedTypes } from '@pleat/core/sync/registry';
import { keyBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { nodeDatabase } from '../../../../test/support/nodeDatabase.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';
import { itemsOf } from '../../../../test/support/wardrobe.ts';
import { openSqliteStore } from '../storage/sqliteStore.ts';

const newMember = phoneSuite();
const hour = 3_600_000;
const nth = (list, n) => list[n % list.length];

/** An edit of the phone's nth record of a type, if it has any. Without fields it is a deletion. */
const change = (type, fieldsFor?) => async (phone, n) => {
  const id = nth(phone.list(type), n)?.id;
  const fields = fieldsFor?.(n, phone);
  if (id && fields !== null) await (fields ? phone.update(type, id, fields) : phone.remove(type, id));
};

const someItems = (n, phone) => {
  const pieces = phone.list('piece');
  return pieces.length > 0 ? { items: itemsOf(uniq([nth(pieces, n).id, nth(pieces, n + 1).id])) } : null;
};

const actions = {
  addPiece: (phone, n, { shirt }) => phone.create('piece', { ...shirt, category: nth(['top', 'bottom', 'shoes'], n) }),
  rename: change('piece', (n) => ({ name: `Name ${n}` })),
  tag: change('piece', (n) => ({ tags: [`tag ${n}`] })),
  launder: change('piece', (n) => ({ laundry: nth(['clean', 'dirty', 'in_wash'], n >> 1) })),
  deletePiece: change('piece'),
  addOutfit: (phone, n) => someItems(n, phone) && phone.create('outfit', { name: 'Look', ...someItems(n, phone) }),
  rearrange: change('outfit', someItems),
  deleteOutfit: change('outfit'),
  plan: (phone, n) => {
    const outfitId = nth(phone.list('outfit'), n)?.id;
    const entry = { date: `2026-03-1${n % 10}`, occasion: 'work', status: nth(['planned', 'worn'], n), outfitId };
    return outfitId && phone.create('plan', entry);
  },
  markWorn: change('plan', () => ({ status: 'worn' })),
  markChanged: change('plan', (n, phone) => {
    const changedToOutfitId = nth(phone.list('outfit'), n)?.id;
    return changedToOutfitId ? { status: 'changed', changedToOutfitId } : null;
  }),
  unmark: change('plan', (n) => ({ status: nth(['planned', 'skipped'], n) })),
  deleteEntry: change('plan'),
  setGoals: change('profile', (n) => ({ goals: `Goal ${n}` })),
  setClock: (phone, n) => void (phone.skewMs += (n - 10) * hour),
  restart: (phone) => phone.restart(),
};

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
