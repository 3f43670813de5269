import { countBy, groupBy, partition } from 'es-toolkit';
import { orderPieces } from '../closet/order.ts';
import { addDays } from '../dates.ts';
import { totalOf } from '../money/total.ts';
import type { Piece } from '../records/piece.ts';
import { categories, colorNames, type Category, type ColorName } from '../vocabulary/terms.ts';

export const recentDays = 90;

/** The priced pieces of one currency, lowest cost per wear first. Currencies are never added or compared. */
export type Spending = { currency: string; total: string; pieces: Piece[] };

export type WearInsights = {
  size: number;
  wornRecently: number;
  mostWorn: Piece[];
  /** Worn at least once, and less often than the most worn piece. */
  leastWorn: Piece[];
  neverWorn: Piece[];
  categories: { category: Category; count: number }[];
  /** By each piece's main colour, commonest first. */
  palette: { color: ColorName; count: number }[];
  spending: Spending[];
};

// Only the order uses floats; the amounts that are shown come from `costPerWear`.
const roughCost = ({ price, wearCount }: Piece): number => Number(price) / Math.max(wearCount, 1);

const spendingOn = (pieces: Piece[]): Spending[] =>
  Object.entries(
    groupBy(
      pieces.filter(({ price }) => price !== null),
      ({ currency }) => currency,
    ),
  )
    .map(([currency, priced]) => ({
      currency,
      total: totalOf(priced.flatMap(({ price }) => price ?? [])),
      pieces: priced.sort((a, b) => roughCost(a) - roughCost(b)),
    }))
    .sort((a, b) => b.pieces.length - a.pieces.length);

export const wearInsights = (pieces: readonly Piece[], today: string): WearInsights => {
  const closet = pieces.filter(({ archived }) => !archived);
  const [mostWorn, neverWorn] = partition(orderPieces(closet, 'mostWorn'), ({ wearCount }) => wearCount > 0);
  const since = addDays(today, -recentDays);
  const byCategory: Partial<Record<Category, number>> = countBy(closet, ({ category }) => category);
  const byColor: Partial<Record<string, number>> = countBy(closet, ({ colors }) => colors[0] ?? 'none');

  return {
    size: closet.length,
    wornRecently: mostWorn.filter(({ lastWornOn }) => lastWornOn !== null && lastWornOn > since).length,
    mostWorn,
    leastWorn: mostWorn.filter(({ wearCount }) => wearCount !== mostWorn[0]?.wearCount).reverse(),
    neverWorn,
    categories: categories.map((category) => ({ category, count: byCategory[category] ?? 0 })),
    palette: colorNames
      .map((color) => ({ color, count: byColor[color] ?? 0 }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
    spending: spendingOn(closet),
  };
};
