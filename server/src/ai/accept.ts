import { and, eq, sql } from 'drizzle-orm';
import type { AiSession } from '@pleat/core/api/ai';
import { assertMayChange } from '../access/gate.ts';
import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { takeTurn } from '../db/locks.ts';
import { ApiError, notFound } from '../http/errors.ts';
import { addJob } from '../jobs/addJob.ts';
import { readUsage } from './allowance.ts';
import { failOverdue, freshDeadline } from './deadline.ts';
import type { AiKind, AiQueue, AiRequest } from './kind.ts';
import { findSession, kindOf, showSession } from './sessions.ts';
import { type AiSessionRow, aiSessions } from './tables.ts';

export const aiJobName = (queue: AiQueue): string => `ai:${queue}`;

const assertVisionFree = async (tx: Tx, ownerId: string): Promise<void> => {
  await failOverdue(tx, ownerId);
  const [busy] = await tx
    .select({ sessionId: aiSessions.id })
    .from(aiSessions)
    .where(and(eq(aiSessions.ownerId, ownerId), eq(aiSessions.status, 'pending'), eq(aiSessions.queue, 'vision')));
  if (busy)
    throw new ApiError(
      409,
      'vision_busy',
      'Your earlier photos are still being looked at. Try again in a moment.',
      busy,
    );
};

/** Checks that the member may start one more attempt, and gives the end of the day that it counts against. */
const claimPlace = async (tx: Tx, ownerId: string, queue: AiQueue): Promise<Date> => {
  const { used, limit, resetAt } = await readUsage(tx, ownerId);
  if (used >= limit) throw new ApiError(429, 'ai_limit', `You have used today's ${limit} AI requests.`, { resetAt });
  if (queue === 'vision') await assertVisionFree(tx, ownerId);
  return new Date(resetAt);
};

const enqueue = async (tx: Tx, session: AiSessionRow | undefined): Promise<AiSession> => {
  if (!session) throw notFound();
  // The queue tries again only when the database itself failed: a kind's own failure ends the session.
  await addJob(
    tx,
    aiJobName(session.queue),
    { id: session.id, attempt: session.attempt },
    { maxAttempts: 3, key: session.id },
  );
  return showSession(session);
};

export const startSession = async (context: Context, kind: AiKind, request: AiRequest<unknown>): Promise<AiSession> => {
  await kind.admit?.(context, request);
  const queue = kind.queueFor?.(request.input) ?? kind.queue;
  return context.db.transaction(async (tx) => {
    await takeTurn(tx, 'ai', request.ownerId);
    const countsUntil = await claimPlace(tx, request.ownerId, queue);
    const [session] = await tx
      .insert(aiSessions)
      .values({ ...request, kind: kind.name, queue, countsUntil, deadline: freshDeadline })
      .returning();
    return enqueue(tx, session);
  });
};

/** Runs a failed session again under the same id. Any other is returned as it is, so a repeat is harmless. */
export const retrySession = async (context: Context, memberId: string, id: string): Promise<AiSession> => {
  const failed = await findSession(context.db, id);
  if (!failed) throw notFound();
  assertMayChange(memberId, failed);
  if (failed.status !== 'failed') return showSession(failed);
  await kindOf(context, failed).admit?.(context, { ownerId: memberId, input: failed.input });

  return context.db.transaction(async (tx) => {
    await takeTurn(tx, 'ai', memberId);
    const current = await findSession(tx, id);
    if (current && current.attempt !== failed.attempt) return showSession(current);

    const countsUntil = await claimPlace(tx, memberId, failed.queue);
    const [session] = await tx
      .update(aiSessions)
      .set({
        status: 'pending',
        attempt: sql`${aiSessions.attempt} + 1`,
        error: null,
        countsUntil,
        deadline: freshDeadline,
      })
      .where(eq(aiSessions.id, id))
      .returning();
    return enqueue(tx, session);
  });
};
