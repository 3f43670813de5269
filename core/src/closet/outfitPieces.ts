import type { Outfit } from '../records/outfit.ts';

export const pieceIdsOf = ({ items }: Pick<Outfit, 'items'>): string[] => items.map(({ pieceId }) => pieceId);

/** The same for any two looks of the same pieces. */
export const lookKey = (pieceIds: readonly string[]): string => [...pieceIds].sort().join();

export const holdsExactly = ({ items }: Pick<Outfit, 'items'>, pieceIds: readonly string[]): boolean =>
  items.length === pieceIds.length && items.every(({ pieceId }) => pieceIds.includes(pieceId));
