import type { Mask } from '../../../lens/pixels/mask.ts';
import type { Point } from '../geometry/point.ts';

/** How far inside a mask each point lies, in pixels. The picture's border is no edge, since a person goes on past it. */
export const depthIn = ({ data, width, height }: Mask): ((point: Point) => number) => {
  const depths = data.map((cover) => (cover > 0.5 ? width : 0));
  const sweep = (start: number, step: 1 | -1): void => {
    const from = (pixel: number, length: number): number => (depths[pixel] ?? width) + length;
    for (let pixel = start; pixel >= 0 && pixel < depths.length; pixel += step) {
      if (!depths[pixel]) continue;
      const behind = pixel - step * width;
      const diagonal = Math.min(from(behind - 1, Math.SQRT2), from(behind + 1, Math.SQRT2));
      depths[pixel] = Math.min(from(pixel, 0), from(pixel - step, 1), from(behind, 1), diagonal);
    }
  };
  sweep(0, 1);
  sweep(depths.length - 1, -1);
  return ([x, y]) =>
    x < 0 || x >= width ? 0 : (depths[Math.min(height - 1, Math.floor(y)) * width + Math.floor(x)] ?? 0);
};
