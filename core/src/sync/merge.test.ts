import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWardrobe, minute } from '../../../test/support/wardrobe.ts';
import { planEntryDefaults } from '../records/planEntry.ts';
import { planProblem, priceProblem } from './problems.ts';
import { draftDeletion, draftEdit } from './write.ts';

/** The piece after edits that separate phones made to the same copy of it arrive in the order given. */
const afterEdits = (edits) => {
  const wardrobe = createWardrobe();
  const id = wardrobe.addPiece();
  const seen = wardrobe.get('piece', id);
  for (const [at, changes] of edits) {
    const stamp = { updatedAt: minute(at), writeId: randomUUID() };
    wardrobe.apply(changes ? draftEdit('piece', id, seen, changes, stamp) : draftDeletion('piece', seen, stamp));
  }
  return omit(wardrobe.get('piece', id), ['id']);
};

test('two phones that edit different fields both keep their edit', () => {
  const edits = [
    [1, { name: 'Oxford shirt' }],
    [2, { favorite: true }],
  ];
  const both = { name: 'Oxford shirt', favorite: true, updatedAt: minute(2) };
  expect(afterEdits(edits)).toMatchObject(both);
  expect(afterEdits(edits.toReversed())).toMatchObject(both);
});

test('the later edit of one field wins', () => {
  expect(
    afterEdits([
      [2, { name: 'Later' }],
      [1, { name: 'Earlier' }],
    ]).name,
  ).toBe('Later');
});

test('a price never ends up with the currency of another edit', () => {
  const piece = afterEdits([
    [2, { price: '19.90' }],
    [1, { price: '3000', currency: 'JPY' }],
  ]);
  expect(piece).toMatchObject({ price: '19.90', currency: 'USD' });
});

test('a deletion beats earlier edits and ties, and a later edit brings the record back', () => {
  const deletedAt = (at) =>
    afterEdits([
      [2, null],
      [at, { notes: 'Mended' }],
    ]).deletedAt;
  expect([1, 2, 3].map(deletedAt)).toEqual([minute(2), minute(2), null]);
});

test('an outfit comes back from deletion private', () => {
  const wardrobe = createWardrobe();
  const id = wardrobe.addOutfit([wardrobe.addPiece()], { visibility: 'public' });
  wardrobe.remove('outfit', id);
  wardrobe.edit('outfit', id, { name: 'Back', visibility: 'public' });
  expect(wardrobe.get('outfit', id)).toMatchObject({ deletedAt: null, visibility: 'private' });
  wardrobe.apply(wardrobe.writes.at(-1));
  expect(wardrobe.get('outfit', id).visibility).toBe('private');
});

test('saving a form unchanged makes no write', () => {
  const wardrobe = createWardrobe();
  const id = wardrobe.addPiece({ colors: ['black', 'white'] });
  wardrobe.edit('piece', id, structuredClone(wardrobe.get('piece', id)));
  expect(wardrobe.writes).toHaveLength(1);
});

test('edits, deletions and ties give one result in any order, with any repeats', () => {
  const changes = fc.constantFrom(
    null,
    { name: 'Tee' },
    { name: 'Vest', favorite: true },
    { laundry: 'dirty' },
    { laundry: 'in_wash', tags: ['work'] },
    { price: '5.50' },
    { price: '700', currency: 'JPY' },
    { category: 'dress', subcategory: 'kaftan' },
  );
  const twoOrders = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 4 }), changes), { minLength: 2 })
    .chain((edits) =>
      fc.tuple(fc.constant(edits), fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 })),
    );
  fc.assert(
    fc.property(twoOrders, ([edits, shuffled]) => {
      expect(afterEdits(shuffled)).toEqual(afterEdits(edits));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each([
  ['19.90', 'EUR', undefined],
  ['19.999', 'EUR', 'price_digits'],
  ['5000.00', 'JPY', undefined],
  ['5000.5', 'JPY', 'price_digits'],
  ['1.250', 'KWD', undefined],
])('a price of %s %s has the problem %s', (price, currency, code) => {
  expect(priceProblem({ price, currency })?.code).toBe(code);
});

test('at 00:30 in Amsterdam the new day can be marked, and the next cannot', () => {
  const now = new Date('2026-03-10T00:30:00+01:00');
  const entry = { ...planEntryDefaults, occasion: 'casual', status: 'worn', pieceIds: [randomUUID()] };
  expect(planProblem({ ...entry, date: '2026-03-10' }, now)).toBeUndefined();
  expect(planProblem({ ...entry, date: '2026-03-11' }, now).code).toBe('future_day');
});
