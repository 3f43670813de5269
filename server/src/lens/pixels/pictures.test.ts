import sharp from 'sharp';
import { expect, it } from 'vitest';
import { centreOf, maskOf } from './mask.ts';
import { cutoutOf, decodePhoto } from './pictures.ts';
import { wholeBox } from './raster.ts';

const grid = { width: 112, height: 112 };
const disc = (radius: number) => ({
  frame: wholeBox,
  mask: maskOf(grid, (cell) => Math.hypot(...centreOf(grid, cell).map((place) => place - 0.4)) < radius),
});

const cut = async (drawing: string, radius: number) => {
  const photo = await decodePhoto(
    await sharp(Buffer.from(`<svg width="800" height="800">${drawing}</svg>`))
      .png()
      .toBuffer(),
  );
  const { data, info } = await sharp(await cutoutOf(photo, disc(radius), false))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { ...info, pixels: Array.from({ length: data.length / 4 }, (_, i) => data.subarray(i * 4, i * 4 + 4)) };
};

it("moves a blocky outline onto the garment's edge, trims it, and keeps no trace of the floor", async () => {
  const { pixels, width, height } = await cut(
    '<rect width="800" height="800" fill="#0f0"/><circle cx="320" cy="320" r="200" fill="#f00"/>',
    0.252,
  );
  const area = pixels.reduce((total, pixel) => total + pixel[3] / 255, 0);
  expect(area / (Math.PI * 200 ** 2)).toBeCloseTo(1, 1);
  expect(pixels.filter(([, green, , alpha]) => green > 200 && alpha > 128).length).toBeLessThan(area / 1000);
  expect(pixels.some(([, green, , alpha]) => green > 0 && alpha === 0)).toBe(false);
  expect(Math.max(width, height)).toBeLessThan(440);
});

it("keeps a transparent picture's own opacity", async () => {
  const { pixels } = await cut(
    '<circle cx="320" cy="320" r="150" fill="none" stroke="#f00" stroke-width="100" opacity="0.6"/>',
    0.25,
  );
  const seen = pixels.filter((pixel) => pixel[3] > 76);
  expect(seen.length / (Math.PI * (200 ** 2 - 100 ** 2))).toBeCloseTo(1, 2);
  expect([...seen[Math.floor(seen.length / 3)]]).toEqual([255, 0, 0, 153]);
});
