import { difference } from 'es-toolkit';
import type { Look } from '../api/stylist.ts';
import { poolFor } from './brief.ts';
import { explain } from './explain.ts';
import { idsOf, type Garment } from './garment.ts';
import { isComplete, isWearable } from './rules.ts';
import { listOf, mention, say } from './say.ts';
import { createScorer, type Scorer } from './scorer.ts';
import { bestLook } from './search.ts';
import type { Stylist } from './stylist.ts';
import { rankAdditions, standInsFor } from './swaps.ts';
import type { Brief } from './wardrobe.ts';

export type Repair = { removedIds: string[]; addedIds: string[]; text: string; look: Look };

/** The pieces of a look that are dirty, in the wash, archived or deleted. */
export const unwearableIds = (stylist: Stylist, pieceIds: readonly string[]): string[] =>
  difference(pieceIds, idsOf(stylist.garments(pieceIds).filter(({ piece }) => isWearable(piece))));

/** The kept pieces with just what completes them. Failing that one of them goes, as a skirt does when only a dress is clean. */
const completed = (scorer: Scorer, pool: Garment[], kept: Garment[]): Garment[] | null => {
  for (const staying of [kept, ...kept.map((leaving) => difference(kept, [leaving]))]) {
    const look = bestLook({ scorer, pool, from: staying, extras: [] });
    if (look) return look;
  }
  return null;
};

/** The smallest change that makes a planned look wearable again. Null if it needs none, or the closet has none. */
export const repairLook = (stylist: Stylist, brief: Brief, pieceIds: readonly string[]): Repair | null => {
  const brokenIds = unwearableIds(stylist, pieceIds);
  if (brokenIds.length === 0) return null;
  const scorer = createScorer(stylist, brief);
  const pool = poolFor(scorer, brief.excludedIds);
  const planned = stylist.garments(pieceIds);
  const broken = stylist.garments(brokenIds);
  const kept = difference(planned, broken);

  // A member who planned only a coat and boots is not handed a whole outfit.
  const wasComplete = isComplete(planned) || planned.length < pieceIds.length;
  const look = wasComplete ? completed(scorer, pool, kept) : [...kept];
  if (!look) return null;
  const countOf = (garments: Garment[], { category }: Garment): number =>
    garments.filter((other) => other.category === category).length;
  for (const leaving of broken) {
    if (countOf(look, leaving) >= countOf(planned, leaving)) continue;
    const [best] = rankAdditions(scorer, look, standInsFor(leaving, look, pool));
    if (best && (!wasComplete || best.gain > -0.5)) look.push(best.garment);
  }
  if (look.length === 0) return null;

  const added = difference(look, kept);
  const removed = difference(planned, look);
  const values = {
    added: listOf(added.map(mention)),
    removed: removed.length > 0 ? listOf(removed.map(mention)) : say('change.gone'),
  };
  return {
    removedIds: difference(pieceIds, idsOf(look)),
    addedIds: idsOf(added),
    text: say(added.length > 0 ? 'change.swap' : 'change.remove', values),
    look: explain(scorer, look),
  };
};
