import { groupBy, maxBy, memoize, orderBy, sumBy, uniq } from 'es-toolkit';
import { isFinishing, type Garment } from '../garment.ts';
import type { Search } from '../search.ts';
import { rankAdditions } from '../swaps.ts';

export type Unfinished = { search: Search; look: Garment[] };

/** Adds bags and accessories to the looks. One that is not `packed` must first earn `price` points over the whole trip. */
export const finishLooks = (looks: Unfinished[], packed: readonly Garment[], price: number): void => {
  const taken = new Set(packed.filter(isFinishing));
  const favourites = memoize(({ scorer, pool }: Search) =>
    orderBy(pool.filter(isFinishing), [scorer.piece], ['desc']).slice(0, 6),
  );
  let candidates = uniq([...taken, ...looks.flatMap(({ search }) => favourites(search))]);

  for (;;) {
    const gains = looks.flatMap(({ search, look }) =>
      rankAdditions(search.scorer, look, candidates).flatMap((addition) =>
        addition.gain > 0 ? { ...addition, look } : [],
      ),
    );
    const offers = Object.values(groupBy(gains, ({ garment }) => garment.id))
      .map((uses) => ({
        uses,
        profit: sumBy(uses, ({ gain }) => gain) - (uses.some(({ garment }) => taken.has(garment)) ? 0 : price),
      }))
      .filter(({ profit }) => profit > 0);
    const best = maxBy(offers, ({ profit }) => profit);
    if (!best) return;
    for (const { garment, look } of best.uses) look.push(garment);
    candidates = offers.flatMap((offer) => (offer === best ? [] : (offer.uses[0]?.garment ?? [])));
  }
};
