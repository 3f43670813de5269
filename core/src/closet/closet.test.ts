import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { costPerWear } from '../money/costPerWear.ts';
import { pieceDefaults } from '../records/piece.ts';
import { brandsOf, suggestBrands } from './brands.ts';
import { duplicatePiece } from './duplicate.ts';
import { filterPieces, noFilter } from './filter.ts';
import { orderPieces } from './order.ts';
import { countTags, withTypedTags } from './tags.ts';

const piece = (name, fields = {}) => ({
  ...pieceDefaults,
  id: randomUUID(),
  name,
  category: 'top',
  imageUrl: '/media/1',
  currency: 'EUR',
  wearCount: 0,
  lastWornOn: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...fields,
});
const found = (pieces, filter) => filterPieces(pieces, { ...noFilter, ...filter }).map(({ name }) => name);

test('a black and white top is found under either colour, and listed once under both', () => {
  const pieces = [piece('Breton', { colors: ['black', 'white'] }), piece('Red', { colors: ['red'] })];
  for (const colors of [['black'], ['white'], ['black', 'white']])
    expect(found(pieces, { colors })).toEqual(['Breton']);
});

test('search ignores case, accents and word order, and takes symbols literally', () => {
  const pieces = [piece('Écru blouse', { material: 'linen' }), piece('100% (wool) vest')];
  expect(found(pieces, { search: ' LINEN ecru ' })).toEqual(['Écru blouse']);
  expect(found(pieces, { search: '(' })).toEqual(['100% (wool) vest']);
});

test('an archived piece is out of the grid, and in the archive', () => {
  const pieces = [piece('Kept'), piece('Put away', { archived: true })];
  expect(found(pieces, {})).toEqual(['Kept']);
  expect(found(pieces, { archived: true })).toEqual(['Put away']);
});

test('tags are counted commonest first, and a filter needs all that are chosen', () => {
  const pieces = [piece('Both', { tags: ['gift', 'office'] }), piece('One', { tags: ['office'] })];
  expect(countTags(pieces)).toEqual([
    { tag: 'office', count: 2 },
    { tag: 'gift', count: 1 },
  ]);
  expect(found(pieces, { tags: ['office', 'gift'] })).toEqual(['Both']);
});

test('a typed tag takes the spelling already in use', () => {
  expect(withTypedTags(['gift'], ' office, GIFT,, new', ['Office'])).toEqual(['gift', 'Office', 'new']);
});

test('names sort as people read them', () => {
  const pieces = ['Tee 10', 'tee 2', 'Écharpe'].map((name) => piece(name));
  expect(orderPieces(pieces, 'name').map(({ name }) => name)).toEqual(['Écharpe', 'tee 2', 'Tee 10']);
});

test('a duplicate of a T-shirt worn 9 times keeps its fields and has no wears', () => {
  const copy = duplicatePiece(piece('Tee', { wearCount: 9, laundry: 'dirty', price: '19.90' }));
  expect(copy).toMatchObject({ name: 'Tee', price: '19.90', laundry: 'clean' });
  expect(copy).not.toHaveProperty('wearCount');
});

test('cost per wear is the price over at least one wear, and an unpriced piece has none', () => {
  expect(costPerWear({ price: '100.00', currency: 'EUR', wearCount: 3 })).toBe('33.33');
  expect(costPerWear({ price: '5000', currency: 'JPY', wearCount: 0 })).toBe('5000');
  expect(costPerWear({ price: null, currency: 'EUR', wearCount: 2 })).toBeNull();
});

test('a half-typed brand is completed from the closet, in its commonest spelling', () => {
  const brands = brandsOf(['sezane', 'Selected', 'Sézane', null, 'Sézane', 'COS'].map((brand) => ({ brand })));
  expect(suggestBrands(brands, 'se')).toEqual(['Sézane', 'Selected']);
  expect(suggestBrands(brands, 'cos')).toEqual(['COS']);
  expect(['COS', ' '].flatMap((typed) => suggestBrands(brands, typed))).toEqual([]);
});
