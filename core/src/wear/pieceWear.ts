import type { Piece } from '../records/piece.ts';
import { rankOf } from '../sync/stamps.ts';
import type { Category, Laundry } from '../vocabulary/terms.ts';
import type { Wear } from './marks.ts';

export const isDirtiedByWear = (category: Category): boolean =>
  category === 'top' || category === 'bottom' || category === 'dress';

/** Notes the laundry state that a member set, unless they have set one since. */
export const withLaundrySetting = (piece: Piece, value: Laundry | undefined, at: string): Piece =>
  value && (!piece.laundrySet || rankOf({ value, at }) > rankOf(piece.laundrySet))
    ? { ...piece, laundrySet: { value, at } }
    : piece;

/** Whether an edit calls for `withWears`, which needs the piece's history. */
export const affectsLaundry = (before: Piece, after: Piece): boolean =>
  (['laundry', 'laundrySet', 'wearsPerWash', 'category'] as const).some((field) => before[field] !== after[field]);

const laundryAfter = ({ laundrySet, category, wearsPerWash }: Piece, wears: Wear[]): Laundry => {
  const wornSince = wears.filter((wear) => !laundrySet || wear.markedAt >= laundrySet.at).length;
  return isDirtiedByWear(category) && wornSince >= wearsPerWash ? 'dirty' : (laundrySet?.value ?? 'clean');
};

/**
 * The piece as all of its wears leave it. Nothing is counted up or down, so a repeated mark, an undo and a wash that
 * arrives late need no rule of their own.
 */
export const withWears = (piece: Piece, wears: Wear[]): Piece => ({
  ...piece,
  wearCount: wears.length,
  lastWornOn: wears.reduce<string | null>((last, { date }) => (last === null || date > last ? date : last), null),
  laundry: laundryAfter(piece, wears),
});
