import { minBy, sumBy } from 'es-toolkit';
import { holds, type Garment } from '../stylist/garment.ts';
import { isClothed } from '../stylist/rules.ts';
import type { Category } from '../vocabulary/terms.ts';
import type { Offer } from './offer.ts';

/** What the member owns costs nothing. */
export const costIn = (garment: Garment & { cost?: number }): number => garment.cost ?? 0;

export const costOfAll = (look: readonly Garment[]): number => sumBy(look, costIn);

/** Gives the cheapest offers that complete a look, or undefined if none do. Each offer must suit the look's own pieces. */
export const cheapestEndings = <T extends Offer>(
  pool: readonly T[],
): ((look: readonly Garment[]) => T[] | undefined) => {
  const cheapest: Partial<Record<Category, T>> = {};
  for (const offer of pool)
    if (offer.cost < (cheapest[offer.category]?.cost ?? Infinity)) cheapest[offer.category] = offer;

  return (look) => {
    const ways: Category[][] = isClothed(look)
      ? [['shoes']]
      : [
          ['dress', 'shoes'],
          ['top', 'bottom', 'shoes'],
        ];
    const endings = ways
      .filter((way) => !(way.includes('dress') && holds(look, 'bottom')))
      .map((way) => way.filter((category) => !holds(look, category)).map((category) => cheapest[category]))
      .filter((ending): ending is T[] => !ending.includes(undefined));
    return minBy(endings, costOfAll);
  };
};

/** Lets a piece join a look only if the look can then still be completed within the budget. */
export const roomWithin = (
  budget: number,
  pool: readonly Offer[],
): ((look: readonly Garment[]) => (garment: Garment) => boolean) => {
  const cheapestEnding = cheapestEndings(pool);
  return (look) => {
    const left = budget - costOfAll(look);
    const reserves: Partial<Record<Category, number>> = {};
    const reserveAfter = (garment: Garment): number => {
      const ending = cheapestEnding([...look, garment]);
      return ending ? costOfAll(ending) : Infinity;
    };
    return (garment) => costIn(garment) + (reserves[garment.category] ??= reserveAfter(garment)) <= left;
  };
};
