import { and, eq } from 'drizzle-orm';
import type { PublicMember } from '@pleat/core/api/members';
import type { Queries } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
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
