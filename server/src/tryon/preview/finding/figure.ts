import { maxBy } from 'es-toolkit';
import { withoutSpecks } from '../../../lens/finding/outline.ts';
import { type Person, personAt } from '../../../lens/finding/person.ts';
import { type View, viewOf } from '../../../lens/finding/view.ts';
import type { Networks } from '../../../lens/networks/networks.ts';
import { samGrid } from '../../../lens/networks/sam.ts';
import {
  areaOf,
  boxOf,
  hardened,
  innerPoints,
  largestIsland,
  type Mask,
  maskOf,
  resampled,
  shareInside,
  without,
} from '../../../lens/pixels/mask.ts';
import { type Box, type Raster, wholeBox } from '../../../lens/pixels/raster.ts';
import { unit } from '../../../lens/vectors.ts';

/** Whoever poses for a try-on is large enough to be found on a coarse grid. */
const patchCount = 256;

/** What looks like the photo's sides, where no one who poses stands. */
const sceneryOf = async ({ products }: Networks, { patches }: View): Promise<Mask> => {
  const directions = patches.vectors.map(unit);
  const sides = directions.filter((_, cell) => (cell + 1) % patches.width < 2);
  const likeness = await products(directions, sides);
  return maskOf(patches, (cell) => Math.max(...(likeness[cell] ?? [])) > 0.6);
};

/** A patterned wall or curtain passes for cloth, so this prefers the cloth that is unlike the scenery. */
const clothesIn = async (networks: Networks, view: View): Promise<Mask> => {
  const apart = without(view.marks.clothing, await sceneryOf(networks, view));
  return largestIsland(resampled(areaOf(hardened(apart)) > 0.025 ? apart : view.marks.clothing, samGrid));
};

/** Of SAM's readings of the clothes, the one that goes on to the head and the feet without taking in the room. */
export const findFigure = async (networks: Networks, photo: Raster): Promise<Person | undefined> => {
  const view = await viewOf(networks, photo, wholeBox, patchCount);
  const clothes = await clothesIn(networks, view);
  const inside = innerPoints(clothes, 3);
  if (inside.length === 0) return undefined;

  const [left, top, width, height] = boxOf(clothes);
  const crown = Math.max(0, top - 0.15 * height);
  const box: Box = [left, crown, width, Math.min(1, top + 1.08 * height) - crown];
  const readings = await Promise.all([{ inside }, { inside: inside.slice(0, 1) }, { inside, box }].map(view.outliner));
  const scored = readings.flat().map((reading) => {
    const mask = withoutSpecks(reading);
    const [, , across, down] = boxOf(mask);
    const shape = 1.5 * Math.min(1.6, down / height) - Math.max(1.2, across / width);
    return { mask, score: shareInside(clothes, mask) + 1.5 * reading.quality + shape };
  });
  return personAt(networks, view, maxBy(scored, ({ score }) => score)?.mask ?? clothes);
};
