import { median } from 'es-toolkit';
import { blurred, boxOf, inverse, type Mask, maskOfCells } from '../../../lens/pixels/mask.ts';
import { type Box, cropped, type Raster, regionOf, type Size } from '../../../lens/pixels/raster.ts';
import { inFrame, inPhoto, maskIn, padded } from '../../../lens/pixels/shape.ts';
import type { Body, Rgb } from '../body.ts';
import { type Band, level, type Rung } from '../geometry/band.ts';
import type { Trim } from '../fitting/neckline.ts';
import { sceneryBehind } from './fill.ts';
import { blend, type Canvas, lay, type Stencil, type Texture, trim } from './layer.ts';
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
  const mask = maskOfCells(size, []);
  const { data, left, top, width, height } = warp(plain([0, 0, 0]), bands.map(solid), size);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) if (data[(y * width + x) * 4 + 3]) mask.data[(top + y) * size.width + left + x] = 1;
  return mask;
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

  /** The part of the canvas that a mask covers, with a smooth edge. */
  const enlarged = (mask: Mask): Stencil => {
    const soft = blurred(mask, 1);
    const region = regionOf(inFrame(inPhoto(padded(boxOf(soft, 0.1), 0.01, map), frame), stage), canvas);
    const { width, height } = canvas;
    const box: Box = [region.left / width, region.top / height, region.width / width, region.height / height];
    return { ...region, ...maskIn({ frame, mask: soft }, inPhoto(box, stage), region) };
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
    erase: (mask, figure) =>
      blend(
        canvas,
        sceneryBehind(original, inverse(maskIn({ frame, mask: figure }, stage, canvas))),
        enlarged(mask),
        0,
      ),
    colorOf: ({ data, width }) => {
      const pixels: number[] = [];
      for (let cell = 0; cell < data.length && pixels.length < 1000; cell += 3) {
        if ((data[cell] ?? 0) < 0.5) continue;
        const [x, y] = [originX + (cell % width) * zoomX, originY + Math.floor(cell / width) * zoomY];
        pixels.push(Math.round(y) * canvas.width + Math.round(x));
      }
      return [0, 1, 2].map((channel) => median(pixels.map((at) => original.data[at * 3 + channel] ?? 0)) || 0) as Rgb;
    },
    restore: (mask) => blend(canvas, original, enlarged(mask), 1),
  };
};
