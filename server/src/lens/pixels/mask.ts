import { clamp, maxBy } from 'es-toolkit';
import { dot } from '../vectors.ts';
import { type Box, type Size, wholeBox } from './raster.ts';

/** `[x, y]` as fractions of a picture. */
export type Point = [number, number];
/** How much of each cell of a grid over a picture belongs to something, from 0 to 1. */
export type Mask = Size & { data: Float32Array };

export const maskOf = ({ width, height }: Size, valueAt: (cell: number) => number | boolean | undefined): Mask => {
  const data = new Float32Array(width * height);
  for (let cell = 0; cell < data.length; cell++) data[cell] = Number(valueAt(cell) ?? 0);
  return { width, height, data };
};

export const maskOfCells = ({ width, height }: Size, cells: number[]): Mask => {
  const data = new Float32Array(width * height);
  for (const cell of cells) data[cell] = 1;
  return { width, height, data };
};

// These are used so often that each has its own loop, several times faster than a call for every cell.
export const hardened = ({ data: covers, width, height }: Mask, least = 0.5): Mask => {
  const data = new Float32Array(covers.length);
  for (let i = 0; i < data.length; i++) if ((covers[i] ?? 0) > least) data[i] = 1;
  return { width, height, data };
};

export const inverse = ({ data: covers, width, height }: Mask): Mask => {
  const data = new Float32Array(covers.length);
  for (let i = 0; i < data.length; i++) data[i] = 1 - (covers[i] ?? 0);
  return { width, height, data };
};

export const union = ({ data: a, width, height }: Mask, { data: b }: Mask): Mask => {
  const data = new Float32Array(a.length);
  for (let i = 0; i < data.length; i++) data[i] = Math.min(1, (a[i] ?? 0) + (b[i] ?? 0));
  return { width, height, data };
};

export const within = ({ data: a, width, height }: Mask, { data: b }: Mask): Mask => {
  const data = new Float32Array(a.length);
  for (let i = 0; i < data.length; i++) data[i] = Math.min(a[i] ?? 0, b[i] ?? 0);
  return { width, height, data };
};

export const without = (a: Mask, b: Mask): Mask => within(a, inverse(b));

/** As a fraction of the picture. */
export const areaOf = ({ data }: Mask): number => {
  let total = 0;
  for (let i = 0; i < data.length; i++) total += data[i] ?? 0;
  return total / data.length;
};

const sharedArea = (a: Mask, b: Mask): number => dot(a.data, b.data) / a.data.length;

export const shareInside = (part: Mask, whole: Mask): number => sharedArea(part, whole) / (areaOf(part) || 1);

/** Intersection over union. */
export const overlap = (a: Mask, b: Mask): number => {
  const shared = sharedArea(a, b);
  return shared / (areaOf(a) + areaOf(b) - shared || 1);
};

export const centreOf = ({ width, height }: Size, cell: number): Point => [
  ((cell % width) + 0.5) / width,
  (Math.floor(cell / width) + 0.5) / height,
];

export const boxOf = ({ data, width, height }: Size & { data: ArrayLike<number> }, least = 0.5): Box => {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((data[y * width + x] ?? 0) <= least) continue;
      if (x < left) left = x;
      if (y < top) top = y;
      if (x >= right) right = x + 1;
      bottom = y + 1;
    }
  }
  return right ? [left / width, top / height, (right - left) / width, (bottom - top) / height] : wholeBox;
};

/** The part of a mask under `box`, which may reach beyond it, on another grid. */
export const resampled = (mask: Mask, size: Size, [left, top, across, down] = wholeBox): Mask => {
  const { data: source, width, height } = mask;
  const data = new Float32Array(size.width * size.height);
  for (let row = 0; row < size.height; row++) {
    const v = top + ((row + 0.5) / size.height) * down;
    if (v < 0 || v > 1) continue;
    const y = clamp(v * height - 0.5, 0, height - 1);
    const [upper, lower, fy] = [Math.floor(y) * width, Math.ceil(y) * width, y - Math.floor(y)];
    for (let column = 0; column < size.width; column++) {
      const u = left + ((column + 0.5) / size.width) * across;
      if (u < 0 || u > 1) continue;
      const x = Math.min(Math.max(u * width - 0.5, 0), width - 1);
      const before = Math.floor(x);
      const after = Math.ceil(x);
      const fx = x - before;
      const above = (source[upper + before] ?? 0) * (1 - fx) + (source[upper + after] ?? 0) * fx;
      const below = (source[lower + before] ?? 0) * (1 - fx) + (source[lower + after] ?? 0) * fx;
      data[row * size.width + column] = above * (1 - fy) + below * fy;
    }
  }
  return { width: size.width, height: size.height, data };
};

/** Like `resampled`, for a much coarser grid: each cell is the mean of sixteen samples. */
export const averaged = (mask: Mask, size: Size, box = wholeBox): Mask => {
  const fine = resampled(mask, { width: size.width * 4, height: size.height * 4 }, box);
  return maskOf(size, (cell) => {
    const corner = Math.floor(cell / size.width) * 4 * fine.width + (cell % size.width) * 4;
    let total = 0;
    for (let i = 0; i < 16; i++) total += fine.data[corner + (i >> 2) * fine.width + (i & 3)] ?? 0;
    return total / 16;
  });
};

/** Blurs each row and writes it as a column, so that doing it twice blurs both ways. */
const blurredAndTurned = ({ data: source, width, height }: Mask, radius: number): Mask => {
  const data = new Float32Array(source.length);
  for (let y = 0; y < height; y++) {
    let total = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) total += source[y * width + x + radius] ?? 0;
      if (x > radius) total -= source[y * width + x - radius - 1] ?? 0;
      if (x >= 0) data[x * height + y] = total / (Math.min(x + radius, width - 1) - Math.max(x - radius, 0) + 1);
    }
  }
  return { data, width: height, height: width };
};

export const blurred = (mask: Mask, radius: number): Mask => blurredAndTurned(blurredAndTurned(mask, radius), radius);
export const grown = (mask: Mask, radius: number): Mask => hardened(blurred(hardened(mask), radius), 1e-4);
export const shrunk = (mask: Mask, radius: number): Mask => hardened(blurred(hardened(mask), radius), 1 - 1e-4);

/** The cells of each connected part, largest first. */
export const islandsOf = (mask: Mask): number[][] => {
  const { data: unseen, width } = hardened(mask);
  const islands: number[][] = [];
  for (let start = unseen.indexOf(1); start >= 0; start = unseen.indexOf(1, start)) {
    const island: number[] = [];
    const visit = (cell: number): void => {
      if (!unseen[cell]) return;
      unseen[cell] = 0;
      island.push(cell);
    };
    visit(start);
    for (const cell of island) {
      if (cell % width > 0) visit(cell - 1);
      if (cell % width < width - 1) visit(cell + 1);
      if (cell >= width) visit(cell - width);
      if (cell + width < unseen.length) visit(cell + width);
    }
    islands.push(island);
  }
  return islands.sort((a, b) => b.length - a.length);
};

export const largestIsland = (mask: Mask): Mask => maskOfCells(mask, islandsOf(mask)[0] ?? []);

/** Points well inside a mask, and far from each other. */
export const innerPoints = (mask: Mask, count: number): Point[] => {
  const depth = within(blurred(blurred(mask, 3), 3), mask).data;
  const deepest = depth.reduce((a, b) => Math.max(a, b));
  const deep = islandsOf(hardened({ ...mask, data: depth }, deepest * 0.8)).flat();
  const candidates = deep.map((cell) => centreOf(mask, cell));
  const [x, y, width, height] = boxOf(mask);
  const apart = (a: Point, b: Point): number => (a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2;

  const points: Point[] = [];
  while (points.length < count) {
    const next = maxBy(candidates, (point) =>
      points.length
        ? points.reduce((least, other) => Math.min(least, apart(point, other)), Infinity)
        : -apart(point, [x + width / 2, y + height / 2]),
    );
    if (!next) break;
    points.push(next);
  }
  return points;
};
