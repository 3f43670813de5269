import { patterns } from '@pleat/core/vocabulary/terms';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawGarment, drawnSubcategories } from './drawGarment.ts';

const size = 200;

test.each(drawnSubcategories)('%s is centred, fills its square and is not cut off', async (subcategory) => {
  const png = await drawGarment({ subcategory, colors: ['white'] }, size);
  const { info } = await sharp(png).trim().toBuffer({ resolveWithObject: true });
  const margins = [-info.trimOffsetLeft, -info.trimOffsetTop];
  const farMargins = [size - info.width - margins[0], size - info.height - margins[1]];

  expect(Math.min(...margins, ...farMargins)).toBeGreaterThan(0);
  expect(Math.max(info.width, info.height)).toBeGreaterThan(size * 0.9);
  for (const axis of [0, 1]) expect(Math.abs(margins[axis] - farMargins[axis])).toBeLessThanOrEqual(4);
});

test('every pattern gives a different picture', async () => {
  const pictures = await Promise.all(
    patterns.map((pattern) => drawGarment({ subcategory: 'shirt', colors: ['navy', 'cream'], pattern }, size)),
  );
  expect(new Set(pictures.map((png) => png.toString('base64'))).size).toBe(patterns.length);
});
