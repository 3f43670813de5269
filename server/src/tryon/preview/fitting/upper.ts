import { clamp, meanBy } from 'es-toolkit';
import { type Band, lengthOf, level, type Rung, section, smoothed, strip, widened } from '../geometry/band.ts';
import { between, bothSides, curve, mix, type Pair, type Point, steps } from '../geometry/point.ts';
import { midOf, type Run, spanOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import { heightOf } from '../pose/build.ts';
import { bodiceOf } from './bodice.ts';
import type { Cloth } from './cloth.ts';
import { hemOf } from './lengths.ts';
import { hullAt, letOut, type Wearer } from './wearer.ts';

/** `hasCollar` says that cloth stands up around the neck, as on a roll neck. */
export type UpperFit = { body: Panel; sleeves: Pair<Panel | undefined>; hasCollar: boolean };

/** The chest's width laid flat, in widths across the wearer's arms, and the room at each side, in statures. */
const cutOf = ({ category }: Cloth): { flatChest: number; ease: number } => {
  if (category === 'outerwear') return { flatChest: 1.12, ease: 0.008 };
  return { flatChest: category === 'dress' ? 0.92 : 1.04, ease: 0.004 };
};

/** Hangs a top, a dress or a coat from the shoulders, and brings its sleeves down along the arms. */
export const fitUpper = (cloth: Cloth, wearer: Wearer): UpperFit => {
  const { halves, chest } = bodiceOf(cloth);
  const { stature, shoulders, breadth } = wearer;
  const cut = cutOf(cloth);
  const ease = cut.ease * stature;
  const scale = (cut.flatChest * (breadth + 0.128 * stature)) / chest;

  const heightIn = (mark: 'neck' | 'shoulder' | 'armpit'): number => meanBy(halves, (half) => half[mark][1]);
  const [neck, armpit] = [heightOf(wearer, 'neck') - ease, heightOf(wearer, 'armpit')];
  const collar = (heightIn('neck') - cloth.top) * scale;
  const hem = hemOf(cloth, wearer, neck + (cloth.bottom - heightIn('neck')) * scale);

  const seams = (y: number): Run => bothSides((_, at) => halves[at].seamAt(y));
  const tips = bothSides(
    (side, at) => shoulders[0] + side * (halves[at].sleeve ? 0.84 * breadth + ease : 0.7 * breadth),
  );
  const bust = spanOf(hullAt(wearer, armpit)) / 2 + ease;
  const hips = midOf(hullAt(wearer, heightOf(wearer, 'hip')));
  const rows = steps(0, 1, 24).map((share) => {
    const [from, y] = [mix(heightIn('armpit'), cloth.bottom + 2, share), mix(armpit, hem, share)];
    // Cloth that spreads wide on a floor falls in folds on a body.
    const drape = bust * (spanOf(seams(from)) / spanOf(seams(heightIn('armpit'))) || 1) ** 0.75;
    const hull = hullAt(wearer, y);
    const middle = y > heightOf(wearer, 'hip') ? mix(hips, midOf(hull), 0.6) : midOf(hull);
    const edges = bothSides((side, at) => middle + side * Math.max(drape, side * (hull[at] - middle) + ease));
    return {
      from: level(from, seams(from)),
      to: level(y, y > heightOf(wearer, 'hip') ? letOut(wearer, y, edges) : edges),
    };
  });

  const yoke = bothSides((_, at) => halves[at].shoulder[0]);
  const body = {
    from: [
      level(cloth.top - 2, yoke),
      level(heightIn('neck'), yoke),
      bothSides((_, at): Point => [yoke[at], Math.max(heightIn('neck') + 1, halves[at].shoulder[1])]),
      ...smoothed(rows.map(({ from }) => from)),
    ],
    to: [
      level(neck - Math.min(collar, 0.04 * stature) - 1, tips),
      level(neck, tips),
      level(shoulders[1] - ease, tips),
      ...smoothed(
        rows.map(({ to }) => to),
        6,
      ),
    ],
  };

  const sleeves = bothSides((_, at) => {
    const [from, { clothed }] = [halves[at].sleeve, wearer.arms[at]];
    if (!from) return undefined;
    const reach = (lengthOf(from) * scale) / (0.34 * stature);
    return { from, to: widened(section(clothed, 0, reach > 0.78 ? 1 : Math.max(0.25, reach)), ease / 2) };
  });
  return { body, sleeves, hasCollar: cloth.category === 'top' && collar > 0.045 * stature };
};

/** The two fronts of a coat, parted to show what is under it. */
export const opened = ({ from, to }: Panel): Panel[] => {
  const gap = curve([0, 0.05], [0.15, 0.08], [1, 0.16]);
  return bothSides((side, at): Panel => {
    const front: Band = to.map((rung, index): Rung => [
      rung[at],
      between(...rung, 0.5 + side * gap(index / to.length)),
    ]);
    return { from: strip(from, at, 0.5), to: front, arc: [0, 0.5], cuts: [false, true] };
  });
};

/** How much of each point a garment keeps. Laid flat it shows the back of its collar, which the neck would hide. */
export const besideNeck = (wearer: Wearer): ((point: Point) => number) => {
  const { stature, face, shoulders } = wearer;
  const [x, y] = [mix(face[0], shoulders[0], 0.6), heightOf(wearer, 'neck') - 0.008 * stature];
  return (point) => {
    const [aside, below] = [(point[0] - x) / (0.031 * stature), Math.max(0, point[1] - y) / (0.036 * stature)];
    return clamp((Math.sqrt(aside * aside + below * below) - 1) * 0.03 * stature + 0.5, 0, 1);
  };
};
