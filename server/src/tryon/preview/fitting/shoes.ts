import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import { clamp, maxBy } from 'es-toolkit';
import { type Band, edgesAt, level, pointAt, smoothed, strip } from '../geometry/band.ts';
import { steps } from '../geometry/point.ts';
import { around, midOf, type Run, runsAt, spanOf, widestOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import { type Cloth, isOneOf } from './cloth.ts';
import type { Trim } from './neckline.ts';
import type { Wearer } from './wearer.ts';

/** From sole to top edge as seen from the front, in statures. */
const heights: Partial<Record<Subcategory, number>> = {
  'ankle boots': 0.105,
  'hiking boots': 0.105,
  'winter boots': 0.135,
  boots: 0.18,
  'rain boots': 0.2,
};

/** The nearer shoe of a pair, which is the one that reaches lowest, followed upward from its toe. */
const nearerShoe = ({ rows, top, bottom, sides }: Cloth): Band => {
  const widest = 0.5 * Math.max(spanOf(sides), bottom - top);
  const toe = bottom - 0.05 * (bottom - top);
  let last = widestOf(runsAt(rows, toe)) ?? sides;
  const rungs = steps(toe, top + 0.2 * (bottom - top), 40).flatMap((y) => {
    const shared = ([left, right]: Run): number => Math.min(right, last[1]) - Math.max(left, last[0]);
    const run = maxBy(runsAt(rows, y), shared);
    if (!run || shared(run) <= 0) return [];
    const [left, right] = around(midOf(last), widest / 2);
    last = spanOf(run) > widest ? [Math.max(run[0], left), Math.min(run[1], right)] : run;
    return [level(y, last)];
  });
  return smoothed(rungs.reverse());
};

const heightOf = ({ kind }: Cloth, stature: number): number => (heights[kind ?? 'shoes'] ?? 0.066) * stature;

/** A shoe's top edge dips over the instep, and a low-cut one shows most of it. */
export const belowInstep = (cloth: Cloth, { legs, stature }: Wearer): Trim => {
  const depth = (isOneOf(cloth, 'flats', 'heels') ? 0.03 : 0.009) * stature;
  const dips = legs.map(({ bare, foot }) => {
    const y = pointAt(foot, 1)[1] - heightOf(cloth, stature);
    return { y, edges: edgesAt(y < pointAt(foot, 0)[1] ? bare : foot, y + depth / 2) };
  });
  return ([x, y]) => {
    const outside = dips.map((dip) =>
      Math.hypot((2 * (x - midOf(dip.edges))) / spanOf(dip.edges), (y - dip.y) / depth),
    );
    return clamp((Math.min(...outside) - 1) * depth + 0.5, 0, 1);
  };
};

/** A pair is photographed from any angle, so one shoe's surface is wrapped onto the shape of each foot. */
export const fitShoes = (cloth: Cloth, { legs, stature }: Wearer): Panel[] => {
  const shoe = strip(nearerShoe(cloth), 0.1, 0.9);
  const lean = (band: Band): number => pointAt(band, 0.85)[0] - pointAt(band, 0.2)[0];
  return legs.map(({ bare, foot }) => {
    const [ankle, sole] = [pointAt(foot, 0)[1], pointAt(foot, 1)[1]];
    const to = steps(sole - heightOf(cloth, stature), sole, 40).map((y) =>
      level(y, edgesAt(y < ankle ? bare : foot, y)),
    );
    const from = lean(shoe) * lean(foot) < 0 ? strip(shoe, 1, 0) : shoe;
    return { from, to: smoothed(to, 8), cuts: [true, true] };
  });
};
