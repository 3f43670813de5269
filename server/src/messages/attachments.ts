import { and, eq, isNull, or } from 'drizzle-orm';
import { lookSeenBy } from '../community/looks.ts';
import { memberVisibleTo } from '../community/visibility.ts';
import type { Context } from '../context.ts';
import type { Db, Tx } from '../db/database.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { freezeCover } from '../outfits/frozenCover.ts';
import { outfits } from '../outfits/tables.ts';
import { recordsWhere } from '../sync/read.ts';
import { announceChange } from './membership.ts';
import { conversationMembers, type MessageRow, messages } from './tables.ts';

type Image = { url: string; ownerId: string };

const drawnCovers: RateLimit = {
  name: 'chat_cover',
  points: 120,
  seconds: 3600,
  message: 'You can share 120 outfits an hour.',
};

export const outfitRemains = and(isNull(outfits.deletedAt), isNull(outfits.hiddenAt));

/**
 * The sender's private look gets a cover that this conversation alone may see. A public one is only pointed at,
 * so it leaves the conversation when it leaves the feed.
 */
export const shareLook = async (
  context: Context,
  senderId: string,
  outfitId: string | null,
): Promise<Pick<MessageRow, 'outfitName' | 'coverUrl'>> => {
  if (outfitId) {
    const [own] = await recordsWhere(context.db, 'outfit', senderId, and(eq(outfits.id, outfitId), outfitRemains));
    if (own?.visibility === 'private') {
      await spend(context, drawnCovers, senderId);
      return { outfitName: own.name, coverUrl: (await freezeCover(context, senderId, own.items)).coverUrl };
    }
    await lookSeenBy(context.db, senderId, outfitId);
  }
  return { outfitName: null, coverUrl: null };
};

export const showsInChat = async (db: Db, viewerId: string, { url, ownerId }: Image): Promise<boolean> => {
  const shown = await db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(conversationMembers, eq(conversationMembers.conversationId, messages.conversationId))
    .leftJoin(outfits, eq(outfits.id, messages.outfitId))
    .where(
      and(
        or(eq(messages.imageUrl, url), and(eq(messages.coverUrl, url), outfitRemains)),
        isNull(messages.hiddenAt),
        eq(conversationMembers.userId, viewerId),
        memberVisibleTo(viewerId, ownerId),
      ),
    )
    .limit(1);
  return shown.length > 0;
};

export const forgetImage = async (tx: Tx, { url }: Image): Promise<void> => {
  for (const field of ['imageUrl', 'coverUrl'] as const) {
    const held = await tx
      .update(messages)
      .set({ [field]: null })
      .where(eq(messages[field], url))
      .returning();
    for (const id of new Set(held.map((message) => message.conversationId))) await announceChange(tx, id);
  }
};
