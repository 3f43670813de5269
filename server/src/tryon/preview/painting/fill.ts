import type { Mask } from '../../../lens/pixels/mask.ts';
import type { Raster, Size } from '../../../lens/pixels/raster.ts';
import { mix } from '../geometry/point.ts';

/** Red, green and blue, each multiplied by a fourth number that says how well they are known. */
type Level = Size & { data: Float32Array };

const halved = ({ data, width, height }: Level): Level => {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const sums = new Float32Array(size.width * size.height * 4);
  for (let y = 0; y < height; y++) {
    for (let at = 0; at < width * 4; at++) {
      const to = ((y >> 1) * size.width + (at >> 3)) * 4 + (at & 3);
      sums[to] = (sums[to] ?? 0) + (data[y * width * 4 + at] ?? 0);
    }
  }
  for (let at = 0; at < sums.length; at++) sums[at] = (sums[at] ?? 0) / Math.max(1, sums[at | 3] ?? 0);
  return { ...size, data: sums };
};

/** Tops up what is not known from a copy of half the size, itself completed the same way. */
const complete = (level: Level): Level => {
  const { data, width, height } = level;
  if (width * height === 1) return level;
  const coarse = complete(halved(level));
  const nearer = (at: number, most: number): number => Math.min(most - 1, Math.max(0, (at >> 1) + (at & 1 ? 1 : -1)));
  for (let y = 0; y < height; y++) {
    const [row, otherRow] = [(y >> 1) * coarse.width, nearer(y, coarse.height) * coarse.width];
    for (let x = 0; x < width; x++) {
      const at = (y * width + x) * 4;
      const missing = (1 - (data[at + 3] ?? 0)) / 16;
      const otherColumn = nearer(x, coarse.width);
      for (let channel = 0; missing > 0 && channel < 4; channel++) {
        const guess =
          9 * (coarse.data[(row + (x >> 1)) * 4 + channel] ?? 0) +
          3 * (coarse.data[(row + otherColumn) * 4 + channel] ?? 0) +
          3 * (coarse.data[(otherRow + (x >> 1)) * 4 + channel] ?? 0) +
          (coarse.data[(otherRow + otherColumn) * 4 + channel] ?? 0);
        data[at + channel] = (data[at + channel] ?? 0) + missing * guess;
      }
    }
  }
  return level;
};

/** The colours of the `known` part, spread smoothly over the rest. */
export const spread = (picture: Raster, known: Mask): Raster => {
  const weighted = new Float32Array(known.data.length * 4);
  for (let pixel = 0; pixel < known.data.length; pixel++) {
    if ((known.data[pixel] ?? 0) < 0.99) continue;
    for (let channel = 0; channel < 3; channel++)
      weighted[pixel * 4 + channel] = picture.data[pixel * 3 + channel] ?? 0;
    weighted[pixel * 4 + 3] = 1;
  }
  complete({ ...picture, data: weighted });
  const data = new Uint8Array(picture.data.length);
  for (let pixel = 0; pixel < known.data.length; pixel++)
    for (let channel = 0; channel < 3; channel++) data[pixel * 3 + channel] = weighted[pixel * 4 + channel] ?? 0;
  return { ...picture, data };
};

/** A guess at the scenery behind someone. Floors, skirting and horizons run across, so each row leans to its own ends. */
export const sceneryBehind = (picture: Raster, known: Mask): Raster => {
  const { data, width, height } = spread(picture, known);
  for (let y = 0; y < height; y++) {
    for (let x = 0, last = -1; x < width; x++) {
      if ((known.data[y * width + x] ?? 0) < 0.99) continue;
      for (let hidden = last + 1; last >= 0 && hidden < x; hidden++) {
        const share = (hidden - last) / (x - last);
        // Away from the ends it follows the row above, or every speck would draw a streak.
        const depth = Math.min(hidden - last, x - hidden);
        for (let channel = 0, row = y * width * 3; channel < 3; channel++) {
          const [left, right] = [data[row + last * 3 + channel] ?? 0, data[row + x * 3 + channel] ?? 0];
          const at = row + hidden * 3 + channel;
          const guess = mix(data[at] ?? 0, mix(left, right, share), 0.4);
          data[at] = Math.round(mix(guess, data[at - width * 3] ?? guess, Math.min(0.8, depth / 12)));
        }
      }
      last = x;
    }
  }
  return { data, width, height };
};
