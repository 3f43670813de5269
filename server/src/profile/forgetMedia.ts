import { and, eq, or, sql } from 'drizzle-orm';
import type { Tx } from '../db/database.ts';
import { lockOwner } from '../sync/ownerLock.ts';
import { profiles } from './tables.ts';

/** Takes an image that is being deleted off the member's profile, on every phone. */
export const forgetProfileMedia = async (tx: Tx, { ownerId, url }: { ownerId: string; url: string }): Promise<void> => {
  const { version } = await lockOwner(tx, ownerId);
  const { avatarUrl, tryOnPhotoUrl } = profiles;
  await tx
    .update(profiles)
    .set({
      avatarUrl: sql`nullif(${avatarUrl}, ${url})`,
      tryOnPhotoUrl: sql`nullif(${tryOnPhotoUrl}, ${url})`,
      version,
    })
    .where(and(eq(profiles.id, ownerId), or(eq(avatarUrl, url), eq(tryOnPhotoUrl, url))));
};
