import { clamp } from 'es-toolkit';
import type { Size } from '../../../lens/pixels/raster.ts';
import { type Band, rungAt, widthOf } from '../geometry/band.ts';
import { between, bothSides, mix, type Pair, type Point, steps } from '../geometry/point.ts';
import type { Layer, Texture } from './layer.ts';

/** A band of a texture, and where it goes. */
export type Panel = {
  from: Band;
  to: Band;
  /** The part of a round body's width that it covers, for shading. All of it by default. */
  arc?: Pair<number>;
  isFlat?: boolean;
  /** Which edges end the cloth. A band follows an outline only roughly, so otherwise a little more is carried along. */
  cuts?: Pair<boolean>;
};

type Vertex = { from: Point; to: Point; light: number; opacity: number };

const meshOf = ({ from, to, arc = [0, 1], isFlat = false, cuts = [false, false] }: Panel): Vertex[][] =>
  steps(0, 1, Math.max(from.length, to.length)).map((down) => {
    const [source, target] = [rungAt(from, down), rungAt(to, down)];
    // A cut edge fades over one pixel.
    const [before, after] = bothSides((_, at) => (cuts[at] ? 1.2 / Math.max(1, widthOf(target)) : 0.12));
    return [-before, ...steps(0, 1, 11), 1 + after].map((share) => ({
      from: between(...source, share),
      to: between(...target, share),
      light: isFlat ? 1 : 1.04 - 0.3 * Math.min(1, Math.abs(2 * mix(...arc, share) - 1)) ** 2.5,
      opacity: Number(!((share < 0 && cuts[0]) || (share > 1 && cuts[1]))),
    }));
  });

const paintPixel = (
  { data }: Layer,
  at: number,
  texture: Texture,
  u: number,
  v: number,
  light: number,
  opacity: number,
): void => {
  const { data: source, width, height } = texture;
  if (!(u >= 0 && v >= 0 && u < width - 1 && v < height - 1)) return;
  const [fx, fy] = [u - Math.floor(u), v - Math.floor(v)];
  const corner = (Math.floor(v) * width + Math.floor(u)) * 4;
  let clear = 0;
  for (let channel = 3; channel >= 0; channel--) {
    const first = corner + channel;
    const above = (source[first] ?? 0) * (1 - fx) + (source[first + 4] ?? 0) * fx;
    const below = (source[first + width * 4] ?? 0) * (1 - fx) + (source[first + width * 4 + 4] ?? 0) * fx;
    const value = (above * (1 - fy) + below * fy) * opacity;
    if (channel === 3) clear = 1 - value / 255;
    if (clear === 1) return;
    data[at + channel] = (channel === 3 ? value : value * light) + (data[at + channel] ?? 0) * clear;
  }
};

const paintTriangle = (layer: Layer, texture: Texture, a: Vertex, b: Vertex, c: Vertex): void => {
  const [[ax, ay], [bx, by], [cx, cy]] = [a.to, b.to, c.to];
  const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
  if (Math.abs(area) < 1e-6) return;
  const left = Math.max(layer.left, Math.floor(Math.min(ax, bx, cx)));
  const right = Math.min(layer.left + layer.width, Math.max(ax, bx, cx));
  const bottom = Math.min(layer.top + layer.height, Math.max(ay, by, cy));
  for (let y = Math.max(layer.top, Math.floor(Math.min(ay, by, cy))); y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const toB = ((x + 0.5 - ax) * (cy - ay) - (cx - ax) * (y + 0.5 - ay)) / area;
      const toC = ((bx - ax) * (y + 0.5 - ay) - (x + 0.5 - ax) * (by - ay)) / area;
      const toA = 1 - toB - toC;
      if (toA < -1e-9 || toB < -1e-9 || toC < -1e-9) continue;
      const u = a.from[0] * toA + b.from[0] * toB + c.from[0] * toC - 0.5;
      const v = a.from[1] * toA + b.from[1] * toB + c.from[1] * toC - 0.5;
      const at = ((y - layer.top) * layer.width + x - layer.left) * 4;
      const opacity = a.opacity * toA + b.opacity * toB + c.opacity * toC;
      paintPixel(layer, at, texture, u, v, a.light * toA + b.light * toB + c.light * toC, opacity);
    }
  }
};

/** The panels bent into place and shaded as if round, with `margin` clear pixels about them. */
export const warp = (texture: Texture, panels: Panel[], canvas: Size, margin = 0): Layer => {
  const meshes = panels.map(meshOf);
  const bounds = (axis: 0 | 1, most: number): [number, number] => {
    const places = meshes.flat(2).map(({ to }) => to[axis]);
    const start = clamp(Math.floor(Math.min(...places) - margin), 0, most);
    return [start, clamp(Math.ceil(Math.max(...places) + margin), start, most) - start];
  };
  const [[left, width], [top, height]] = [bounds(0, canvas.width), bounds(1, canvas.height)];
  const layer = { left, top, width, height, data: new Uint8ClampedArray(width * height * 4) };

  for (const mesh of meshes) {
    mesh.forEach((row, down) => {
      row.forEach((corner, column) => {
        const [beside, below, opposite] = [row[column + 1], mesh[down + 1]?.[column], mesh[down + 1]?.[column + 1]];
        if (!beside || !below || !opposite) return;
        paintTriangle(layer, texture, corner, beside, below);
        paintTriangle(layer, texture, opposite, below, beside);
      });
    });
  }
  return layer;
};
