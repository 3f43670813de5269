import { expect, test } from 'vitest';
import { layered, presentItems, withPiece, withReplacement } from './composition.ts';
import { arrange, layouts, type Placeable } from './layouts.ts';
import { adjustPiece } from './placement.ts';

const shirt: Placeable = { id: 'shirt', category: 'top' };
const jeans: Placeable = { id: 'jeans', category: 'bottom' };
const boots: Placeable = { id: 'boots', category: 'shoes' };
const flats: Placeable = { id: 'flats', category: 'shoes' };
const tote: Placeable = { id: 'tote', category: 'bag' };
const look = [shirt, jeans, boots];
const closetOf = (...pieces: Placeable[]) => new Map(pieces.map((piece) => [piece.id, piece]));

test.each(layouts)('a board in the %s layout makes room for a new piece', (layout) => {
  expect(withPiece(arrange(look, layout), closetOf(...look, tote), tote)).toEqual(arrange([...look, tote], layout));
});

test('a new piece goes on top of a board arranged by hand, and moves nothing', () => {
  const items = adjustPiece(arrange(look), 'jeans', { dx: 0.1 });
  expect(withPiece(items, closetOf(...look, tote), tote)).toMatchObject([...items, { pieceId: 'tote', z: 3 }]);
});

test('layering one piece keeps the order of the others', () => {
  const order = (to: 'front' | 'back') =>
    layered(arrange(look), 'jeans', to).map(({ pieceId, z }) => `${z} ${pieceId}`);
  expect(order('front')).toEqual(['0 shirt', '1 boots', '2 jeans']);
  expect(order('back')).toEqual(['0 jeans', '1 shirt', '2 boots']);
});

test('with the shirt and the boots both deleted, new shoes take the place of the boots', () => {
  const items = arrange(look);
  const closet = closetOf(jeans, flats);
  expect(withReplacement(items, closet, flats)).toEqual([items[0], items[1], { ...items[2], pieceId: 'flats' }]);
  expect(presentItems(items, closet)).toEqual([{ ...items[1], z: 0 }]);
});
