import { isEqual } from 'es-toolkit';
import type { PublicPiece } from '../api/explore.ts';
import type { Outfit } from '../records/outfit.ts';
import { pictureOf, type Piece } from '../records/piece.ts';
import { garmentOf } from '../stylist/garment.ts';
import type { WearPreference } from '../vocabulary/terms.ts';

/** A piece cropped from a person is shown only as its cutout, and not at all while it has none. */
export const pictureForOthers = (piece: Piece): string | null =>
  piece.fromPerson ? piece.cutoutUrl : pictureOf(piece);

export const pieceForOthers = (piece: Piece): PublicPiece => {
  const { category, kind, colors, pattern } = garmentOf(piece);
  return { category, subcategory: kind, colors, pattern };
};

export const differsForOthers = (before: Piece, piece: Piece): boolean =>
  pictureForOthers(before) !== pictureForOthers(piece) || !isEqual(pieceForOthers(before), pieceForOthers(piece));

export const wearForOthers = (outfit: Pick<Outfit, 'wearPreference'>): WearPreference =>
  outfit.wearPreference ?? 'unisex';
