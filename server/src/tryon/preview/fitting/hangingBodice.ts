import { clamp, range, sumBy } from 'es-toolkit';
import { type Band, level, smoothed } from '../geometry/band.ts';
import { bothSides, curve, mix, type Point, type Side, steps } from '../geometry/point.ts';
import { extentOf, midOf, runsAt, spanOf } from '../geometry/rows.ts';
import { typicalExtent } from '../pose/build.ts';
import { type Cloth, isOneOf, layerOf } from './cloth.ts';
import { type Bodice, type Half, partingOf, type Reach, topAt } from './outline.ts';

/** As shares of half the width across the sleeves: half the body's width, a sleeve's width, and a sleeve's length. */
const [bodyShare, sleeveShare, sleeveLength] = [0.7, 0.4, 2.7];

/** A sleeveless garment is scooped out above its chest, where a hanging sleeve would bulge. */
const hasArmhole = (reach: Reach, top: number, half: number): boolean =>
  steps(top + 0.45 * half, top + 1.1 * half, 12).some((y) => {
    const [above, below] = [reach(y - 0.3 * half), reach(y + 0.3 * half)];
    return below > 1.08 * reach(y) && (above + below) / 2 > 1.05 * reach(y);
  });

/** The outermost strip of cloth, in the rows where it is not hidden. */
const sleeveOf = ({ rows }: Cloth, side: Side, heights: number[], centre: number, half: number): Band | undefined => {
  const rungs = heights.flatMap((y) => {
    const run = runsAt(rows, y).at(side < 0 ? 0 : -1);
    const outer = run?.[side < 0 ? 0 : 1] ?? centre;
    if (!run || side * (outer - centre) < 0.5 * half) return [];
    return [level(y, [outer, outer - side * Math.min(spanOf(run), sleeveShare * half)])];
  });
  return rungs.length > 2 ? smoothed(rungs) : undefined;
};

/** The top of the garment, not counting a hood or an unrolled collar. */
const belowHood = ({ rows, top, bottom, sides }: Cloth): number => {
  const chest = spanOf(typicalExtent(rows, mix(top, bottom, 0.25), mix(top, bottom, 0.45)) ?? sides);
  const shoulders = range(top, bottom).find((y) => spanOf(extentOf(runsAt(rows, y)) ?? [0, 0]) > 0.6 * chest) ?? top;
  return Math.max(top, Math.round(shoulders - 0.14 * chest));
};

/** Reads a garment that has no sleeves, or whose sleeves hang at its sides, as on a person or a hanger. */
export const hangingBodice = (cloth: Cloth): Bodice => {
  const { rows, bottom, sides } = cloth;
  const top = belowHood(cloth);
  const yoke = Math.min(
    0.45 * spanOf(sides),
    0.45 * (bottom - top),
    cloth.category === 'dress' ? 0.2 * (bottom - top) : Infinity,
  );
  const across = typicalExtent(rows, top + 0.7 * yoke, top + 1.3 * yoke) ?? sides;
  const [centre, half] = [midOf(across), spanOf(across) / 2];
  const reaches = bothSides(
    (side, at): Reach =>
      (y) =>
        side * ((extentOf(runsAt(rows, y))?.[at] ?? centre) - centre),
  );
  const cuffs = reaches.map((reach) => partingOf(reach, { ...cloth, top }, half));

  const bodyAt = (y: number): number =>
    sumBy(runsAt(rows, y), ([left, right]) =>
      Math.max(0, Math.min(right, centre + 0.6 * half) - Math.max(left, centre - 0.6 * half)),
    );
  const hem =
    cloth.category === 'top'
      ? (range(top, bottom + 1).findLast((y) => y > top + half && bodyAt(y) > 0.4 * half) ?? bottom)
      : bottom;
  const showsSleeves = layerOf(cloth) !== 'base' || hem < bottom - 0.3 * half || cuffs.every((y) => y !== undefined);
  const armholes = reaches.filter((reach) => hasArmhole(reach, top, half)).length;
  const looksSleeveless =
    cloth.category === 'dress' ? armholes > 0 || cuffs.every((y) => y === undefined) : armholes === 2;
  const isSleeveless = isOneOf(cloth, 'tank top', 'camisole', 'vest') || (!showsSleeves && looksSleeveless);

  const width = isSleeveless ? half : bodyShare * half;
  const depth = Math.min(top + (isSleeveless ? 1.1 : 0.95) * half, top + 0.6 * (hem - top));
  const halves = bothSides((side, at): Half => {
    const reach = reaches[at];
    const out = (by: number, y: number): Point => [centre + side * by, y];
    const tip = topAt(cloth, centre + side * (isSleeveless ? 0.8 : 0.76) * half);
    const shoulder: Point = [tip[0], Math.min(tip[1], top + 0.4 * (depth - top))];
    const cuff = isSleeveless ? depth : (cuffs[at] ?? Math.min(bottom + 1, shoulder[1] + sleeveLength * half));
    const seam = steps(depth, hem, 16).map((y) => {
      const seen = reach(Math.min(y, hem - 0.25 * half)) - (y < cuff ? half - width : 0);
      return out(clamp(seen, 0.8 * width, width + (y < cuff ? 0.1 : 0.4) * (y - depth)), y);
    });
    return {
      neck: out(0.4 * width, Math.max(top, shoulder[1] - 0.22 * half)),
      shoulder,
      armpit: out(width, depth),
      seamAt: curve(...[shoulder, ...seam].map(([x, y]): Point => [y, x])),
      sleeve: isSleeveless ? undefined : sleeveOf(cloth, side, steps(shoulder[1], cuff - 2, 20), centre, half),
    };
  });
  return { halves, hem, chest: 2 * half, lie: isSleeveless ? 'sleeveless' : 'hanging' };
};
