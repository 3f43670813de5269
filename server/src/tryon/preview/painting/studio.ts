import { clamp, median } from 'es-toolkit';
import { blurred, inverse, type Mask, maskOf, shrunk, union, without } from '../../../lens/pixels/mask.ts';
import { type Box, cropped, type Raster, type Size } from '../../../lens/pixels/raster.ts';
import { inFrame, maskIn } from '../../../lens/pixels/shape.ts';
import type { Body, Rgb } from '../body.ts';
import { type Band, level, type Rung } from '../geometry/band.ts';
import type { Trim } from '../fitting/neckline.ts';
import { sceneryBehind } from './fill.ts';
import { blend, type Canvas, lay, type Texture, trim } from './layer.ts';
import { type Panel, warp } from './warp.ts';

/** Paints on a part of the photo. It is given shapes and masks in the pixels of the body's map, which is coarser. */
export type Studio = {
  canvas: Canvas;
  drape: (texture: Texture, panels: Panel[], keptAt?: Trim) => void;
  paint: (color: Rgb, bands: Band[], keptAt?: Trim) => void;
  /** Fills the masked part with the scenery that lies around the `figure`. */
  erase: (mask: Mask, figure: Mask) => void;
  /** The photo's typical colour in the upper reaches of a mask. */
  colorOf: (mask: Mask) => Rgb;
  /** Brings a part of the photo back to the front. */
  restore: (mask: Mask) => void;
};

const plain = (color: Rgb): Texture => ({
  width: 2,
  height: 2,
  data: Uint8ClampedArray.from({ length: 16 }, (_, at) => color[at % 4] ?? 255),
});

const solid = (to: Band): Panel => ({ from: [level(1, [1, 1])], to, cuts: [true, true] });

/** The bands' pixels on a grid of the given size. */
export const maskOfBands = (size: Size, bands: Band[]): Mask => {
  const { data } = warp(plain([0, 0, 0]), bands.map(solid), size, Infinity);
  return maskOf(size, (pixel) => (data[pixel * 4 + 3] ?? 0) > 0);
};

export const openStudio = (photo: Raster, stage: Box, { frame, map, pose }: Body): Studio => {
  const original = cropped(photo, stage);
  const canvas = { ...original, data: original.data.slice(), figure: new Float32Array(original.data.length / 3) };
  const [left, top, across, down] = inFrame(frame, stage);
  const [zoomX, zoomY] = [(across * canvas.width) / map.width, (down * canvas.height) / map.height];
  const [originX, originY] = [left * canvas.width, top * canvas.height];
  const placed = (panel: Panel): Panel => ({
    ...panel,
    to: panel.to.map((rung) => rung.map(([x, y]) => [originX + x * zoomX, originY + y * zoomY]) as Rung),
  });
  const shadow = 0.013 * pose.stature * zoomY;

  const enlarged = (mask: Mask): Mask => {
    const soft = maskIn({ frame, mask: blurred(mask, 1) }, stage, canvas);
    return maskOf(soft, (pixel) => clamp(((soft.data[pixel] ?? 0) - 0.5) * 1.4 + 0.5, 0, 1));
  };

  const put = (texture: Texture, panels: Panel[], reach: number, keptAt?: Trim): void => {
    const layer = warp(texture, panels.map(placed), canvas, reach + 3);
    if (keptAt) trim(layer, (x, y) => keptAt([(x - originX) / zoomX, (y - originY) / zoomY]));
    lay(canvas, layer, reach);
  };

  return {
    canvas,
    drape: (texture, panels, keptAt) => put(texture, panels, shadow, keptAt),
    paint: (color, bands, keptAt) => bands.forEach((band) => put(plain(color), [solid(band)], 0, keptAt)),
    erase: (mask, figure) => {
      const hidden = enlarged(figure);
      const erased = enlarged(mask);
      blend(canvas, sceneryBehind(original, inverse(hidden)), erased);
      canvas.figure = without(hidden, enlarged(union(mask, inverse(shrunk(figure, 4))))).data;
    },
    colorOf: ({ data, width }) => {
      const pixels: number[] = [];
      for (let cell = 0; cell < data.length && pixels.length < 1000; cell += 3) {
        if ((data[cell] ?? 0) < 0.5) continue;
        const [x, y] = [originX + (cell % width) * zoomX, originY + Math.floor(cell / width) * zoomY];
        pixels.push(Math.round(y) * canvas.width + Math.round(x));
      }
      return [0, 1, 2].map((channel) => median(pixels.map((at) => original.data[at * 3 + channel] ?? 0)) || 0) as Rgb;
    },
    restore: (mask) => blend(canvas, original, enlarged(mask)),
  };
};
