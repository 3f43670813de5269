import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outfitItemSchema } from '../records/outfit.ts';
import { adjustPiece, handleOf, pieceAt, pulledByHandle } from './placement.ts';

const width = 300;
const coat = { pieceId: crypto.randomUUID(), x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 1 };
const center = { x: 150, y: 200 };

test('after any gestures, a piece can be saved and its handles are on the board', () => {
  const amount = fc.oneof(fc.double({ min: -3, max: 3 }), fc.double());
  const gesture = fc.record({ dx: amount, dy: amount, grow: amount, turn: amount });
  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      for (const item of gestures.reduce((items, by) => adjustPiece(items, coat.pieceId, by), [coat])) {
        outfitItemSchema.parse(item);
        const { x, y } = handleOf(item, 'bottomRight', width);
        expect(Math.min(x, y, 300 - x, 400 - y)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 5 },
  );
});

test('the handle stays under the pointer that pulls it', () => {
  const handle = handleOf(pulledByHandle(coat, { x: -100, y: 40 }, width), 'bottomRight', width);
  expect(handle).toEqual({ x: expect.closeTo(225 - 100), y: expect.closeTo(275 + 40) });
});

test('a touch finds a piece by its turned outline', () => {
  const [corner, above] = [
    { x: 220, y: 270 },
    { x: 150, y: 100 },
  ];
  const found = (rotation: number) =>
    [corner, above].map((point) => pieceAt([{ ...coat, rotation }], point, width, null));
  expect(found(0)).toEqual([coat.pieceId, null]);
  expect(found(45)).toEqual([null, coat.pieceId]);
});

test('a covered piece can be dragged once it is selected, and a selected coat never steals a drag from what lies on it', () => {
  const brooch = { ...coat, pieceId: 'brooch', scale: 0.2 };
  expect(pieceAt([coat, { ...brooch, z: 0 }], center, width, null)).toBe(coat.pieceId);
  expect(pieceAt([coat, { ...brooch, z: 0 }], center, width, 'brooch')).toBe('brooch');
  expect(pieceAt([coat, { ...brooch, z: 2 }], center, width, coat.pieceId)).toBe('brooch');
});
