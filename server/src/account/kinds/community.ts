import { and, eq, getTableColumns, inArray, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { id, stamp } from '@pleat/core/records/fields';
import { applyBlock } from '../../community/blocks.ts';
import { blocks, follows, publications, savedLooks } from '../../community/tables.ts';
import { lookVisibleTo } from '../../community/visibility.ts';
import { messages } from '../../messages/tables.ts';
import { reports } from '../../moderation/tables.ts';
import { profiles } from '../../profile/tables.ts';
import { tripMembers } from '../../trips/tables.ts';
import type { RecordKind } from './kind.ts';

const nameOf = (memberId: PgColumn): SQL => sql`(select display_name from ${profiles} where id = ${memberId})`;

const saved: RecordKind = {
  name: 'saved-looks',
  key: savedLooks.outfitId,
  fields: { outfitId: savedLooks.outfitId, savedAt: savedLooks.savedAt },
  ofMember: (memberId) => eq(savedLooks.userId, memberId),
  restore: async ({ tx, ownerId, records }) => {
    const saves = records(z.object({ outfitId: id, savedAt: stamp })).map((save) => ({ ...save, userId: ownerId }));
    const named = saves.map(({ outfitId }) => outfitId);
    const shown = await tx
      .select({ id: publications.outfitId })
      .from(publications)
      .where(and(inArray(publications.outfitId, named), lookVisibleTo(ownerId)));
    const kept = saves.filter(({ outfitId }) => shown.some((look) => look.id === outfitId));
    return kept.length && ((await tx.insert(savedLooks).values(kept).onConflictDoNothing()).rowCount ?? 0);
  },
};

const blocked: RecordKind = {
  name: 'blocks',
  key: blocks.blockedId,
  fields: { memberId: blocks.blockedId, displayName: nameOf(blocks.blockedId), createdAt: blocks.createdAt },
  ofMember: (memberId) => eq(blocks.blockerId, memberId),
  restore: async ({ tx, ownerId, records }) => {
    const named = records(z.object({ memberId: id })).map(({ memberId }) => memberId);
    const already = tx.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, ownerId));
    const members = await tx
      .select({ id: profiles.id })
      .from(profiles)
      .where(and(inArray(profiles.id, named), ne(profiles.id, ownerId), notInArray(profiles.id, already)));
    for (const member of members) await applyBlock(tx, ownerId, member.id);
    return members.length;
  },
};

const following: RecordKind = {
  name: 'following',
  key: follows.followeeId,
  fields: { memberId: follows.followeeId, displayName: nameOf(follows.followeeId), createdAt: follows.createdAt },
  ofMember: (memberId) => eq(follows.followerId, memberId),
};

/** What others wrote is theirs. */
const sentMessages: RecordKind = {
  name: 'messages-sent',
  key: messages.id,
  fields: pick(getTableColumns(messages), [
    'id',
    'conversationId',
    'text',
    'imageUrl',
    'outfitId',
    'outfitName',
    'coverUrl',
    'createdAt',
  ]),
  ofMember: (memberId) => eq(messages.senderId, memberId),
};

const joinedTrips: RecordKind = {
  name: 'trips-joined',
  key: tripMembers.tripId,
  fields: pick(getTableColumns(tripMembers), ['tripId', 'status', 'createdAt']),
  ofMember: (memberId) => eq(tripMembers.userId, memberId),
};

/** The member's own words. The snapshot is the reported member's, and the outcome the moderators'. */
const filedReports: RecordKind = {
  name: 'reports-filed',
  key: reports.id,
  fields: pick(getTableColumns(reports), ['targetType', 'reason', 'details', 'createdAt']),
  ofMember: (memberId) => eq(reports.reporterId, memberId),
};

export const communityKinds = [blocked, saved, following, sentMessages, joinedTrips, filedReports];
