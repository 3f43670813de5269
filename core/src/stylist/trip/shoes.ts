import { maxBy, sumBy, uniq } from 'es-toolkit';
import { ofCategory, type Garment } from '../garment.ts';
import type { Scorer } from '../scorer.ts';

/** Up to `most` pairs that between them serve the events best, starting from those that are coming anyway. */
export const shoesToTake = (
  scorers: Scorer[],
  pool: Garment[],
  coming: readonly Garment[],
  most: number,
): Garment[] => {
  const shoes = ofCategory(pool, 'shoes');
  const fixed = uniq(ofCategory(coming, 'shoes'));
  const withBest = (taken: Garment[]): Garment[] => {
    const best = maxBy(
      shoes.filter((pair) => !taken.includes(pair)),
      (pair) => sumBy(scorers, (scorer) => Math.max(...[...taken, pair].map((garment) => scorer.piece(garment)))),
    );
    return best ? [...taken, best] : taken;
  };

  let taken = fixed;
  for (let count = fixed.length; count < most; count++) taken = withBest(taken);
  // The first pair was chosen as a compromise, which it need not be once it has company.
  for (const pair of taken.slice(fixed.length)) taken = withBest(taken.filter((other) => other !== pair));
  return taken;
};
