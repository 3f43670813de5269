import { sumBy } from 'es-toolkit';
import type { Errand } from './errand.ts';
import { suitsMember, type Offer } from './offer.ts';

type Rated<T> = { offer: T; points: number };

/** From a list that runs cheapest first, those with fewer than `rivals` in their group that cost no more and score no less. */
const unbeaten = <T>(rated: Rated<T>[], groupOf: (offer: T) => string, rivals: number): Rated<T>[] => {
  const leaders: Record<string, number[]> = {};
  return rated.filter(({ offer, points }) => {
    const best = (leaders[groupOf(offer)] ??= []);
    if (points <= (best[rivals - 1] ?? -Infinity)) return false;
    best.push(points);
    best.sort((a, b) => b - a).splice(rivals);
    return true;
  });
};

/**
 * The offers that may join the base and are worth searching at some budget: at each price, the best few of each
 * category, and no more than two alike. The cheapest of each category is always among them.
 */
export const shortlist = <T extends Offer>({ scorer, base }: Errand, offers: readonly T[], rivals: number): T[] => {
  const { stylist, climate } = scorer;
  const rated = offers
    .filter(
      (offer) =>
        suitsMember(offer, stylist.profile) &&
        (offer.category !== 'outerwear' || climate?.allowsOuterwear !== false) &&
        base.every((worn) => stylist.allows(worn, offer)),
    )
    .map((offer) => ({ offer, points: scorer.piece(offer) + sumBy(base, (worn) => scorer.pairsWith(worn)(offer)) }))
    .sort((a, b) => a.offer.cost - b.offer.cost || b.points - a.points);
  const varied = unbeaten(rated, ({ category, kind, colors }) => `${category} ${kind} ${colors[0]}`, 2);
  return unbeaten(varied, ({ category, spot }) => (category === 'accessory' ? category : spot), rivals).map(
    ({ offer }) => offer,
  );
};
