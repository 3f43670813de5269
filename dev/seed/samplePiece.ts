import { pieceDefaults, type PieceFields } from '@pleat/core/records/piece';
import { categoryOf } from '@pleat/core/vocabulary/subcategories';
import { seasons, type ColorName, type Material, type Season } from '@pleat/core/vocabulary/terms';
import type { DrawnSubcategory, Garment } from '../garments/drawGarment.ts';

/** Every field of a piece but its picture, which is drawn from the rest. */
export type SamplePiece = Omit<PieceFields, 'imageUrl' | 'subcategory'> & Pick<Garment, 'subcategory' | 'tone'>;

export const allYear: Season[] = [...seasons];
export const warmDays: Season[] = ['spring', 'summer'];
export const summer: Season[] = ['summer'];
export const mildDays: Season[] = ['spring', 'autumn'];
export const notWinter: Season[] = ['spring', 'summer', 'autumn'];
export const notSummer: Season[] = ['spring', 'autumn', 'winter'];
export const coldDays: Season[] = ['autumn', 'winter'];

export const piece = (
  name: string,
  subcategory: DrawnSubcategory,
  colors: ColorName[],
  material: Material,
  wornIn: Season[],
  price: string | null,
  more: Partial<SamplePiece> = {},
): SamplePiece => ({
  ...pieceDefaults,
  name,
  category: categoryOf(subcategory),
  subcategory,
  colors,
  material,
  pattern: 'solid',
  seasons: wornIn,
  price,
  currency: 'USD',
  ...more,
});
