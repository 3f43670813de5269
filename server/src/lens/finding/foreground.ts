import { median, range } from 'es-toolkit';
import { samGrid } from '../networks/sam.ts';
import { areaOf, hardened, type Mask, maskOf, resampled, union } from '../pixels/mask.ts';
import { type Raster, resized, type Size } from '../pixels/raster.ts';
import { dot, meanDirection, squaredDistance, unit } from '../vectors.ts';
import type { View } from './view.ts';

const borderCells = ({ width, height }: Size): number[] =>
  range(width * height).filter((cell) => (cell + 1) % width < 2 || cell < width || cell >= width * (height - 1));

/** What stands out from a backdrop of one colour, as in a shop's photo. */
const againstPlainBackdrop = async (picture: Raster): Promise<Mask | undefined> => {
  const { data } = await resized(picture, samGrid);
  const border = borderCells(samGrid);
  const backdrop = range(3).map((channel) => median(border.map((cell) => data[cell * 3 + channel] ?? 0)));
  const gap = (cell: number): number => Math.sqrt(squaredDistance(backdrop, data.subarray(cell * 3, cell * 3 + 3)));
  const isPlain = border.filter((cell) => gap(cell) < 10).length > border.length * 0.85;
  return isPlain ? maskOf(samGrid, (cell) => gap(cell) > 20) : undefined;
};

const unlikeBorder = ({ patches }: View): Mask => {
  const ground = meanDirection(borderCells(patches).flatMap((cell) => patches.vectors[cell] ?? []));
  const likeness = patches.vectors.map((vector) => dot(unit(vector), ground));
  const limit = 0.65 * Math.min(...likeness) + 0.35 * Math.max(...likeness);
  return maskOf(patches, (cell) => (likeness[cell] ?? 1) < limit);
};

/** A rough mask of the things in a photo, whatever they are. */
export const foregroundOf = async (view: View): Promise<Mask> => {
  const marked = hardened(resampled(view.marks.clothing, samGrid));
  const contrasting = await againstPlainBackdrop(view.picture);
  if (!contrasting) return union(marked, hardened(resampled(unlikeBorder(view), samGrid)));
  // White on white hardly stands out.
  return areaOf(contrasting) > areaOf(marked) * 0.6 ? contrasting : union(contrasting, marked);
};
