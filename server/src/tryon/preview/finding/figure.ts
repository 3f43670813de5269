import { findPerson, type Person } from '../../../lens/finding/person.ts';
import { type View, viewOf } from '../../../lens/finding/view.ts';
import type { Networks } from '../../../lens/networks/networks.ts';
import { areaOf, hardened, type Mask, maskOf, without } from '../../../lens/pixels/mask.ts';
import { type Raster, wholeBox } from '../../../lens/pixels/raster.ts';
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

/** A patterned wall or curtain passes for cloth, so the search starts from the cloth that is unlike the scenery. */
export const findFigure = async (networks: Networks, photo: Raster): Promise<Person | undefined> => {
  const view = await viewOf(networks, photo, wholeBox, patchCount);
  const apart = without(view.marks.clothing, await sceneryOf(networks, view));
  const clothing = areaOf(hardened(apart)) > 0.04 ? apart : view.marks.clothing;
  return findPerson(networks, { ...view, marks: { ...view.marks, clothing } });
};
