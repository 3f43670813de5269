import { areaOf, boxOf, grown, islandsOf, type Mask, maskOfCells, shareInside, union, within } from '../pixels/mask.ts';
import { dot } from '../vectors.ts';
import { foregroundOf } from './foreground.ts';
import { groupAlike } from './grouping.ts';
import { sameGarment } from './patchInputs.ts';
import { textureOf, type View } from './view.ts';

const oneGarmentAbove = 0.75;
const onePairAbove = 0.8;
const smallestArea = 0.006;

const reachesEdge = (mask: Mask): boolean => {
  const [x, y, width, height] = boxOf(mask);
  return Math.min(x, y, 1 - x - width, 1 - y - height) < 0.001;
};

/** Largest first. What is small and cut off by the edge, like the photographer's foot, is not what the photo is of. */
const prominent = (regions: Mask[]): Mask[] => {
  const largest = Math.max(...regions.map(areaOf));
  return regions
    .filter((mask) => areaOf(mask) >= Math.max(smallestArea, largest * (reachesEdge(mask) ? 0.12 : 0.05)))
    .sort((a, b) => areaOf(b) - areaOf(a));
};

const paired = (view: View, regions: Mask[]): Mask[] => {
  const textured = regions.map((mask) => ({ mask, texture: textureOf(view, mask) }));
  const pairs = groupAlike(textured, (a, b) => dot(a.texture, b.texture), onePairAbove);
  return pairs.map((pair) => pair.map(({ mask }) => mask).reduce(union));
};

/** A rough mask for each garment or pair of shoes. */
export const garmentRegions = (view: View): Mask[] => {
  const { clothing, categories, tags } = view.marks;
  const maskFor = (cells: number[]): Mask => maskOfCells(clothing, cells);
  const isShoes = (mask: Mask): boolean => shareInside(mask, categories.shoes) > 0.5;

  const alike = groupAlike(
    islandsOf(clothing).flat(),
    (a, b) => sameGarment(tags[a] ?? [], tags[b] ?? []),
    oneGarmentAbove,
  );
  // Parts that are alike but lie apart are two garments, unless they are shoes.
  const apart = alike.map(maskFor).flatMap((mask) => {
    const islands = islandsOf(mask);
    const parts = islands.filter(({ length }) => length >= (islands[0]?.length ?? 0) * 0.25).map(maskFor);
    return isShoes(mask) ? parts.reduce(union) : parts;
  });
  return prominent([...apart.filter((mask) => !isShoes(mask)), ...paired(view, apart.filter(isShoes))]);
};

/** The patch head never saw a watch or a necklace, so those are looked for as whatever is unlike the photo's border. */
export const objectRegions = async (view: View): Promise<Mask[]> => {
  const rough = await foregroundOf(view);
  const clumps = islandsOf(grown(rough, 3)).map((cells) => within(rough, maskOfCells(rough, cells)));
  return prominent(paired(view, prominent(clumps)));
};
