import { groupBy, maxBy, orderBy, sumBy, union } from 'es-toolkit';
import type { Steps } from '../../steps.ts';
import { isFinishing, type Garment } from '../garment.ts';
import type { Search } from '../search.ts';
import { rankAdditions } from '../swaps.ts';

export type Unfinished = { search: Search; look: Garment[] };

/** Adds bags and accessories to the looks. One that is not `packed` must first earn `price` points over the whole trip. */
export function* finishLooks(looks: Unfinished[], packed: readonly Garment[], price: number): Steps {
  const taken = new Set(packed.filter(isFinishing));
  let candidates = [...taken];
  for (const { scorer, pool } of new Set(looks.map(({ search }) => search))) {
    candidates = union(candidates, orderBy(pool.filter(isFinishing), [scorer.piece], ['desc']).slice(0, 6));
    yield;
  }

  for (;;) {
    const gains = [];
    for (const { search, look } of looks) {
      const additions = rankAdditions(search.scorer, look, candidates).filter(({ gain }) => gain > 0);
      gains.push(...additions.map((addition) => ({ ...addition, look })));
      yield;
    }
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
}
