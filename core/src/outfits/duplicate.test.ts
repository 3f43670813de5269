import { expect, test } from 'vitest';
import { createWardrobe } from '../../../test/support/wardrobe.ts';
import { duplicateOutfit } from './duplicate.ts';

test.each([
  ['Office', 'Office (copy)'],
  ['a'.repeat(53), `${'a'.repeat(53)} (copy)`],
  ['a'.repeat(60), `${'a'.repeat(52)}… (copy)`],
  [`${'a'.repeat(51)}🎂🎂`, `${'a'.repeat(51)}… (copy)`],
])('the copy of %s can be told from it', (name, expected) => {
  const wardrobe = createWardrobe();
  const outfit = wardrobe.get('outfit', wardrobe.addOutfit([wardrobe.addPiece()], { name }));
  expect(duplicateOutfit(outfit, (original) => `${original} (copy)`).name).toBe(expected);
});
