import { expect, test } from 'vitest';
import { pieceDefaults } from '../records/piece.ts';
import { wearInsights } from './wearInsights.ts';

const piece = (id, fields) => ({
  ...pieceDefaults,
  id,
  category: 'top',
  currency: 'EUR',
  wearCount: 0,
  lastWornOn: null,
  createdAt: '',
  ...fields,
});
const ids = (pieces) => pieces.map(({ id }) => id);

const insights = wearInsights(
  [
    piece('euro', { price: '100.00', wearCount: 3, lastWornOn: '2026-06-01', colors: ['navy', 'white'] }),
    piece('yen', { price: '5000', currency: 'JPY', category: 'shoes', colors: ['navy'] }),
    piece('unpriced', { wearCount: 1, lastWornOn: '2025-01-01' }),
    piece('archived', { price: '9.00', wearCount: 12, archived: true }),
  ],
  '2026-06-10',
);

test('each currency has its own total, and an unpriced piece is left out', () => {
  expect(insights.spending.map(({ currency, total, pieces }) => [currency, total, ids(pieces)])).toEqual([
    ['EUR', '100', ['euro']],
    ['JPY', '5000', ['yen']],
  ]);
});

test('pieces in the closet are ranked by wear, with the never worn apart', () => {
  expect([insights.mostWorn, insights.leastWorn, insights.neverWorn].map(ids)).toEqual([
    ['euro', 'unpriced'],
    ['unpriced'],
    ['yen'],
  ]);
  expect(insights).toMatchObject({ size: 3, wornRecently: 1, palette: [{ color: 'navy', count: 2 }] });
});
