import { clamp } from 'es-toolkit';
import { curve, mix, type Point } from '../geometry/point.ts';
import { type Build, heightOf } from '../pose/build.ts';

/** The share of each point that a garment keeps. */
export type Trim = (point: Point) => number;

export const throatOf = ({ face, shoulders }: Build): number => mix(face[0], shoulders[0], 0.4);

/** Laid flat, a garment shows the back of its collar, which a neck would hide. */
export const besideNeck = (build: Build): Trim => {
  const { stature } = build;
  const [x, y] = [throatOf(build), heightOf(build, 'neck') - 0.008 * stature];
  return (point) => {
    const [aside, below] = [(point[0] - x) / (0.029 * stature), Math.max(0, point[1] - y) / (0.036 * stature)];
    return clamp((Math.sqrt(aside * aside + below * below) - 1) * 0.03 * stature + 0.5, 0, 1);
  };
};

/** Cloth lies on the slope of the shoulders, however square it lay on the floor. Only a collar stands above it. */
export const onShoulders = (build: Build, ease: number): Trim => {
  const { stature, breadth, shoulders } = build;
  const slope = curve(
    [0.036 * stature + ease, -0.07],
    [0.045 * stature + ease, -0.026],
    [0.8 * breadth, 0.006],
    [breadth + ease, 0.03],
  );
  const throat = throatOf(build);
  return ([x, y]) => {
    if (y > shoulders[1] + 0.04 * stature) return 1;
    const middle = mix(throat, shoulders[0], Math.min(1, (Math.abs(x - throat) / breadth) ** 2));
    return clamp(y + ease - shoulders[1] - slope(Math.abs(x - middle)) * stature + 0.5, 0, 1);
  };
};
