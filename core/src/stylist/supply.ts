import { range } from 'es-toolkit';
import type { Category } from '../vocabulary/terms.ts';
import { ofCategory, type Garment } from './garment.ts';
import type { Stylist } from './stylist.ts';

/** One of the days on which a piece may still be worn. */
type Outing = { garment: Garment };

/**
 * Clothes for as many days as the rules allow, up to `wanted`: each a dress, or a top and a bottom. Bans make this a
 * matching problem, which augmenting paths solve exactly.
 */
export const supplyOfClothes = (
  { allows }: Stylist,
  pool: readonly Garment[],
  daysLeft: (garment: Garment) => number,
  wanted: number,
): Garment[][] => {
  const shoes = ofCategory(pool, 'shoes');
  const hasShoes = (...clothes: Garment[]): boolean =>
    shoes.some((pair) => clothes.every((garment) => allows(garment, pair)));
  const outingsOf = (category: Category): Outing[] =>
    ofCategory(pool, category).flatMap((garment) =>
      range(Math.min(wanted, daysLeft(garment))).map(() => ({ garment })),
    );

  const dresses = outingsOf('dress').filter(({ garment }) => hasShoes(garment));
  const bottoms = outingsOf('bottom');
  const topFor = new Map<Outing, Outing>();
  const place = (top: Outing, tried: Set<Outing>): boolean =>
    bottoms.some((bottom) => {
      if (tried.has(bottom) || !allows(top.garment, bottom.garment) || !hasShoes(top.garment, bottom.garment))
        return false;
      tried.add(bottom);
      const displaced = topFor.get(bottom);
      if (displaced && !place(displaced, tried)) return false;
      topFor.set(bottom, top);
      return true;
    });
  for (const top of outingsOf('top')) {
    if (dresses.length + topFor.size >= wanted) break;
    place(top, new Set());
  }

  return [
    ...dresses.map(({ garment }) => [garment]),
    ...[...topFor].map(([bottom, top]) => [top.garment, bottom.garment]),
  ].slice(0, wanted);
};
