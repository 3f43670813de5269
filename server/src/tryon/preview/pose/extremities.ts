import { type Band, level, pointAt, type Rung, rungAt, smoothed, strip } from '../geometry/band.ts';
import { across, bothSides, curve, direction, mix, moved, steps } from '../geometry/point.ts';
import { around } from '../geometry/rows.ts';
import type { Arm } from './arms.ts';
import type { Build } from './build.ts';

export const faceOf = ({ face, stature }: Build): Band =>
  steps(-1, 1, 13).map((down) =>
    level(face[1] + 0.066 * down * stature, around(face[0], 0.05 * Math.sqrt(1 - down ** 2) * stature)),
  );

/** From behind the jaw, out along the slope of the shoulders, and down as far as a neckline goes. */
export const neckOf = ({ face, shoulders, stature, breadth }: Build): Band => {
  const half = curve(
    [-0.04, 0.028 * stature],
    [-0.02, 0.034 * stature],
    [0.01, 0.74 * breadth],
    [0.09, 0.62 * breadth],
  );
  const lean = curve([-0.08, 0], [-0.02, 0.4], [0.01, 1]);
  return smoothed(
    steps(-0.08, 0.09, 24).map((drop) =>
      level(shoulders[1] + drop * stature, around(mix(face[0], shoulders[0], lean(drop)), half(drop))),
    ),
  );
};

/** The part of an arm that is in front of the trunk: none at the shoulder, and all of it from the elbow. */
export const frontOf = ({ bare }: Arm): Band => {
  const shown = curve([0.15, 0], [0.5, 1]);
  return steps(0.15, 1, bare.length).flatMap((share) => strip([rungAt(bare, share)], 0, shown(share)));
};

/** Where the hand would be if it went straight on from the forearm. */
export const handOf = ({ bare }: Arm, stature: number): Band => {
  const wrist = pointAt(bare, 1);
  const way = direction(pointAt(bare, 0.8), wrist);
  const half = curve([0, 0.014], [0.45, 0.021], [0.8, 0.016], [1, 0.006]);
  return steps(0, 1, 8).map((share): Rung =>
    bothSides((side) => moved(moved(wrist, way, 0.09 * share * stature), across(way, side), half(share) * stature)),
  );
};
