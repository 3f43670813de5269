import { deflateSync, inflateSync } from 'node:zlib';
import type { Mask } from '../../lens/pixels/mask.ts';
import type { Box, Size } from '../../lens/pixels/raster.ts';
import { type Rows, rowsOf } from './geometry/rows.ts';
import type { Pose } from './pose/pose.ts';

/** A stored body of another version is found again. */
export const bodyVersion = 4;

/** `head` includes hair and hat. `upper` and `lower` are the clothes in the photo, a dress being both. */
export const parts = ['background', 'head', 'skin', 'upper', 'lower', 'shoes', 'bag'] as const;
export type Part = (typeof parts)[number];

/** The index in `parts` of what each pixel shows. */
export type PartMap = Size & { data: Uint8Array };

export type Rgb = [number, number, number];

/** Where someone stands in their photo. It is plain JSON, so that it can be kept beside the photo. */
export type Body = {
  version: number;
  /** The part of the photo that the map covers. The pose is in the map's pixels. */
  frame: Box;
  map: Size & { packed: string };
  pose: Pose;
  skinTone: Rgb;
};

export const packMap = ({ data, width, height }: PartMap): Body['map'] => ({
  width,
  height,
  packed: deflateSync(data).toString('base64'),
});

export const unpackMap = ({ packed, ...size }: Body['map']): PartMap => ({
  ...size,
  data: inflateSync(Buffer.from(packed, 'base64')),
});

export const partMask = ({ data: shown, width, height }: PartMap, ...wanted: Part[]): Mask => {
  const covers = Float32Array.from(parts, (part) => Number(wanted.includes(part)));
  const data = new Float32Array(shown.length);
  for (let pixel = 0; pixel < data.length; pixel++) data[pixel] = covers[shown[pixel] ?? 0] ?? 0;
  return { data, width, height };
};

export const partRows = (map: PartMap, ...wanted: Part[]): Rows => rowsOf(partMask(map, ...wanted));

/** The person without what they carry. */
export const figureRows = (map: PartMap): Rows => partRows(map, 'head', 'skin', 'upper', 'lower', 'shoes');
