import { memoize } from 'es-toolkit';
import { lookKey } from '../../closet/outfitPieces.ts';
import type { Steps } from '../../steps.ts';
import { idsOf, isFinishing, type Garment } from '../garment.ts';
import { leadingLooks, type Search } from '../search.ts';
import { strainAllowance } from '../variety.ts';
import { cheapest, repack, type Slot } from './repack.ts';
import { isOverworn, Suitcase, type Leg, type Option } from './suitcase.ts';

/** Events in the same setting share one `search`, and with it the work. */
export type Engagement = { search: Search; leg: Leg; kept?: readonly Garment[] };

/** A look is good when its clothes, coat and shoes score within this many points of the event's best. */
export const goodWithin = 2;

/** After the first round a long trip has found looks enough, and only this many of its events search for more. */
const mostSearchedAgain = 30;

const lightCost = (shortfall: number): number =>
  0.03 * shortfall + (shortfall > goodWithin ? 2 + 3 * (shortfall - goodWithin) : 0);

/** The looks found so far for one setting. */
type Rail = { options: Option[]; gather: (width: number, bias?: Search['bias']) => void };

const railFor = (search: Search, suitcase: Suitcase, packLight: boolean): Rail => {
  const pool = search.pool.filter((garment) => !isFinishing(garment));
  const options: Option[] = [];
  const known = new Set<string>();
  let best: number | undefined;
  const gather: Rail['gather'] = (width, bias) => {
    const looks = [
      ...new Set(leadingLooks({ ...search, pool, width, bias, extras: ['outerwear', 'top', 'outerwear'] }).flat()),
    ];
    best ??= Math.max(...looks.map(search.scorer.score));
    for (const look of looks) {
      const key = lookKey(idsOf(look));
      if (known.has(key)) continue;
      known.add(key);
      const shortfall = best - search.scorer.score(look);
      options.push(suitcase.optionOf(look, packLight ? lightCost(shortfall) : shortfall + lightCost(shortfall)));
    }
    options.sort((a, b) => a.cost - b.cost);
  };
  gather(64);
  return { options, gather };
};

/** A rail's looks without those that are plainly wrong for the setting, such as a gown at work. */
const suitableOn = ({ options }: Rail, { scorer }: Search): Option[] => {
  const most = scorer.strain(options[0]?.look ?? []) + strainAllowance;
  return options.filter(({ look }) => scorer.strain(look) <= most);
};

/**
 * Clothes, coat and shoes for each event, solved together. Rounds alternate between asking the search for looks that
 * use what is packed so far, and choosing among all the looks found.
 */
export function* packFor(events: Engagement[], packLight: boolean): Steps<(readonly Garment[] | undefined)[]> {
  const suitcase = new Suitcase(packLight ? { packing: 1, rewearing: 0 } : { packing: 0, rewearing: 1.5 });
  const railOf = memoize((search: Search) => railFor(search, suitcase, packLight));
  for (const { kept, leg } of events) if (kept) suitcase.add(suitcase.optionOf(kept, 0), leg);

  const slots = new Map<Engagement, Slot>();
  const open = events.filter(({ kept }) => !kept);
  const stride = Math.ceil(open.length / mostSearchedAgain);
  // A step costs more on a long trip, where one piece also matters less.
  const steps = Math.min(700, 10_000 / events.length);
  for (const pull of [0.7, 1.2, 0.9]) {
    for (const [index, event] of open.entries()) {
      yield;
      const { leg } = event;
      const { options, gather } = railOf(event.search);
      const earlier = slots.get(event)?.chosen;
      if (earlier) suitcase.remove(earlier, leg);
      if (!earlier || index % stride === 0)
        gather(16, (garment) => -pull * suitcase.itemCost(suitcase.itemOf(garment), leg));
      const [first] = options;
      if (!first) continue;
      const chosen = cheapest(suitcase, { leg, options, chosen: first });
      suitcase.add(chosen, leg);
      slots.set(event, { leg, options, chosen });
    }
    yield* repack(suitcase, [...slots.values()], Math.round(pull * steps));
  }

  // Where the limits on wear cannot be kept anyway, nothing unsuitable is worn for their sake.
  if ([...slots.values()].some(({ chosen }) => chosen.items.some(isOverworn))) {
    const suitable = memoize((search: Search) => suitableOn(railOf(search), search));
    for (const [{ search }, slot] of slots) {
      suitcase.remove(slot.chosen, slot.leg);
      slot.options = suitable(search);
      slot.chosen = cheapest(suitcase, slot);
      suitcase.add(slot.chosen, slot.leg);
      yield;
    }
    yield* repack(suitcase, [...slots.values()], steps);
  }
  return events.map((event) => event.kept ?? slots.get(event)?.chosen.look);
}
