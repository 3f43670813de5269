import type { Format, Variant } from './format.ts';
import { canOrder, openingOf } from './values.ts';

/** A page's address without the size, colour and tracking in its query. Older shops name the product itself there. */
const pageOf = (link: string): string => {
  const [page = '', ...query] = link.split(/[?&#]/);
  return [page, ...query.filter((pair) => /^(p|p?id|(id_)?(prod|item|art)\w*)=/i.test(pair))].join('&');
};

/** A publisher's download: one row for each size, from any number of merchants. */
export const awin: Format = {
  name: 'Awin',
  columns: [['product_name'], ['aw_deep_link', 'merchant_deep_link'], ['search_price']],
  read: ({ get }) => {
    const merchant = get('merchant_id') || get('merchant_name');
    const variant: Variant = {
      price: get('search_price'),
      currency: get('currency'),
      inStock: canOrder(get('is_for_sale')) && canOrder(get('in_stock') || get('stock_status')),
      facts: {
        feed: merchant && `awin ${merchant} ${get('data_feed_id')}`,
        home: get('merchant_deep_link'),
        storeName: get('merchant_name'),
        title: get('product_name'),
        description: openingOf(get('description')),
        brand: get('brand_name'),
        link: get('aw_deep_link') || get('merchant_deep_link'),
        image: get('merchant_image_url') || get('large_image') || get('aw_image_url'),
        shelf: [get('category_name'), get('merchant_product_category_path') || get('merchant_category')].join('>'),
        gender: get('Fashion:suitable_for'),
        color: get('colour'),
        pattern: get('Fashion:pattern'),
        material: get('Fashion:material'),
      },
    };
    const parent = get('parent_product_id').replace(/^0$/, '');
    const product = parent || pageOf(get('merchant_deep_link')) || get('aw_product_id') || get('aw_deep_link');
    return [{ key: product && `${merchant} ${product}`, variant }];
  },
};
