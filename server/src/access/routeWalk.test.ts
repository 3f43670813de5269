import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { apiClient } from '../../../test/support/apiClient.ts';
import { startTestServer, type TestMember } from '../../../test/support/testServer.ts';
import { lisbon } from '../../../test/support/tripClient.ts';
import { aiSessions } from '../ai/tables.ts';
import { users } from '../auth/tables.ts';

// Opening a route to more people takes a line here as well.
const openToAll = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/verify',
  'GET /auth/methods',
  'POST /auth/social',
];
const openToSuspended = ['POST /auth/sign-out', 'DELETE /media/:id'];

const routes: { name: string; method: string; url: string }[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method: methods, url }) => {
    for (const method of [methods].flat()) {
      if (!['HEAD', 'OPTIONS'].includes(method)) routes.push({ name: `${method} ${url}`, method, url });
    }
  }),
);
const server = await startTestServer();
afterAll(server.stop);
const guarded = routes.filter(({ name }) => !openToAll.includes(name));

/** Gives the member one private record of each kind, each holding `words`. */
const furnish = async (member: TestMember, words: string) => {
  const ids = { pieces: randomUUID(), outfits: randomUUID(), plan: randomUUID(), ai: randomUUID() };
  const imageUrl = await member.uploadPhoto();
  const updatedAt = new Date().toISOString();
  const bodies = {
    pieces: { name: words, category: 'top', imageUrl, updatedAt },
    outfits: { name: words, items: [{ pieceId: ids.pieces, x: 0.5, y: 0.5, scale: 1, rotation: 0, z: 0 }], updatedAt },
    plan: { date: '2027-01-01', occasion: 'work', status: 'planned', outfitId: ids.outfits, updatedAt },
  };
  for (const [kind, body] of Object.entries(bodies))
    expect((await member.put(`/${kind}/${ids[kind]}`, body)).status).toBe(200);
  const trip = randomUUID();
  const ofTrip = {
    ...lisbon,
    name: words,
    title: words,
    label: words,
    date: lisbon.endDate,
    occasion: 'work',
    updatedAt,
  };
  // One id serves all three, since the walk fills every part of an address with the same one.
  for (const part of ['', `/events/${trip}`, `/packing/${trip}`])
    expect((await member.put(`/trips/${trip}${part}`, ofTrip)).status).toBe(200);
  await server.db.insert(aiSessions).values({
    id: ids.ai,
    ownerId: member.user.id,
    kind: 'chat',
    queue: 'styling',
    status: 'failed',
    input: { text: words },
    output: { text: words },
    deadline: new Date(),
    countsUntil: new Date(),
  });
  return { ids: { ...ids, trip, media: imageUrl.split('/').at(-1), member: member.user.id }, bodies, imageUrl };
};

const secret = 'Private words';
const owner = await server.signIn();
const owned = await furnish(owner, secret);
const pathTo = (url: string, id: string) => url.replaceAll(/:\w+/g, id);

const ownersRows = async () => {
  const tables = await server.db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public' and tablename not in ('places', 'place_names')`,
  );
  const selects = tables.rows.map(
    ({ tablename }) => sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t`,
  );
  const { rows } = await server.db.execute(sql`
    select row from (${sql.join(selects, sql` union all `)}) as everything
    where coalesce(row ->> 'owner_id', row ->> 'user_id', row ->> 'id') = ${owner.user.id} order by row`);
  return rows;
};

test('the walk knows of the routes', () => {
  expect(routes.map(({ name }) => name)).toEqual(
    expect.arrayContaining([...openToAll, 'PUT /pieces/:id', 'GET /ai/:id']),
  );
});

describe.each(guarded)('$name', ({ name, method, url }) => {
  const kind = url.split('/')[1];
  const path = pathTo(url, owned.ids[kind] ?? randomUUID());

  test('refuses nobody, and a made-up token', async () => {
    for (const caller of [server.nobody, apiClient(server.url, 'made-up')]) {
      expect(await caller.send(method, path)).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    }
  });

  if (!openToSuspended.includes(name)) {
    test('refuses a suspended member', async () => {
      const member = await server.signIn();
      await server.db.update(users).set({ suspended: true }).where(eq(users.id, member.user.id));
      expect(await member.send(method, path)).toMatchObject({ status: 403, body: { code: 'suspended' } });
    });
  }

  test('lets a stranger neither see nor change anything private', async () => {
    const stranger = await server.signIn();
    const before = await ownersRows();
    const { ids, imageUrl } = owned;
    const pointingAtOwner = {
      pieceIds: [ids.pieces],
      outfitId: ids.outfits,
      imageUrl,
      imageUrls: [imageUrl],
      threadId: ids.ai,
      text: 'Hello',
    };
    const ownBody = method === 'PUT' ? (await furnish(stranger, 'Taken over')).bodies[kind] : undefined;
    const bodies = ['GET', 'DELETE'].includes(method) ? [undefined] : [ownBody, owned.bodies[kind] ?? pointingAtOwner];

    if (url.includes(':') && kind in ids) {
      const { status, body } = await stranger.send(method, path, ownBody);
      expect(status).toBe(method === 'GET' ? 404 : 403);
      if (method === 'GET') expect(body).toEqual((await stranger.get(pathTo(url, randomUUID()))).body);
    }

    for (const target of new Set(Object.values(ids).map((id) => pathTo(url, id)))) {
      for (const body of bodies) {
        const reply = await stranger.send(method, target, body);
        expect(reply.status).not.toBe(500);
        expect(reply.headers.get('content-type') ?? '').not.toContain('image');
        const seen = JSON.stringify(reply.status === 202 ? await stranger.finished(reply.body.id) : reply.body);
        const sent = target + JSON.stringify(body);
        expect(
          [secret, owner.user.email, ...Object.values(ids)].filter(
            (mark) => seen.includes(mark) && !sent.includes(mark),
          ),
        ).toEqual([]);
      }
    }
    expect(await ownersRows()).toEqual(before);
  });
});
