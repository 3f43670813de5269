import { sortBy } from 'es-toolkit';
import type { ProductQuery, ShopProduct } from '@pleat/core/api/shop';
import { offerOf } from '@pleat/core/shop/offer';
import { idsOf } from '@pleat/core/stylist/garment';
import { categoryOf } from '@pleat/core/vocabulary/subcategories';
import type { Db } from '../db/database.ts';
import { loadStylist } from '../stylist/wardrobe.ts';
import { cardsFor } from './cards.ts';
import { favoritesAmong } from './favorites.ts';
import { cheapestOn } from './shelves.ts';

const shown = 2;

/** The cheapest products of a kind and colour that a member's closet lacks. */
export const productsForGap = async (
  db: Db,
  userId: string,
  { subcategory: kind, color }: ProductQuery,
): Promise<ShopProduct[]> => {
  const stylist = await loadStylist(db, userId);
  const found = await cheapestOn(db, stylist.profile, [{ category: categoryOf(kind), kind, color }], shown);
  const offers = sortBy(found.map(offerOf), ['cost']).slice(0, shown);
  const favorites = await favoritesAmong(db, userId, idsOf(offers));
  const cardOf = cardsFor(stylist);
  return offers.map((offer) => cardOf(offer, favorites.has(offer.id)));
};
