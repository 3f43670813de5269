import { and, desc, eq, inArray, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { ChatInput, ChatOutput, ChatTurn, ThreadPage, TurnPage } from '@pleat/core/api/stylistChat';
import { aiSessions } from '../ai/tables.ts';
import type { Db, Queries, Tx } from '../db/database.ts';
import { forbidden, notFound } from '../http/errors.ts';
import { chatThreads, chatTurns } from './tables.ts';

const pageSize = 40;
const titleLength = 80;

/** To a reader, someone else's thread is the same as none. */
export const assertOwnThread = async (
  db: Queries,
  ownerId: string,
  id: string,
  use: 'read' | 'write',
): Promise<void> => {
  const [thread] = await db.select({ ownerId: chatThreads.ownerId }).from(chatThreads).where(eq(chatThreads.id, id));
  if (thread?.ownerId !== ownerId) throw thread && use === 'write' ? forbidden() : notFound();
};

export type ThreadCursor = [updatedAt: string, id: string];

/** The thread last spoken in comes first. */
export const listThreads = async (db: Db, ownerId: string, cursor?: ThreadCursor): Promise<ThreadPage> => {
  const { id, title, pieceIds, updatedAt } = chatThreads;
  const rows = await db
    .select({ id, title, pieceIds, updatedAt })
    .from(chatThreads)
    .where(and(eq(chatThreads.ownerId, ownerId), cursor && sql`(${updatedAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`))
    .orderBy(desc(updatedAt), desc(id))
    .limit(pageSize + 1);
  const items = rows.slice(0, pageSize).map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  const last = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.updatedAt}_${last.id}` : null };
};

const turnsWhere = async (db: Db, threadId: string, condition: SQL | undefined): Promise<TurnPage> => {
  const rows = await db
    .select()
    .from(chatTurns)
    .where(and(eq(chatTurns.threadId, threadId), condition))
    .orderBy(desc(chatTurns.position))
    .limit(pageSize + 1);
  return {
    items: rows.slice(0, pageSize).map(({ id, role, text, outfitDraft, details }) => ({
      id,
      role,
      text,
      look: outfitDraft ?? undefined,
      ...details,
    })),
    nextCursor: rows.length > pageSize ? String(rows[pageSize - 1]?.position) : null,
  };
};

/** Newest first. */
export const listTurns = (db: Db, threadId: string, cursor?: number): Promise<TurnPage> =>
  turnsWhere(db, threadId, cursor === undefined ? undefined : lt(chatTurns.position, cursor));

/** The stylist's latest turns, newest first, as far as one of them if that is given. */
export const recentReplies = async (db: Db, threadId: string, upToTurnId?: string): Promise<ChatTurn[]> => {
  const { id, position, role } = chatTurns;
  const upTo = upToTurnId
    ? lte(position, db.select({ position }).from(chatTurns).where(eq(id, upToTurnId)))
    : undefined;
  return (await turnsWhere(db, threadId, and(eq(role, 'assistant'), upTo))).items;
};

type Exchange = { ownerId: string; sessionId: string; input: ChatInput; output: ChatOutput };

export const saveExchange = async (tx: Tx, { ownerId, sessionId, input, output }: Exchange): Promise<void> => {
  const { threadId, turnId, text, look, ...details } = output;
  if (input.threadId) {
    const { rowCount } = await tx
      .update(chatThreads)
      .set({ pieceIds: look?.pieceIds, updatedAt: sql`now()` })
      .where(eq(chatThreads.id, threadId));
    // It was deleted while the stylist was thinking.
    if (rowCount === 0) throw notFound();
  } else {
    const title = Array.from(input.text.replace(/\s+/g, ' ')).slice(0, titleLength).join('');
    await tx.insert(chatThreads).values({ id: threadId, ownerId, title, pieceIds: look?.pieceIds ?? [] });
  }
  await tx.insert(chatTurns).values([
    { threadId, sessionId, role: 'user', text: input.text },
    { id: turnId, threadId, sessionId, role: 'assistant', text, outfitDraft: look, details },
  ]);
};

/** Its AI sessions hold the same words. They are emptied and not deleted, since they count toward the daily limit. */
export const deleteThread = (db: Db, ownerId: string, id: string): Promise<void> =>
  db.transaction(async (tx) => {
    const answered = tx.select({ id: chatTurns.sessionId }).from(chatTurns).where(eq(chatTurns.threadId, id));
    const inThread = or(inArray(aiSessions.id, answered), sql`${aiSessions.input}->>'threadId' = ${id}`);
    await tx
      .update(aiSessions)
      .set({ input: { threadId: id }, output: null })
      .where(and(eq(aiSessions.ownerId, ownerId), eq(aiSessions.kind, 'chat'), inThread));
    await tx.delete(chatThreads).where(eq(chatThreads.id, id));
  });
