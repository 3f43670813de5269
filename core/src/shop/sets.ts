import Big from 'big.js';
import { maxBy, minBy } from 'es-toolkit';
import { currencyDigits } from '../money/currency.ts';
import { totalOf } from '../money/total.ts';
import type { Steps } from '../steps.ts';
import { explain, inDressingOrder } from '../stylist/explain.ts';
import type { Garment } from '../stylist/garment.ts';
import { isVeryLike } from '../stylist/likeness.ts';
import { isComplete } from '../stylist/rules.ts';
import { say } from '../stylist/say.ts';
import { shareOfLook } from '../stylist/scorer.ts';
import { awayFrom, strainAllowance } from '../stylist/variety.ts';
import { bestWithin } from './bestSet.ts';
import { cheapestEndings, costOfAll } from './budget.ts';
import type { Errand } from './errand.ts';
import { costOf, type Offer } from './offer.ts';
import { shortlist } from './shortlist.ts';

export type FoundSet<T extends Offer> = { offers: T[]; total: string; reasons: string[] };

/** With no sets, `cheapest` is the smallest budget that gives one, or null if no budget does. */
export type FoundSets<T extends Offer> = { sets: FoundSet<T>[]; cheapest: string | null };

const mostSets = 3;
const rivals = 12;

const priceOfAll = (offers: Offer[], currency: string): string =>
  new Big(totalOf(offers.map(({ product }) => product.price))).toFixed(currencyDigits(currency));

const rangeOf = ({ product }: Garment & Partial<Offer>): string => product?.wearPreference ?? 'unisex';

const mixesRanges = (a: Garment, b: Garment): boolean =>
  rangeOf(a) !== rangeOf(b) && rangeOf(a) !== 'unisex' && rangeOf(b) !== 'unisex';

/** Merchants' titles are too long to stand in a sentence. */
const plainlyNamed = (offer: Offer): Garment => {
  const description = [
    ...offer.colors.slice(0, 1).map((color) => say(`color.${color}`)),
    offer.kind ?? offer.category,
  ].join(' ');
  return { ...offer, piece: { ...offer.piece, name: say('shop.product', { description }) } };
};

/** Up to three sets within the budget, best first. None has an earlier one's main product. */
export function* findSets<T extends Offer>(errand: Errand, offers: readonly T[], budget: string): Steps<FoundSets<T>> {
  const { scorer, base } = errand;
  const { currency } = scorer.stylist.profile;
  const limit = costOf(budget);
  const worthwhile = shortlist(errand, offers, rivals);

  const cheapest = isComplete(base)
    ? minBy(
        worthwhile.map((offer) => [offer]),
        costOfAll,
      )
    : cheapestEndings(worthwhile)(base);
  if (!cheapest) return { sets: [], cheapest: null };
  if (costOfAll(cheapest) > limit) return { sets: [], cheapest: priceOfAll(cheapest, currency) };

  const sets: FoundSet<T>[] = [];
  let pool = worthwhile.filter(({ cost }) => cost <= limit);
  let mostStrain = Infinity;
  while (sets.length < mostSets) {
    // Another store's white T-shirt makes no other set.
    const seen = sets.map((set) =>
      pool.filter((offer) => set.offers.some((one) => one === offer || isVeryLike(one, offer))),
    );
    const search = { scorer, pool, from: base, forbids: mixesRanges, width: sets.length === 0 ? 48 : 16 };
    // Mixing menswear with womenswear, and repeating products, are each a last resort.
    const attempts =
      sets.length === 0 ? [search, { ...search, forbids: undefined }] : [awayFrom(search, seen, 0.9), search];

    let look: Garment[] | undefined;
    for (const attempt of attempts) {
      const best = yield* bestWithin({ ...attempt, pool }, limit);
      if (best && scorer.strain(best) <= mostStrain) look = best;
      if (look) break;
    }
    if (!look) break;

    const bought = inDressingOrder(look).filter((garment): garment is T => !base.includes(garment));
    const main = maxBy(bought, ({ category }) => shareOfLook[category]);
    if (sets.length === 0) mostStrain = scorer.strain(look) + strainAllowance;
    const { reasons } = explain(scorer, [...base, ...bought.map(plainlyNamed)]);
    sets.push({ offers: bought, total: priceOfAll(bought, currency), reasons });
    pool = pool.filter((offer) => offer !== main);
  }
  return { sets, cheapest: null };
}
