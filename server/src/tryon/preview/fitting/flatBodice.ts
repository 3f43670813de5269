import { clamp, maxBy, meanBy } from 'es-toolkit';
import { type Band, pointAt, smoothed } from '../geometry/band.ts';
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
import type { Cloth } from './cloth.ts';
import { type Bodice, type Half, liesOpen, partingOf, type Reach, topAt } from './outline.ts';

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

/** Finds the shoulders, armpits and sleeves of a garment, if it was laid flat with its sleeves spread. */
export const flatBodice = (cloth: Cloth): Bodice | undefined => {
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
  const [left, right] = bothSides((_, at) => partingOf(reaches[at], cloth, half));
  if (left === undefined || right === undefined || liesOpen(cloth)) return undefined;
  const widths: Pair<number> = [reaches[0](left), reaches[1](right)];
  if (Math.min(...widths) < 0.6 * Math.max(...widths)) return undefined;

  const halves = bothSides((side, at): Half => {
    const [reach, width, parting] = [reaches[at], widths[at], side < 0 ? left : right];
    const out = (by: number, y: number): Point => [centreAt(y) + side * by, y];
    const slope = topAt(cloth, out(0.8 * Math.min(half, width), top + half)[0])[1];
    // A sleeve can lie against the body for some way below the armpit.
    const armpit = out(width, Math.min(parting, slope + width, top + 0.6 * height));
    const tip = topAt(cloth, out(0.94 * width, armpit[1])[0]);
    const shoulder: Point = [tip[0], Math.min(tip[1], mix(slope, armpit[1], 0.5), armpit[1] - 2)];
    const neck = topAt(cloth, mix(centreAt(top), shoulder[0], 0.58));

    const aboveHem = Math.max(parting, bottom - 0.14 * height);
    const seam = steps(parting, aboveHem, 16).map((y) =>
      out(clamp(reach(y), 0.6 * width, width + 0.6 * (y - parting)), y),
    );
    const body: Half = {
      neck: [neck[0], clamp(neck[1], shoulder[1] - 0.25 * width, shoulder[1])],
      shoulder,
      armpit,
      seamAt: curve(...[shoulder, armpit, ...seam].map(([x, y]): Point => [y, x])),
    };
    return { ...body, sleeve: sleeveOf(cloth, body, side, parting) };
  });
  // On a person the sleeves stay close, and the body is narrow because it is round.
  const isSpread = halves.every(
    ({ sleeve = [], shoulder }) => Math.abs(direction(shoulder, pointAt(sleeve, 0.9))[0]) > 0.15,
  );
  return isSpread ? { halves, hem: bottom, chest: widths[0] + widths[1], lie: 'flat' } : undefined;
};
