import { pick } from 'es-toolkit';
import { productPictureUrl, type ShopProduct } from '@pleat/core/api/shop';
import { isTryOnEligible, type Offer } from '@pleat/core/shop/offer';
import { newLookCounter } from '@pleat/core/stylist/analysis';
import { isVeryLike } from '@pleat/core/stylist/likeness';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Product } from '../catalog/tables.ts';

/** Describes products as one member sees them, beside their own closet. */
export const cardsFor = (stylist: Stylist): ((offer: Offer<Product>, favorite: boolean) => ShopProduct) => {
  const countLooks = newLookCounter(stylist);
  return (offer, favorite) => {
    const owned = stylist.closet.find((own) => isVeryLike(offer, own));
    return {
      ...pick(offer.product, ['id', 'title', 'price', 'currency', 'storeName', 'storeUrl', 'category']),
      imageUrl: productPictureUrl(offer.id),
      tryOnEligible: isTryOnEligible(offer.category),
      favorite,
      newLooks: Math.round(countLooks(offer)),
      alreadyOwned: owned ? pick(owned.piece, ['id', 'name']) : null,
    };
  };
};
