import { median, range } from 'es-toolkit';
import { type PartMap, partRows } from '../body.ts';
import { edgesAt } from '../geometry/band.ts';
import { bothSides, mix, steps } from '../geometry/point.ts';
import { extentOf, holds, pointsOf, type Rows, type Run, runsAt } from '../geometry/rows.ts';
import { heightOf } from '../pose/build.ts';
import type { Pose } from '../pose/pose.ts';

/** A pose with the clothes that the person already has on: their outline, and the heights at which they end. */
export type Wearer = Pose & { clothes: Rows; topHem: number; lowestHem: number; carriesBag: boolean };

/** The left and right edges of the torso, or of both legs together. */
export const hullAt = (pose: Pose, y: number): Run => {
  if (y <= heightOf(pose, 'crotch')) return edgesAt(pose.torso, y);
  const edges = pose.legs.flatMap(({ bare }) => edgesAt(bare, y));
  return [Math.min(...edges), Math.max(...edges)];
};

export const wearerOf = (pose: Pose, map: PartMap): Wearer => {
  const hemOf = (rows: Rows): number => {
    const heights = range(Math.round(heightOf(pose, 'armpit')), map.height, 2).map((y) => ({
      y,
      hull: hullAt(pose, y),
    }));
    const ends = steps(0.1, 0.9, 9).map((share) =>
      heights.findLast(({ y, hull }) => holds(rows, [mix(...hull, share), y])),
    );
    return median(ends.map((end) => end?.y ?? 0));
  };
  // A pocket or a belt can be taken for a bag, but it does not stand out from the body.
  const carriesBag = pointsOf(partRows(map, 'bag'), 4).some(([x, y]) => {
    const [left, right] = hullAt(pose, y);
    return Math.max(left - x, x - right) > 0.03 * pose.stature;
  });
  const clothes = partRows(map, 'upper', 'lower');
  return { ...pose, clothes, topHem: hemOf(partRows(map, 'upper')), lowestHem: hemOf(clothes), carriesBag };
};

/** Edges let out to cover the clothes in the photo where those are only a little wider, which beats painting them out. */
export const letOut = ({ clothes, stature }: Wearer, y: number, edges: Run): Run => {
  const own = extentOf(runsAt(clothes, y), edges) ?? edges;
  return bothSides((side, at) => {
    const gap = side * (own[at] - edges[at]);
    return edges[at] + side * Math.max(0, Math.min(gap, 0.05 * stature - gap));
  });
};
