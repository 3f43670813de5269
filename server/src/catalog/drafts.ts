import type { Facts, Part } from './formats/format.ts';
import type { Price, PriceReader } from './prices.ts';

export type Offer = { price?: Price; fault?: 'noPrice' | 'badPrice' | 'soldOut' | 'badAvailability'; facts: Facts };

/** A product as far as the rows so far describe it. Of its variants only the best offer and the lowest price are kept. */
export type Draft = { key: string; line: number; shared?: Facts; offer?: Offer; lowest?: Price; inStock?: boolean };

export const draftOf = ({ key, shared, variant }: Part, line: number, prices: PriceReader): Draft => {
  if (!variant) return { key, line, shared };
  const { facts, inStock } = variant;
  const price = prices.read(variant, line);
  if (typeof price === 'string')
    return { key, line, shared, inStock, offer: { fault: price === 'none' ? 'noPrice' : 'badPrice', facts } };
  const offer: Offer = { price, facts };
  if (Number(price.amount) === 0) offer.fault = 'noPrice';
  else if (!inStock) offer.fault = inStock === false ? 'soldOut' : 'badAvailability';
  return { key, line, shared, inStock, offer, lowest: price };
};

/** The main facts, and the others where those are silent. */
export const combineFacts = (main: Facts, others: Facts | undefined): Facts => {
  if (!others) return main;
  const facts: Record<string, unknown> = { ...others };
  for (const name in main) if (main[name as keyof Facts]) facts[name] = main[name as keyof Facts];
  return facts;
};

// Amounts have at most 15 digits, which doubles put in the right order.
const isCheaper = (price: Price | undefined, than: Price | undefined): boolean =>
  price !== undefined && (!than || (price.currency === than.currency && Number(price.amount) < Number(than.amount)));

const faultRanks = { soldOut: 3, badAvailability: 4, badPrice: 5, noPrice: 6 };
const lacks = (address = ''): number => (/^https?:/i.test(address) ? 0 : 1);

/** A variant with a page of its own has no product row to take a picture from. */
const rankOf = ({ fault, facts }: Offer): number => {
  if (fault) return faultRanks[fault];
  return facts.link === undefined ? 0 : lacks(facts.link) + lacks(facts.image);
};

const betterOffer = (first: Offer | undefined, second: Offer | undefined): Offer | undefined => {
  if (!first || !second) return first ?? second;
  const lead = rankOf(first) - rankOf(second);
  return lead > 0 || (lead === 0 && isCheaper(second.price, first.price)) ? second : first;
};

/** The row with the title speaks for the product, wherever sorting has put it. Other rows can only lend a picture. */
const sharedFacts = (first: Facts | undefined, second: Facts | undefined): Facts | undefined => {
  const [main, other] = second?.title && !first?.title ? [second, first] : [first ?? second, second];
  return main && !main.image && other?.image ? { ...main, image: other.image } : main;
};

export const mergeDrafts = (earlier: Draft, later: Draft): Draft => ({
  key: earlier.key,
  line: earlier.line,
  shared: sharedFacts(earlier.shared, later.shared),
  inStock: earlier.inStock === true || later.inStock,
  offer: betterOffer(earlier.offer, later.offer),
  lowest: isCheaper(later.lowest, earlier.lowest) ? later.lowest : earlier.lowest,
});
