import { kebabCase, lowerFirst, upperFirst } from 'es-toolkit';
import { categoryOf } from '@pleat/core/vocabulary/subcategories';
import { wearPreferences, type ColorName } from '@pleat/core/vocabulary/terms';
import { type Listing, storeListings } from '@pleat/server/catalog/store';
import type { Db } from '@pleat/server/db/database';
import type { Download } from '@pleat/server/shop/download';
import { drawGarment, type Garment } from '../garments/drawGarment.ts';
import { sampleLines } from './sampleProducts.ts';

/** The test logins' currency, and those that a new account most often starts in. */
const currencies = ['USD', 'EUR', 'GBP'];

const storeNames = { unisex: 'Sample Basics', womenswear: 'Sample Boutique', menswear: 'Sample Tailors' };

const samples = wearPreferences.flatMap((wearPreference) =>
  sampleLines[wearPreference].flatMap(([name, subcategory, material, price, colors, pattern = null]) =>
    colors.map((color): Omit<Listing, 'source' | 'currency'> & Garment => {
      const key = kebabCase(`${name} ${color}`);
      const trim: ColorName[] = pattern ? ['white'] : [];
      return {
        key,
        title: upperFirst(`${color} ${lowerFirst(name)}`),
        brand: null,
        price,
        storeName: storeNames[wearPreference],
        storeUrl: `https://example.com/#${key}`,
        imageUrl: `https://samples.pleat.test/${key}.png`,
        category: categoryOf(subcategory),
        subcategory,
        colors: [color, ...trim],
        pattern,
        material,
        wearPreference,
      };
    }),
  ),
);

export const sampleListings: Listing[] = currencies.flatMap((currency) =>
  samples.map((sample) => ({ ...sample, currency, source: `sample ${currency}` })),
);

export const seedCatalog = (db: Db): Promise<unknown> => storeListings(db, sampleListings);

/** Draws the sample products, and leaves the pictures of imported ones to `download`. */
export const withSamplePictures =
  (download: Download): Download =>
  (url) => {
    const sample = samples.find(({ imageUrl }) => imageUrl === url);
    return sample ? drawGarment(sample) : download(url);
  };
