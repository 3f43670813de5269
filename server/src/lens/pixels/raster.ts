import { clamp } from 'es-toolkit';
import sharp, { type Region, type Sharp } from 'sharp';

export type Size = { width: number; height: number };
/** Red, green and blue bytes, row by row. */
export type Raster = Size & { data: Uint8Array };
/** `[x, y, width, height]` as fractions of a picture. */
export type Box = [number, number, number, number];

export const wholeBox: Box = [0, 0, 1, 1];

export const toRaster = async (image: Sharp): Promise<Raster> => {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

export const fromRaster = ({ data, width, height }: Raster): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

export const regionOf = ([x, y, width, height]: Box, size: Size): Region => {
  const left = clamp(Math.round(x * size.width), 0, size.width - 1);
  const top = clamp(Math.round(y * size.height), 0, size.height - 1);
  return {
    left,
    top,
    width: clamp(Math.round((x + width) * size.width), left + 1, size.width) - left,
    height: clamp(Math.round((y + height) * size.height), top + 1, size.height) - top,
  };
};

export const cropped = (raster: Raster, box: Box): Raster => {
  const { left, top, width, height } = regionOf(box, raster);
  const data = new Uint8Array(width * height * 3);
  for (let y = 0; y < height; y++) {
    const start = ((top + y) * raster.width + left) * 3;
    data.set(raster.data.subarray(start, start + width * 3), y * width * 3);
  }
  return { data, width, height };
};

export const resized = async (raster: Raster, { width, height }: Size): Promise<Raster> =>
  width === raster.width && height === raster.height
    ? raster
    : toRaster(fromRaster(raster).resize(width, height, { fit: 'fill', kernel: 'cubic' }));

/** The same shape with about `area` cells. */
export const sizeWithArea = ({ width, height }: Size, area: number): Size => {
  const aspect = clamp(width / height, 1 / 5, 5);
  return { width: Math.round(Math.sqrt(area * aspect)), height: Math.round(Math.sqrt(area / aspect)) };
};
