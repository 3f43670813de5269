import { difference, orderBy, round, uniqBy } from 'es-toolkit';
import type { CheckInput, CheckOutput, Suggestion } from '../api/stylist.ts';
import { categories, occasions } from '../vocabulary/terms.ts';
import { poolFor } from './brief.ts';
import { inDressingOrder } from './explain.ts';
import { faultsOf } from './faults.ts';
import { garmentOf, holds, idsOf, ofCategory, type Garment } from './garment.ts';
import { pairsOf } from './pairMap.ts';
import { reasonsFor } from './reasons.ts';
import { isClothed } from './rules.ts';
import { mention, say } from './say.ts';
import scale from './score/checkScale.json' with { type: 'json' };
import { habitsOf } from './score/habits.ts';
import { dryFit } from './score/weather.ts';
import { createScorer, type Scorer } from './scorer.ts';
import type { Stylist } from './stylist.ts';
import { rankAdditions, standInsFor } from './swaps.ts';
import type { StylePiece } from './wardrobe.ts';

type CheckSetting = Pick<CheckInput, 'occasion' | 'weather' | 'conditions'> & {
  /** Shoes are often out of a photo's frame or under a hem, so their absence is no fault. */
  isPhoto?: boolean;
};
type Judgement = { scorer: Scorer; merit: number };
type Change = { removed?: Garment; added?: Garment };

/** Faults count in full and merits level off, so that no charm hides wellingtons with a gown. */
const tempered = (score: number, strain: number): number => 2.5 * Math.tanh((score + strain) / 3.5) - strain;

/** The score, less what the search never has to count: missing pieces, and pairs that the rules keep apart. */
const meritOf = (scorer: Scorer, look: readonly Garment[], isPhoto = false): number =>
  tempered(scorer.score(look), scorer.strain(look)) -
  (isClothed(look) ? 0 : 3) -
  (isPhoto || holds(look, 'shoes') ? 0 : 1) -
  3 * pairsOf(look).filter(([a, b]) => !scorer.stylist.allows(a, b)).length;

/** Judges looks for the given occasion, or else for the one that each suits best. */
export const createJudge = (
  stylist: Stylist,
  { occasion, weather, conditions, isPhoto }: CheckSetting,
): ((look: readonly Garment[]) => Judgement) => {
  // An outfit is no better for having been saved, and no worse for having been worn yesterday.
  const impartial = { ...stylist, habits: habitsOf([], [], stylist.garments) };
  const scorerFor = (event = occasion): Scorer =>
    createScorer(impartial, { occasion: event ?? 'casual', weather, conditions });
  // Nobody wants to hear that an outfit would be perfect for a funeral, or indoors.
  const others = occasion
    ? []
    : occasions.filter((event) => !['casual', 'funeral', 'interview', 'home'].includes(event)).map(scorerFor);
  const first = scorerFor();
  return (look) =>
    others
      .map((scorer) => ({ scorer, merit: meritOf(scorer, look, isPhoto) - 0.5 }))
      .reduce((best, next) => (next.merit > best.merit ? next : best), {
        scorer: first,
        merit: meritOf(first, look, isPhoto),
      });
};

/** From 1 to 10, on the scale that the training script fits. */
const gradeOf = (merit: number): number => round(1 + 9 / (1 + Math.exp((scale.middle - merit) / scale.spread)), 1);

const verdictOn = (grade: number): string => {
  if (grade >= 8) return say('verdict.great');
  if (grade >= 6.5) return say('verdict.good');
  return say(grade >= 4.5 ? 'verdict.fair' : 'verdict.poor');
};

/** For each piece its best swap and its removal, and for each category its best addition. */
const changesTo = (scorer: Scorer, look: Garment[]): Change[] => {
  // With no weather to go by, the score holds nothing against rain gear.
  const pool = poolFor(scorer, idsOf(look)).filter((garment) => scorer.climate ?? dryFit(garment) === 0);
  const best = (rest: Garment[], candidates: Garment[], removed?: Garment): Change[] =>
    rankAdditions(scorer, rest, candidates)
      .slice(0, 1)
      .map(({ garment }) => ({ removed, added: garment }));
  return [
    ...look.flatMap((removed) => {
      const rest = difference(look, [removed]);
      const isSpare = isClothed(rest) && holds(rest, 'shoes') === holds(look, 'shoes');
      return [...best(rest, standInsFor(removed, rest, pool), removed), ...(isSpare ? [{ removed }] : [])];
    }),
    ...categories.flatMap((category) => best(look, ofCategory(pool, category))),
  ];
};

const wordChange = ({ removed, added }: Change): string => {
  const values = { removed: removed ? mention(removed) : '', added: added ? mention(added) : '' };
  if (!removed) return say('change.add', values);
  return say(added ? 'change.swap' : 'change.remove', values);
};

/** Grades pieces from the closet or from a photo, and suggests single changes from the closet that raise the grade. */
export const checkOutfit = (
  stylist: Stylist,
  pieces: readonly StylePiece[],
  setting: CheckSetting = {},
): CheckOutput => {
  const look = inDressingOrder(pieces.map(garmentOf));
  const judge = createJudge(stylist, setting);
  const { scorer, merit } = judge(look);
  const score = gradeOf(merit);

  const suggest = (change: Change): Suggestion => {
    const { removed, added } = change;
    const changed = inDressingOrder([...look.filter((garment) => garment !== removed), ...(added ? [added] : [])]);
    return {
      text: wordChange(change),
      removePieceId: removed?.id ?? null,
      addPieceId: added?.id ?? null,
      pieceIds: idsOf(changed),
      score: gradeOf(judge(changed).merit),
    };
  };
  const worthMaking = changesTo(scorer, look)
    .map((change) => ({ change, suggestion: suggest(change) }))
    .filter(({ suggestion }) => suggestion.score - score > (score < 3 ? 0.05 : 0.15));
  const bestFirst = orderBy(worthMaking, [({ suggestion }) => suggestion.score], ['desc']);
  // Praise for the details of a look that fails outright would ring false.
  const strengths = score < 2.5 ? [] : reasonsFor(scorer, look).slice(0, 4);
  const anchors = orderBy(look, [(garment) => scorer.piece(garment)], ['desc']).slice(0, 1);

  return {
    score,
    verdict: verdictOn(score),
    occasion: scorer.setting.occasion,
    strengths:
      strengths.length > 0 ? strengths : anchors.map((anchor) => say('strength.anchor', { piece: mention(anchor) })),
    notes: faultsOf(scorer, look, setting.isPhoto),
    suggestions: uniqBy(
      uniqBy(bestFirst, ({ change }) => change.added ?? change.removed),
      ({ change }) => change.removed ?? change.added,
    )
      .slice(0, 3)
      .map(({ suggestion }) => suggestion),
    items: look.map(({ piece }) => piece.name),
  };
};
