import { maxBy } from 'es-toolkit';
import type { Mask } from '../../../lens/pixels/mask.ts';
import type { Pair, Point } from './point.ts';

/** Where a shape starts and stops along one row of pixels. */
export type Run = Pair<number>;
/** A shape as the runs in each of its rows. */
export type Rows = Run[][];

export const rowsOf = ({ data, width, height }: Mask): Rows =>
  Array.from({ length: height }, (_, y) => {
    const runs: Run[] = [];
    for (let x = 0; x < width; x++) {
      const start = x;
      while (x < width && (data[y * width + x] ?? 0) > 0.5) x++;
      if (x > start) runs.push([start, x]);
    }
    return runs;
  });

export const spanOf = ([left, right]: Run): number => right - left;
export const midOf = ([left, right]: Run): number => (left + right) / 2;
export const around = (x: number, half: number): Run => [x - half, x + half];

export const runsAt = (rows: Rows, y: number): Run[] => rows[Math.round(y)] ?? [];

/** From the first to the last of the runs that reach into `window`. */
export const extentOf = (runs: Run[], [from, to]: Run = [-Infinity, Infinity]): Run | undefined => {
  const reaches = ([left, right]: Run): boolean => right > from && left < to;
  const [first, last] = [runs.find(reaches), runs.findLast(reaches)];
  return first && last && [first[0], last[1]];
};

export const widestOf = (runs: Run[]): Run | undefined => maxBy(runs, spanOf);

export const holds = (rows: Rows, [x, y]: Point): boolean =>
  runsAt(rows, y).some(([left, right]) => x >= left && x < right);

export const topOf = (rows: Rows): number => rows.findIndex(({ length }) => length > 0);
export const bottomOf = (rows: Rows): number => rows.findLastIndex(({ length }) => length > 0);

/** The shape's points on a grid of the given pitch. */
export const pointsOf = (rows: Rows, pitch: number): Point[] => {
  const points: Point[] = [];
  for (let y = 0; y < rows.length; y += pitch)
    for (const [left, right] of runsAt(rows, y))
      for (let x = Math.ceil(left / pitch) * pitch; x < right; x += pitch) points.push([x, y]);
  return points;
};
