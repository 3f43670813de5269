import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { SendEvent } from '@pleat/core/api/socket';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { eventText, notification } from '../db/events.ts';
import { assertOwnMedia } from '../media/ownership.ts';
import { shareLook } from './attachments.ts';
import { audienceOf, closedConversation } from './audience.ts';
import { type Signal, signalTopic } from './signals.ts';
import { conversations, messages } from './tables.ts';

type Draft = Omit<SendEvent, 'type'>;

const { placeholder } = sql;

/** Numbers, stores and announces in one statement, so the conversation's lock is never held across a round trip. */
const append = memoize((db: Db) => {
  const turn = db.$with('turn').as(
    db
      .update(conversations)
      .set({ lastSeq: sql`${conversations.lastSeq} + 1`, activeAt: sql`clock_timestamp()` })
      .where(eq(conversations.id, placeholder('conversationId')))
      .returning(),
  );
  return db
    .with(turn)
    .insert(messages)
    .values({
      id: placeholder('id'),
      conversationId: placeholder('conversationId'),
      seq: sql`(select last_seq from ${turn})`,
      createdAt: sql`(select active_at from ${turn})`,
      senderId: placeholder('senderId'),
      clientId: placeholder('clientId'),
      text: placeholder('text'),
      imageUrl: placeholder('imageUrl'),
      outfitId: placeholder('outfitId'),
      outfitName: placeholder('outfitName'),
      coverUrl: placeholder('coverUrl'),
    })
    .returning({ ...getTableColumns(messages), announced: notification(placeholder('event')) })
    .prepare('append_message');
});

const store = async (context: Context, senderId: string, draft: Draft): Promise<string> => {
  const { db, features, log } = context;
  const { conversationId, text, clientId = randomUUID(), imageUrl = null, outfitId = null } = draft;
  const { recipientIds, closed } = await audienceOf(db, senderId, conversationId);
  if (closed) throw closedConversation();
  await assertOwnMedia(db, senderId, { imageUrl });
  const look = await shareLook(context, senderId, outfitId);

  const id = randomUUID();
  const event = eventText(signalTopic, {
    type: 'message',
    messageId: id,
    to: [senderId, ...recipientIds],
  } satisfies Signal);
  const stored = await append(db).execute({
    id,
    conversationId,
    senderId,
    clientId,
    text,
    imageUrl,
    outfitId,
    ...look,
    event,
  });

  for (const message of stored) {
    for (const { onMessage } of features) {
      await onMessage?.(context, { message, recipientIds }).catch((err: unknown) =>
        log.error({ err }, 'A stored message could not be passed on'),
      );
    }
  }
  return id;
};

/** Stores a message once, however often it is sent. A repeat is not announced again. */
export const sendMessage = async (
  context: Context,
  senderId: string,
  draft: Draft,
): Promise<{ id: string; repeat: boolean }> => {
  try {
    return { id: await store(context, senderId, draft), repeat: false };
  } catch (error) {
    // A repeat fails on the unique index, or on a block made since the first try. Either way it was delivered.
    const [earlier] = draft.clientId
      ? await context.db
          .select({ id: messages.id })
          .from(messages)
          .where(and(eq(messages.senderId, senderId), eq(messages.clientId, draft.clientId)))
      : [];
    if (!earlier) throw error;
    return { id: earlier.id, repeat: true };
  }
};
