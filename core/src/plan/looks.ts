import { holdsExactly, pieceIdsOf } from '../closet/outfitPieces.ts';
import type { Outfit } from '../records/outfit.ts';
import type { Piece } from '../records/piece.ts';
import type { PlanEntry } from '../records/planEntry.ts';
import { isInCloset, isWearable } from '../stylist/rules.ts';
import type { TripDates } from '../trips/days.ts';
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

/** A piece that is dirty from being worn since `since` may go on again, as jeans worn to work stay on for dinner. */
const canWear = (piece: Piece | undefined, since: string): boolean =>
  !!piece &&
  (isWearable(piece) || (isInCloset(piece) && piece.laundry === 'dirty' && (piece.lastWornOn ?? '') >= since));

export const shownOutfitId = (entry: PlanEntry): string | null =>
  countsAsWear(entry.status) ? outfitWornId(entry) : entry.outfitId;

/** `saved` is the outfit that `shownOutfitId` names, unless it is deleted. */
export const lookOf = (entry: PlanEntry, saved: Outfit | undefined): Pick<DayLook, 'pieceIds' | 'outfit'> => {
  const plannedIds = saved ? pieceIdsOf(saved) : entry.pieceIds;
  const pieceIds = countsAsWear(entry.status) ? entry.wornPieceIds : plannedIds;
  return { pieceIds, outfit: saved && holdsExactly(saved, pieceIds) ? saved : undefined };
};

/** A trip's looks share clothes by design, so what was worn earlier on `trip` stands in no look's way. */
export const dayLookOf = (entry: PlanEntry, { outfits, pieces }: Closet, today: string, trip?: TripDates): DayLook => {
  const look = lookOf(entry, outfits.get(shownOutfitId(entry) ?? ''));
  const ahead = entry.status === 'planned' && entry.date >= today;
  const blockedIds = ahead ? look.pieceIds.filter((id) => !canWear(pieces.get(id), trip?.startDate ?? entry.date)) : [];
  return { ...look, entry, blockedIds, needsRepair: blockedIds.length > 0 || (ahead && look.pieceIds.length === 0) };
};
