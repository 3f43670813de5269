import { maxBy, range } from 'es-toolkit';
import type { Band } from '../geometry/band.ts';
import { mix, type Pair, type Point, steps } from '../geometry/point.ts';
import { holds } from '../geometry/rows.ts';
import type { Cloth } from './cloth.ts';

/** One side of a top, a dress or a coat, as its cutout shows it. `seamAt` gives the body's edge at any height. */
export type Half = { neck: Point; shoulder: Point; armpit: Point; seamAt: (y: number) => number; sleeve?: Band };

/** `chest` is all that tells the scale: across the body if it lies flat, and across the sleeves too if it hangs. */
export type Bodice = { halves: Pair<Half>; hem: number; chest: number; lie: 'flat' | 'hanging' | 'sleeveless' };

/** The outline's distance from the centre line at any height. */
export type Reach = (y: number) => number;

/** Where the outline steps in most sharply below a sleeve. `half` is roughly half the garment's width. */
export const partingOf = (reach: Reach, { top, bottom }: Cloth, half: number): number | undefined => {
  const step = (y: number): number => reach(y - 0.2 * half) + reach(y - 2) - 2 * reach(y);
  const heights = range(Math.round(top + 0.5 * half), Math.round(top + Math.min(4 * half, 0.88 * (bottom - top))));
  const y = maxBy(
    heights.filter((each) => reach(each) > 0.35 * half),
    step,
  );
  return y !== undefined && reach(y - 0.2 * half) > 1.14 * reach(y) ? y : undefined;
};

export const topAt = ({ rows, top, bottom }: Cloth, x: number): Point => [
  x,
  range(top, bottom).find((y) => holds(rows, [x, y])) ?? top,
];

/** Whether there is a gap down its front, as when a coat was cut out of a photo of someone wearing it open. */
export const liesOpen = ({ rows, top, bottom, sides }: Cloth): boolean =>
  steps(0.4, 0.6, 3).some((across) => {
    const points = steps(0.2, 0.7, 10).map((down): Point => [mix(...sides, across), mix(top, bottom, down)]);
    return points.filter((point) => holds(rows, point)).length < 6;
  });
