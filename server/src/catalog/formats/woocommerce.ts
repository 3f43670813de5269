import type { Facts, Format, Variant } from './format.ts';
import { canOrder, isYes, openingOf, saleIsOn } from './values.ts';

const attributes = [1, 2, 3, 4, 5, 6];
const attributeNames = attributes.map((number) => `Attribute ${number} name`);
const attributeValues = attributes.map((number) => `Attribute ${number} value(s)`);

export const woocommerce: Format = {
  name: 'WooCommerce',
  columns: [['SKU', 'ID', 'Type'], ['Name'], ['Regular price']],
  read: ({ get, line }, { storeUrl, now }) => {
    const type = get('Type').toLowerCase();
    // A grouped product only lists others, which have their own rows.
    if (type.includes('grouped')) return [];

    const published = isYes(get('Published') || '1');
    const saleDates = [get('Date sale price starts'), get('Date sale price ends')];
    const [image] = get('Images').split(/,\s*(?=https?:)/);
    const names = attributeNames.map(get).filter(Boolean);
    // A list holds the choices on offer, and the picture shows one.
    const optionValues = attributeValues.slice(0, names.length).map((column) => get(column).replace(/,.*/, ''));
    const variant: Variant = {
      price: get('Regular price'),
      salePrice: get('Sale price') && saleIsOn(saleDates, now, line) ? get('Sale price') : '',
      inStock: published && canOrder(get('In stock?')),
      facts: { image, optionNames: names, optionValues },
    };
    if (type.includes('variation')) return [{ key: get('Parent'), variant }];

    const page = get('ID') ? `p=${encodeURIComponent(get('ID'))}` : `s=${encodeURIComponent(get('Name'))}`;
    const shared: Facts = {
      home: storeUrl,
      title: get('Name'),
      description: openingOf(get('Short description') || get('Description')),
      brand: get('Brands'),
      link: storeUrl && (get('External URL') || `${storeUrl}/?post_type=product&${page}`),
      image,
      shelf: get('Categories'),
      tags: get('Tags'),
      unpublished: !published,
      hidden: get('Visibility in catalog').toLowerCase() === 'hidden',
      intangible: type.includes('virtual'),
    };
    // Variations may name their parent either way. The name that none uses gathers no variant, and is dropped.
    const keys = [get('SKU'), get('ID') && `id:${get('ID')}`].filter(Boolean);
    if (type.includes('variable')) return keys.map((key) => ({ key, shared }));
    return [{ key: keys[0] ?? get('Name'), shared, variant }];
  },
};
