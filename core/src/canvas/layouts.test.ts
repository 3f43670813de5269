import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outfitFields } from '../records/outfit.ts';
import { categories } from '../vocabulary/terms.ts';
import { itemFrame } from './board.ts';
import { arrange, layouts } from './layouts.ts';

const pieces = fc.uniqueArray(fc.record({ id: fc.uuid({ version: 4 }), category: fc.constantFrom(...categories) }), {
  selector: (piece) => piece.id,
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

test('every layout gives a valid outfit with each upright photo wholly on the board', () => {
  fc.assert(
    fc.property(pieces, fc.constantFrom(...layouts), (chosen, layout) => {
      const items = outfitFields.shape.items.parse(arrange(chosen, layout));
      expect(items.map((item) => item.pieceId).sort()).toEqual(chosen.map((piece) => piece.id).sort());
      for (const { left, top, side } of items.map((item) => itemFrame(item, 300))) {
        expect(Math.min(left + side / 8, top, 300 - left - (side * 7) / 8, 400 - top - side)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
