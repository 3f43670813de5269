import { groupBy, mapValues, memoize } from 'es-toolkit';
import type { Category } from '../vocabulary/terms.ts';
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
  /** How many unfinished looks stay in the running at each step. */
  width?: number;
};

/** An unfinished look: `points` sums its piece and pair terms, and `rank` is what it competes on. */
type Draft = { look: Garment[]; points: number; rank: number };

const optionsPerStep = 20;

const allExtras: Category[] = ['outerwear', 'top', 'outerwear', 'bag', 'accessory', 'accessory', 'accessory'];

export const pinnedIn = ({ groups = [] }: Search): Garment[] =>
  groups.flatMap((group) => (group.length === 1 ? group : []));

/** The categories from which an incomplete look takes its next piece. */
const nextNeed = (look: Garment[]): Category[] => {
  if (isClothed(look)) return ['shoes'];
  return holds(look, 'bottom') ? ['top'] : ['bottom', 'dress'];
};

const isSameLook = (a: Draft, b: Draft): boolean =>
  a.look.length === b.look.length && a.look.every((garment) => b.look.includes(garment));

/** The same pieces added in another order rank the same, so repeats are neighbours once sorted. */
const leaders = (drafts: Draft[], width: number): Draft[] => {
  const kept: Draft[] = [];
  for (const draft of drafts.sort((a, b) => b.rank - a.rank)) {
    const last = kept.at(-1);
    if (!last || !isSameLook(draft, last)) kept.push(draft);
    if (kept.length === width) break;
  }
  return kept;
};

/** Beam search. Gives the leading looks, best first, once they are complete and again after each of the extras. */
export const leadingLooks = (search: Search): Garment[][][] => {
  const { scorer, pool, groups = [], from = [], extras = allExtras, bias, forbids, width = 64 } = search;
  const worth = memoize((garment: Garment) => scorer.piece(garment) + (bias?.(garment) ?? 0));
  const linksOf = memoize((a: Garment) => {
    const pairTerm = scorer.pairsWith(a);
    return memoize((b: Garment) => (scorer.stylist.allows(a, b) && !forbids?.(a, b) ? pairTerm(b) : -Infinity));
  });
  const gainFor = (look: readonly Garment[]): ((garment: Garment) => number) => {
    const links = look.map((worn) => linksOf(worn));
    return (garment) => links.reduce((gain, link) => gain + link(garment), worth(garment));
  };

  const promise = gainFor([...from, ...pinnedIn(search)]);
  const ranked = (garments: readonly Garment[], value: (garment: Garment) => number): Garment[] =>
    garments
      .map((garment) => ({ garment, points: value(garment) }))
      .filter(({ points }) => points > -Infinity)
      .sort((a, b) => b.points - a.points)
      .map(({ garment }) => garment);
  const rails: Partial<Record<Category, Garment[]>> = mapValues(
    groupBy(pool, ({ category }) => category),
    (garments) => ranked(garments, promise),
  );

  /** The draft with each of the first pieces on the rail that may join it, if that ranks above `floor`. */
  const extend = (draft: Draft, rail: Garment[] = [], limit = optionsPerStep, floor?: number): Draft[] => {
    const gainOf = gainFor(draft.look);
    const drafts: Draft[] = [];
    let tried = 0;
    for (const garment of rail) {
      const points = draft.points + gainOf(garment);
      if (points === -Infinity) continue;
      // The whole-look term is never positive, so `points` bounds the rank.
      if (floor === undefined || points > floor) {
        const look = [...draft.look, garment];
        drafts.push({ look, points, rank: floor === undefined ? points : points + scorer.whole(look) });
      }
      if (++tried === limit) break;
    }
    return drafts;
  };

  const wanted = [...groups].sort((a, b) => a.length - b.length).map((group) => ranked(group, worth));
  const unmet = ({ look }: Draft): Garment[] | undefined =>
    wanted.find((group) => !look.some((garment) => group.includes(garment)));
  const isDone = (draft: Draft): boolean => isComplete(draft.look) && !unmet(draft);
  const advance = (draft: Draft, limit?: number): Draft[] => {
    const group = unmet(draft);
    return group
      ? extend(draft, group, limit)
      : nextNeed(draft.look).flatMap((need) => extend(draft, rails[need], limit));
  };

  /** Bans can leave every leading draft without an ending, so this tries them all until one has. */
  const anyEnding = (draft: Draft): Draft[] => {
    if (isDone(draft)) return [draft];
    const gainOf = gainFor(draft.look);
    const hasShoes = holds(draft.look, 'shoes') || rails.shoes?.some((shoes) => gainOf(shoes) > -Infinity);
    for (const next of hasShoes || unmet(draft) ? advance(draft, Infinity) : []) {
      const ending = anyEnding(next);
      if (ending.length > 0) return ending;
    }
    return [];
  };

  const start: Draft = { look: [...from], points: 0, rank: 0 };
  let beam = [start];
  while (!beam.every(isDone))
    beam = leaders(
      beam.flatMap((draft) => (isDone(draft) ? draft : advance(draft))),
      width,
    );
  if (beam.length === 0) beam = anyEnding(start);

  beam = leaders(
    beam.map((draft) => ({ ...draft, rank: draft.points + scorer.whole(draft.look) })),
    width,
  );
  const stages = [beam];
  for (const category of extras) {
    const floor = beam.length < width ? -Infinity : Math.min(...beam.map(({ rank }) => rank));
    beam = leaders([...beam, ...beam.flatMap((draft) => extend(draft, rails[category], optionsPerStep, floor))], width);
    stages.push(beam);
  }
  return stages.map((drafts) => drafts.map(({ look }) => look));
};

/** The look with the highest score. Null only if the rules allow no look at all. */
export const bestLook = (search: Search): Garment[] | null => leadingLooks(search).at(-1)?.[0] ?? null;
