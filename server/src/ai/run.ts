import { addAbortListener, once } from 'node:events';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ErrorReply } from '@pleat/core/api/errors';
import type { Context } from '../context.ts';
import type { Queries } from '../db/database.ts';
import { publish } from '../db/events.ts';
import { ApiError } from '../http/errors.ts';
import { timedOut } from './deadline.ts';
import { findSession, kindOf, sessionTopic } from './sessions.ts';
import { type AiSessionRow, aiSessions } from './tables.ts';

const payloadSchema = z.object({ id: z.uuid(), attempt: z.int() });

/** How long an attempt may go on once the server is stopping. */
const shutdownGraceMs = 2000;

/** Writes only while the attempt is pending and in time, so nothing appears after a failure has been shown. */
const record = async (db: Queries, { id, attempt }: AiSessionRow, change: Partial<AiSessionRow>): Promise<boolean> => {
  const { rowCount } = await db
    .update(aiSessions)
    .set(change)
    .where(
      and(
        eq(aiSessions.id, id),
        eq(aiSessions.attempt, attempt),
        eq(aiSessions.status, 'pending'),
        gt(aiSessions.deadline, sql`clock_timestamp()`),
      ),
    );
  await publish(db, sessionTopic(id));
  return rowCount === 1;
};

const rejectOnAbort = async (signal: AbortSignal): Promise<void> => {
  await once(signal, 'abort');
  signal.throwIfAborted();
};

const complete = async (context: Context, session: AiSessionRow, signal: AbortSignal): Promise<void> => {
  const kind = kindOf(context, session);
  const request = { sessionId: session.id, ownerId: session.ownerId, input: session.input };
  const save = async (change: Partial<AiSessionRow>): Promise<void> => {
    signal.throwIfAborted();
    if (!(await record(context.db, session, change))) throw timedOut();
  };
  const running = kind.run(context, {
    ...request,
    signal,
    partial: session.output ?? undefined,
    savePartial: async (partial, progress) => save({ output: kind.output.parse(partial), progress }),
    saveProgress: (progress) => save({ progress }),
  });
  // A kind that ignores its signal must not hold the worker.
  const output = kind.output.parse(await Promise.race([running, rejectOnAbort(signal)]));

  await context.db.transaction(async (tx) => {
    if (await record(tx, session, { status: 'done', output })) await kind.commit?.(tx, { ...request, output });
  });
};

const explain = ({ log }: Context, session: AiSessionRow, err: unknown): ErrorReply => {
  if (err instanceof ApiError) return err.reply;
  log.error({ err, kind: session.kind, sessionId: session.id }, 'An AI session failed');
  return { code: 'ai_failed', message: 'That did not work. Please try again.' };
};

/** The job that makes one attempt at a session. */
export const runSession = async (context: Context, payload: unknown): Promise<void> => {
  const { id, attempt } = payloadSchema.parse(payload);
  const session = await findSession(context.db, id);
  if (session?.status !== 'pending' || session.attempt !== attempt) return;

  const controller = new AbortController();
  const { signal } = controller;
  const timers = [setTimeout(() => controller.abort(timedOut()), session.msLeft)];
  const shutdown = addAbortListener(context.stopping, () => {
    const interrupted = new ApiError(503, 'interrupted', 'The server restarted. Please try again.');
    timers.push(setTimeout(() => controller.abort(interrupted), shutdownGraceMs));
  });

  try {
    await complete(context, session, signal);
  } catch (error) {
    await record(context.db, session, { status: 'failed', error: explain(context, session, signal.reason ?? error) });
  } finally {
    shutdown[Symbol.dispose]();
    timers.forEach(clearTimeout);
  }
};
