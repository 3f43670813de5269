// Garments are drawn on a 500 × 500 board whose centre line is x = 0.
export type Point = readonly [x: number, y: number];

export const pointsOf = (path: string): Point[] =>
  [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);

/** Closes the right half of an outline (absolute M, L, Q and C) by walking back along its mirror image. */
export const symmetric = (half: string): string => {
  const mirrored = pointsOf(half)
    .map(([x, y]) => `${-x} ${y}`)
    .reverse();
  const wayBack = ['L0 0', ...(half.match(/[LQC][^LQC]+/g) ?? []).reverse()].map(
    (segment) => segment.charAt(0) + mirrored.splice(0, pointsOf(segment).length).join(' '),
  );
  return `${half} ${wayBack.join(' ')}Z`;
};

/** Evenly spaced points, both ends included. */
export const spread = ([x1, y1]: Point, [x2, y2]: Point, count: number): Point[] =>
  Array.from({ length: count }, (_, index) => {
    const share = index / (count - 1);
    return [Math.round(x1 + (x2 - x1) * share), Math.round(y1 + (y2 - y1) * share)];
  });

export const box = (x: number, y: number, width: number, height: number, radius = 3): string => {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
};

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
