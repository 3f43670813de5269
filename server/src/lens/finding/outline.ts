import { maxBy } from 'es-toolkit';
import { type Outliner, type Prompt, samGrid } from '../networks/sam.ts';
import {
  areaOf,
  boxOf,
  grown,
  hardened,
  innerPoints,
  inverse,
  islandsOf,
  type Mask,
  maskOfCells,
  overlap,
  type Point,
  resampled,
  shareInside,
  union,
  within,
} from '../pixels/mask.ts';

/** Drops specks and stray parts, and fills holes that are tiny or that `expected` covers, such as prints. */
export const tidied = (mask: Mask, expected: Mask): Mask => {
  const islands = islandsOf(mask);
  const largest = islands[0]?.length ?? 0;
  const share = (cells: number[]): number => shareInside(maskOfCells(mask, cells), expected);
  const kept = islands.filter((cells, index) => index === 0 || (cells.length > largest * 0.04 && share(cells) > 0.5));
  const body = within(mask, grown(maskOfCells(mask, kept.flat()), 1));

  const reachesEdge = (cells: number[]): boolean =>
    cells.some((cell) => (cell + 1) % mask.width < 2 || cell < mask.width || cell >= mask.data.length - mask.width);
  const holes = islandsOf(inverse(body)).filter(
    (cells) => !reachesEdge(cells) && (cells.length <= 4 || share(cells) > 0.85),
  );
  return union(body, grown(maskOfCells(mask, holes.flat()), 1));
};

const outlineIsland = async (outliner: Outliner, rough: Mask, outside: Point[]): Promise<Mask> => {
  const box = boxOf(rough);
  const inside = innerPoints(rough, 5);
  const prompts: Prompt[] = [{ box }, { box, inside, outside }, { inside: inside.slice(0, 3), outside }];
  const candidates = (await Promise.all(prompts.map(outliner))).flat().map((outline) => {
    const crispness = areaOf(hardened(outline, 0.8)) / (areaOf(hardened(outline, 0.2)) || 1);
    const fit = overlap(hardened(outline), rough);
    return { outline, fit, score: fit + 0.2 * outline.quality + 0.2 * crispness };
  });
  const best = maxBy(candidates, ({ score }) => score);
  return best && best.fit > 0.3 ? tidied(best.outline, rough) : rough;
};

/** SAM's exact outline for a rough region. Separate parts, such as two shoes, are outlined one by one. */
export const outlineOf = async (outliner: Outliner, region: Mask, outside: Point[] = []): Promise<Mask> => {
  const rough = resampled(region, samGrid);
  const islands = islandsOf(rough);
  const parts = islands.filter((cells) => cells.length > (islands[0]?.length ?? 0) * 0.2).slice(0, 3);
  const outlines = await Promise.all(
    parts.map((cells) => outlineIsland(outliner, within(rough, grown(maskOfCells(rough, cells), 2)), outside)),
  );
  return outlines.reduce(union, maskOfCells(samGrid, []));
};
