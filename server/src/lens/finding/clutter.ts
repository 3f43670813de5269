import {
  areaOf,
  boxOf,
  centreOf,
  grown,
  islandsOf,
  type Mask,
  maskOf,
  maskOfCells,
  shareInside,
  shrunk,
  within,
  without,
} from '../pixels/mask.ts';
import { type Box, cropped, type Raster, resized } from '../pixels/raster.ts';
import { inPhoto, type Shape } from '../pixels/shape.ts';
import { squaredDistance } from '../vectors.ts';
import { withoutSpecks } from './outline.ts';

/** A part of a garment's box where SAM tends to take in something else, and how much of the garment that may be. */
export type Zone = { box: Box; largestShare: number; leastInner: number };

export const hangerZone: Zone = { box: [0, 0, 1, 0.16], largestShare: 0.025, leastInner: 0 };
export const legGapZone: Zone = { box: [0.33, 0.3, 0.34, 0.7], largestShare: 0.15, leastInner: 0.1 };

const partOfBox = (mask: Mask, part: Box): Mask => {
  const [left, top, width, height] = inPhoto(part, boxOf(mask));
  return maskOf(mask, (cell) => {
    const [x, y] = centreOf(mask, cell);
    return x > left && x < left + width && y > top && y < top + height;
  });
};

/** Whatever its colour, something thin that sticks up from the middle is the hanger's neck. Straps lie further out. */
export const withoutHook = ({ frame, mask }: Shape): Shape => {
  const thin = without(mask, grown(shrunk(mask, 4), 4));
  return { frame, mask: withoutSpecks(without(mask, within(thin, partOfBox(mask, [0.36, -0.1, 0.28, 0.18])))) };
};

/** Takes away what lies in the zone, reaches the outline, and has a colour that the rest of the garment lacks. */
export const withoutClutter = async (photo: Raster, { frame, mask }: Shape, zone: Zone): Promise<Shape> => {
  const { data } = await resized(cropped(photo, frame), mask);
  const colorAt = (cell: number): Uint8Array => data.subarray(cell * 3, cell * 3 + 3);
  const area = partOfBox(mask, zone.box);

  const core = shrunk(mask, 1);
  const rest = islandsOf(without(shrunk(core, 1), area)).flat();
  const cloth = rest.filter((_, index) => index % Math.ceil(rest.length / 300) === 0).map(colorAt);
  const suspects = islandsOf(within(mask, area)).flat();
  const foreign = suspects.filter((cell) => {
    const color = colorAt(cell);
    return cloth.filter((known) => squaredDistance(known, color) < 26 ** 2).length < cloth.length * 0.025;
  });
  const clutter = islandsOf(maskOfCells(mask, foreign)).filter((cells) => {
    const island = maskOfCells(mask, cells);
    const inner = shareInside(island, core);
    // Cells along the outline are blends of garment and floor, which matting deals with.
    return inner >= zone.leastInner && inner < 1 && areaOf(island) < zone.largestShare * areaOf(mask);
  });
  return { frame, mask: withoutSpecks(without(mask, maskOfCells(mask, clutter.flat()))) };
};
