import type { Subcategory } from '@pleat/core/vocabulary/subcategories';
import { maxBy } from 'es-toolkit';
import { type Band, edgesAt, level, pointAt, smoothed, strip, widened } from '../geometry/band.ts';
import { steps } from '../geometry/point.ts';
import { around, midOf, type Run, runsAt, spanOf, widestOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import type { Cloth } from './cloth.ts';
import type { Wearer } from './wearer.ts';

/** From sole to top edge as seen from the front, in statures. */
const heights: Partial<Record<Subcategory, number>> = {
  'ankle boots': 0.105,
  'hiking boots': 0.105,
  'winter boots': 0.135,
  boots: 0.18,
  'rain boots': 0.2,
  flats: 0.045,
  heels: 0.05,
};

/** The nearer shoe of a pair, which is the one that reaches lowest, followed upward from its toe. */
const nearerShoe = ({ rows, top, bottom, sides }: Cloth): Band => {
  const widest = 0.6 * Math.max(spanOf(sides), bottom - top);
  let last: Run = widestOf(runsAt(rows, bottom - 1)) ?? sides;
  const rungs = steps(bottom - 1, top + 0.08 * (bottom - top), 20).map((y) => {
    const shared = ([left, right]: Run): number => Math.min(right, last[1]) - Math.max(left, last[0]);
    const run = maxBy(runsAt(rows, y), shared) ?? last;
    const [left, right] = around(midOf(last), widest / 2);
    last = spanOf(run) > widest && shared(run) > 0 ? [Math.max(run[0], left), Math.min(run[1], right)] : run;
    return level(y, last);
  });
  return smoothed(rungs.reverse());
};

/** A pair is photographed from any angle, so one shoe's surface is wrapped onto the shape of each foot. */
export const fitShoes = (cloth: Cloth, { legs, stature }: Wearer): Panel[] => {
  const shoe = strip(nearerShoe(cloth), 0.04, 0.96);
  const height = (heights[cloth.kind ?? 'shoes'] ?? 0.062) * stature;
  const lean = (band: Band): number => pointAt(band, 0.85)[0] - pointAt(band, 0.2)[0];
  return legs.map(({ bare, foot }) => {
    const [ankle, sole] = [pointAt(foot, 0)[1], pointAt(foot, 1)[1] + 0.004 * stature];
    const to = steps(sole - height, sole, 20).map((y) => level(y, edgesAt(y < ankle ? bare : foot, y)));
    const from = lean(shoe) * lean(foot) < 0 ? strip(shoe, 1, 0) : shoe;
    return { from, to: widened(smoothed(to), 0.002 * stature), cuts: [true, true] };
  });
};
