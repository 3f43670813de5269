import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';

export type PieceLookup = (id: string) => Pick<Piece, 'deletedAt'> | undefined;

export const isIncomplete = (outfit: Pick<Outfit, 'items'>, pieceById: PieceLookup): boolean =>
  outfit.items.some((item) => pieceById(item.pieceId)?.deletedAt !== null);
