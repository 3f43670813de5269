import { and, eq } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { prepared, type Slot } from '../db/prepared.ts';
import { profiles } from '../profile/tables.ts';
import { publications } from './tables.ts';
import { lookVisibleTo, memberVisibleTo } from './visibility.ts';

type Image = { url: string; ownerId: string };

const shown = prepared((db, viewerId: Slot, url: Slot, ownerId: Slot) => {
  const isCover = and(eq(publications.coverUrl, url), lookVisibleTo(viewerId));
  const isAvatar = and(eq(profiles.id, ownerId), eq(profiles.avatarUrl, url), memberVisibleTo(viewerId, ownerId));
  const avatars = db.select({ id: profiles.id }).from(profiles).where(isAvatar);
  return db.select({ id: publications.outfitId }).from(publications).where(isCover).unionAll(avatars);
});

/** The community sees two kinds of image: the covers of public looks, and avatars. */
export const showsImage = async (db: Queries, viewerId: string, { url, ownerId }: Image): Promise<boolean> =>
  (await shown(db, viewerId, url, ownerId)).length > 0;
