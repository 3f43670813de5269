import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/testServer.ts';
import { minute } from '../../../test/support/wardrobe.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { saveEdit, writeAs } from './write.ts';

let server, ana;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (ana = await wardrobeClient(server)));
afterAll(() => server.stop());

const waitingForLock = async () => {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await server.db.execute(waiting)).rowCount;
};

test('a pull brings what changed since the last one, side effects and tombstones included', async () => {
  const pieces = [await ana.savePiece(), await ana.savePiece()];
  await ana.saveOutfit(pieces);
  await ana.write(`/feedback/${randomUUID()}`, { kind: 'banned', pieceIds: pieces.map((piece) => piece.id) });
  const first = await ana.read('/sync');
  expect(first.items.map((item) => item.type)).toEqual(['profile', 'piece', 'piece', 'outfit', 'feedback']);

  await ana.delete(`/pieces/${pieces[0].id}?updatedAt=${minute(10)}`);
  const second = await ana.read(`/sync?since=${first.version}`);
  expect(second.items).toMatchObject([{ record: { deletedAt: minute(10) } }, { record: { incomplete: true } }]);

  const asked = new Date().toISOString();
  const third = await ana.read(`/sync?since=${second.version}`);
  expect(third).toMatchObject({ items: [], version: second.version, hasMore: false });
  expect(third.serverTime >= asked).toBe(true);
});

test('a pull never passes over a slow commit', async () => {
  const { version } = await ana.read('/sync');
  let quick, meanwhile;
  await writeAs(server.context, ana.user.id, async (writing) => {
    await saveEdit(writing, 'piece', {
      id: randomUUID(),
      updatedAt: minute(0),
      fields: { ...ana.shirt, name: 'Slow' },
    });
    quick = ana.savePiece({ name: 'Quick' });
    await expect.poll(waitingForLock, { timeout: 20_000 }).toBe(1);
    meanwhile = await ana.read(`/sync?since=${version}`);
  });
  await quick;
  expect(meanwhile.items).toEqual([]);
  const { items } = await ana.read(`/sync?since=${meanwhile.version}`);
  expect(items.map((item) => item.record.name).sort()).toEqual(['Quick', 'Slow']);
});

test('small pages pulled during parallel writes add up to what the server holds', async () => {
  const held = new Map();
  let since = 0;
  const pullPage = async () => {
    const page = await ana.read(`/sync?since=${since}&limit=3`);
    for (const item of page.items) held.set(item.record.id, item);
    since = page.version;
    return page.hasMore;
  };

  const ids = range(15).map(() => randomUUID());
  let writing = true;
  const writes = Promise.all(range(45).map((index) => ana.savePiece({ id: ids[index % 15], notes: `Edit ${index}` })));
  const done = writes.finally(() => (writing = false));
  while (writing) await pullPage();
  await done;
  while (await pullPage());

  const { items } = await ana.read('/sync');
  expect(items).toHaveLength(16);
  expect(held).toEqual(new Map(items.map((item) => [item.record.id, item])));
});

test('a phone that is ahead of a restored database is sent everything again', async () => {
  await ana.savePiece();
  expect((await ana.read('/sync?since=9000')).items).toHaveLength(2);
});
