import { eq, inArray } from 'drizzle-orm';
import { groupBy, isEqual } from 'es-toolkit';
import type { Piece } from '@pleat/core/records/piece';
import type { PlanEntry } from '@pleat/core/records/planEntry';
import { type Wear, wearsOf } from '@pleat/core/wear/marks';
import { withWears } from '@pleat/core/wear/pieceWear';
import { pieces } from '../closet/tables.ts';
import type { Queries } from '../db/database.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { recordsWhere } from '../sync/read.ts';
import { wears } from './tables.ts';

export const readWears = (db: Queries, pieceIds: string[]): Promise<Wear[]> =>
  db
    .select({ pieceId: wears.pieceId, date: wears.date, markedAt: wears.markedAt })
    .from(wears)
    .where(inArray(wears.pieceId, pieceIds));

const recount = async ({ tx, ownerId, version }: OwnerLock, pieceIds: string[]): Promise<void> => {
  const history = groupBy(await readWears(tx, pieceIds), (wear) => wear.pieceId);
  for (const piece of await recordsWhere(tx, 'piece', ownerId, inArray(pieces.id, pieceIds))) {
    const { wearCount, lastWornOn, laundry } = withWears(piece, history[piece.id] ?? []);
    await tx.update(pieces).set({ wearCount, lastWornOn, laundry, version }).where(eq(pieces.id, piece.id));
  }
};

/** For many pieces of which few are off. */
export const recountPieces = async (lock: OwnerLock, held: Piece[]): Promise<void> => {
  const ids = held.map(({ id }) => id);
  const history = groupBy(await readWears(lock.tx, ids), (wear) => wear.pieceId);
  const off = held.filter((piece) => !isEqual(piece, withWears(piece, history[piece.id] ?? []))).map(({ id }) => id);
  if (off.length > 0) await recount(lock, off);
};

/** Brings an entry's Wear rows in line with it, and then the pieces that they count. */
export const replaceWears = async (lock: OwnerLock, before: PlanEntry | undefined, entry: PlanEntry): Promise<void> => {
  const earlier = before ? wearsOf(before) : [];
  const current = wearsOf(entry);
  if (isEqual(earlier, current)) return;

  if (earlier.length > 0) await lock.tx.delete(wears).where(eq(wears.planEntryId, entry.id));
  if (current.length > 0)
    await lock.tx.insert(wears).values(current.map((wear) => ({ ...wear, planEntryId: entry.id })));
  await recount(
    lock,
    [...earlier, ...current].map((wear) => wear.pieceId),
  );
};
