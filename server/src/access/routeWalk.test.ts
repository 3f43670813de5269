import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { mapValues, memoize, uniq } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { accessScene } from '../../../test/support/accessScene.ts';
import { apiClient } from '../../../test/support/apiClient.ts';
import { chatSocket } from '../../../test/support/chatSocket.ts';
import { checkpoint } from '../../../test/support/checkpoint.ts';
import { jobsDone } from '../../../test/support/jobsDone.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { signal } from '../messages/signals.ts';

type Route = { name: string; method: string; url: string };

const routes: Route[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method: methods, url }) => {
    for (const method of [methods].flat()) {
      if (!['HEAD', 'OPTIONS'].includes(method)) routes.push({ name: `${method} ${url}`, method, url });
    }
  }),
);

// No file is ever removed, so restoring the rows undoes whatever a route did.
const files = new Map();
const mediaStore = {
  put: async (...file) => files.set(...file),
  get: async (key) => files.get(key),
  remove: async () => {},
};
const server = await startTestServer({ services: { mediaStore } });
afterAll(server.stop);
const { owner, others, suspended, things, ids, blockedChat, tripChat } = await accessScene(server);
const { restore, rowsOf } = await checkpoint(server.db);
const ownersRows = await rowsOf(owner.user.id);

const members = { ...others, owner };
const callers = { nobody: server.nobody, madeUpToken: apiClient(server.url, 'made-up'), suspended, ...members };

/** Past the gate, whether or not the input was then found valid. */
const letIn = 'let in';
const everyone = mapValues(callers, () => letIn);
const community = { ...mapValues(members, () => letIn), blocked: 404 };
const moderators = { ...mapValues(members, () => 403), moderator: letIn };

/** Where a route differs from `privateDefault`. Opening one to more people takes a line here. */
const table = {
  'GET /health': everyone,
  'GET /openapi.json': everyone,
  'POST /auth/code': everyone,
  'POST /auth/verify': everyone,
  'GET /auth/methods': everyone,
  'POST /auth/social': everyone,
  'POST /auth/sign-out': { suspended: letIn },
  'GET /me/holdings': { suspended: letIn },
  'GET /me/export': { suspended: letIn },
  'DELETE /me': { suspended: letIn },
  'DELETE /media/:id': { suspended: 403 },
  'GET /explore/:id': community,
  'GET /members/:id': community,
  'GET /members/:id/looks': community,
  'GET /members/:id/followers': community,
  'GET /members/:id/following': community,
  'PUT /saved-looks/:id': community,
  'DELETE /saved-looks/:id': { ...community, blocked: letIn },
  'PUT /follows/:id': community,
  'DELETE /follows/:id': { ...community, blocked: letIn },
  'GET /conversations/:id': { follower: letIn },
  'GET /conversations/:id/messages': { follower: letIn },
  'GET /trips/:tripId/companions': { companion: letIn },
  'GET /shared-trips/:tripId': { companion: letIn, owner: 404 },
  'POST /shared-trips/:tripId/accept': { ...mapValues(members, () => 404), companion: letIn },
  'GET /shared-trips/:tripId/events/:id/cover': { companion: letIn },
  'GET /reports': moderators,
  'GET /reports/counts': moderators,
  'GET /reports/:id': moderators,
  'GET /reports/images/:id': moderators,
  'POST /reports/:id/actions': moderators,
};

/** The word before each id in an address, which says what the id is of. */
const kindsIn = (url: string) => url.match(/[\w-]+(?=\/:)/g) ?? [];

/** Signed in and not suspended, and where the address names a record of the owner's, the owner alone. */
const privateDefault = ({ method, url }: Route) => ({
  nobody: 401,
  madeUpToken: 401,
  suspended: 'suspended',
  ...(kindsIn(url)[0] in ids && mapValues(others, () => (method === 'GET' ? 404 : 403))),
  ...(kindsIn(url).at(-1) in ids && { owner: letIn }),
});

const outcomeOf = ({ status, body }) => {
  if (body.code === 'suspended') return 'suspended';
  return [401, 403, 404, 500].includes(status) ? status : letIn;
};

const { imageUrl } = owner.shirt;
/** Bodies that each name one private thing of the owner's. */
const pointers = [
  { pieceIds: [ids.pieces] },
  { basePieceIds: [ids.pieces], budget: '100', occasion: 'work' },
  { outfitId: ids.outfits },
  { tripId: ids.trips },
  { threadId: ids.threads, text: 'Hello' },
  { imageUrl, imageUrls: [imageUrl] },
  { targetType: 'outfit', targetId: ids.outfits, reason: 'spam' },
];

/** A route's address at the owner's record, and the other requests that try to reach something private through it. */
const requestsTo = ({ method, url }: Route) => {
  const kind = kindsIn(url).at(-1);
  const stamped = (body) => (['GET', 'DELETE'].includes(method) ? undefined : { ...body, updatedAt: new Date() });
  const address = url.replaceAll(/([\w-]+)\/:\w+/g, (_, word) => `${word}/${ids[word] ?? randomUUID()}`);
  const tried = kind in ids ? [ids.outfits, ids.media] : Object.values(ids);
  const paths = uniq(tried.map((id) => url.replaceAll(/:\w+/g, id)));
  const bodies = uniq((kind ? [owner.bodies[kind] ?? Object.assign({}, ...pointers)] : pointers).map(stamped));
  return {
    direct: (caller) => [address, stamped(caller.bodies?.[kind])],
    roundabout: paths.flatMap((path) => bodies.filter((body) => body || path !== address).map((body) => [path, body])),
  };
};

const deletion = 'DELETE /me';

/** Calls a route as everyone, the owner last, and notes what each was shown. */
const walk = memoize(async (route: Route) => {
  const { method, url } = route;
  const { direct, roundabout } = requestsTo(route);
  const result = { outcomes: {}, sightings: [], crashes: [], ownersRows };

  const call = async (who: string, path: string, body?: object) => {
    const reply = await callers[who].send(method, path, body);
    const answer =
      reply.status === 202 && url.startsWith('/ai/') ? await callers[who].finished(reply.body.id) : reply.body;
    const [heard, said] = [
      Buffer.isBuffer(answer) ? String(answer) : JSON.stringify(answer),
      path + JSON.stringify(body),
    ];
    const isImage = reply.headers.get('content-type')?.startsWith('image');
    for (const [thing, { marks, images }] of Object.entries(things)) {
      const shown = (mark) => (isImage ? path.includes(mark) : heard.includes(mark) && !said.includes(mark));
      if ([...marks, ...images].some(shown)) result.sightings.push({ who, thing, path });
    }
    if (reply.status === 500) result.crashes.push({ who, path });
    return reply;
  };

  for (const [who, caller] of Object.entries(callers)) {
    if (who === 'owner') result.ownersRows = await rowsOf(owner.user.id);
    result.outcomes[who] = outcomeOf(await call(who, ...direct(caller)));
    if (who in others) await Promise.all(roundabout.map((request) => call(who, ...request)));
  }
  if (route.name === deletion) await jobsDone(server);
  if (method !== 'GET') await restore();
  return result;
});

test('the table names only routes that exist', () => {
  expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining([...Object.keys(table), 'PUT /pieces/:id']));
});

test.each(routes)('$name lets in whom it should, shows them no more, and leaves the owner’s alone', async (route) => {
  const result = await walk(route);
  expect(result.outcomes).toMatchObject({ ...privateDefault(route), ...table[route.name] });
  expect(result.sightings.filter(({ who, thing }) => !things[thing].seenBy.includes(who))).toEqual([]);
  expect(result.crashes).toEqual([]);
  // A conversation of two ends for both when one of them deletes their account.
  const lasting = ({ row }) => route.name !== deletion || !row.conversation_id;
  expect(result.ownersRows.filter(lasting)).toEqual(ownersRows.filter(lasting));
});

test('a record that is withheld gets the same answer as one that is missing', async () => {
  for (const { url } of routes.filter(({ method, url }) => method === 'GET' && kindsIn(url)[0] in ids)) {
    const read = async (id: string) => (await others.blocked.get(url.replaceAll(/:\w+/g, id))).body;
    expect(await read(ids[kindsIn(url).at(-1)] ?? ids[kindsIn(url)[0]]), url).toEqual(await read(randomUUID()));
  }
});

test.each(Object.keys(things))('%s reaches those it is for, and its images nobody else', async (name) => {
  const { seenBy, images } = things[name];
  const seen = new Set();
  for (const route of routes)
    for (const { who, thing } of (await walk(route)).sightings) if (thing === name) seen.add(who);
  expect(seen).toEqual(new Set(seenBy));

  for (const url of images.flatMap((url) => [url, `${url}?size=thumb`])) {
    const served = new Set();
    for (const [who, caller] of Object.entries(callers)) if ((await caller.get(url)).status < 400) served.add(who);
    expect(served, url).toEqual(new Set(seenBy));
  }
});

describe('sockets', () => {
  test('none opens for nobody, a made-up token or a suspended member', async () => {
    await expect(chatSocket(server.url, '')).rejects.toThrow('401');
    await expect(chatSocket(server.url, 'made-up')).rejects.toThrow('401');
    await expect(chatSocket(server.url, suspended.token)).rejects.toThrow('403');
  });

  /** Has each member send the event in turn, and gives their refusal or else the others who heard it. */
  const echoes = async (event: { type: string; conversationId: string }) => {
    const open = await Promise.all(
      Object.entries(members).map(async ([who, { token }]) => ({ who, ...(await chatSocket(server.url, token)) })),
    );
    const echo = event.type === 'message.send' ? 'message.new' : event.type;
    const result = {};
    for (const sender of open) {
      for (const { heard } of open) heard.length = 0;
      sender.emit({ ...event, text: 'Hello' });
      sender.emit({ type: 'ping' });
      await sender.hears({ type: 'pong' });
      // Events go out in order, so whoever has heard this one has heard all before it.
      const last = { type: 'conversation.changed', conversationId: randomUUID() };
      await signal(server.db, { ...last, to: Object.values(members).map(({ user }) => user.id) });
      await Promise.all(open.map(({ hears }) => hears(last)));

      const hearers = open.filter((one) => one !== sender && one.heard.some(({ type }) => type === echo));
      result[sender.who] = sender.heard.find(({ type }) => type === 'error')?.status ?? hearers.map(({ who }) => who);
    }
    for (const { socket } of open) socket.terminate();
    await restore();
    return result;
  };

  test.each(['message.send', 'typing', 'read'])(
    '%s stays within its conversation, and stops at a block',
    async (type) => {
      const refused = mapValues(members, () => 403);
      const unheard = type === 'message.send' ? 403 : [];
      const conversations = [
        [ids.conversations, { follower: ['owner'], owner: ['follower'] }],
        [tripChat, { companion: ['owner'], owner: ['companion'] }],
        [blockedChat, { blocked: unheard, owner: unheard }],
      ];
      for (const [conversationId, within] of conversations)
        expect(await echoes({ type, conversationId })).toEqual({ ...refused, ...within });
    },
  );
});
