import { converter } from 'culori';
import { maxBy, mean, minBy, range, sortBy } from 'es-toolkit';
import { centreOf, islandsOf, type Mask, maskOf, shrunk, inverse } from '../pixels/mask.ts';
import { type Box, type Raster, resized, type Size, wholeBox } from '../pixels/raster.ts';
import { maskIn, type Shape } from '../pixels/shape.ts';

export type Lab = { mode: 'lab65'; l: number; a: number; b: number };
export type Swatch = { color: Lab; share: number };
type Rgb = [number, number, number];

export const toLab = converter('lab65');

/** Single pixels, since averaging would turn fine black and white stripes grey. */
const pixelsUnder = (photo: Raster, [left, top, across, down]: Box, mask: Mask): Rgb[] => {
  const inner = islandsOf(shrunk(mask, 1)).flat();
  const cells = inner.length > 40 ? inner : islandsOf(mask).flat();
  const stride = Math.ceil(cells.length / 700);
  return cells.flatMap((cell, index) => {
    if (index % stride) return [];
    const [x, y] = centreOf(mask, cell);
    const pixel =
      Math.floor((top + y * down) * photo.height) * photo.width + Math.floor((left + x * across) * photo.width);
    return [[...photo.data.subarray(pixel * 3, pixel * 3 + 3)] as Rgb];
  });
};

/**
 * Gains that undo part of a room's light. A photo with no true white in it is brightened, and half of its colour cast
 * is removed when the brightest things around the item are nearly white.
 */
const lightGains = (photo: Raster, shape: Shape, own: Rgb[]): Rgb => {
  const brightest = (pixels: Rgb[]): Rgb => {
    const top = pixels.toSorted((p, q) => Math.min(...q) - Math.min(...p)).slice(0, Math.ceil(pixels.length / 10));
    return [0, 1, 2].map((channel) => mean(top.map((pixel) => pixel[channel] ?? 0)) || 1) as Rgb;
  };
  const white = brightest(pixelsUnder(photo, wholeBox, inverse(maskIn(shape, wholeBox, { width: 48, height: 48 }))));
  const level = Math.max(...white);
  const isNeutral = level >= 130 && Math.min(...white) >= level * 0.8;
  const exposure = Math.min(1.2, 255 / Math.max(Math.min(...white), ...brightest(own)));
  return white.map((channel) => exposure * (isNeutral ? Math.sqrt(mean(white) / channel) : 1)) as Rgb;
};

/** Folds and shadows change lightness most, so it counts for less. */
export const colorGap = (p: Lab, q: Lab): number =>
  Math.sqrt(((p.l - q.l) * 0.6) ** 2 + (p.a - q.a) ** 2 + (p.b - q.b) ** 2);

const meanColor = (colors: Lab[]): Lab => ({
  mode: 'lab65',
  l: mean(colors.map(({ l }) => l)),
  a: mean(colors.map(({ a }) => a)),
  b: mean(colors.map(({ b }) => b)),
});

/** The item's own pixels in up to five clusters, largest first. */
export const paletteOf = (photo: Raster, shape: Shape): Swatch[] => {
  const pixels = pixelsUnder(photo, shape.frame, shape.mask);
  const [red, green, blue] = lightGains(photo, shape, pixels);
  const colors = pixels.map(([r, g, b]) =>
    toLab({ mode: 'rgb', r: (r * red) / 255, g: (g * green) / 255, b: (b * blue) / 255 }),
  );

  let clusters = colors.length ? [colors] : [];
  for (const round of range(8)) {
    const centres = clusters.map(meanColor);
    const outlier = maxBy(colors, (color) => Math.min(...centres.map((centre) => colorGap(color, centre))));
    if (outlier && round < 4) centres.push(outlier);
    const nearest = colors.map((color) => minBy(centres, (centre) => colorGap(color, centre)));
    clusters = centres.map((centre) => colors.filter((_, i) => nearest[i] === centre)).filter(({ length }) => length);
  }
  const swatches = clusters.map((cluster) => ({ color: meanColor(cluster), share: cluster.length / colors.length }));
  return sortBy(swatches, [({ share }) => -share]);
};

/** The cells whose colour could be skin of any tone. Camel and tan cloth pass too, so it is only a hint. */
export const skinToned = async (picture: Raster, grid: Size): Promise<Mask> => {
  const { data } = await resized(picture, grid);
  return maskOf(grid, (cell) => {
    const [red = 0, green = 0, blue = 0] = data.subarray(cell * 3, cell * 3 + 3);
    const { a, b } = toLab({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
    return a > 4 && b > a * 0.3 && b < a * 2.6 && Math.hypot(a, b) < 48;
  });
};
