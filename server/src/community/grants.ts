import { and, eq } from 'drizzle-orm';
import type { Queries } from '../db/database.ts';
import { profiles } from '../profile/tables.ts';
import { memberVisibleTo } from './visibility.ts';

type Image = { url: string; ownerId: string };

export const showsAvatar = async (db: Queries, viewerId: string, { url, ownerId }: Image): Promise<boolean> =>
  (await db.$count(
    profiles,
    and(eq(profiles.id, ownerId), eq(profiles.avatarUrl, url), memberVisibleTo(viewerId, ownerId)),
  )) > 0;
