import { decodeHTML } from 'entities';
import type { Offer } from './drafts.ts';
import type { Facts } from './formats/format.ts';
import type { Listing } from './store.ts';
import { describeProduct } from './words/describe.ts';

export const skipReasons = {
  notClothing: 'not clothing',
  unknown: 'not recognised as clothing',
  underwear: 'underwear, socks, nightwear or swimsuits',
  children: 'for children',
  soldOut: 'sold out',
  unpublished: 'hidden or not published',
  noPrice: 'no price',
  badPrice: 'unreadable price',
  badAvailability: 'unreadable availability',
  noTitle: 'no title',
  noCurrency: 'no currency (give --currency)',
  noLink: 'no http(s) link (Shopify and WooCommerce files need --store-url)',
  noImage: 'no http(s) image',
};
export type SkipReason = keyof typeof skipReasons;

export type Naming = { storeName?: string; source?: string };

/** `source` comes with a product that is sound but off sale, which shows that the file speaks for that source. */
export type Verdict = { listing: Listing } | { skip: SkipReason; title: string; source?: string };

const longestText = 200;

/** One line of plain text that PostgreSQL will take. Shops often escape their titles for HTML once too often. */
const plain = (text = ''): string => {
  if (text.length <= longestText && !/[^ -~]|&| {2}/.test(text)) return text.trim();
  const line = decodeHTML(text.slice(0, 5 * longestText)).replace(/[\s\p{Cc}]+/gu, ' ');
  return line
    .slice(0, longestText)
    .replace(/\p{Cs}/gu, '')
    .trim()
    .normalize();
};

const webAddress = (text = ''): URL | null => {
  const url = text.length <= 2000 && /^https?:\/\//i.test(text) ? URL.parse(text) : null;
  return url?.username || url?.password ? null : url;
};

const optionWords = {
  color: /colou?r|farbe|couleur|kleur/i,
  material: /materia|fabric|mati[eè]re|stof|tessuto|tejido/i,
  pattern: /pattern|muster|motif|estampado|patroon/i,
};

/** A variant's own choice says more than the product's list of all choices. */
const chosen = (facts: Facts, option: keyof typeof optionWords): string | undefined =>
  facts.optionValues?.find((value, index) => value && optionWords[option].test(facts.optionNames?.[index] ?? '')) ??
  facts[option];

export const judge = (key: string, { price, fault, facts }: Offer, naming: Naming): Verdict => {
  const title = plain(facts.title);
  if (!title) return { skip: 'noTitle', title };
  if (facts.intangible) return { skip: 'notClothing', title };
  const brand = plain(facts.brand);
  const look = describeProduct({
    ...facts,
    title,
    brand,
    color: chosen(facts, 'color'),
    material: chosen(facts, 'material'),
    pattern: chosen(facts, 'pattern'),
  });
  if (typeof look === 'string') return { skip: look, title };

  if (!price) return { skip: fault ?? 'noPrice', title };
  if (fault === 'noPrice' || fault === 'badAvailability') return { skip: fault, title };
  if (!price.currency) return { skip: 'noCurrency', title };
  const link = webAddress(facts.link);
  if (!link) return { skip: 'noLink', title };
  const image = webAddress(facts.image);
  if (!image) return { skip: 'noImage', title };

  const host = (webAddress(facts.home) ?? link).hostname.replace(/^www\./, '');
  const source = [plain(facts.feed) || host, price.currency, naming.source].join(' ').trim();
  if (facts.unpublished || facts.hidden) return { skip: 'unpublished', title, source };
  if (fault) return { skip: fault, title, source };
  return {
    listing: {
      key,
      source,
      storeName: naming.storeName ?? (plain(facts.storeName) || host),
      title,
      brand: brand || null,
      price: price.amount,
      currency: price.currency,
      storeUrl: link.href,
      imageUrl: image.href,
      ...look,
    },
  };
};
