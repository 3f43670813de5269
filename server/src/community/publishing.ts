import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { wearForOthers } from '@pleat/core/community/shownToOthers';
import type { Outfit } from '@pleat/core/records/outfit';
import { isLive } from '@pleat/core/sync/merge';
import type { Tx } from '../db/database.ts';
import { deleteImages } from '../media/images.ts';
import { announceLookChange } from '../messages/membership.ts';
import { freezeCover } from '../outfits/frozenCover.ts';
import { outfits } from '../outfits/tables.ts';
import type { Writing } from '../sync/hooks.ts';
import { lockOwner } from '../sync/ownerLock.ts';
import { publications } from './tables.ts';

const isPublic = (outfit: Outfit | undefined): boolean => isLive(outfit) && outfit?.visibility === 'public';

/** By the server's clock, so that a look published offline still enters the feed at its top. Edits don't move it. */
export const publishedAtOf = (before: Outfit | undefined, outfit: Outfit): string | null =>
  isPublic(outfit) ? ((isPublic(before) ? before?.publishedAt : null) ?? new Date().toISOString()) : null;

const withdraw = async ({ tx, ownerId }: Writing, outfitId: string): Promise<void> => {
  const [gone] = await tx.delete(publications).where(eq(publications.outfitId, outfitId)).returning();
  if (gone) await deleteImages(tx, ownerId, [gone.coverUrl]);
};

/** Brings what others see into line with a write. Only a change of items draws the cover again. */
export const keepPublication = async (writing: Writing, before: Outfit | undefined, outfit: Outfit): Promise<void> => {
  const { tx, ownerId, context } = writing;
  const { id: outfitId, items, styleTags, publishedAt } = outfit;
  const filters = { styleTags, wearPreference: wearForOthers(outfit) };
  if (isPublic(outfit) && before?.publishedAt === publishedAt && isEqual(before.items, items)) {
    await tx.update(publications).set(filters).where(eq(publications.outfitId, outfitId));
    return;
  }

  if (isPublic(before)) await withdraw(writing, outfitId);
  if (isPublic(outfit) && publishedAt) {
    const frozen = await freezeCover({ ...context, db: tx }, ownerId, items);
    await tx.insert(publications).values({ outfitId, ownerId, publishedAt, ...filters, ...frozen });
  }
  // A private look that was sent in a chat goes from there only by being deleted.
  if (before && (isPublic(before) || isPublic(outfit) || !isLive(outfit))) await announceLookChange(tx, outfitId);
};

/** A look can't be shown without its cover, so deleting that makes it private. */
export const forgetCover = async (tx: Tx, { ownerId, url }: { ownerId: string; url: string }): Promise<void> => {
  const { version } = await lockOwner(tx, ownerId);
  const [gone] = await tx.delete(publications).where(eq(publications.coverUrl, url)).returning();
  if (!gone) return;
  await tx
    .update(outfits)
    .set({ visibility: 'private', publishedAt: null, version })
    .where(eq(outfits.id, gone.outfitId));
  await announceLookChange(tx, gone.outfitId);
};
