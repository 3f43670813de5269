import { pieceFields, type Piece, type PieceFields } from '../records/piece.ts';

/** A second garment like this one: the same description, never worn. */
export const duplicatePiece = (piece: Piece): PieceFields => ({
  ...pieceFields.parse(piece),
  laundry: 'clean',
  archived: false,
});
