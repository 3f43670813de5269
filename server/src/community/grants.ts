import { and, eq } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { profiles } from '../profile/tables.ts';
import { publications } from './tables.ts';
import { lookVisibleTo, memberVisibleTo } from './visibility.ts';

type Image = { url: string; ownerId: string };

/** The community sees two kinds of image: the covers of public looks, and avatars. */
export const showsImage = async (db: Queries, viewerId: string, { url, ownerId }: Image): Promise<boolean> => {
  const isCover = and(eq(publications.coverUrl, url), lookVisibleTo(viewerId));
  const isAvatar = and(eq(profiles.id, ownerId), eq(profiles.avatarUrl, url), memberVisibleTo(viewerId, ownerId));
  return (await db.$count(publications, isCover)) > 0 || (await db.$count(profiles, isAvatar)) > 0;
};
