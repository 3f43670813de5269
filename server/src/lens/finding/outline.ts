import { compact, maxBy } from 'es-toolkit';
import { type Outline, type Outliner, type Prompt, samGrid } from '../networks/sam.ts';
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
  shrunk,
  union,
  within,
  without,
} from '../pixels/mask.ts';
import { addScaled } from '../vectors.ts';

export const withoutSpecks = (mask: Mask, expected = mask): Mask => {
  const [largest = [], ...others] = islandsOf(mask);
  const kept = others.filter(
    (cells) => cells.length > largest.length * 0.06 && shareInside(maskOfCells(mask, cells), expected) > 0.5,
  );
  return within(mask, grown(maskOfCells(mask, largest.concat(...kept)), 1));
};

/** Drops specks and stray parts, and fills holes that are tiny or that `expected` covers, such as prints. */
export const tidied = (mask: Mask, expected: Mask): Mask => {
  const body = withoutSpecks(mask, expected);
  // The gap between two legs or under a sleeve is too narrow to show in `expected`, but it is long.
  const isPrint = (hole: Mask): boolean => {
    const [, , width, height] = boxOf(hole);
    return shareInside(hole, expected) > 0.85 && (width > height || areaOf(hole) > 0.22 * height ** 2);
  };
  const reachesEdge = (cells: number[]): boolean =>
    cells.some((cell) => (cell + 1) % mask.width < 2 || cell < mask.width || cell >= mask.data.length - mask.width);
  const holes = islandsOf(inverse(body)).filter(
    (cells) => !reachesEdge(cells) && (cells.length <= 4 || isPrint(maskOfCells(mask, cells))),
  );
  return union(body, grown(maskOfCells(mask, holes.flat()), 1));
};

/** Near 1 when SAM is in no doubt where the edge runs. */
const crispnessOf = ({ data }: Mask): number => {
  let [sure, possible] = [0, 1];
  for (let cell = 0; cell < data.length; cell++) {
    if ((data[cell] ?? 0) > 0.85) sure++;
    if ((data[cell] ?? 0) > 0.15) possible++;
  }
  return sure / possible;
};

/** Where SAM's good readings disagree or hesitate lie hangers, shadows and slivers of floor, so those are left out. */
const agreed = (best: Outline, all: Outline[]): Mask => {
  const alike = all.filter(
    (other) => other !== best && overlap(other, best) > 0.8 && crispnessOf(other) > crispnessOf(best) - 0.07,
  );
  const mean = maskOfCells(best, []);
  for (const { data } of [best, ...alike]) addScaled(mean.data, data, 1 / (alike.length + 1));
  const strict = { ...mean, data: mean.data.map((chance) => chance / (chance + 3 * (1 - chance))) };
  if (areaOf(strict) < 0.85 * areaOf(best)) return best;
  // A zip is doubtful too, but it is no gap.
  return union(strict, within(hardened(mean), without(shrunk(grown(strict, 1), 1), hardened(strict))));
};

type Hints = {
  /** Points on other items. */
  outside?: Point[];
  /** The cost of spilling over the region, against falling short. On a floor it more often misses a sleeve. */
  spillCost?: number;
};

const outlineIsland = async (outliner: Outliner, rough: Mask, hints: Hints): Promise<Mask> => {
  const { outside = [], spillCost = 0.4 } = hints;
  const bestOf = (outlines: Outline[], wanted: Mask): Outline | undefined => {
    const fitted = outlines.map((outline) => ({
      outline,
      fit: 1 / (1 / shareInside(wanted, outline) + spillCost * (1 / shareInside(outline, wanted) - 1)),
    }));
    const score = ({ outline, fit }: (typeof fitted)[number]): number =>
      fit + 0.5 * outline.quality + 0.7 * crispnessOf(outline);
    return maxBy(
      fitted.filter(({ fit }) => fit > 0.3),
      score,
    )?.outline;
  };

  const box = boxOf(grown(rough, 1));
  const inside = innerPoints(rough, 5);
  const prompts: Prompt[] = [{ box }, { box, inside, outside }, { inside: inside.slice(0, 3), outside }];
  const outlines = (await Promise.all(prompts.map(outliner))).flat();
  const whole = bestOf(outlines, rough);
  if (whole && whole.quality > 0.95 && crispnessOf(whole) > 0.92) return tidied(agreed(whole, outlines), rough);

  // Asked for two shoes at once, SAM takes in the floor between them, so they are also tried one after the other.
  const first = bestOf(await outliner({ inside: inside.slice(1, 2) }), rough);
  const rest = first && shareInside(rough, first) < 0.75 ? without(rough, first) : undefined;
  const second =
    rest && innerPoints(rest, 1).length ? bestOf(await outliner({ inside: innerPoints(rest, 1) }), rest) : undefined;
  const both = first && second && { ...union(first, second), quality: (first.quality + second.quality) / 2 };
  const best = bestOf(compact([whole, first, both]), rough);
  return best ? tidied(agreed(best, best === both ? [] : outlines), rough) : rough;
};

/** SAM's exact outline for a rough region. Separate parts, such as two shoes, are outlined one by one. */
export const outlineOf = async (outliner: Outliner, region: Mask, hints: Hints = {}): Promise<Mask> => {
  const rough = resampled(region, samGrid);
  const islands = islandsOf(rough);
  const parts = islands.filter((cells) => cells.length > (islands[0]?.length ?? 0) * 0.2).slice(0, 3);
  const outlines = await Promise.all(
    parts.map((cells) => outlineIsland(outliner, within(rough, grown(maskOfCells(rough, cells), 2)), hints)),
  );
  return outlines.reduce(union, maskOfCells(samGrid, []));
};
