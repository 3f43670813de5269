import type { Format, Variant } from './format.ts';
import { canOrder, openingOf, saleIsOn } from './values.ts';

/** The attributes have the same names in a table, in RSS and in Atom. Every row describes its variant in full. */
export const google: Format = {
  name: 'Google Merchant',
  columns: [['title'], ['link'], ['price']],
  read: ({ get, line }, { now }) => {
    const onSale = get('sale_price') && saleIsOn(get('sale_price_effective_date').split('/'), now, line);
    const variant: Variant = {
      price: get('price'),
      salePrice: onSale ? get('sale_price') : '',
      currency: get('currency'),
      inStock: canOrder(get('availability')),
      facts: {
        title: get('title'),
        description: openingOf(get('description') || get('summary')),
        brand: get('brand'),
        link: get('link'),
        image: get('image_link'),
        shelf: get('product_type'),
        taxonomy: get('google_product_category'),
        gender: get('gender'),
        ageGroup: get('age_group'),
        color: get('color') || get('colour'),
        pattern: get('pattern'),
        material: get('material'),
      },
    };
    return [{ key: get('item_group_id') || get('id') || get('link'), variant }];
  },
};
