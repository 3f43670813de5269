import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { activityEventSchema } from '@pleat/core/api/activity';
import { threadPageSchema, turnPageSchema } from '@pleat/core/api/stylistChat';
import { id } from '@pleat/core/records/fields';
import { activityEvents } from '../../activity/tables.ts';
import { aiSessions } from '../../ai/tables.ts';
import { chatThreads, chatTurns } from '../../stylistChat/tables.ts';
import { moment, type RecordKind } from './kind.ts';

const activity: RecordKind = {
  name: 'activity',
  key: activityEvents.id,
  fields: omit(getTableColumns(activityEvents), ['userId']),
  ofMember: (memberId) => eq(activityEvents.userId, memberId),
  restore: async ({ tx, ownerId, newRecords }) => {
    const lines = newRecords(activityEventSchema).map((line) => ({ ...line, userId: ownerId }));
    if (lines.length > 0) await tx.insert(activityEvents).values(lines);
    return lines.length;
  },
};

const threadSchema = threadPageSchema.shape.items.element.extend({ createdAt: moment, updatedAt: moment });

const stylistChats: RecordKind = {
  name: 'stylist-chats',
  key: chatThreads.id,
  fields: omit(getTableColumns(chatThreads), ['ownerId']),
  ofMember: (memberId) => eq(chatThreads.ownerId, memberId),
  restore: async ({ tx, ownerId, newRecords }) => {
    const threads = newRecords(threadSchema).map((thread) => ({ ...thread, ownerId }));
    if (threads.length > 0) await tx.insert(chatThreads).values(threads);
    return threads.length;
  },
};

const shownTurn = turnPageSchema.shape.items.element;
const turnSchema = shownTurn.pick({ id: true, role: true, text: true }).extend({
  threadId: id,
  outfitDraft: shownTurn.shape.look.nullable(),
  details: shownTurn.omit({ id: true, role: true, text: true, look: true }).nullable(),
  createdAt: moment,
});

const stylistTurns: RecordKind = {
  name: 'stylist-turns',
  key: chatTurns.position,
  fields: omit(getTableColumns(chatTurns), ['position', 'sessionId']),
  ofMember: (memberId) => sql`${chatTurns.threadId} in (select id from ${chatThreads} where owner_id = ${memberId})`,
  restore: async ({ tx, ownerId, newRecords }) => {
    const turns = newRecords(turnSchema).map((turn) => ({ ...turn, sessionId: randomUUID() }));
    const named = turns.map(({ threadId }) => threadId);
    const threads = await tx
      .select({ id: chatThreads.id })
      .from(chatThreads)
      .where(and(eq(chatThreads.ownerId, ownerId), inArray(chatThreads.id, named)));
    // A chat that was deleted during the export has left its turns behind.
    const kept = turns.filter(({ threadId }) => threads.some((thread) => thread.id === threadId));
    if (kept.length > 0) await tx.insert(chatTurns).values(kept);
    return kept.length;
  },
};

const aiRequests: RecordKind = {
  name: 'ai-requests',
  key: aiSessions.id,
  fields: pick(getTableColumns(aiSessions), ['id', 'kind', 'status', 'input', 'output', 'error', 'createdAt']),
  ofMember: (memberId) => eq(aiSessions.ownerId, memberId),
};

export const historyKinds = [activity, stylistChats, stylistTurns, aiRequests];
