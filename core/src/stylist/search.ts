import { groupBy, memoize } from 'es-toolkit';
import type { Category } from '../vocabulary/terms.ts';
import { Beam, type Draft, type Hanger } from './beam.ts';
import { holds, type Garment } from './garment.ts';
import { isClothed, isComplete } from './rules.ts';
import type { Scorer } from './scorer.ts';

export type Search = {
  scorer: Scorer;
  /** The pieces to choose from. */
  pool: readonly Garment[];
  /** The look holds a piece from each group, in the pool or not. A pinned piece is a group of one. */
  groups?: readonly (readonly Garment[])[];
  /** Pieces to start from as they are, whatever the rules say of them together. */
  from?: readonly Garment[];
  /** The categories from which a complete look may take one more piece each, in turn. */
  extras?: readonly Category[];
  /** Points on top of the score, by which a caller steers toward variety, a small suitcase or a low price. */
  bias?: (garment: Garment) => number;
  /** Pairs to keep apart, beyond those that the rules do. */
  forbids?: (a: Garment, b: Garment) => boolean;
  /** For a limit on the look as a whole, such as a budget: which pieces may still join it. */
  roomIn?: (look: readonly Garment[]) => (garment: Garment) => boolean;
  /** How many unfinished looks stay in the running at each step. */
  width?: number;
};

const optionsPerStep = 20;

const allExtras: Category[] = ['outerwear', 'top', 'outerwear', 'bag', 'accessory', 'accessory', 'accessory'];

export const pinnedIn = ({ groups = [] }: Search): Garment[] =>
  groups.flatMap((group) => (group.length === 1 ? group : []));

/** The categories from which an incomplete look takes its next piece. */
const nextNeed = (look: Garment[]): Category[] => {
  if (isClothed(look)) return ['shoes'];
  return holds(look, 'bottom') ? ['top'] : ['bottom', 'dress'];
};

/** Beam search. Gives the leading looks, best first, once they are complete and again after each of the extras. */
export const leadingLooks = (search: Search): Garment[][][] => {
  const { scorer, pool, groups = [], from = [], extras = allExtras, bias, forbids, roomIn, width = 64 } = search;
  const worthOf = (garment: Garment): number => scorer.piece(garment) + (bias?.(garment) ?? 0);
  const link = (a: Garment, b: Garment): number =>
    scorer.stylist.allows(a, b) && !forbids?.(a, b) ? scorer.pairsWith(a)(b) : -Infinity;

  // Pieces are numbered as they enter a draft, so that the innermost loop reads short arrays.
  const seats = new Map<Garment, number>();
  const seatOf = (garment: Garment): number => seats.get(garment) ?? seats.set(garment, seats.size).size - 1;

  const given = [...from, ...pinnedIn(search)];
  const hang = (garments: readonly Garment[], beside: readonly Garment[]): Hanger[] =>
    garments
      .map((garment): Hanger => {
        const worth = worthOf(garment);
        return { garment, worth, promise: beside.reduce((points, worn) => points + link(worn, garment), worth) };
      })
      .filter(({ promise }) => promise > -Infinity)
      .sort((a, b) => b.promise - a.promise);
  const stock: Partial<Record<Category, Garment[]>> = groupBy(pool, ({ category }) => category);
  const railOf = memoize((category: Category) => hang(stock[category] ?? [], given));

  /** Offers `next` the draft with each of the first `limit` pieces on the rail that may join it. */
  const extend = ({ look, points }: Draft, rail: Hanger[], next: Beam, limit = optionsPerStep): void => {
    const seated = look.map((worn) => ({ worn, seat: seatOf(worn) }));
    const spots = look.map(({ spot }) => spot);
    const hasRoomFor = roomIn?.(look);
    let tried = 0;
    for (const hanger of rail) {
      // `link` would refuse a taken spot too, but only after working out the piece's other pairs.
      if (spots.includes(hanger.garment.spot) || hasRoomFor?.(hanger.garment) === false) continue;
      const links = (hanger.links ??= []);
      let total = points + hanger.worth;
      for (const { worn, seat } of seated) total += links[seat] ??= link(worn, hanger.garment);
      if (total === -Infinity) continue;
      if (next.admits(total)) next.offer([...look, hanger.garment], total);
      if (++tried === limit) break;
    }
  };

  const wanted = [...groups].sort((a, b) => a.length - b.length).map((group) => hang(group, []));
  const unmet = ({ look }: Draft): Hanger[] | undefined =>
    wanted.find((group) => !group.some(({ garment }) => look.includes(garment)));
  const isDone = (draft: Draft): boolean => isComplete(draft.look) && !unmet(draft);
  const advance = (drafts: Draft[], next: Beam, limit?: number): Draft[] => {
    for (const draft of drafts) {
      const group = unmet(draft);
      if (group) extend(draft, group, next, limit);
      else if (isComplete(draft.look)) next.offer(draft.look, draft.points);
      else for (const need of nextNeed(draft.look)) extend(draft, railOf(need), next, limit);
    }
    return next.leaders();
  };

  /** Bans can leave every leading draft without an ending, so this tries them all until one has. */
  const anyEnding = (draft: Draft): Draft[] => {
    if (isDone(draft)) return [draft];
    const hasShoes =
      holds(draft.look, 'shoes') ||
      railOf('shoes').some(({ garment }) => draft.look.every((worn) => link(worn, garment) > -Infinity));
    for (const next of hasShoes || unmet(draft) ? advance([draft], new Beam(Infinity), Infinity) : []) {
      const ending = anyEnding(next);
      if (ending.length > 0) return ending;
    }
    return [];
  };

  const start: Draft = { look: [...from], points: 0, rank: 0 };
  let drafts = [start];
  while (!drafts.every(isDone)) drafts = advance(drafts, new Beam(width));
  if (drafts.length === 0) drafts = anyEnding(start);

  // An extra that a look has been offered once need not be offered to it again.
  const offered = memoize<(category: Category) => Set<Garment[]>>(() => new Set());
  return [null, ...extras].map((category) => {
    const next = new Beam(width, scorer.whole);
    for (const { look, points } of drafts) next.offer(look, points);
    for (const draft of next.leaders()) {
      if (!category || offered(category).has(draft.look)) continue;
      offered(category).add(draft.look);
      extend(draft, railOf(category), next);
    }
    drafts = next.leaders();
    return drafts.map(({ look }) => look);
  });
};

/** The look with the highest score. Null only if the rules allow no look at all. */
export const bestLook = (search: Search): Garment[] | null => leadingLooks(search).at(-1)?.[0] ?? null;
