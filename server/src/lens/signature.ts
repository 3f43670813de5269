import type { Found } from './finding/view.ts';
import { colorShares } from './naming/colors.ts';
import type { Swatch } from './naming/palette.ts';
import { joined, packVector } from './vectors.ts';

/** The dot product of two signatures is a weighted mean of their likeness in meaning, in surface and in colour. */
export const signatureOf = ({ meaning, texture }: Found, palette: Swatch[]): string => {
  const colors = Float32Array.from(Object.values(colorShares(palette)), Math.sqrt);
  const weighted = (vector: Float32Array, share: number): Float32Array => vector.map((x) => x * Math.sqrt(share));
  return packVector(joined([weighted(meaning, 0.5), weighted(texture, 0.45), weighted(colors, 0.05)]));
};
