import { fork } from 'node:child_process';
import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { scriptedAi } from '../../../test/support/scriptedAi.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { publish } from '../db/events.ts';
import { startWorkers } from '../jobs/workers.ts';
import { runSession } from './run.ts';
import { aiSessions } from './tables.ts';

const onHold = vi.fn();
const server = await startTestServer({
  features: scriptedAi(onHold),
  env: { RUN_WORKERS: 'false', LOG_LEVEL: 'silent' },
});
afterAll(server.stop);

const leaveOneSecond = (id: string) =>
  server.db
    .update(aiSessions)
    .set({ deadline: sql`clock_timestamp() + interval '1 second'` })
    .where(eq(aiSessions.id, id));

test('a session whose worker is killed fails at its deadline, and another worker completes the retry', async () => {
  const ana = await server.signIn();
  const worker = fork(new URL('../../../test/support/holdingWorker.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...server.environment, RUN_WORKERS: 'true' },
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  const [[id]] = await Promise.all([once(worker, 'message'), ana.post('/ai/lens', { act: 'hold' })]);
  worker.kill('SIGKILL');

  await leaveOneSecond(id);
  expect((await ana.get(`/ai/${id}?wait=45`)).body).toMatchObject({ status: 'failed', error: { code: 'timeout' } });

  onHold.mockImplementationOnce((run) => run.answer({ words: ['again'] }));
  onTestFinished((await startWorkers(server.context)).stop);
  expect((await ana.post(`/ai/${id}/retry`)).status).toBe(202);
  expect((await ana.finished(id)).output).toEqual({ words: ['again'] });
});

test('a run that never ends is told to stop at the deadline, and frees its worker', async () => {
  const ana = await server.signIn();
  const { id } = (await ana.post('/ai/chat', { act: 'hold' })).body;
  await leaveOneSecond(id);
  await runSession(server.context, { id, attempt: 1 });

  expect(onHold.mock.lastCall[0]).toMatchObject({ sessionId: id, signal: { aborted: true } });
  expect((await ana.finished(id)).error.code).toBe('timeout');
});

test('requests, jobs and live events recover after the database drops every connection', async () => {
  onTestFinished((await startWorkers(server.context)).stop);
  const heard = vi.fn();
  server.context.events.subscribe('greeting', heard);
  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

  await vi.waitFor(async () => {
    await publish(server.db, 'greeting', 'hello');
    expect(heard).toHaveBeenCalledWith('hello');
  }, 20_000);
  expect((await (await server.signIn()).ai('chat', { act: 'answer' })).status).toBe('done');
});
