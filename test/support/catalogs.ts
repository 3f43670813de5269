import { currencyDigits } from '@pleat/core/money/currency';
import { knownSubcategory } from '@pleat/core/vocabulary/subcategories';
import { wearPreferences, type Category } from '@pleat/core/vocabulary/terms';
import type { Listing } from '@pleat/server/catalog/store';
import { randomCloset } from './closets.ts';
import type { Random } from './random.ts';

export const listing = (title: string, category: Category, price: string, more: Partial<Listing> = {}): Listing => ({
  source: 'test',
  key: title,
  storeName: 'Test store',
  title,
  brand: null,
  price,
  currency: 'USD',
  storeUrl: `https://store.test/${encodeURIComponent(title)}`,
  imageUrl: `https://store.test/${encodeURIComponent(title)}.png`,
  category,
  subcategory: null,
  colors: [],
  pattern: null,
  material: null,
  wearPreference: 'unisex',
  ...more,
});

const usualPrices: Record<Category, number> = {
  top: 35,
  bottom: 55,
  dress: 80,
  outerwear: 130,
  shoes: 80,
  bag: 70,
  accessory: 30,
};

/** Every kind in every colour and range, at prices from a fifth to five times the usual. */
export function* randomListings(random: Random, size: number, currency = 'USD'): Generator<Listing> {
  for (let made = 0; made < size; made++) {
    for (const { id, name, category, subcategory = null, colors = [], pattern = null, material = null } of randomCloset(
      random,
      1,
    )) {
      const price = usualPrices[category] * 5 ** (random.fraction() - random.fraction());
      yield listing(name, category, price.toFixed(currencyDigits(currency)), {
        key: id,
        subcategory: knownSubcategory(subcategory),
        wearPreference: random.pick(wearPreferences),
        currency,
        colors,
        pattern,
        material,
      });
    }
  }
}
