import { and, eq } from 'drizzle-orm';
import { differsForOthers } from '@pleat/core/community/shownToOthers';
import type { Piece } from '@pleat/core/records/piece';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { ApiError } from '../http/errors.ts';
import { addJob } from '../jobs/addJob.ts';
import { deleteImages } from '../media/images.ts';
import { announceLookChange } from '../messages/membership.ts';
import { freezeCover } from '../outfits/frozenCover.ts';
import { outfitItems } from '../outfits/tables.ts';
import { lockOwner, type OwnerLock } from '../sync/ownerLock.ts';
import { findRecord } from '../sync/read.ts';
import { forgetCover } from './publishing.ts';
import { publications } from './tables.ts';

type OwnedPiece = { ownerId: string; pieceId: string };

const looksHolding = (db: Queries, { ownerId, pieceId }: OwnedPiece): Promise<{ id: string }[]> =>
  db
    .selectDistinct({ id: publications.outfitId })
    .from(publications)
    .innerJoin(outfitItems, eq(outfitItems.outfitId, publications.outfitId))
    .where(and(eq(publications.ownerId, ownerId), eq(outfitItems.pieceId, pieceId)));

/** In a job, since one pair of shoes can be in more public looks than a request has time to draw. */
export const queueRedraw = async ({ tx, ownerId }: OwnerLock, before: Piece, piece: Piece): Promise<void> => {
  const changed = { ownerId, pieceId: piece.id };
  if (differsForOthers(before, piece) && (await looksHolding(tx, changed)).length > 0) {
    await addJob(tx, 'redrawLooks', changed, { key: `redrawLooks:${piece.id}` });
  }
};

const redrawLook = (context: Context, ownerId: string, outfitId: string): Promise<void> =>
  context.db.transaction(async (tx) => {
    await lockOwner(tx, ownerId);
    const isLook = eq(publications.outfitId, outfitId);
    const [look] = await tx.select().from(publications).where(isLook);
    const outfit = await findRecord(tx, 'outfit', ownerId, outfitId);
    if (!look || !outfit) return;

    try {
      const frozen = await freezeCover({ ...context, db: tx }, ownerId, outfit.items, look.pieces);
      await tx.update(publications).set(frozen).where(isLook);
      await announceLookChange(tx, outfitId);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'nothing_to_show')) throw error;
      await forgetCover(tx, { ownerId, url: look.coverUrl });
    }
    await deleteImages(tx, ownerId, [look.coverUrl]);
  });

/** Takes a piece's old picture off every public look. A look with nothing left to show goes private. */
export const redrawLooks = async (context: Context, changed: OwnedPiece): Promise<void> => {
  for (const { id } of await looksHolding(context.db, changed)) await redrawLook(context, changed.ownerId, id);
};
