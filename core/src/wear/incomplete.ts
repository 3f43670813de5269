import { isEqual } from 'es-toolkit';
import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';

export type PieceLookup = (id: string) => Pick<Piece, 'deletedAt'> | undefined;

export const isIncomplete = (outfit: Pick<Outfit, 'items'>, pieceById: PieceLookup): boolean =>
  outfit.items.some((item) => pieceById(item.pieceId)?.deletedAt !== null);

/** A cover shows the items that it was captured from, so it goes when they change without a new one. */
export const settleOutfit = (before: Outfit | undefined, outfit: Outfit, pieceById: PieceLookup): Outfit => ({
  ...outfit,
  incomplete: isIncomplete(outfit, pieceById),
  coverUrl: before?.coverUrl === outfit.coverUrl && !isEqual(before.items, outfit.items) ? null : outfit.coverUrl,
});
