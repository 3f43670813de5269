import { and, eq } from 'drizzle-orm';
import { assertNoPieceShows } from '../closet/photosInUse.ts';
import type { Tx } from '../db/database.ts';
import { outfits } from '../outfits/tables.ts';
import { forgetProfileMedia } from '../profile/forgetMedia.ts';
import { lockOwner } from './ownerLock.ts';

/** Leaves no live record pointing at an image that its owner deletes, or else refuses the deletion. */
export const releaseImage = async (tx: Tx, { ownerId, url }: { ownerId: string; url: string }): Promise<void> => {
  const lock = await lockOwner(tx, ownerId);
  await assertNoPieceShows(lock, url);
  await tx
    .update(outfits)
    .set({ coverUrl: null, version: lock.version })
    .where(and(eq(outfits.ownerId, ownerId), eq(outfits.coverUrl, url)));
  await forgetProfileMedia(tx, { ownerId, url });
};
