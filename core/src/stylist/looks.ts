import { uniq } from 'es-toolkit';
import type { Look } from '../api/stylist.ts';
import { searchFor } from './brief.ts';
import { explain } from './explain.ts';
import { ofCategory, type Garment } from './garment.ts';
import { isClothed } from './rules.ts';
import { say } from './say.ts';
import { bestLook, pinnedIn, type Search } from './search.ts';
import type { Stylist } from './stylist.ts';
import { awayFrom, otherThan, strainAllowance } from './variety.ts';
import type { Brief } from './wardrobe.ts';

const without = (search: Search, garments: Garment[]): Search => ({
  ...search,
  pool: search.pool.filter((garment) => !garments.includes(garment)),
});

/** The search for a look that nobody would take for one already shown or chosen. */
const clearlyDifferent = (search: Search, shown: Garment[][], chosen: Garment[][]): Search => {
  const seen = [...shown, ...chosen];
  const pinned = pinnedIn(search);
  // With the clothes themselves pinned, the shoes are what is left to change.
  if (isClothed(pinned) && ofCategory(pinned, 'shoes').length === 0)
    return without(search, ofCategory(seen.flat(), 'shoes'));
  return otherThan(without(search, ofCategory(chosen.flat(), 'dress')), seen);
};

const pickLooks = (
  search: Search,
  shown: Garment[][],
  chosen: Garment[][],
  count: number,
  mostStrain: number,
): Garment[][] => {
  const good = (attempt: Search, limit = mostStrain): Garment[] | null => {
    // An alternative has to be good, and need not be the very best.
    const look = bestLook({ ...attempt, width: 24 });
    return look && search.scorer.strain(look) <= limit ? look : null;
  };
  const looks = [...chosen];
  // A look is known by its top or its dress, so those that were shown wait until the others have had their turn.
  const known = uniq(shown.flat()).filter(({ category }) => category === 'top' || category === 'dress');
  while (looks.length < count) {
    const different = clearlyDifferent(search, shown, looks);
    const fresh = awayFrom(awayFrom(different, shown, 0.4), looks, 0.9);
    // Suiting the day outranks variety: pieces come back rather than give way to unsuitable ones.
    const look =
      (known.length > 0 ? good(without(fresh, known), mostStrain - strainAllowance / 2) : null) ??
      good(fresh) ??
      good(different);
    if (!look) break;
    looks.push(look);
  }
  return looks;
};

/** Up to `count` clearly different looks, best first. Fewer means that no more good ones exist. */
export const suggestLooks = (stylist: Stylist, brief: Brief, count = 3): Look[] => {
  const { search, notes } = searchFor(stylist, brief);
  const best = bestLook(search);
  if (!best) return [];

  const mostStrain = search.scorer.strain(best) + strainAllowance;
  const shown = brief.shown?.map(stylist.garments) ?? [];
  const unseen = shown.length > 0 ? pickLooks(search, shown, [], count, mostStrain) : [];
  if (shown.length > 0 && unseen.length === 0) notes.push(say('note.seenAll'));
  const looks = unseen.length > 0 ? unseen : pickLooks(search, [], [best], count, mostStrain);
  return looks.map((look) => explain(search.scorer, look, { pinnedIds: brief.pinnedIds, notes }));
};
