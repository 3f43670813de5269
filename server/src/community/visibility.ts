import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { outfits } from '../outfits/tables.ts';
import { blocks, publications } from './tables.ts';

/** An id, or a column that holds one. */
type MemberId = string | SQLWrapper;

/** Neither has blocked the other. */
export const notBlocked = (one: MemberId, other: MemberId): SQL => sql`(
  not exists (select from ${blocks} b where b.blocker_id = ${one} and b.blocked_id = ${other}) and
  not exists (select from ${blocks} b where b.blocker_id = ${other} and b.blocked_id = ${one}))`;

/** The member is not suspended, and no block stands between them and the viewer. */
export const memberVisibleTo = (viewerId: MemberId, memberId: MemberId): SQL =>
  sql`((select not u.suspended from ${users} u where u.id = ${memberId}) and ${notBlocked(viewerId, memberId)})`;

/** For a query on `publications`: no moderator has hidden the look, and the viewer may see its author. */
export const lookVisibleTo = (viewerId: MemberId): SQL => sql`(
  (select o.hidden_at is null from ${outfits} o where o.id = ${publications.outfitId}) and
  ${memberVisibleTo(viewerId, publications.ownerId)})`;
