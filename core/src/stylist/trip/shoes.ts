import { difference, sumBy, uniq } from 'es-toolkit';
import type { Steps } from '../../steps.ts';
import { ofCategory, type Garment } from '../garment.ts';
import type { Scorer } from '../scorer.ts';

/** Up to `most` pairs that between them serve the events best, starting from those that are coming anyway. */
export function* shoesToTake(
  scorers: Scorer[],
  pool: Garment[],
  coming: readonly Garment[],
  most: number,
): Steps<Garment[]> {
  const shoes = ofCategory(pool, 'shoes');
  const fixed = uniq(ofCategory(coming, 'shoes'));
  function* withBest(taken: Garment[]): Steps<Garment[]> {
    let best = { pairs: taken, points: -Infinity };
    for (const pair of difference(shoes, taken)) {
      const pairs = [...taken, pair];
      const points = sumBy(scorers, (scorer) => Math.max(...pairs.map((garment) => scorer.piece(garment))));
      if (points > best.points) best = { pairs, points };
      yield;
    }
    return best.pairs;
  }

  let taken = fixed;
  for (let count = fixed.length; count < most; count++) taken = yield* withBest(taken);
  // The first pair was chosen as a compromise, which it need not be once it has company.
  for (const pair of taken.slice(fixed.length)) taken = yield* withBest(taken.filter((other) => other !== pair));
  return taken;
}
