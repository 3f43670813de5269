import { eq, type SQL, sql } from 'drizzle-orm';
import { groupBy, isEqual, pick } from 'es-toolkit';
import type { Piece } from '@pleat/core/records/piece';
import type { PlanEntry } from '@pleat/core/records/planEntry';
import { type Wear, wearsOf } from '@pleat/core/wear/marks';
import { withWears } from '@pleat/core/wear/pieceWear';
import { pieces } from '../closet/tables.ts';
import type { Queries } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import type { OwnerLock } from '../sync/ownerLock.ts';
import { recordsWithIds } from '../sync/read.ts';
import { wears } from './tables.ts';

export const readWears: (db: Queries, pieceIds: string[]) => Promise<Wear[]> = prepared((db, ids: Slot<string[]>) =>
  db
    .select({ pieceId: wears.pieceId, date: wears.date, markedAt: wears.markedAt })
    .from(wears)
    .where(isAnyOf(wears.pieceId, ids)),
);

const storeCounts = prepared((db, version: Slot<number>, ids: Slot<string[]>, countsById: Slot) => {
  const field = (name: keyof Piece): SQL => sql`(${countsById}::jsonb -> ${pieces.id}::text ->> ${name})`;
  return db
    .update(pieces)
    .set({
      wearCount: sql`${field('wearCount')}::int`,
      lastWornOn: sql`${field('lastWornOn')}::date`,
      laundry: field('laundry'),
      version: sql`${version}`,
    })
    .where(isAnyOf(pieces.id, ids));
});

export const recountPieces = async ({ tx, version }: OwnerLock, held: Piece[]): Promise<void> => {
  const ids = held.map(({ id }) => id);
  const history = groupBy(await readWears(tx, ids), (wear) => wear.pieceId);
  const counts = held.map((piece) => [
    piece.id,
    pick(withWears(piece, history[piece.id] ?? []), ['wearCount', 'lastWornOn', 'laundry']),
  ]);
  await storeCounts(tx, version, ids, JSON.stringify(Object.fromEntries(counts)));
};

/** Brings an entry's Wear rows in line with it, and then the pieces that they count. */
export const replaceWears = async (lock: OwnerLock, before: PlanEntry | undefined, entry: PlanEntry): Promise<void> => {
  const earlier = before ? wearsOf(before) : [];
  const current = wearsOf(entry);
  if (isEqual(earlier, current)) return;

  if (earlier.length > 0) await lock.tx.delete(wears).where(eq(wears.planEntryId, entry.id));
  if (current.length > 0)
    await lock.tx.insert(wears).values(current.map((wear) => ({ ...wear, planEntryId: entry.id })));
  const pieceIds = [...earlier, ...current].map((wear) => wear.pieceId);
  await recountPieces(lock, await recordsWithIds(lock.tx, 'piece', lock.ownerId, pieceIds));
};
