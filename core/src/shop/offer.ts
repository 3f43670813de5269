import Big from 'big.js';
import { garmentOf, type Garment } from '../stylist/garment.ts';
import type { StylePiece, StyleProfile } from '../stylist/wardrobe.ts';
import { wearPreferences, type Category, type WearPreference } from '../vocabulary/terms.ts';

export type ForSale = Pick<StylePiece, 'id' | 'category' | 'subcategory' | 'colors' | 'pattern' | 'material'> & {
  title: string;
  price: string;
  currency: string;
  wearPreference: WearPreference;
};

/** A product as the search sees it. */
export type Offer<Product extends ForSale = ForSale> = Garment & { product: Product; cost: number };

/** An amount in ten-thousandths, the smallest unit of any currency, so that sums up to a budget are exact. */
export const costOf = (amount: string): number => new Big(amount).times(10_000).toNumber();

export const offerOf = <Product extends ForSale>(product: Product): Offer<Product> => {
  const { id, title: name, category, subcategory, colors, pattern, material } = product;
  const garment = garmentOf({ id, name, category, subcategory, colors, pattern, material });
  return Object.assign(garment, { product, cost: costOf(product.price) });
};

export const rangesFor = (preference: WearPreference): readonly WearPreference[] =>
  preference === 'unisex' ? wearPreferences : [preference, 'unisex'];

/** Whether a member is offered a product at all. */
export const suitsMember = ({ product, colors }: Offer, profile: StyleProfile): boolean =>
  product.currency === profile.currency &&
  rangesFor(profile.wearPreference).includes(product.wearPreference) &&
  !colors.some((color) => profile.avoidColors.includes(color));

export const isTryOnEligible = (category: Category): boolean =>
  category === 'top' || category === 'bottom' || category === 'dress' || category === 'outerwear';
