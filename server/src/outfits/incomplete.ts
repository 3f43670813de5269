import { and, eq, exists, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { PieceLookup } from '@pleat/core/wear/incomplete';
import { pieces } from '../closet/tables.ts';
import type { Tx } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { outfitItems, outfits } from './tables.ts';

const deletions = prepared((db, ids: Slot<string[]>) =>
  db.select({ id: pieces.id, deletedAt: pieces.deletedAt }).from(pieces).where(isAnyOf(pieces.id, ids)),
);

export const lookUpPieces = async (tx: Tx, items: { pieceId: string }[]): Promise<PieceLookup> => {
  const ids = items.map((item) => item.pieceId);
  const rows = await deletions(tx, ids);
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => byId.get(id);
};

const holding = (tx: Tx, pieceId: string): SQL =>
  inArray(
    outfits.id,
    tx.select({ id: outfitItems.outfitId }).from(outfitItems).where(eq(outfitItems.pieceId, pieceId)),
  );

/** `isIncomplete` as one statement, since a favourite pair of shoes can be in thousands of outfits. */
export const flagOutfitsHolding = async ({ tx, version }: OwnerLock, pieceId: string): Promise<void> => {
  const deletedItems = tx
    .select({ id: pieces.id })
    .from(outfitItems)
    .innerJoin(pieces, eq(pieces.id, outfitItems.pieceId))
    .where(and(eq(outfitItems.outfitId, outfits.id), isNotNull(pieces.deletedAt)));
  await tx
    .update(outfits)
    .set({ incomplete: exists(deletedItems), version })
    .where(holding(tx, pieceId));
};

export const dropCoversShowing = async ({ tx, version }: OwnerLock, pieceId: string): Promise<void> => {
  await tx
    .update(outfits)
    .set({ coverUrl: null, version })
    .where(and(holding(tx, pieceId), isNotNull(outfits.coverUrl)));
};
