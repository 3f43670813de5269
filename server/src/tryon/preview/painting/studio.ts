import { clamp } from 'es-toolkit';
import { blurred, type Mask, maskOf } from '../../../lens/pixels/mask.ts';
import { type Box, cropped, type Raster } from '../../../lens/pixels/raster.ts';
import { inFrame, maskIn } from '../../../lens/pixels/shape.ts';
import type { Body, Rgb } from '../body.ts';
import { type Band, level, type Rung } from '../geometry/band.ts';
import type { Point } from '../geometry/point.ts';
import { blend, type Canvas, lay, type Texture, trim } from './layer.ts';
import { type Panel, warp } from './warp.ts';

/** Paints on a part of the photo. It is given shapes and masks in the pixels of the body's map, which is coarser. */
export type Studio = {
  canvas: Canvas;
  original: Raster;
  /** The mask at the canvas's size, with a smooth edge. */
  enlarged: (mask: Mask) => Mask;
  drape: (texture: Texture, panels: Panel[], keptAt?: (point: Point) => number) => void;
  paint: (color: Rgb, bands: Band[]) => void;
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
export const maskOfBands = (size: Body['map'], bands: Band[]): Mask => {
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

  return {
    canvas,
    original,
    enlarged,
    drape: (texture, panels, keptAt) => {
      if (panels.length === 0) return;
      const layer = warp(texture, panels.map(placed), canvas, shadow + 3);
      if (keptAt) trim(layer, (x, y) => keptAt([(x - originX) / zoomX, (y - originY) / zoomY]));
      lay(canvas, layer, shadow);
    },
    paint: (color, bands) => {
      for (const band of bands) lay(canvas, warp(plain(color), [placed(solid(band))], canvas, 1), 0);
    },
    restore: (mask) => blend(canvas, original, enlarged(mask)),
  };
};
