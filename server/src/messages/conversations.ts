import { and, desc, eq, gt, ne, not, or, type SQL, sql } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { type Conversation, mostUnread } from '@pleat/core/api/messages';
import type { Page, PageQuery } from '@pleat/core/api/pages';
import { publicMember } from '../community/members.ts';
import { blocks } from '../community/tables.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Db, Queries } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import { pastCursor, toPage } from '../db/pages.ts';
import { notFound } from '../http/errors.ts';
import { profiles } from '../profile/tables.ts';
import { messagesSeenBy, shownToViewer } from './history.ts';
import { conversationMembers, conversations, messages } from './tables.ts';

const { conversationId, userId: viewer, readSeq } = conversationMembers;

const shownMessages = sql`${messages} where ${messages.conversationId} = ${conversations.id} and ${shownToViewer}`;

const lastMessageId = sql<
  string | null
>`(select ${messages.id} from ${shownMessages} order by ${messages.seq} desc limit 1)`;

const unread = sql<number>`(select count(*)::int from (
  select from ${shownMessages}
    and ${messages.seq} > ${readSeq} and ${messages.senderId} <> ${viewer} and ${messages.hiddenAt} is null
  limit ${mostUnread}) as waiting)`;

const viewerBlockedOther = sql`(${conversations.kind} = 'direct' and exists (
  select from ${blocks} where ${blocks.blockerId} = ${viewer}
    and ${blocks.blockedId} in (${conversations.firstId}, ${conversations.secondId})))`;

const hasCompanions = sql`(${conversations.kind} = 'trip' and exists (
  select from ${conversationMembers} m where m.conversation_id = ${conversations.id} and m.user_id <> ${viewer}))`;

/** Opening a direct conversation shows the other member nothing until something is said in it. */
const listed = and(or(gt(conversations.lastSeq, 0), hasCompanions), not(viewerBlockedOther));

type Row = { row: typeof conversations.$inferSelect; lastMessageId: string | null; unread: number };

const selectRows = (db: Queries, viewerId: Slot, where: SQL | undefined) =>
  db
    .select({ row: conversations, lastMessageId, unread })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .where(and(eq(viewer, viewerId), where));

const rowById = prepared((db, viewerId: Slot, id: Slot) => selectRows(db, viewerId, eq(conversations.id, id)));

const pageOfRows = prepared((db, viewerId: Slot, limit: Slot<number>, at: Slot, id: Slot) =>
  selectRows(db, viewerId, and(listed, pastCursor(conversations.activeAt, conversations.id, { cursor: [at, id] })))
    .orderBy(desc(conversations.activeAt), desc(conversations.id))
    .limit(limit),
);

const othersIn = prepared((db, viewerId: Slot, ids: Slot<string[]>) =>
  db
    .select({ ...publicMember, conversationId, readSeq, visible: memberVisibleTo(viewerId, viewer).mapWith(Boolean) })
    .from(conversationMembers)
    .innerJoin(profiles, eq(profiles.id, viewer))
    .where(and(isAnyOf(conversationId, ids), ne(viewer, viewerId)))
    .orderBy(profiles.displayName),
);

const describe = async (db: Db, viewerId: string, rows: Row[]): Promise<(Conversation & { at: string })[]> => {
  const ids = rows.map(({ row }) => row.id);
  const lastIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const [members, lastMessages] = await Promise.all([
    othersIn(db, viewerId, ids),
    messagesSeenBy(db, viewerId, lastIds),
  ]);
  const membersOf = groupBy(members, (member) => member.conversationId);
  const lastOf = keyBy(lastMessages, (message) => message.conversationId);

  return rows.map(({ row, unread }) => {
    const others = (membersOf[row.id] ?? []).filter(({ visible }) => visible || row.kind === 'direct');
    return {
      ...row,
      title: row.title ?? others[0]?.displayName ?? '',
      others: others.map((other) => (other.visible ? other : { ...other, avatarUrl: null, readSeq: 0 })),
      lastMessage: lastOf[row.id] ?? null,
      unread,
      closed: others.some(({ visible }) => !visible),
      at: row.activeAt.toISOString(),
    };
  });
};

export const listConversations = async (db: Db, viewerId: string, query: PageQuery): Promise<Page<Conversation>> => {
  const [at, id] = query.cursor ?? ['infinity', viewerId];
  return toPage(await describe(db, viewerId, await pageOfRows(db, viewerId, query.limit + 1, at, id)), query);
};

export const readConversation = async (db: Db, viewerId: string, id: string): Promise<Conversation> => {
  const [conversation] = await describe(db, viewerId, await rowById(db, viewerId, id));
  if (!conversation) throw notFound();
  return conversation;
};

const unreadTotal = prepared((db, viewerId: Slot) =>
  db
    .select({ unread: sql<number | null>`sum(${unread})::int` })
    .from(conversationMembers)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .where(and(eq(viewer, viewerId), gt(conversations.lastSeq, readSeq), listed)),
);

export const countUnread = async (db: Db, viewerId: string): Promise<{ unread: number }> => {
  const [total] = await unreadTotal(db, viewerId);
  return { unread: Math.min(total?.unread ?? 0, mostUnread) };
};
