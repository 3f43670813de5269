import type { PlanEntry } from '../records/planEntry.ts';
import { countsAsWear } from '../wear/marks.ts';
import type { Wardrobe } from './wardrobe.ts';

/** A plan entry with the pieces that were planned, and those that it does or will put on. */
export type CalendarEntry = { entry: PlanEntry; plannedIds: string[]; usedIds: string[] };

export const calendarOf = ({ plan, outfits }: Wardrobe): CalendarEntry[] => {
  const outfitsById = new Map(outfits.map((outfit) => [outfit.id, outfit]));
  return plan
    .filter((entry) => !entry.deletedAt)
    .map((entry) => {
      const outfit = entry.outfitId ? outfitsById.get(entry.outfitId) : undefined;
      const plannedIds = outfit?.items.map((item) => item.pieceId) ?? entry.pieceIds;
      if (countsAsWear(entry.status)) return { entry, plannedIds, usedIds: entry.wornPieceIds };
      return { entry, plannedIds, usedIds: entry.status === 'planned' ? plannedIds : [] };
    });
};
