import { hash } from 'node:crypto';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { EventCover } from '@pleat/core/api/trips';
import { arrange } from '@pleat/core/canvas/layouts';
import { pictureForOthers } from '@pleat/core/community/shownToOthers';
import { lookOf, shownOutfitId } from '@pleat/core/plan/looks';
import { pieces } from '../closet/tables.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { notFound } from '../http/errors.ts';
import { freezeCover } from '../outfits/frozenCover.ts';
import { outfits } from '../outfits/tables.ts';
import { findRecord, recordsWhere } from '../sync/read.ts';
import { accompaniedBy, hostSeenBy } from './access.ts';
import { tripCovers, tripEvents, trips } from './tables.ts';

export const eventCover = async (
  context: Context,
  viewerId: string,
  tripId: string,
  eventId: string,
): Promise<EventCover> => {
  const { db } = context;
  const ownerId = await hostSeenBy(db, viewerId, tripId);
  const event = await findRecord(db, 'tripEvent', ownerId, eventId);
  if (event?.tripId !== tripId) throw notFound();
  const entry = event.approved && (await findRecord(db, 'plan', ownerId, eventId));
  if (!entry) return { coverUrl: null };

  const outfitId = shownOutfitId(entry);
  const saved = outfitId ? await findRecord(db, 'outfit', ownerId, outfitId) : undefined;
  if (saved?.hiddenAt) {
    await db.delete(tripCovers).where(eq(tripCovers.eventId, eventId));
    return { coverUrl: null };
  }
  const { pieceIds, outfit } = lookOf(entry, saved);
  const owned = await recordsWhere(db, 'piece', ownerId, and(inArray(pieces.id, pieceIds), isNull(pieces.deletedAt)));
  const shown = pieceIds.flatMap((id) => owned.find((piece) => piece.id === id && pictureForOthers(piece)) ?? []);
  if (shown.length === 0) return { coverUrl: null };

  const items = outfit?.items ?? arrange(shown);
  const signature = hash('sha256', JSON.stringify([items, shown.map(pictureForOthers)]));
  return db.transaction(async (tx) => {
    // Companions who ask at the same moment must get the one cover that stays granted.
    await takeTurn(tx, 'tripCover', eventId);
    const [held] = await tx.select().from(tripCovers).where(eq(tripCovers.eventId, eventId));
    if (held?.signature === signature) return held;

    const { coverUrl } = await freezeCover({ ...context, db: tx }, ownerId, items);
    await tx
      .insert(tripCovers)
      .values({ eventId, signature, coverUrl })
      .onConflictDoUpdate({ target: tripCovers.eventId, set: { signature, coverUrl } });
    return { coverUrl };
  });
};

export const showsCover = async (db: Db, viewerId: string, url: string): Promise<boolean> => {
  const found = await db
    .select({ id: trips.id })
    .from(tripCovers)
    .innerJoin(tripEvents, eq(tripEvents.id, tripCovers.eventId))
    .innerJoin(trips, eq(trips.id, tripEvents.tripId))
    .leftJoin(outfits, eq(outfits.id, tripEvents.outfitId))
    .where(
      and(
        eq(tripCovers.coverUrl, url),
        eq(tripEvents.approved, true),
        isNull(tripEvents.deletedAt),
        isNull(outfits.hiddenAt),
        accompaniedBy(viewerId),
      ),
    );
  return found.length > 0;
};
