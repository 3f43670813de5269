import { isEqual } from 'es-toolkit';
import type { Outfit } from '../records/outfit.ts';
import type { PlanEntry, PlanEntryFields, PlanStatus } from '../records/planEntry.ts';
import type { PieceLookup } from './incomplete.ts';

/** One piece worn on one day. */
export type Wear = { pieceId: string; date: string; markedAt: string };

export const canMark = (date: string, today: string): boolean => date <= today;

export const countsAsWear = (status: PlanStatus): boolean => status === 'worn' || status === 'changed';

/** The saved outfit that a mark counts, if it counts one. */
export const outfitWornId = (entry: PlanEntryFields): string | null => {
  if (entry.status === 'changed') return entry.changedToOutfitId;
  return entry.status === 'worn' ? entry.outfitId : null;
};

/** The outfit's pieces that were still in the closet at that moment. */
export const piecesAt = (outfit: Pick<Outfit, 'items'>, at: string, pieceById: PieceLookup): string[] =>
  outfit.items
    .map((item) => item.pieceId)
    .filter((id) => {
      const piece = pieceById(id);
      return piece && (piece.deletedAt === null || piece.deletedAt > at);
    });

const markOf = (entry: PlanEntry): unknown[] => [entry.status, outfitWornId(entry) ?? entry.pieceIds];

/** An entry plans an outfit or loose pieces, so naming one drops the other. Only a changed day has a second outfit. */
const withoutLeftovers = (before: PlanEntry | undefined, entry: PlanEntry): PlanEntry => {
  const hasNewPieces = entry.pieceIds.length > 0 && !isEqual(entry.pieceIds, before?.pieceIds);
  const outfitId = hasNewPieces && entry.outfitId === before?.outfitId ? null : entry.outfitId;
  return {
    ...entry,
    outfitId,
    pieceIds: outfitId === null ? entry.pieceIds : [],
    changedToOutfitId: entry.status === 'changed' ? entry.changedToOutfitId : null,
  };
};

/**
 * Fixes what an edited entry counts as worn, and since when. A list sent with the mark stands; without one the pieces
 * come from the outfit worn (`outfitPieceIds`) or the entry's own. Repeating a mark changes nothing.
 */
export const settleMark = (
  before: PlanEntry | undefined,
  merged: PlanEntry,
  at: string,
  outfitPieceIds: string[] = [],
): PlanEntry => {
  const entry = withoutLeftovers(before, merged);
  if (!countsAsWear(entry.status)) return { ...entry, wornPieceIds: [], markedAt: null };

  const hasNewList = entry.wornPieceIds.length > 0 && !isEqual(entry.wornPieceIds, before?.wornPieceIds);
  if (hasNewList) return { ...entry, markedAt: at };
  if (before && isEqual(markOf(before), markOf(entry))) return { ...entry, wornPieceIds: before.wornPieceIds };

  const loosePieceIds = entry.status === 'worn' ? entry.pieceIds : [];
  return { ...entry, wornPieceIds: outfitWornId(entry) === null ? loosePieceIds : outfitPieceIds, markedAt: at };
};

export const wearsOf = ({ deletedAt, markedAt, date, wornPieceIds }: PlanEntry): Wear[] =>
  deletedAt === null && markedAt ? wornPieceIds.map((pieceId) => ({ pieceId, date, markedAt })) : [];

export const wearsByPiece = (calendar: Iterable<PlanEntry>, pieceIds: string[]): Map<string, Wear[]> => {
  const wears = new Map<string, Wear[]>(pieceIds.map((id) => [id, []]));
  for (const entry of calendar) {
    if (!entry.wornPieceIds.some((id) => wears.has(id))) continue;
    for (const wear of wearsOf(entry)) wears.get(wear.pieceId)?.push(wear);
  }
  return wears;
};
