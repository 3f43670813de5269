import { clamp, meanBy } from 'es-toolkit';
import {
  type Band,
  lengthOf,
  level,
  type Rung,
  rungAt,
  section,
  smoothed,
  strip,
  widened,
  widthOf,
} from '../geometry/band.ts';
import { between, bothSides, curve, mix, type Pair, type Point, steps } from '../geometry/point.ts';
import { around, midOf, type Run, spanOf } from '../geometry/rows.ts';
import type { Panel } from '../painting/warp.ts';
import { heightOf, usualBreadth } from '../pose/build.ts';
import { type Cloth, layerOf, roundness } from './cloth.ts';
import { flatBodice } from './flatBodice.ts';
import { hangingBodice } from './hangingBodice.ts';
import { hemOf } from './lengths.ts';
import { besideNeck, onShoulders, throatOf, type Trim } from './neckline.ts';
import type { Bodice } from './outline.ts';
import { hullAt, letOut, type Wearer } from './wearer.ts';

export type UpperFit = { body: Panel; sleeves: Pair<Panel | undefined>; trim: Trim };

/** The width that the bodice's chest would have in the photo, if it were in the wearer's size. */
const chestFor = ({ category }: Cloth, { lie }: Bodice, { breadth, padding, stature }: Wearer): number => {
  if (lie === 'hanging') return 2.1 * (breadth + padding);
  // Someone turned aside looks narrower than they are.
  const arms = breadth + usualBreadth * stature;
  if (category === 'outerwear') return 1.12 * arms;
  return (category === 'dress' ? 0.88 : 1.04) * (lie === 'sleeveless' ? 0.88 : 1) * arms;
};

/** The share of the arm that the sleeves cover. One that nearly reaches the wrist was only bunched or foreshortened. */
const reachOf = (cloth: Cloth, { lie }: Bodice, length: number): number => {
  const forBase = lie === 'hanging' ? 0.85 : 0.75;
  const nearly = layerOf(cloth) === 'base' ? forBase : 0.45;
  const reach = length / 0.345;
  return reach > nearly ? 1 : Math.max(0.25, reach);
};

const fitSleeve = (sleeve: Band, arm: Band, scale: number, stature: number): Panel => {
  const from = strip(section(sleeve, 0.12, 0.95, 24), 0.12, 0.92);
  const to = section(arm, 0, 1, 24).flatMap((rung, index) => {
    const spare = roundness * scale * widthOf(rungAt(from, index / 23)) - widthOf(rung);
    return widened([rung], clamp(spare / 2, 0.002 * stature, 0.007 * stature) * Math.min(1, 0.3 + index / 12));
  });
  return { from, to, cuts: [true, true], arc: [0, 0.9] };
};

/** Hangs a top, a dress or a coat from the shoulders, and brings its sleeves down along the arms. */
export const fitUpper = (cloth: Cloth, wearer: Wearer): UpperFit => {
  const bodice = flatBodice(cloth) ?? hangingBodice(cloth);
  const { halves } = bodice;
  const { stature, shoulders, breadth } = wearer;
  const isCoat = cloth.category === 'outerwear';
  const ease = isCoat ? 0.008 * stature + wearer.padding / 2 : 0.004 * stature;
  const byChest = chestFor(cloth, bodice, wearer) / bodice.chest;

  const heightIn = (mark: 'neck' | 'shoulder' | 'armpit'): number => meanBy(halves, (half) => half[mark][1]);
  const [neck, armpit] = [heightOf(wearer, 'neck') + 0.008 * stature - ease, heightOf(wearer, 'armpit')];
  const length = Math.max(1, bodice.hem - heightIn('neck'));
  const hem = hemOf(cloth, wearer, neck + length * byChest);
  const scale = Math.max(byChest, mix(byChest, (hem - neck) / length, 0.5));
  const collar = (heightIn('neck') - cloth.top) * scale;

  const seams = (y: number): Run => bothSides((_, at) => halves[at].seamAt(y));
  const tips = bothSides(
    (side, at) => shoulders[0] + side * (halves[at].sleeve ? 0.78 * breadth + ease : 0.7 * breadth),
  );
  const bust = spanOf(hullAt(wearer, armpit)) / 2 + ease;
  const hips = midOf(hullAt(wearer, heightOf(wearer, 'hip')));
  const rows = steps(0, 1, 24).map((share) => {
    const [from, y] = [mix(heightIn('armpit'), bodice.hem + 2, share), mix(armpit, hem, share)];
    // Cloth that spreads wide on a floor falls in folds on a body.
    const drape =
      bust * (spanOf(seams(from)) / spanOf(seams(heightIn('armpit'))) || 1) ** (bodice.lie === 'hanging' ? 1 : 0.75);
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
      level(neck - Math.min(collar, 0.03 * stature) - 1, around(throatOf(wearer), spanOf(tips) / 2)),
      level(neck, around(throatOf(wearer), spanOf(tips) / 2)),
      level(shoulders[1] + 0.006 * stature - ease, tips),
      ...smoothed(
        rows.map(({ to }) => to),
        6,
      ),
    ],
  };

  const reach = reachOf(
    cloth,
    bodice,
    (Math.max(...halves.map(({ sleeve = [] }) => lengthOf(sleeve))) * scale) / stature,
  );
  const [sloped, open] = [onShoulders(wearer, ease), besideNeck(wearer)];
  const isRollNeck = cloth.kind === 'turtleneck' || (cloth.kind === 'sweater' && collar > 0.04 * stature);
  return {
    body: { ...body, arc: [0.04, 0.96], cuts: bothSides((_, at) => Boolean(halves[at].sleeve)) },
    sleeves: bothSides(
      (_, at) =>
        halves[at].sleeve && fitSleeve(halves[at].sleeve, section(wearer.arms[at].clothed, 0, reach), scale, stature),
    ),
    trim: isRollNeck ? sloped : (point) => Math.min(sloped(point), open(point)),
  };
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
