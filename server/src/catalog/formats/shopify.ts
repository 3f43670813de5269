import type { Facts, Format, Variant } from './format.ts';
import { isYes, openingOf } from './values.ts';

const optionNames = ['Option1 Name', 'Option2 Name', 'Option3 Name'];
const optionValues = ['Option1 Value', 'Option2 Value', 'Option3 Value'];

/** A product's first row describes it, and the rest add a variant or a picture. Most columns have an older and a newer name. */
export const shopify: Format = {
  name: 'Shopify',
  columns: [['Handle', 'URL handle'], ['Title'], ['Variant Price', 'Price']],
  read: ({ get }, { storeUrl }) => {
    const handle = get('Handle') || get('URL handle');
    const title = get('Title');
    const price = get('Variant Price') || get('Price');
    const image = get('Image Src') || get('Product image URL');

    const describe = (): Facts => ({
      title,
      image,
      description: openingOf(get('Body (HTML)') || get('Description')),
      brand: get('Vendor'),
      link: storeUrl && handle && `${storeUrl}/products/${encodeURIComponent(handle)}`,
      shelf: get('Type'),
      taxonomy: get('Product Category') || get('Google Shopping / Google Product Category'),
      tags: get('Tags'),
      gender: get('Google Shopping / Gender') || get('Target gender (product.metafields.shopify.target-gender)'),
      ageGroup: get('Google Shopping / Age Group') || get('Age group (product.metafields.shopify.age-group)'),
      color: get('Color (product.metafields.shopify.color-pattern)'),
      material: get('Fabric (product.metafields.shopify.fabric)'),
      optionNames: optionNames.map(get),
      unpublished:
        !isYes(get('Published') || get('Published on online store') || 'true') || !/^(active)?$/i.test(get('Status')),
      intangible: isYes(get('Gift Card')),
    });

    // A store with several locations exports no quantities.
    const quantity = get('Variant Inventory Qty') || get('Inventory quantity');
    const counted = quantity !== '' && (get('Variant Inventory Tracker') || get('Inventory tracker')) !== '';
    const policy = get('Variant Inventory Policy') || get('Continue selling when out of stock');
    const variant: Variant = {
      price,
      inStock: !counted || parseInt(quantity) > 0 || /^continue$/i.test(policy) || isYes(policy),
      facts: { image: get('Variant Image') || get('Variant image URL'), optionValues: optionValues.map(get) },
    };
    return [
      { key: handle || title, shared: title ? describe() : { image }, variant: title || price ? variant : undefined },
    ];
  },
};
