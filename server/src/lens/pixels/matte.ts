import { blurred, inverse, type Mask, maskOf, resampled, shrunk } from './mask.ts';
import { type Raster, resized, type Size } from './raster.ts';

/** Edges are found at this size at most, and then enlarged smoothly. */
const workingSide = 640;

/** For each cell, the mean red, green and blue of the `sure` cells near it, and their variance. */
const localColors = (picture: Raster, sure: Mask): Float32Array => {
  const spread = (valueAt: (cell: number) => number): Float32Array => {
    const near = blurred(
      maskOf(sure, (cell) => (sure.data[cell] ?? 0) * valueAt(cell)),
      2,
    );
    const far = blurred(near, 8);
    return maskOf(sure, (cell) => (near.data[cell] ?? 0) + 0.05 * (far.data[cell] ?? 0)).data;
  };
  const byte = (cell: number, channel: number): number => picture.data[cell * 3 + channel] ?? 0;
  const weights = spread(() => 1);
  const channels = [0, 1, 2].map((channel) => spread((cell) => byte(cell, channel)));
  const squares = spread((cell) => byte(cell, 0) ** 2 + byte(cell, 1) ** 2 + byte(cell, 2) ** 2);

  const colors = new Float32Array(weights.length * 4);
  weights.forEach((weight, cell) => {
    let variance = weight > 1e-5 ? (squares[cell] ?? 0) / weight : Infinity;
    channels.forEach((totals, channel) => {
      variance -= (colors[cell * 4 + channel] = (totals[cell] ?? 0) / Math.max(weight, 1e-5)) ** 2;
    });
    colors[cell * 4 + 3] = Math.max(0, variance);
  });
  return colors;
};

const workingSize = ({ width, height }: Size): Size => {
  const scale = Math.min(1, workingSide / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
};

/**
 * Moves a coarse mask's edge onto the picture's own. Near the edge each pixel leans to whichever of the nearby inside
 * and outside colours it is like, as far as the two can be told apart; white on white keeps the smooth coarse edge.
 */
export const matted = async (picture: Raster, coarse: Mask): Promise<Mask> => {
  const size = workingSize(picture);
  const working = await resized(picture, size);
  const small = await resized(working, coarse);
  const core = shrunk(coarse, 2);
  // Straps have no cell that is surely inside, so the others count a little.
  const inside = localColors(
    small,
    maskOf(coarse, (i) => core.data[i] || 0.02 * (coarse.data[i] ?? 0) ** 4),
  );
  const outside = localColors(small, shrunk(inverse(coarse), 1));

  // SAM's masks have a ripple two cells long, which these weights cancel.
  const soft = blurred(coarse, 1);
  const smooth = maskOf(coarse, (i) => 0.25 * (coarse.data[i] ?? 0) + 0.75 * (soft.data[i] ?? 0));
  const prior = resampled(smooth, size);
  const reach = resampled(blurred(soft, 1), size);

  return maskOf(size, (pixel) => {
    const expected = prior.data[pixel] ?? 0;
    const depth = reach.data[pixel] ?? 0;
    if (expected < 0.02 || depth > 0.99) return expected;
    const row = Math.floor(((Math.floor(pixel / size.width) + 0.5) * coarse.height) / size.height);
    const at = 4 * (row * coarse.width + Math.floor((((pixel % size.width) + 0.5) * coarse.width) / size.width));
    let [along, contrast] = [0, 1];
    for (let channel = 0; channel < 3; channel++) {
      const ground = outside[at + channel] ?? 0;
      const step = (inside[at + channel] ?? 0) - ground;
      along += ((working.data[pixel * 3 + channel] ?? 0) - ground) * step;
      contrast += step * step;
    }
    // A print has colours like the floor's, so colour must not nibble at its edge.
    const noise = 5 * (inside[at + 3] ?? 0) + (outside[at + 3] ?? 0) + 300;
    const trust = 1 / (1 + (noise / contrast) ** 2);
    const lean = Math.min(1, Math.max(0, along / contrast)) - 0.55;
    // A shadow looks like a dark garment, so colour adds to the outline less readily than it takes away.
    if (lean > 0) return Math.min(1, expected + 0.9 * trust * lean);
    return Math.max(0, expected + trust * lean * Math.min(1.2, 6 * (1 - depth)));
  });
};
