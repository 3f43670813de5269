import { sumBy } from 'es-toolkit';
import type { Look } from '../api/stylist.ts';
import { poolFor } from './brief.ts';
import { explain } from './explain.ts';
import type { Garment } from './garment.ts';
import { categoriesLacking } from './missing.ts';
import { createScorer, type Scorer } from './scorer.ts';
import type { Stylist } from './stylist.ts';
import type { Brief } from './wardrobe.ts';

/** Those candidates that may join the pieces, best first, each with the points that it adds. */
export const rankAdditions = (
  scorer: Scorer,
  rest: readonly Garment[],
  candidates: readonly Garment[],
): { garment: Garment; gain: number }[] => {
  const before = scorer.whole(rest);
  return candidates
    .filter((garment) => rest.every((worn) => scorer.stylist.allows(worn, garment)))
    .map((garment) => ({
      garment,
      gain:
        scorer.piece(garment) +
        sumBy(rest, (worn) => scorer.pairsWith(worn)(garment)) +
        scorer.whole([...rest, garment]) -
        before,
    }))
    .sort((a, b) => b.gain - a.gain);
};

/** The pieces that could take one's place. If even its record is gone, whatever the rest lacks. */
export const standInsFor = (leaving: Garment | undefined, rest: readonly Garment[], pool: Garment[]): Garment[] => {
  const categories = leaving ? [leaving.category] : categoriesLacking(rest);
  return pool.filter(
    (garment) => garment !== leaving && (categories.length === 0 || categories.includes(garment.category)),
  );
};

export type Swap = { pieceId: string; look: Look };

/** The best replacements for one piece of a look, while the rest stays. */
export const rankSwaps = (
  stylist: Stylist,
  brief: Brief,
  pieceIds: readonly string[],
  pieceId: string,
  count = 12,
): Swap[] => {
  const scorer = createScorer(stylist, brief);
  const rest = stylist.garments(pieceIds).filter(({ id, piece }) => id !== pieceId && !piece.deletedAt);
  const unmet = (brief.oneOf ?? []).map((ids) => new Set(ids)).filter((group) => !rest.some(({ id }) => group.has(id)));
  const pool = poolFor(scorer, brief.excludedIds).filter(({ id }) => unmet.every((group) => group.has(id)));
  const packed = new Set(brief.packedIds);
  const merit = ({ garment, gain }: { garment: Garment; gain: number }): number =>
    gain + (packed.has(garment.id) ? 3 : 0);
  return rankAdditions(scorer, rest, standInsFor(stylist.garments([pieceId])[0], rest, pool))
    .sort((a, b) => merit(b) - merit(a))
    .slice(0, count)
    .map(({ garment }) => ({ pieceId: garment.id, look: explain(scorer, [...rest, garment]) }));
};
