import { expect, test } from 'vitest';
import { needsWashing, packingList } from './packing.ts';

const closet = new Map(
  [
    ['boots', 'shoes', 'clean'],
    ['jeans', 'bottom', 'dirty'],
    ['shirt', 'top', 'in_wash'],
    ['tee', 'top', 'clean'],
  ].map(([id, category, laundry]) => [id, { id, name: id, category, laundry }]),
);
const tick = (pieceId, packed = true, updatedAt = '1') => ({ pieceId, packed, updatedAt });
const shown = (looks, items) =>
  packingList(looks, items, closet).map(({ label, packed }) => label + (packed ? ' ✓' : ''));

test('the list is the distinct pieces of the looks by category, without deleted ones', () => {
  const lines = packingList(
    [
      ['boots', 'jeans', 'tee'],
      ['boots', 'shirt', 'deleted'],
    ],
    [],
    closet,
  );
  expect(lines.map(({ label, looks }) => `${label} ${looks}`)).toEqual(['shirt 1', 'tee 1', 'jeans 1', 'boots 2']);
});

test('other looks keep ticks and manual items', () => {
  const items = [tick('boots'), tick('tee'), tick('jeans', false), { pieceId: null, label: 'Passport', packed: true }];
  expect(shown([['shirt', 'boots']], items)).toEqual(['shirt', 'tee ✓', 'boots ✓', 'Passport ✓']);
});

test('a piece ticked on two phones is listed once, as it was last set', () => {
  expect(shown([['tee']], [tick('tee', false, '2'), tick('tee')])).toEqual(['tee']);
});

test('a piece needs washing while it is neither clean nor packed', () => {
  const lines = packingList([[...closet.keys()]], [tick('jeans')], closet);
  expect(lines.filter(needsWashing).map(({ label }) => label)).toEqual(['shirt']);
});
