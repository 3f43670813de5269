import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { calendarSteps, playCalendar } from '../../../test/support/calendarSteps.ts';
import { createWardrobe, itemsOf, minute } from '../../../test/support/wardrobe.ts';

let wardrobe, top, jeans, shoes, dress, outfit, entry;
const piece = (id) => wardrobe.get('piece', id);
const mark = (fields, at?) => wardrobe.edit('plan', entry, fields, at);

beforeEach(() => {
  wardrobe = createWardrobe();
  top = wardrobe.addPiece();
  jeans = wardrobe.addPiece({ category: 'bottom', wearsPerWash: 2 });
  shoes = wardrobe.addPiece({ category: 'shoes' });
  dress = wardrobe.addPiece({ category: 'dress' });
  outfit = wardrobe.addOutfit([top, jeans, shoes]);
  entry = wardrobe.plan({ outfitId: outfit });
});

test('marking worn counts every piece, dirties clothes but not shoes, and edits none of them', () => {
  mark({ status: 'worn' });
  expect(piece(top)).toMatchObject({ wearCount: 1, lastWornOn: '2026-01-01', laundry: 'dirty', updatedAt: minute(0) });
  expect(piece(shoes)).toMatchObject({ wearCount: 1, laundry: 'clean' });
});

test('a piece with two wears per wash is dirty after the second', () => {
  mark({ status: 'worn' });
  expect(piece(jeans).laundry).toBe('clean');
  wardrobe.plan({ pieceIds: [jeans], status: 'worn' });
  expect(piece(jeans)).toMatchObject({ wearCount: 2, laundry: 'dirty' });
});

test('changed counts the outfit or the loose pieces that were worn instead', () => {
  mark({ status: 'worn' });
  mark({ status: 'changed', changedToOutfitId: wardrobe.addOutfit([dress, shoes]) });
  expect([top, dress, shoes].map((id) => piece(id).wearCount)).toEqual([0, 1, 1]);
  mark({ changedToOutfitId: null, wornPieceIds: [top] });
  expect([top, dress, shoes].map((id) => piece(id).wearCount)).toEqual([1, 0, 0]);
});

test('undo restores the laundry state, unless the member has set one since', () => {
  wardrobe.edit('piece', top, { laundry: 'in_wash' });
  mark({ status: 'worn' });
  wardrobe.edit('piece', jeans, { laundry: 'dirty' });
  mark({ status: 'planned' });
  expect(piece(top)).toMatchObject({ wearCount: 0, lastWornOn: null, laundry: 'in_wash' });
  expect(piece(jeans).laundry).toBe('dirty');
});

test('a later wash wins over a mark that arrives after it, and an earlier one loses', () => {
  wardrobe.edit('piece', top, { laundry: 'in_wash' }, minute(60));
  mark({ status: 'changed', wornPieceIds: [top, dress] }, minute(50));
  wardrobe.edit('piece', dress, { laundry: 'clean' }, minute(40));
  expect([piece(top).laundry, piece(dress).laundry]).toEqual(['in_wash', 'dirty']);
});

test('editing an outfit or its entry leaves history and a wash alone', () => {
  mark({ status: 'worn' });
  wardrobe.edit('piece', top, { laundry: 'clean' });
  wardrobe.edit('outfit', outfit, { items: itemsOf([dress]) });
  mark({ occasion: 'work', date: '2025-12-31' });
  expect(piece(top)).toMatchObject({ wearCount: 1, lastWornOn: '2025-12-31', laundry: 'clean' });
  expect(piece(dress).wearCount).toBe(0);
});

test('a deleted piece flags its outfits until it comes back, and is not counted as worn', () => {
  wardrobe.remove('piece', top);
  expect(wardrobe.get('outfit', outfit)).toMatchObject({ incomplete: true, updatedAt: minute(4) });
  mark({ status: 'worn' });
  wardrobe.edit('piece', top, {});
  expect(wardrobe.get('outfit', outfit).incomplete).toBe(false);
  expect(piece(top).wearCount).toBe(0);
});

test('a cover outlives a piece’s new name, but not its new picture', () => {
  wardrobe.edit('outfit', outfit, { coverUrl: '/media/cover' });
  wardrobe.edit('piece', top, { name: 'Blouse' });
  wardrobe.edit('piece', dress, { imageUrl: '/media/new' });
  expect(wardrobe.get('outfit', outfit).coverUrl).toBe('/media/cover');
  wardrobe.edit('piece', top, { imageUrl: '/media/new' });
  expect(wardrobe.get('outfit', outfit).coverUrl).toBeNull();
});

test('after any marks, changes, undos and replays, counts, dates and laundry equal the calendar', () => {
  fc.assert(
    fc.property(calendarSteps, fc.array(fc.nat()), (steps, replays) => {
      const { wardrobe, expected } = playCalendar(steps);
      for (const index of replays) wardrobe.apply(wardrobe.writes[index % wardrobe.writes.length]);
      expect(wardrobe.all('piece')).toMatchObject(expected);
    }),
    { seed: 5, numRuns: 500 },
  );
});
