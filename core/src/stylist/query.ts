import { isKindOf, type Description } from '../vocabulary/wording.ts';
import type { Garment } from './garment.ts';
import type { Stylist } from './stylist.ts';
import type { StylePiece } from './wardrobe.ts';

export const answersTo = (
  garment: Garment,
  { category, subcategory, color, pattern, material }: Description,
): boolean =>
  (subcategory ? !!garment.kind && isKindOf(garment.kind, subcategory) : !category || garment.category === category) &&
  (!color || garment.colors.includes(color)) &&
  (!pattern || (garment.pattern ?? 'solid') === pattern) &&
  (!material || garment.marks.includes(material));

/** The closet's pieces, clean or not, that fit a description by their fields or by their names. */
export const findPieces = (stylist: Stylist, description: Description): StylePiece[] =>
  stylist.closet.filter((garment) => answersTo(garment, description)).map(({ piece }) => piece);
