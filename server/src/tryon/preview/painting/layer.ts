import { range, sumBy } from 'es-toolkit';
import { blurred, type Mask, maskOf } from '../../../lens/pixels/mask.ts';
import type { Raster, Size } from '../../../lens/pixels/raster.ts';
import type { Rgb } from '../body.ts';
import { mix } from '../geometry/point.ts';

/** Red, green, blue and opacity bytes, row by row, with the colours multiplied by the opacity. */
export type Texture = Size & { data: Uint8ClampedArray };
/** A texture or a mask placed on the canvas. */
export type Layer = Texture & { left: number; top: number };
export type Stencil = Mask & { left: number; top: number };

/** `figure` is how much of each pixel is the person or their clothes so far, since shadows fall only on those. */
export type Canvas = Raster & { figure: Float32Array };

export const meanColorOf = ({ data }: Texture): Rgb => {
  const total = (channel: number): number => sumBy(range(channel, data.length, 4 * 53), (at) => data[at] ?? 0);
  return [0, 1, 2].map((channel) => (255 * total(channel)) / (total(3) || 1)) as Rgb;
};

/** Keeps the given share of each pixel. */
export const trim = (layer: Layer, keptAt: (x: number, y: number) => number): void => {
  const { data, width, left, top } = layer;
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    const kept = data[pixel * 4 + 3] ? keptAt(left + (pixel % width), top + Math.floor(pixel / width)) : 1;
    for (let at = pixel * 4; kept < 1 && at < pixel * 4 + 4; at++) data[at] = (data[at] ?? 0) * kept;
  }
};

/** Lays it on the canvas, over a soft shadow that reaches about `shadow` pixels. */
export const lay = (canvas: Canvas, layer: Layer, shadow: number): void => {
  const { data, width, height, left, top } = layer;
  const opacity = maskOf(layer, (pixel) => (data[pixel * 4 + 3] ?? 0) / 255);
  const radius = Math.ceil(shadow / 3);
  const shade = radius ? blurred(blurred(opacity, radius), radius).data : undefined;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = y * width + x;
      const to = (top + y) * canvas.width + left + x;
      const cover = opacity.data[from] ?? 0;
      const dark = shade && y >= radius ? 0.42 * (shade[from - radius * width] ?? 0) * (canvas.figure[to] ?? 0) : 0;
      if (cover === 0 && dark < 0.004) continue;
      for (let channel = 0; channel < 3; channel++) {
        const under = (canvas.data[to * 3 + channel] ?? 0) * (1 - dark) * (1 - cover);
        canvas.data[to * 3 + channel] = Math.min(255, under + (data[from * 4 + channel] ?? 0));
      }
      canvas.figure[to] = Math.max(cover, canvas.figure[to] ?? 0);
    }
  }
};

/** Puts part of a picture of the canvas's size on it. `figure` is 1 if that part is the person, and 0 if scenery. */
export const blend = (canvas: Canvas, picture: Raster, stencil: Stencil, figure: number): void => {
  const { data, width, height, left, top } = stencil;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      // Enlarging softened the edge.
      const cover = Math.min(1, 1.4 * (data[y * width + x] ?? 0) - 0.2);
      if (cover <= 0) continue;
      const pixel = (top + y) * canvas.width + left + x;
      for (let at = pixel * 3; at < pixel * 3 + 3; at++)
        canvas.data[at] = Math.round(mix(canvas.data[at] ?? 0, picture.data[at] ?? 0, cover));
      canvas.figure[pixel] = mix(canvas.figure[pixel] ?? 0, figure, cover);
    }
  }
};
