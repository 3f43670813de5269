import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { chatMember, chatPair, directChat } from '../../../test/support/chatMembers.ts';
import { chatSocket } from '../../../test/support/chatSocket.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { createLog } from '../log.ts';

const logged: string[] = [];
const server = await startTestServer({ services: { log: createLog('trace', { write: (line) => logged.push(line) }) } });
afterAll(server.stop);

test('two members have one conversation, which is listed once something is said', async () => {
  const [ana, ben] = await Promise.all([chatMember(server, 'Ana'), chatMember(server, 'Ben')]);
  const [id, same] = await Promise.all([directChat(ana, ben), directChat(ben, ana)]);
  expect(same).toBe(id);
  expect((await ben.read('/conversations')).items).toEqual([]);

  ana.emit({ type: 'typing', conversationId: id });
  await ben.hears({ type: 'typing', conversationId: id, userId: ana.id });
  ana.emit({ type: 'message.send', conversationId: id, text: ' <b>Hello</b> 👗 ' });
  expect(await ben.hears({ type: 'message.new' })).toMatchObject({
    seq: 1,
    text: '<b>Hello</b> 👗',
    sender: { id: ana.id },
  });
  expect((await ben.read('/conversations')).items).toMatchObject([
    { id, title: 'Ana', unread: 1, lastMessage: { seq: 1 } },
  ]);
  expect((await ana.post('/conversations', { memberId: ana.id })).status).toBe(422);
});

test('a read mark clears the unread count, and moves neither back nor past the newest message', async () => {
  const { ana, ben, id } = await chatPair(server);
  for (const text of ['a', 'b', 'c']) await ana.say(id, { text });
  expect([await ana.read('/conversations/unread'), await ben.read('/conversations/unread')]).toEqual([
    { unread: 0 },
    { unread: 3 },
  ]);

  for (const seq of [2, 1, 500]) ben.emit({ type: 'read', conversationId: id, seq });
  await ana.hears({ type: 'read', userId: ben.id, seq: 3 });
  expect(ana.heard.filter(({ type }) => type === 'read').map(({ seq }) => seq)).toEqual([2, 3]);
  await ana.say(id, { text: 'd' });
  expect(await ben.read('/conversations/unread')).toEqual({ unread: 1 });
  expect((await ana.read(`/conversations/${id}`)).others).toMatchObject([{ id: ben.id, readSeq: 3 }]);
});

test('messages sent at once from both sides are numbered without a gap, and page both ways', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  await Promise.all(range(50).map((n) => (n % 2 ? ana : ben).say(id, { text: String(n) })));
  await ben.hears({ seq: 50 });
  expect(ben.heard.map(({ seq }) => seq)).toEqual(range(1, 51));
  expect(ben.heard.map(({ text }) => Number(text)).filter((n) => n % 2)).toEqual(range(1, 50, 2));

  const page = async (query) => {
    const { items, nextCursor } = await ana.read(`${history}?${query}`);
    return [items.map(({ seq }) => seq), nextCursor];
  };
  expect(await page('')).toEqual([range(11, 51), '11']);
  expect(await page('cursor=11')).toEqual([range(1, 11), null]);
  expect(await page('direction=forward&cursor=45&limit=3')).toEqual([[46, 47, 48], '48']);
});

test('the list pages with the latest conversation first', async () => {
  const { ana, id } = await chatPair(server);
  const second = await directChat(ana, await server.signIn());
  for (const target of [id, second, id]) await ana.say(target, { text: 'Hello' });
  const first = await ana.read('/conversations?limit=1');
  expect(first.items).toMatchObject([{ id }]);
  expect(await ana.read(`/conversations?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ id: second }],
    nextCursor: null,
  });
});

test('a message sent again is stored once and confirmed, even after a block', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  const clientId = randomUUID();
  const again = async () => (await chatSocket(server.url, ana.token)).say(id, { text: 'Once' }, clientId);
  await Promise.all([again(), again(), again()]);
  await ana.say(id, { text: 'Next' });
  await ben.put(`/blocks/${ana.id}`);
  expect(await again()).toMatchObject({ type: 'message.new', seq: 1 });
  expect((await ben.read(history)).items).toMatchObject([
    { seq: 1, text: 'Once' },
    { seq: 2, text: 'Next' },
  ]);
  expect(ben.heard.filter(({ type }) => type === 'message.new')).toHaveLength(2);
});

test('bad events are refused by name and leave the socket open, and an oversized frame closes it', async () => {
  const { ana, id } = await chatPair(server);
  for (const text of ['  ', 'x'.repeat(4001), 'a\0b']) {
    expect(await ana.say(id, { text })).toMatchObject({ type: 'error', status: 422, field: 'text' });
  }
  ana.socket.send('not json');
  await ana.hears({ type: 'error', field: 'event' });
  expect(await ana.say(id, { text: '語'.repeat(4000) })).toMatchObject({ seq: 1 });
  ana.socket.send('x'.repeat(40_000));
  expect(await ana.closed).toBe(1009);
});

test('past 1,200 events a minute a message is refused with the time to try again', async () => {
  const { ana, ben, id } = await chatPair(server);
  range(1200).forEach(() => ana.emit({ type: 'ping' }));
  expect(await ana.say(id, { text: 'More' })).toMatchObject({ status: 429, resetAt: expect.any(String) });
  expect(await ben.say(id, { text: 'Fine' })).toMatchObject({ seq: 1 });
});

test('a process that lost its listener has its sockets reconnect, and delivers again', async () => {
  const { ana, ben, id } = await chatPair(server);
  await server.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen pleat_events'`,
  );
  await ben.closed;
  const back = await chatSocket(server.url, ben.token);
  await (await chatSocket(server.url, ana.token)).say(id, { text: 'Again' });
  expect(await back.hears({ type: 'message.new' })).toMatchObject({ text: 'Again' });
});

test('neither tokens nor messages reach the log', async () => {
  const { ana, id } = await chatPair(server);
  await ana.say(id, { text: 'Between us' });
  await (
    await chatSocket(`${server.url}/health?`, ana.token)
  ).closed;
  await expect(chatSocket(`${server.url}/nowhere`, ana.token)).rejects.toThrow('404');
  await expect(chatSocket(server.url, `${ana.token}x`)).rejects.toThrow('401');
  expect((await server.nobody.get(`/ws?token=${ana.token}`)).status).toBe(426);
  expect((await server.nobody.get(`/me?token=${ana.token}`)).status).toBe(401);

  expect(logged.join()).toContain('"url":"/ws"');
  expect(logged.filter((line) => line.includes(ana.token) || line.includes('Between us'))).toEqual([]);
});
