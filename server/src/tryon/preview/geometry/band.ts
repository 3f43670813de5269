import { clamp, sumBy, windowed } from 'es-toolkit';
import { between, curve, direction, distance, moved, type Pair, type Point, steps } from './point.ts';

/** A line across a limb or a piece of cloth, from edge to edge. */
export type Rung = [Point, Point];
/** A long shape as a ladder of rungs. Cloth is fitted by taking each rung of one band onto the same rung of another. */
export type Band = Rung[];

export const level = (y: number, [left, right]: Pair<number>): Rung => [
  [left, y],
  [right, y],
];

export const middleOf = ([a, b]: Rung): Point => between(a, b);
export const widthOf = ([a, b]: Rung): number => distance(a, b);

/** `share` runs from 0 at the first rung to 1 at the last. */
export const rungAt = (band: Band, share: number): Rung => {
  const place = clamp(share, 0, 1) * (band.length - 1);
  const before = band[Math.floor(place)] ?? level(0, [0, 0]);
  const after = band[Math.ceil(place)] ?? before;
  return [between(before[0], after[0], place % 1), between(before[1], after[1], place % 1)];
};

export const pointAt = (band: Band, share: number): Point => middleOf(rungAt(band, share));

export const section = (band: Band, from: number, to: number, count = band.length): Band =>
  steps(from, to, count).map((share) => rungAt(band, share));

export const lengthOf = (band: Band): number =>
  sumBy(windowed(band, 2), (pair) => distance(pointAt(pair, 0), pointAt(pair, 1)));

/** The strip between two shares of the band's width. */
export const strip = (band: Band, from: number, to: number): Band =>
  band.map(([a, b]) => [between(a, b, from), between(a, b, to)]);

/** Wider by `margin` at each edge. */
export const widened = (band: Band, margin: number): Band =>
  band.map(([a, b]) => [moved(a, direction(b, a), margin), moved(b, direction(a, b), margin)]);

/** With its kinks ironed out. The end rungs stay where they are. */
export const smoothed = (band: Band, passes = 1): Band => {
  if (passes === 0) return band;
  const once = band.map((rung, index): Rung => {
    const [before, after] = [band[index - 1], band[index + 1]];
    if (!before || !after) return rung;
    return [between(rung[0], between(before[0], after[0])), between(rung[1], between(before[1], after[1]))];
  });
  return smoothed(once, passes - 1);
};

/** The left and right edges, at height `y`, of a band that runs downward. */
export const edgesAt = (band: Band, y: number): Pair<number> => [
  curve(...band.map(([left]): Point => [left[1], left[0]]))(y),
  curve(...band.map(([, right]): Point => [right[1], right[0]]))(y),
];
