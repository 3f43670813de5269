import { and, asc, desc, eq, gt, lt, or, type SQL } from 'drizzle-orm';
import type { HistoryQuery, Message } from '@pleat/core/api/messages';
import type { Page } from '@pleat/core/api/pages';
import { publicMember } from '../community/members.ts';
import { publications } from '../community/tables.ts';
import { memberVisibleTo, notBlocked } from '../community/visibility.ts';
import type { Db, Queries } from '../db/database.ts';
import { isAnyOf, prepared, type Slot } from '../db/prepared.ts';
import { notFound } from '../http/errors.ts';
import { outfits } from '../outfits/tables.ts';
import { profiles } from '../profile/tables.ts';
import { outfitRemains } from './attachments.ts';
import { isMember } from './membership.ts';
import { conversationMembers, conversations, messages } from './tables.ts';

/** A message as one member of its conversation may see it. */
export type View = { viewerId: string; message: Message };

const viewer = conversationMembers.userId;

/** Companions with a block between them don't see each other's messages. A direct history stays, to be reported. */
export const shownToViewer = or(eq(conversations.kind, 'direct'), notBlocked(viewer, messages.senderId));

const selectViews = (db: Queries, where: SQL | undefined) =>
  db
    .select({
      viewerId: viewer,
      row: messages,
      sender: publicMember,
      senderVisible: memberVisibleTo(viewer, messages.senderId).mapWith(Boolean),
      lookName: outfits.name,
      publicCoverUrl: publications.coverUrl,
    })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .innerJoin(conversationMembers, eq(conversationMembers.conversationId, messages.conversationId))
    .innerJoin(profiles, eq(profiles.id, messages.senderId))
    .leftJoin(outfits, and(eq(outfits.id, messages.outfitId), outfitRemains, memberVisibleTo(viewer, outfits.ownerId)))
    .leftJoin(publications, eq(publications.outfitId, outfits.id))
    .where(and(where, shownToViewer));

type ViewRow = Awaited<ReturnType<typeof selectViews>>[number];

const lookOf = ({ row, lookName, publicCoverUrl }: ViewRow): Message['look'] => {
  const coverUrl = row.coverUrl ?? publicCoverUrl;
  if (lookName === null || coverUrl === null) return null;
  return { name: row.outfitName ?? lookName, coverUrl, public: publicCoverUrl !== null };
};

const toMessage = (view: ViewRow): Message => {
  const { id, conversationId, seq, clientId, text, imageUrl, outfitId, createdAt, hiddenAt } = view.row;
  const sender = view.senderVisible ? view.sender : { ...view.sender, avatarUrl: null };
  const content = hiddenAt
    ? { text: '', imageUrl: null, outfitId: null, look: null }
    : { text, imageUrl: view.senderVisible ? imageUrl : null, outfitId, look: lookOf(view) };
  return {
    id,
    conversationId,
    seq,
    clientId,
    sender,
    ...content,
    hidden: !!hiddenAt,
    createdAt: createdAt.toISOString(),
  };
};

const viewsById = prepared((db, ids: Slot<string[]>) => selectViews(db, isAnyOf(messages.id, ids)));
const ownViewsById = prepared((db, viewerId: Slot, ids: Slot<string[]>) =>
  selectViews(db, and(eq(viewer, viewerId), isAnyOf(messages.id, ids))),
);

/** Each message once for every member who may see it now. */
export const viewsOf = async (db: Db, ids: string[]): Promise<View[]> =>
  (await viewsById(db, ids)).map((view) => ({ viewerId: view.viewerId, message: toMessage(view) }));

export const messagesSeenBy = async (db: Db, viewerId: string, ids: string[]): Promise<Message[]> =>
  (await ownViewsById(db, viewerId, ids)).map(toMessage);

export const readMessages = async (
  db: Db,
  viewerId: string,
  conversationId: string,
  { direction, cursor, limit }: HistoryQuery,
): Promise<Page<Message>> => {
  const membership = isMember(conversationId, viewerId);
  const [past, order] = direction === 'back' ? [lt, desc] : [gt, asc];
  const rows = await selectViews(db, and(membership, cursor === undefined ? undefined : past(messages.seq, cursor)))
    .orderBy(order(messages.seq))
    .limit(limit + 1);
  if (rows.length === 0 && (await db.$count(conversationMembers, membership)) === 0) throw notFound();

  const items = rows.slice(0, limit).map(toMessage);
  const nextCursor = rows.length > limit ? String(items.at(-1)?.seq) : null;
  return { items: direction === 'back' ? items.toReversed() : items, nextCursor };
};
