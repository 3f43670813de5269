import { holdsExactly, pieceIdsOf } from '../closet/outfitPieces.ts';
import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';
import type { PlanEntry } from '../records/planEntry.ts';
import { isInCloset, isWearable } from '../stylist/rules.ts';
import { countsAsWear, outfitWornId } from '../wear/marks.ts';

/** The records that are not deleted, by id. */
type Closet = { outfits: ReadonlyMap<string, Outfit>; pieces: ReadonlyMap<string, Piece> };

/** A calendar entry as it is shown: what was worn once it is marked, and until then what is planned. */
export type DayLook = {
  entry: PlanEntry;
  pieceIds: string[];
  /** The saved outfit, for as long as it holds exactly these pieces. */
  outfit: Outfit | undefined;
  /** The pieces that stand in the way of a plan that is still ahead. */
  blockedIds: string[];
  /** A piece is in the way, or the planned outfit is gone altogether. */
  needsRepair: boolean;
};

/** Jeans that were worn to work can stay on for dinner. */
const canWearOn = (date: string, piece: Piece | undefined): boolean =>
  !!piece && (isWearable(piece) || (isInCloset(piece) && piece.laundry === 'dirty' && piece.lastWornOn === date));

export const dayLookOf = (entry: PlanEntry, { outfits, pieces }: Closet, today: string): DayLook => {
  const worn = countsAsWear(entry.status);
  const saved = outfits.get((worn ? outfitWornId(entry) : entry.outfitId) ?? '');
  const plannedIds = saved ? pieceIdsOf(saved) : entry.pieceIds;
  const pieceIds = worn ? entry.wornPieceIds : plannedIds;
  const ahead = entry.status === 'planned' && entry.date >= today;
  const blockedIds = ahead ? pieceIds.filter((id) => !canWearOn(entry.date, pieces.get(id))) : [];
  return {
    entry,
    pieceIds,
    outfit: saved && holdsExactly(saved, pieceIds) ? saved : undefined,
    blockedIds,
    needsRepair: blockedIds.length > 0 || (ahead && pieceIds.length === 0),
  };
};
