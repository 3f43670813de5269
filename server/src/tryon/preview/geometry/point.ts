/** `[x, y]` in pixels. */
export type Point = [number, number];

/** The picture's left and right, as directions along x. */
export type Side = -1 | 1;
export type Pair<T> = [left: T, right: T];

export const bothSides = <T>(make: (side: Side, index: 0 | 1) => T): Pair<T> => [make(-1, 0), make(1, 1)];

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;
export const between = (a: Point, b: Point, share = 0.5): Point => [mix(a[0], b[0], share), mix(a[1], b[1], share)];
export const distance = (a: Point, b: Point): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const moved = (point: Point, way: Point, by: number): Point => [point[0] + way[0] * by, point[1] + way[1] * by];

export const direction = (from: Point, to: Point): Point => {
  const length = distance(from, to) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
};

/** A quarter turn, which takes down to `side`. */
export const across = ([x, y]: Point, side: Side): Point => [side * y, -side * x];

/** How far `point` lies from `origin`, measured along `way`. */
export const along = (point: Point, origin: Point, way: Point): number =>
  (point[0] - origin[0]) * way[0] + (point[1] - origin[1]) * way[1];

export const distanceToSegment = (point: Point, a: Point, b: Point): number => {
  const way = direction(a, b);
  return distance(point, moved(a, way, Math.min(distance(a, b), Math.max(0, along(point, a, way)))));
};

/** The function that joins `[input, output]` stops with straight lines, and is level beyond them. */
export const curve =
  (...stops: Point[]) =>
  (input: number): number => {
    const next = stops.findIndex(([at]) => at > input);
    const [before, after] = next < 0 ? [stops.at(-1)] : [stops[next - 1], stops[next]];
    if (!before || !after) return (before ?? after)?.[1] ?? 0;
    return mix(before[1], after[1], (input - before[0]) / (after[0] - before[0]));
  };

/** `count` evenly spaced values, both ends included. */
export const steps = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count }, (_, step) => mix(from, to, step / (count - 1)));
