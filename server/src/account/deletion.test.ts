import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { eq, getTableName, sql } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';
import { partBytes } from '@pleat/core/api/account';
import { seenHeader } from '@pleat/core/sync/seen';
import { apiClient } from '../../../test/support/apiClient.ts';
import { importer, unzipped } from '../../../test/support/archives.ts';
import { chatSocket } from '../../../test/support/chatSocket.ts';
import { jobsDone } from '../../../test/support/jobsDone.ts';
import { livedInAccount } from '../../../test/support/livedInAccount.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { wardrobeClient } from '../../../test/support/wardrobeClient.ts';
import { hashSecret } from '../auth/secrets.ts';
import { users } from '../auth/tables.ts';
import { media } from '../media/tables.ts';
import { eraseClosedAccounts } from './deletion/erase.ts';
import { allKinds } from './kinds/allKinds.ts';
import { photoKind } from './kinds/photos.ts';

/** Tables with rows of a member's that an export leaves out, and why. A new table needs a kind, or a line here. */
const notExported = {
  wears: 'follows from the calendar',
  publications: 'follows from the outfits',
  trip_covers: 'a cache',
  lens_signatures: 'a cache',
  try_on_bodies: 'a cache',
  lens_proposals: 'its photos and its AI request are exported',
  conversations: 'shared with others',
  conversation_members: 'shared with others',
  report_images: 'the moderators’',
  moderation_actions: 'the moderators’',
  login_codes: 'a secret',
  sync_states: 'bookkeeping',
  sync_readers: 'bookkeeping',
  applied_writes: 'bookkeeping',
  rate_limits: 'bookkeeping',
  imports: 'bookkeeping',
};
/** Tables that hold nothing of a member who is not importing or leaving. */
const impersonal = [
  ...['places', 'place_names', 'products', 'product_pictures', 'job_runners'],
  ...['import_photos', 'closed_accounts', 'ended_sessions'],
];

// Notifications that fail stay in the queue, with their sender's name.
const push = { ios: { send: () => Promise.reject(new Error('Down')) } };
const server = await startTestServer({ services: { push }, env: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);
const { owner, others, things, ids, tripChat, theirTripChat } = await livedInAccount(server);
const { follower, stranger } = others;
const { id, email } = owner.user;

const tables = async (schemas: string[]) => {
  const { rows } = await server.db.execute(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables where schemaname in ${schemas}`);
  return rows.map(({ name }) => name);
};

/** The tables, the job queue's included, in which any of these occurs. */
const tablesHolding = async (marks: string[]) => {
  const searches = difference(await tables(['public', 'graphile_worker']), ['places', 'place_names']).map(
    (name) =>
      sql`select ${name} as name from ${sql.raw(name)} t where t::text like any(${sql.param(marks.map((mark) => `%${mark}%`))})`,
  );
  return (await server.db.execute(sql.join(searches, sql` union `))).rows.map(({ name }) => name);
};

const storedFiles = async () => {
  const entries = await readdir(server.environment.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
};
const filesWithoutRows = async () => {
  const known = (await server.db.select().from(media)).map((image) => image.id);
  return (await storedFiles()).filter((name) => !known.includes(name.slice(0, 36)));
};

const signInByCode = async (address: string) => {
  await server.nobody.post('/auth/code', { email: address });
  return server.nobody.post('/auth/verify', { email: address, code: await server.mailbox.codeFor(address) });
};

test('every table is exported, or knowingly left out', async () => {
  const exported = [...allKinds, photoKind].flatMap(({ key, includes = [] }) => [key.table, ...includes]);
  const accounted = [...exported.map(getTableName), ...Object.keys(notExported), ...impersonal];
  expect(accounted.toSorted()).toEqual((await tables(['public'])).toSorted());
});

test('deleting an account hides it at once, and a job that survives a crash leaves nothing of it', async () => {
  const zip = (await owner.get('/me/export')).body;
  await owner.savePiece({ writeId: crypto.randomUUID() });
  await owner.get('/sync?since=0', { [seenHeader]: `${crypto.randomUUID()} 0` });
  await importer(server.url, owner.token).send(Buffer.concat([zip, Buffer.alloc(partBytes)]), 1);
  await follower.put('/device', { platform: 'ios', token: 'the-phone-of-the-follower' });
  await owner.put(`/trips/${ids.trips}/companions/${follower.user.id}`);
  await others.formerCompanion.put(`/blocks/${id}`);
  const secondPhone = await server.signIn({ email });
  const { socket } = await chatSocket(server.url, secondPhone.token);
  const closed = once(socket, 'close');
  await jobsDone(server);

  const imageIds = (await server.db.select().from(media).where(eq(media.ownerId, id))).map((image) => image.id);
  const words = ['Olivia Owner', ...Object.values(things).flatMap((thing) => thing.marks)];
  const marks = uniq([id, hashSecret(email), ids.explore, owner.piece.id, ...words, ...imageIds]);
  const personal = [...difference(await tables(['public']), impersonal), 'graphile_worker._private_jobs'];
  expect(difference(personal, await tablesHolding(marks)), 'tables that the account never used').toEqual([]);
  const theirs = async () => [
    (await stranger.read('/sync?since=0')).items,
    await stranger.read(stranger.shirt.imageUrl),
  ];
  const theirsBefore = await theirs();

  // The store fails after a few files, so the job stops halfway.
  const { remove } = server.context.mediaStore;
  let removals = 0;
  vi.spyOn(server.context.mediaStore, 'remove').mockImplementation((key) =>
    key.endsWith('.webp') && ++removals > 4 ? Promise.reject(new Error('Down')) : remove(key),
  );
  expect((await owner.delete('/me')).status).toBe(204);

  expect(await secondPhone.get('/sync?since=0')).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
  expect((await closed)[0]).toBe(4401);
  const places = [
    ...['/explore', '/explore?feed=following', `/explore/${ids.explore}`, '/saved-looks', '/blocks', '/reports'],
    ...['/members?q=Olivia', `/members/${id}`, `/members/${id}/looks`, `/members/${stranger.user.id}/followers`],
    ...[
      '/conversations',
      ...[ids.conversations, tripChat, theirTripChat].map((chat) => `/conversations/${chat}/messages`),
    ],
    ...['/shared-trips', `/shared-trips/${ids.trips}`, `/trips/${stranger.ids.trips}/companions`],
  ];
  for (const member of Object.values(others)) {
    const replies = await Promise.all(places.map((path) => member.get(path)));
    expect(
      difference(
        replies.map(({ status }) => status),
        [200, 403, 404],
      ),
    ).toEqual([]);
    expect([id, ...words].filter((mark) => JSON.stringify(replies).includes(mark))).toEqual([]);
    const images = await Promise.all(imageIds.map((imageId) => member.get(`/media/${imageId}`)));
    expect(uniq(images.map(({ status }) => status))).toEqual([404]);
  }
  expect(await tablesHolding([id])).toContain('media');

  await server.restart();
  await eraseClosedAccounts(server.context);
  await jobsDone(server);
  expect(await tablesHolding(marks)).toEqual([]);
  expect(await filesWithoutRows()).toEqual([]);
  expect(await theirs()).toEqual(theirsBefore);
  expect((await stranger.read(`/conversations/${theirTripChat}/messages`)).items).toMatchObject([
    { text: stranger.words },
  ]);

  const { token, user } = (await signInByCode(email)).body;
  expect(user.id).not.toBe(id);
  expect(await importer(server.url, token).run(zip)).toMatchObject({ added: { pieces: 4, 'favorite-products': 1 } });
});

test('an upload that is under way during the deletion leaves no file', async () => {
  const ana = await server.signIn();
  const { put } = server.context.mediaStore;
  vi.spyOn(server.context.mediaStore, 'put').mockImplementationOnce(async (...file) => {
    await ana.delete('/me');
    await jobsDone(server);
    return put(...file);
  });
  await expect(ana.uploadPhoto()).rejects.toThrow();
  expect(await filesWithoutRows()).toEqual([]);
});

test('a suspended member who has signed out is refused, and can still export and delete', async () => {
  const ana = await wardrobeClient(server);
  await ana.savePiece({ name: 'Kept shirt' });
  await server.db.update(users).set({ suspended: true }).where(eq(users.id, ana.user.id));
  await ana.post('/auth/sign-out');

  const { status, body } = await signInByCode(ana.user.email);
  expect([status, body.code]).toEqual([403, 'suspended']);
  const limited = apiClient(server.url, body.session.token);
  expect((await limited.get('/pieces')).status).toBe(403);
  expect(String((await unzipped((await limited.get('/me/export')).body))['closet.csv'])).toContain('Kept shirt');
  expect((await limited.delete('/me')).status).toBe(204);
  expect((await signInByCode(ana.user.email)).status).toBe(200);
  await jobsDone(server);
  expect(await tablesHolding([ana.user.id])).toEqual([]);
});
