import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { blocks } from './tables.ts';

/** An id, or a column that holds one. */
type MemberId = string | SQLWrapper;

/** Neither has blocked the other. */
export const notBlocked = (one: MemberId, other: MemberId): SQL => sql`(
  not exists (select from ${blocks} b where b.blocker_id = ${one} and b.blocked_id = ${other}) and
  not exists (select from ${blocks} b where b.blocker_id = ${other} and b.blocked_id = ${one}))`;

/** The member is not suspended, and no block stands between them and the viewer. */
export const memberVisibleTo = (viewerId: MemberId, memberId: MemberId): SQL =>
  sql`((select not u.suspended from ${users} u where u.id = ${memberId}) and ${notBlocked(viewerId, memberId)})`;
