import { figureRows, type PartMap, partRows } from '../body.ts';
import type { Band } from '../geometry/band.ts';
import type { Pair } from '../geometry/point.ts';
import { type Arm, findArms } from './arms.ts';
import type { Build } from './build.ts';
import { findLegs, type Leg } from './legs.ts';
import { expectedTorso, measuredTorso } from './torso.ts';

/** The torso runs from the shoulders to the crotch. */
export type Pose = Build & { torso: Band; arms: Pair<Arm>; legs: Pair<Leg> };

/** Fits a figure of usual proportions into the person's outline, which it follows wherever clothes don't mislead. */
export const poseOf = (map: PartMap, build: Build): Pose => {
  const figure = figureRows(map);
  const expected = expectedTorso(figure, build);
  const arms = findArms(map, build, expected);
  const torso = measuredTorso(figure, expected, arms, build);
  return { ...build, torso, arms, legs: findLegs(figure, partRows(map, 'upper'), build, torso) };
};
