import { maxBy, sumBy } from 'es-toolkit';
import type { Steps } from '../steps.ts';
import type { Garment } from '../stylist/garment.ts';
import { leadingLooks, type Search } from '../stylist/search.ts';
import type { Category } from '../vocabulary/terms.ts';
import { costIn, costOfAll, roomWithin } from './budget.ts';
import type { Offer } from './offer.ts';

/** What a set may hold beyond a complete look. It is less than a look from the closet may, where extras are free. */
export const finishingTouches: Category[] = ['outerwear', 'top', 'bag', 'accessory'];

/**
 * Points lost by spending the whole budget. A search that ignores prices spends on the clothes and has nothing left
 * for shoes, so it runs again with more and more thrift, and the best look of all runs wins.
 */
const thrifts = [0, 1, 2.5, 6];

/** Of two looks that score the same, the cheaper wins. */
const tieBreak = 0.001;

/** The look with the highest score that buys something and stays within the budget. */
export function* bestWithin(search: Search & { pool: readonly Offer[] }, budget: number): Steps<Garment[] | undefined> {
  const { scorer, pool, bias = () => 0 } = search;
  const roomIn = roomWithin(budget, pool);
  const found = new Set<Garment[]>();
  for (const thrift of thrifts) {
    const thrifty = (garment: Garment): number => bias(garment) - (thrift * costIn(garment)) / budget;
    const looks = leadingLooks({ ...search, roomIn, extras: finishingTouches, bias: thrifty }).flat();
    for (const look of looks) if (costOfAll(look) > 0) found.add(look);
    yield;
  }
  return maxBy([...found], (look) => scorer.score(look) + sumBy(look, bias) - (tieBreak * costOfAll(look)) / budget);
}
