import { aiSessions } from '@pleat/server/ai/tables';
import { lensProposals } from '@pleat/server/lens/tables';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';
import { plainPhoto } from '../../../../test/support/apiClient.ts';
import { cannedJeans, cannedShirt, cannedVision } from '../../../../test/support/cannedVision.ts';
import { phoneSuite } from '../../../../test/support/phoneSuite.ts';

const vision = cannedVision();
const newMember = phoneSuite({ services: { vision } });
beforeEach(() => void Object.assign(vision, { answer: () => [cannedShirt], current: { state: 'ready', progress: 1 } }));

// Photos are told apart by their width.
const uriOf = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;
const widthOf = async ({ photo }) => (await sharp(photo).metadata()).width;

const importing = async (widths) => {
  const { phone, member, server } = await newMember();
  const imports = () => phone.account().imports;
  await imports().add(await Promise.all(widths.map(async (width) => uriOf(await plainPhoto('navy', width, 4)))));
  const proposals = () => imports().state.getState().proposals;
  return {
    ...{ phone, member, server, imports, proposals },
    read: () => imports().reading.syncNow(),
    statuses: () => proposals().map(({ status }) => status),
    requestsUsed: async () => (await member.get('/ai/usage')).body.used,
    afterReading: (count) => vi.waitFor(() => expect(imports().state.getState().read).toBe(count), 20_000),
  };
};

it('reads 21 photos in two AI requests, with progress, and then frees their space on the phone', async () => {
  const { phone, member, imports, proposals, read, requestsUsed } = await importing(range(1, 22));
  const progress = new Set();
  imports().state.subscribe((state) => progress.add(state.read));
  await read();
  expect([...progress]).toEqual(range(21));
  expect(await requestsUsed()).toBe(2);

  await imports().accept(proposals());
  await phone.sync();
  await phone.restart();
  expect((await member.get('/pieces')).body.items).toMatchObject(range(21).map(() => cannedShirt));
  expect([proposals().length, phone.files.size]).toEqual([0, 0]);
});

it('adds five and flags one of six photos whose third is a repeat, though the app restarts midway', async () => {
  const { phone, imports, proposals, read, afterReading, requestsUsed } = await importing([1, 2, 1, 4, 5, 6]);
  const restarted = afterReading(3).then(phone.restart);
  vision.answer = async (request) => {
    if ((await widthOf(request)) > 3) await restarted;
    return [cannedShirt];
  };
  await Promise.all([read(), restarted]);
  await read();

  expect(proposals().map(({ repeats }) => repeats?.id)).toEqual(
    range(6).map((n) => (n === 2 ? proposals()[0].id : undefined)),
  );
  await imports().accept(proposals().filter(({ repeats }) => !repeats));
  expect(phone.list('piece')).toHaveLength(5);
  expect(proposals()).toMatchObject([{ status: 'done' }]);
  expect(await requestsUsed()).toBe(1);
});

it('carries on by itself when a batch meets the deadline', async () => {
  const { server, member, read, statuses, afterReading, phone } = await importing([1, 2, 3]);
  const overdue = afterReading(1).then(() =>
    server.db
      .update(aiSessions)
      .set({ deadline: new Date(0) })
      .where(eq(aiSessions.ownerId, member.user.id)),
  );
  vision.answer = async (request) => {
    if ((await widthOf(request)) > 1) await overdue;
    return [cannedShirt];
  };
  phone.network = async (request) => (request.includes('seen=1') ? overdue.then(() => 'delivered') : 'delivered');

  expect(await read()).toBe(true);
  expect(statuses()).toEqual(['done', 'done', 'done']);
  expect(phone.requests.filter((request) => request.endsWith('/retry'))).toHaveLength(1);
});

it('does not ask twice when the reply to its request is lost', async () => {
  const { phone, read, statuses, requestsUsed } = await importing([1, 2]);
  phone.network = (request) => (request === 'POST /ai/lens' ? 'replyLost' : 'delivered');
  await read();
  await read();
  expect(statuses()).toEqual(['done', 'done']);
  expect(await requestsUsed()).toBe(1);
});

it('pauses with the reset time at the AI limit, lets a piece be added by hand, and goes on after the reset', async () => {
  const { server, member, phone, imports, proposals, read, statuses } = await importing([1, 2]);
  const resetAt = new Date(Date.now() + 3_600_000);
  const used = { ownerId: member.user.id, kind: 'lens', queue: 'vision', status: 'done', input: {} };
  await server.db
    .insert(aiSessions)
    .values(range(30).map(() => ({ ...used, deadline: resetAt, countsUntil: resetAt })));
  await read();
  expect(imports().state.getState().pause).toEqual({ reason: 'limit', resetAt: resetAt.toISOString() });

  await imports().accept(proposals().slice(0, 1), { name: 'By hand', category: 'top' });
  await phone.sync();
  expect((await member.get('/pieces')).body.items).toMatchObject([{ name: 'By hand' }]);

  await server.db.delete(aiSessions).where(eq(aiSessions.ownerId, member.user.id));
  await read();
  expect(statuses()).toEqual(['done']);
});

it.each(['loading', 'unavailable'])('uploads nothing while the lens is %s', async (state) => {
  vision.current = { state, progress: 0 };
  const { phone, imports, read } = await importing([1]);
  await read();
  expect(imports().state.getState().pause).toEqual({ reason: state });
  expect(phone.requests).not.toContain('POST /media');
});

it('keeps a broken photo and one with no clothing for the member, and reads the rest in order', async () => {
  const { imports, proposals, read } = await importing([1, 2]);
  await imports().add([uriOf(Buffer.from('no image'))]);
  vision.answer = async (request) => ((await widthOf(request)) === 1 ? [cannedShirt, cannedJeans] : []);
  await read();
  expect(proposals()).toMatchObject([
    { fields: cannedShirt },
    { fields: cannedJeans },
    { status: 'no_clothing', message: expect.any(String) },
    { status: 'failed', message: expect.any(String) },
  ]);
});

it('does not propose a piece that the member described while the lens was reading it', async () => {
  const { phone, imports, proposals, read } = await importing([1]);
  const opened = proposals();
  await read();
  await imports().accept(opened, { name: 'By hand', category: 'top' });
  expect(proposals()).toEqual([]);
  expect(phone.list('piece')).toHaveLength(1);
});

it('really reads a photo again when the member asks, and does not show the old failure', async () => {
  const { imports, proposals, read, statuses } = await importing([1]);
  vision.answer = () => Promise.reject(new Error('The lens broke down'));
  await read();
  expect(statuses()).toEqual(['failed']);

  vision.answer = () => [cannedShirt];
  await imports().readAgain(proposals()[0]);
  await read();
  expect(statuses()).toEqual(['done']);
});

it('keeps a proposal whose drop was undone, with its tick and its repeats, across a restart', async () => {
  const { phone, imports, proposals, read } = await importing([1]);
  await read();
  await imports().choose(proposals()[0].id, false);
  const [first] = proposals();
  await imports().drop([first], 1000);
  await imports().restore(first);
  await imports().add([uriOf(await plainPhoto('navy', 1, 4))]);
  await read();
  await phone.restart();
  expect(proposals()).toMatchObject([{ id: first.id, chosen: false }, { repeats: { id: first.id } }]);
});

it('tells the server of a proposal that was dropped offline, even after a restart', async () => {
  const { phone, member, server, imports, proposals, read } = await importing([1]);
  const onServer = () => server.db.$count(lensProposals, eq(lensProposals.ownerId, member.user.id));
  await read();
  phone.goOffline();
  await imports().drop(proposals());
  await phone.restart();
  expect([proposals().length, phone.account().unsentCount(), await onServer()]).toEqual([0, 0, 1]);

  phone.goOnline();
  await read();
  await phone.restart();
  expect([await onServer(), phone.files.size]).toEqual([0, 0]);
});

it('adds a piece that the lens missed on a person, as a piece from a person and at no cost', async () => {
  vision.answer = () => [{ ...cannedShirt, fromPerson: true }];
  const { phone, member, imports, proposals, read, requestsUsed } = await importing([1, 2]);
  await read();
  const { id } = await imports().addMissed(proposals()[0], uriOf(await plainPhoto('red', 3, 3)));
  await phone.restart();
  await read();
  expect(proposals()[1].id).toBe(id);

  await imports().accept([proposals()[1]], { name: 'Red shoes', category: 'shoes' });
  await phone.sync();
  expect((await member.get(`/pieces/${id}`)).body).toMatchObject({ category: 'shoes', fromPerson: true });
  expect([proposals().length, await requestsUsed()]).toEqual([2, 1]);
});
