import { expect, test } from 'vitest';
import { describeName, isKindOf } from './wording.ts';

test.each([
  ['Gray merino jumper', { category: 'top', subcategory: 'sweater', colors: ['grey'], material: 'wool' }],
  ['Navy-blue & ivory striped TEE', { subcategory: 't-shirt', colors: ['navy', 'cream'], pattern: 'stripe' }],
  ['Boot-cut jean', { category: 'bottom', subcategory: 'jeans' }],
  ['Shirt dress', { category: 'dress', subcategory: 'shirt dress' }],
  ['Dress shirts', { category: 'top', subcategory: 'shirt' }],
  ['Dad’s wellies', { category: 'shoes', subcategory: 'rain boots' }],
  ['The lucky one', { category: undefined, colors: [] }],
])('reads the name %s', (name, said) => {
  expect(describeName(name)).toMatchObject(said);
});

test('ankle boots are boots, but boots need not be ankle boots', () => {
  expect([isKindOf('ankle boots', 'boots'), isKindOf('boots', 'ankle boots')]).toEqual([true, false]);
});
