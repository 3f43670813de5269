import type { MissingCategories } from '../api/stylist.ts';
import type { Category } from '../vocabulary/terms.ts';
import { isInCloset, isWearable } from './rules.ts';
import { say } from './say.ts';
import type { StylePiece } from './wardrobe.ts';

/** The categories that keep these pieces from making a look. A dress would do for a missing top or bottom. */
export const categoriesLacking = (pieces: readonly { category: Category }[]): Category[] => {
  const lacks = (wanted: Category): boolean => !pieces.some(({ category }) => category === wanted);
  const separates = (['top', 'bottom'] as const).filter(lacks);
  const clothes: Category[] = separates.length > 0 && lacks('dress') ? [...separates, 'dress'] : [];
  return lacks('shoes') ? [...clothes, 'shoes'] : clothes;
};

/** "a bottom or a dress, and shoes". */
export const nameLack = (missing: Category[]): string => {
  if (!missing.includes('dress')) return say('lack.shoes');
  const one = missing.includes('top') ? 'top' : 'bottom';
  const clothes = say(missing.includes('top') && missing.includes('bottom') ? 'lack.both' : `lack.${one}`);
  return missing.includes('shoes') ? say('lack.withShoes', { clothes }) : clothes;
};

export const missingCategories = (pieces: readonly StylePiece[]): MissingCategories | null => {
  const missing = categoriesLacking(pieces.filter(isWearable));
  if (missing.length === 0) return null;
  const owned = pieces.filter(isInCloset);
  const inLaundry = missing.filter((category) => owned.some((piece) => piece.category === category));
  const unowned = categoriesLacking(owned);
  const lack = nameLack(missing);
  if (inLaundry.length === 0) return { missing, inLaundry, message: say('missing.add', { lack }) };
  const message =
    unowned.length === 0 ? say('missing.wash', { lack }) : say('missing.both', { lack, unowned: nameLack(unowned) });
  return { missing, inLaundry, message };
};
