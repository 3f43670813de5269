import { expect, it } from 'vitest';
import { meanDirection, unpackVector } from '../vectors.ts';
import { colorsOf } from './colors.ts';
import { describe, nameOf } from './describe.ts';
import { kindOf } from './kind.ts';
import { toLab } from './palette.ts';
import phrases from './phrases.weights.json' with { type: 'json' };

const between = (...wordings: string[][]) => meanDirection(wordings.map(([first]) => unpackVector(first)));
const swatch = (hex: string, share: number) => ({ color: toLab(hex)!, share });

it('names an item by its main colour, pattern and kind, and takes no shadow for a colour', () => {
  const kind = { category: 'top', subcategory: 'shirt', confidence: 1 } as const;
  const palette = [swatch('#202e52', 0.5), swatch('#f4f4f4', 0.3), swatch('#111111', 0.2)];
  expect(describe(kind, between(phrases.patterns.stripe, phrases.colors.navy), palette)).toMatchObject({
    name: 'Navy striped shirt',
    colors: ['navy', 'white'],
  });
});

it('leaves the kind and the name blank when it could be several things', () => {
  const kind = kindOf(new Float32Array(768));
  expect(kind).toMatchObject({ category: null, subcategory: null });
  expect(nameOf(kind, ['red'], null)).toBe('');
});

it('takes seasons from warmth', () => {
  const seasonsFor = (wordings: string[]) => describe(kindOf(between(wordings)), between(wordings), []).seasons;
  expect(seasonsFor(phrases.kinds.gloves)).toEqual(['autumn', 'winter']);
  expect(seasonsFor(phrases.kinds.sandals)).toEqual(['spring', 'summer']);
});

it('names stripes on white by their own colour', () => {
  const kind = { category: 'top', subcategory: 'shirt', confidence: 1 } as const;
  expect(nameOf(kind, ['white', 'navy'], 'stripe')).toBe('Navy striped shirt');
  expect(nameOf(kind, ['white', 'navy'], 'graphic')).toBe('White graphic shirt');
});

it.each([
  ['blue', 'navy'],
  ['black', 'black'],
] as const)('calls dark stripes on a white shirt that looks %s %s', (looks, stripes) => {
  const meaning = between(phrases.colors.white, phrases.colors[looks]);
  const palette = [swatch('#f4f4f4', 0.8), swatch('#111111', 0.2)];
  expect(colorsOf(palette, meaning, { isPlain: false, isCloth: true })).toEqual(['white', stripes]);
});
