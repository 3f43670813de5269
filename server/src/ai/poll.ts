import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { AiSession } from '@pleat/core/api/ai';
import type { Context } from '../context.ts';
import { notFound } from '../http/errors.ts';
import { findSession, sessionTopic, showSession } from './sessions.ts';

/** A live event can be missed while its connection is down. */
const recheckMs = 2000;

/** Holds for up to `wait` seconds until the session ends or, given `seen`, until its progress passes that count. */
export const pollSession = async (
  { db, events, stopping }: Context,
  memberId: string,
  id: string,
  { wait, seen = Infinity }: { wait: number; seen?: number },
): Promise<AiSession> => {
  const until = performance.now() + wait * 1000;
  let news = new AbortController();
  const wake = (): void => news.abort();
  const unsubscribe = events.subscribe(sessionTopic(id), wake);
  stopping.addEventListener('abort', wake);

  try {
    for (;;) {
      const session = await findSession(db, id);
      if (session?.ownerId !== memberId) throw notFound();
      const patienceMs = until - performance.now();
      const hasNews = session.status !== 'pending' || (session.progress?.done ?? 0) > seen;
      if (hasNews || patienceMs <= 0 || stopping.aborted) return showSession(session);

      await sleep(Math.min(patienceMs, session.msLeft, recheckMs), undefined, { signal: news.signal }).catch(noop);
      news = new AbortController();
    }
  } finally {
    unsubscribe();
    stopping.removeEventListener('abort', wake);
  }
};
