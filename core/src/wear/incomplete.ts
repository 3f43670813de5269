import { isEqual } from 'es-toolkit';
import type { Outfit } from '../records/outfit.ts';
import { pictureOf, type Piece } from '../records/piece.ts';

export type PieceLookup = (id: string) => Pick<Piece, 'deletedAt'> | undefined;

export const isIncomplete = (outfit: Pick<Outfit, 'items'>, pieceById: PieceLookup): boolean =>
  outfit.items.some((item) => pieceById(item.pieceId)?.deletedAt !== null);

/** The covers of its outfits would go on showing a picture that the member has replaced. */
export const outdatesCovers = (before: Piece, piece: Piece): boolean => pictureOf(before) !== pictureOf(piece);

/** A cover shows the items that it was captured from, so it goes when they change without a new one. */
export const settleOutfit = (before: Outfit | undefined, outfit: Outfit, pieceById: PieceLookup): Outfit => ({
  ...outfit,
  incomplete: isIncomplete(outfit, pieceById),
  coverUrl: before?.coverUrl === outfit.coverUrl && !isEqual(before.items, outfit.items) ? null : outfit.coverUrl,
});
