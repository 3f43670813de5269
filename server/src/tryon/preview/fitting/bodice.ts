import { clamp, maxBy, meanBy, range } from 'es-toolkit';
import { type Band, smoothed } from '../geometry/band.ts';
import {
  across,
  along,
  between,
  bothSides,
  curve,
  direction,
  distance,
  mix,
  moved,
  type Pair,
  type Point,
  type Side,
  steps,
} from '../geometry/point.ts';
import { around, extentOf, holds, midOf, pointsOf, runsAt, spanOf } from '../geometry/rows.ts';
import { typicalExtent } from '../pose/build.ts';
import { type Cloth, isOneOf } from './cloth.ts';

/** One side of a top, a dress or a coat, as its cutout shows it. `seamAt` gives the body's edge at any height. */
export type Half = { neck: Point; shoulder: Point; armpit: Point; seamAt: (y: number) => number; sleeve?: Band };

/** `chest` is the width that it would have laid flat, which is all that tells its scale. */
export type Bodice = { halves: Pair<Half>; chest: number };

/** Of a garment whose sleeves hang against its sides, the body takes this share of the width. */
const bodyShare = 0.7;

/** The outline's distance from the centre line at any height, leaving out sleeves that lie apart. */
type Reach = (y: number) => number;

/** Where the outline steps in most sharply below a sleeve. */
const partingOf = (reach: Reach, top: number, lowest: number, half: number): number | undefined => {
  const step = (y: number): number => reach(y - 0.2 * half) + reach(y - 2) - 2 * reach(y);
  const y = maxBy(range(Math.round(top + 0.5 * half), Math.max(0, Math.round(lowest))), step);
  return y !== undefined && reach(y - 0.2 * half) > 1.14 * reach(y) && reach(y) > 0.35 * half ? y : undefined;
};

/** A sleeveless garment is scooped out above its chest, where a hanging sleeve would bulge. */
const hasArmhole = (reach: Reach, top: number, half: number): boolean =>
  steps(top + 0.45 * half, top + 1.1 * half, 12).some((y) => {
    const [above, below] = [reach(y - 0.3 * half), reach(y + 0.3 * half)];
    return below > 1.08 * reach(y) && (above + below) / 2 > 1.05 * reach(y);
  });

const sleeveOf = (cloth: Cloth, { shoulder, armpit, seamAt }: Half, side: Side, cuff: number): Band | undefined => {
  const points = pointsOf(cloth.rows, spanOf(cloth.sides) / 100).filter(([x, y]) => {
    const beyond = side * (x - seamAt(y));
    return beyond > 0 && (y < cuff || !steps(0, beyond, 12).every((by) => holds(cloth.rows, [x - side * by, y])));
  });
  const root = between(shoulder, armpit);
  const furthest = distance(root, maxBy(points, (point) => distance(root, point)) ?? root);
  const tips = points.filter((point) => distance(root, point) > 0.75 * furthest);
  if (points.length < 30) return undefined;

  const way = direction(between(shoulder, armpit, 0.3), [meanBy(tips, ([x]) => x), meanBy(tips, ([, y]) => y)]);
  const outward = across(way, side);
  const placed = points.map((point): Point => [along(point, root, way), along(point, root, outward)]);
  const [start, end] = [along(shoulder, root, way), maxBy(placed, ([down]) => down)?.[0] ?? 0];
  const rungs = steps(start, end + 2, 19).flatMap((down): Band => {
    const slice = placed.filter(([at]) => Math.abs(at - down) < 3 + (end - start) / 14).map(([, out]) => out);
    const middle = moved(root, way, down);
    if (slice.length === 0) return [];
    return [[moved(middle, outward, Math.max(...slice)), moved(middle, outward, Math.min(...slice))]];
  });
  return smoothed(rungs, 3);
};

/** Finds the shoulders, armpits and sleeves in a cutout, whether it was laid flat, hung up or worn. */
export const bodiceOf = (cloth: Cloth): Bodice => {
  const { rows, top, bottom, sides } = cloth;
  const height = bottom - top;
  const yoke = typicalExtent(rows, top + 0.03 * height, top + 0.2 * height) ?? sides;
  const core = around(midOf(yoke), 0.17 * spanOf(sides));
  const middle = typicalExtent(rows, top + 0.4 * height, top + 0.8 * height, core) ?? sides;
  const centreAt = curve([top + 0.1 * height, midOf(yoke)], [top + 0.6 * height, mix(midOf(yoke), midOf(middle), 0.7)]);
  const half = Math.min(spanOf(middle) / 2, (cloth.category === 'dress' ? 0.22 : 0.6) * height);

  const reaches = bothSides((side, at): Reach => (y) => {
    const extent = extentOf(runsAt(rows, y), around(centreAt(y), 0.75 * half));
    return extent ? Math.max(0, side * (extent[at] - centreAt(y))) : 0;
  });
  const partings = reaches.map((reach) => partingOf(reach, top, Math.min(top + 4 * half, top + 0.8 * height), half));
  const isSleeveless =
    isOneOf(cloth, 'tank top', 'camisole', 'vest') ||
    (cloth.category !== 'outerwear' &&
      partings.every((y) => y === undefined) &&
      reaches.some((reach) => hasArmhole(reach, top, half)));
  const topAt = (x: number): Point => [x, range(top, bottom).find((y) => holds(rows, [x, y])) ?? top];

  const sidesRead = bothSides((side, at) => {
    const [reach, parting] = [reaches[at], isSleeveless ? undefined : partings[at]];
    const out = (by: number, y: number): Point => [centreAt(y) + side * by, y];
    const slope = topAt(out(0.8 * Math.min(half, reach(parting ?? top + half)), top + half)[0])[1];
    const depth = Math.min(parting ?? Infinity, slope + (parting ? reach(parting) : 0.85 * half), top + 0.6 * height);
    const width = isSleeveless
      ? reach(depth)
      : parting && parting < depth + 1.2 * half
        ? reach(parting)
        : bodyShare * reach(depth);
    const strap = Math.min(...steps(slope + 0.4 * (depth - slope), depth, 6).map(reach));
    const tip = topAt(out(isSleeveless ? 0.95 * strap : 0.94 * width, depth)[0]);
    const shoulder: Point = [tip[0], Math.min(tip[1], mix(slope, depth, 0.5))];
    const neck = topAt(mix(centreAt(top), shoulder[0], 0.58));

    // Below the armpit the seam stays hidden until the sleeve parts from the body, or ends.
    const cuff = isSleeveless ? depth : (parting ?? Math.min(bottom, shoulder[1] + 2.6 * reach(depth)));
    const below = steps(cuff, bottom - 0.06 * height, 16).filter((y) => y >= cuff);
    const widest = (y: number): number => clamp(Math.max(reach(y), reach(clamp(y, cuff, Math.max(cuff, bottom - 0.14 * height)))), 0.6 * width, reach(cuff) + 0.6 * (y - cuff));
    const hidden = parting ? [] : steps(depth, cuff - 0.06 * height, 6).filter((y) => y > depth);
    const seam = [
      shoulder,
      out(width, depth),
      ...hidden.map((y) => out(Math.max(0.85 * width, reach(y) - (reach(depth) - width) * 1.2), y)),
      ...below.map((y) => out(widest(y), y)),
    ];
    const seamAt = curve(...seam.map(([x, y]): Point => [y, x]));
    const bare: Half = {
      neck: [neck[0], clamp(neck[1], shoulder[1] - 0.25 * width, shoulder[1])],
      shoulder,
      armpit: out(width, depth),
      seamAt,
    };
    const flat = width === reach(parting ?? depth) ? width : reach(depth);
    return { ...bare, sleeve: isSleeveless ? undefined : sleeveOf(cloth, bare, side, cuff), flat };
  });
  return { halves: sidesRead, chest: sidesRead[0].flat + sidesRead[1].flat || spanOf(sides) };
};
