import { sortBy } from 'es-toolkit';
import type { Look } from '../api/stylist.ts';
import { categories } from '../vocabulary/terms.ts';
import { idsOf, type Garment } from './garment.ts';
import { notesOn } from './notes.ts';
import { reasonsFor } from './reasons.ts';
import { listOf, mention, say } from './say.ts';
import { createScorer, type Scorer } from './scorer.ts';
import type { Stylist } from './stylist.ts';
import type { Brief } from './wardrobe.ts';

export const inDressingOrder = (look: readonly Garment[]): Garment[] =>
  sortBy(look, [
    ({ category }) => (category === 'dress' ? -1 : categories.indexOf(category)),
    ({ spot }) => spot === 'knit' || spot === 'outerwear',
  ]);

type Remarks = { pinnedIds?: readonly string[]; notes?: string[] };

export const explain = (
  scorer: Scorer,
  garments: readonly Garment[],
  { pinnedIds, notes = [] }: Remarks = {},
): Look => {
  const look = inDressingOrder(garments);
  const pinned = look.filter(({ id }) => pinnedIds?.includes(id));
  const reasons = [
    ...(pinned.length > 0 ? [say('reason.pinned', { pieces: listOf(pinned.map(mention)) })] : []),
    ...reasonsFor(scorer, look),
  ];
  return {
    pieceIds: idsOf(look),
    reasons:
      reasons.length > 0
        ? reasons.slice(0, 4)
        : [say('reason.closest', { occasion: say(`occasion.${scorer.setting.occasion}`) })],
    notes: [...notes, ...notesOn(scorer, look)],
  };
};

/** The reasons and notes for pieces that are already chosen. */
export const describeLook = (stylist: Stylist, brief: Brief, pieceIds: readonly string[]): Look =>
  explain(createScorer(stylist, brief), stylist.garments(pieceIds), { pinnedIds: brief.pinnedIds });
