import type { Row } from '../reading/row.ts';
import type { Layout } from '../reading/table.ts';

/** What a feed says of a product, in the merchant's own words. */
export type Facts = {
  /** Names the feed where the store's address does not. */
  feed?: string;
  /** An address at the store, where `link` may lead elsewhere. */
  home?: string;
  storeName?: string;
  title?: string;
  description?: string;
  brand?: string;
  link?: string;
  image?: string;
  /** The merchant's own category path. */
  shelf?: string;
  /** A path or number in Google's or Shopify's product taxonomy. */
  taxonomy?: string;
  tags?: string;
  gender?: string;
  ageGroup?: string;
  color?: string;
  pattern?: string;
  material?: string;
  optionNames?: string[];
  optionValues?: string[];
  unpublished?: boolean;
  /** On sale, but left out of the shop's own catalogue. */
  hidden?: boolean;
  intangible?: boolean;
};

export type Variant = {
  price: string;
  /** Given only while the sale is on. */
  salePrice?: string;
  currency?: string;
  /** Undefined where the feed's word for it is not a known one. */
  inStock: boolean | undefined;
  facts: Facts;
};

/** What one row adds to the product that `key` names: facts that its variants share, one variant, or both. */
export type Part = { key: string; shared?: Facts; variant?: Variant };

export type Format = Layout & { read: (row: Row, setting: { storeUrl?: string; now: Date }) => Part[] };
