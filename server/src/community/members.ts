import { and, eq, ne, sql } from 'drizzle-orm';
import type { PublicMember } from '@pleat/core/api/members';
import type { Page } from '@pleat/core/api/pages';
import type { Queries } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { nameMatches } from '../profile/nameSearch.ts';
import { profiles } from '../profile/tables.ts';
import { memberVisibleTo } from './visibility.ts';

/** Selects a `PublicMember` in a query that joins `profiles`. */
export const publicMember = { id: profiles.id, displayName: profiles.displayName, avatarUrl: profiles.avatarUrl };

/** A blocked or suspended member gets the same 404 as one who does not exist. */
export const memberSeenBy = async (db: Queries, viewerId: string, id: string): Promise<PublicMember> => {
  const [member] = await db
    .select(publicMember)
    .from(profiles)
    .where(and(eq(profiles.id, id), memberVisibleTo(viewerId, id)));
  if (!member) throw notFound();
  return member;
};

const searchResults = 30;

/** The shortest names first, since they are the closest to what was typed. */
export const searchMembers = async (db: Queries, viewerId: string, typed: string): Promise<Page<PublicMember>> => {
  const { id, displayName } = profiles;
  const items = await db
    .select(publicMember)
    .from(profiles)
    .where(and(nameMatches(displayName, typed), ne(id, viewerId), memberVisibleTo(viewerId, id)))
    .orderBy(sql`length(${displayName})`, displayName, id)
    .limit(searchResults);
  return { items, nextCursor: null };
};
