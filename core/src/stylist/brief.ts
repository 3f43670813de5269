import { uniq } from 'es-toolkit';
import type { Garment } from './garment.ts';
import { isWearable } from './rules.ts';
import { degrees, mention, say } from './say.ts';
import { createScorer, type Scorer } from './scorer.ts';
import { bestLook, type Search } from './search.ts';
import type { Stylist } from './stylist.ts';
import type { Brief } from './wardrobe.ts';

/** The pieces that the hard rules leave for a day. */
export const poolFor = ({ stylist, climate }: Scorer, excludedIds: readonly string[] = []): Garment[] => {
  const excluded = new Set(excludedIds);
  const allowsOuterwear = climate?.allowsOuterwear ?? true;
  return stylist.wearable.filter(
    ({ id, category }) => !excluded.has(id) && (allowsOuterwear || category !== 'outerwear'),
  );
};

const whyLeftOut = ({ stylist, climate }: Scorer, asked: Garment[]): string => {
  const garment = asked.find(({ piece }) => isWearable(piece)) ?? asked[0];
  if (!garment || garment.piece.deletedAt) return say('leftOut.gone');
  const piece = mention(garment);
  if (garment.piece.archived) return say('leftOut.archived', { piece });
  if (!isWearable(garment.piece)) return say('leftOut.laundry', { piece });
  if (garment.category === 'outerwear' && climate?.allowsOuterwear === false) {
    return say('leftOut.heat', { piece, limit: degrees(20, stylist.profile) });
  }
  return say('leftOut.conflict', { piece });
};

/** The search that a brief asks for. A wish that the rules do not allow is dropped, with a note that says why. */
export const searchFor = (stylist: Stylist, brief: Brief): { search: Search; notes: string[] } => {
  const scorer = createScorer(stylist, brief);
  const allowed = new Set(poolFor(scorer, brief.excludedIds));
  const packed = stylist.garments(brief.packedIds ?? []).filter((garment) => allowed.has(garment));
  const isPacked = packed.length > 0 && bestLook({ scorer, pool: packed, width: 1 }) !== null;
  const pool = isPacked ? packed : [...allowed];
  const groups: Garment[][] = [];
  const notes = brief.packedIds?.length ? [say(isPacked ? 'trip.fromSuitcase' : 'trip.beyondSuitcase')] : [];
  for (const ids of [...(brief.pinnedIds ?? []).map((id) => [id]), ...(brief.oneOf ?? [])]) {
    const asked = stylist.garments(ids);
    const group = asked.filter((garment) => allowed.has(garment));
    if (bestLook({ scorer, pool, groups: [...groups, group], width: 1 })) groups.push(group);
    else notes.push(whyLeftOut(scorer, asked));
  }
  return { search: { scorer, pool, groups }, notes: uniq(notes) };
};
