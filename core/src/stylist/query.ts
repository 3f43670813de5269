import { isKindOf, type Description } from '../vocabulary/wording.ts';
import type { Garment } from './garment.ts';

export const answersTo = (
  garment: Garment,
  { category, subcategory, color, pattern, material }: Description,
): boolean =>
  (subcategory ? !!garment.kind && isKindOf(garment.kind, subcategory) : !category || garment.category === category) &&
  (!color || garment.colors.includes(color)) &&
  (!pattern || (garment.pattern ?? 'solid') === pattern) &&
  (!material || garment.marks.includes(material));
