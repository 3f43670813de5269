import { eq, sql } from 'drizzle-orm';
import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { type HeldRun, scriptedAi } from '../../../test/support/scriptedAi.ts';
import { startTestServer, type TestMember } from '../../../test/support/testServer.ts';
import { profiles } from '../profile/tables.ts';
import { aiSessions } from './tables.ts';

const held: HeldRun[] = [];
const committed: string[] = [];
const server = await startTestServer({
  features: scriptedAi(
    (run) => held.push(run),
    (id) => committed.push(id),
  ),
  env: { LOG_LEVEL: 'silent' },
});
afterAll(server.stop);

const patiently = { timeout: 20_000 };
const nextHeld = () => vi.waitUntil(() => held.shift(), patiently);
const hold = async (member: TestMember, kind = 'chat') => {
  expect((await member.post(`/ai/${kind}`, { act: 'hold' })).status).toBe(202);
  return nextHeld();
};
const age = (id: string, seconds: number) =>
  server.db
    .update(aiSessions)
    .set({ deadline: sql`${aiSessions.deadline} - make_interval(secs => ${seconds})` })
    .where(eq(aiSessions.id, id));
const jobEnded = (id: string) =>
  vi.waitUntil(
    async () => !(await server.db.execute(sql`select from graphile_worker.jobs where key = ${id}`)).rowCount,
    patiently,
  );
const askMany = (member: TestMember, count: number) =>
  Promise.all(range(count).map(() => member.post('/ai/chat', { act: 'answer' })));

describe('the daily limit', () => {
  test("admits exactly 30 of 60 parallel requests, and resets at the member's midnight", async () => {
    const ana = await server.signIn({ timeZone: 'Asia/Tokyo' });
    const replies = await askMany(ana, 60);

    expect(countBy(replies, ({ status }) => status)).toEqual({ 202: 30, 429: 30 });
    const { code, resetAt } = replies.find(({ status }) => status === 429).body;
    expect([code, resetAt.slice(10)]).toEqual(['ai_limit', 'T15:00:00.000Z']);

    await server.db.update(profiles).set({ timeZone: 'America/Lima' }).where(eq(profiles.id, ana.user.id));
    expect((await ana.get('/ai/usage')).body).toEqual({ used: 30, limit: 30, resetAt });
  });

  test('starts afresh the next day, and history pages through both days', async () => {
    const ana = await server.signIn();
    const yesterday = await askMany(ana, 30);
    await server.db.update(aiSessions).set({ countsUntil: new Date() }).where(eq(aiSessions.ownerId, ana.user.id));
    const today = await ana.ai('lens', { act: 'answer' });

    const first = (await ana.get('/sessions')).body;
    const second = (await ana.get(`/sessions?cursor=${first.nextCursor}`)).body;
    expect(first.items[0]).toMatchObject({ id: today.id, input: { act: 'answer' }, output: { words: ['hello'] } });
    expect([...first.items.slice(1), ...second.items].map(({ id }) => id).sort()).toEqual(
      yesterday.map(({ body }) => body.id).sort(),
    );
    expect(second.nextCursor).toBeNull();
    expect((await ana.get('/sessions?kind=lens')).body.items).toHaveLength(1);
  });

  test('counts neither refused nor failed requests', async () => {
    const ana = await server.signIn();
    expect(await ana.post('/ai/chat', { act: 'refuse' })).toMatchObject({ status: 422, body: { missing: ['shoes'] } });
    expect(await ana.post('/ai/chat', {})).toMatchObject({ status: 422, body: { field: 'act' } });
    for (const act of ['crash', 'babble']) {
      expect((await ana.ai('chat', { act })).error).toEqual({
        code: 'ai_failed',
        message: 'That did not work. Please try again.',
      });
    }
    expect((await ana.get('/ai/usage')).body.used).toBe(0);
  });
});

describe('the deadline', () => {
  test('shows an answer that comes at 40 s', async () => {
    const ana = await server.signIn();
    const run = await hold(ana);
    await age(run.sessionId, 40);
    run.answer({ words: ['in time'] });
    expect(await ana.finished(run.sessionId)).toMatchObject({ status: 'done', output: { words: ['in time'] } });
    expect(committed).toContain(run.sessionId);
  });

  test('fails one that comes at 46 s, and nothing of it appears later', async () => {
    const ana = await server.signIn();
    const run = await hold(ana);
    await age(run.sessionId, 46);
    run.answer({ words: ['late'] });
    await jobEnded(run.sessionId);

    const session = await ana.finished(run.sessionId);
    expect([session.status, session.error.code, session.output]).toEqual(['failed', 'timeout', undefined]);
    expect(committed).not.toContain(run.sessionId);
  });
});

describe('a retry', () => {
  test('starts once from the work that was kept, and the earlier attempt can no longer write', async () => {
    const ana = await server.signIn();
    const first = await hold(ana, 'lens');
    await first.savePartial({ words: ['one'] }, { done: 1, total: 2 });
    await age(first.sessionId, 46);

    const retries = await Promise.all(range(3).map(() => ana.post(`/ai/${first.sessionId}/retry`)));
    expect(retries.map(({ body }) => body.status)).toEqual(['pending', 'pending', 'pending']);
    const second = await nextHeld();
    await expect(first.savePartial({ words: ['stale'] })).rejects.toThrow();
    first.answer({ words: ['stale'] });
    second.answer({ words: [...second.partial.words, 'two'] });

    expect((await ana.finished(first.sessionId)).output).toEqual({ words: ['one', 'two'] });
    expect((await ana.get('/ai/usage')).body.used).toBe(1);
    expect(held).toEqual([]);
  });

  test('works after a restart has interrupted the session', async () => {
    const ana = await server.signIn();
    const { sessionId, signal } = await hold(ana);
    await server.restart();
    expect(signal.aborted).toBe(true);
    expect((await ana.finished(sessionId)).error.code).toBe('interrupted');

    await ana.post(`/ai/${sessionId}/retry`);
    (await nextHeld()).answer({ words: [] });
    expect((await ana.finished(sessionId)).status).toBe('done');
  });
});

test('a member has one vision batch in flight, and styling does not wait for busy vision workers', async () => {
  const [ana, ben] = await Promise.all([server.signIn(), server.signIn()]);
  const runs = [await hold(ana, 'lens'), await hold(ben, 'lens')];

  expect(await ana.post('/ai/lens', { act: 'answer' })).toMatchObject({
    status: 409,
    body: { code: 'vision_busy', sessionId: runs[0].sessionId },
  });
  expect((await ana.ai('chat', { act: 'answer' })).status).toBe('done');
  for (const run of runs) run.answer({ words: [] });
});

test('a poll ends when its wait is over, or at progress that it has not seen', async () => {
  const ana = await server.signIn();
  const run = await hold(ana);
  const progress = ana.get(`/ai/${run.sessionId}?wait=60&seen=0`);
  expect((await ana.get(`/ai/${run.sessionId}?wait=0.1`)).body.status).toBe('pending');

  await run.savePartial({ words: ['one'] }, { done: 1, total: 3 });
  expect((await progress).body).toMatchObject({ status: 'pending', progress: { done: 1 }, output: { words: ['one'] } });
  run.answer({ words: [] });
});
