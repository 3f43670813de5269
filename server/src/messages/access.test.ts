import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { accessEndedCode } from '@pleat/core/api/socket';
import { chatMember, chatPair, directChat, tripChat } from '../../../test/support/chatMembers.ts';
import { chatSocket } from '../../../test/support/chatSocket.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { users } from '../auth/tables.ts';
import { removeFromConversation } from './membership.ts';
import { hideMessage } from './moderation.ts';
import { sendMessage } from './send.ts';
import { recheckSockets } from './signals.ts';

const server = await startTestServer();
afterAll(server.stop);
const stranger = await chatMember(server);
const statuses = (url, ...members) => Promise.all(members.map(async (member) => (await member.get(url)).status));

test('a stranger or a moderator can neither read a conversation nor act in it', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  const moderator = await server.signIn({ role: 'moderator' });
  for (const { token } of [stranger, moderator]) {
    const outsider = await chatSocket(server.url, token);
    for (const type of ['typing', 'read']) outsider.emit({ type, conversationId: id });
    await outsider.say(id, { text: 'Hello' });
    expect(outsider.heard.map(({ status }) => status)).toEqual([403, 403, 403]);
  }
  await ana.say(id, { text: 'Private' });
  expect(ana.heard).toHaveLength(1);
  for (const url of [history, `/conversations/${id}`])
    expect(await statuses(url, ben, stranger, moderator)).toEqual([200, 404, 404]);
});

test('a photo is served to its conversation alone, until the message is hidden', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  const imageUrl = await ana.uploadPhoto();
  expect(await statuses(imageUrl, ben)).toEqual([404]);
  const sent = await ana.say(id, { text: 'Look', imageUrl });
  expect(await statuses(imageUrl, ben, stranger)).toEqual([200, 404]);
  expect(await ben.say(await directChat(ben, stranger), { imageUrl })).toMatchObject({ status: 422 });
  expect(await ana.say(id, { imageUrl: await ana.uploadPhoto(undefined, 'tryon') })).toMatchObject({ status: 422 });

  await hideMessage(server.db, sent.id as string);
  await ben.hears({ type: 'conversation.changed', conversationId: id });
  expect((await ben.read(history)).items).toMatchObject([{ hidden: true, text: '', imageUrl: null }]);
  expect(await statuses(imageUrl, ben)).toEqual([404]);
});

test('sharing a private outfit grants its frozen cover and nothing else, until it is deleted', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  const outfit = await ana.saveOutfit([await ana.savePiece()], { coverUrl: await ana.uploadPhoto() });
  await ana.say(id, { outfitId: outfit.id });
  const [{ look }] = (await ben.read(history)).items;
  expect(look).toEqual({ name: 'Look', coverUrl: expect.any(String), public: false });
  expect(await statuses(look.coverUrl, ben, stranger)).toEqual([200, 404]);
  for (const url of [outfit.coverUrl, ana.shirt.imageUrl, `/outfits/${outfit.id}`])
    expect(await statuses(url, ben)).toEqual([404]);
  expect(await ben.say(await directChat(ben, stranger), { outfitId: outfit.id })).toMatchObject({ status: 404 });

  await ana.delete(`/outfits/${outfit.id}`);
  await ben.hears({ type: 'conversation.changed', conversationId: id });
  expect((await ben.read(history)).items).toMatchObject([{ outfitId: outfit.id, look: null }]);
  expect(await statuses(look.coverUrl, ben)).toEqual([404]);
});

test('anyone may share a public look, and it leaves the conversation when it goes private', async () => {
  const { ana, ben, id, history } = await chatPair(server);
  const pieces = [await stranger.savePiece()];
  const outfit = await stranger.saveOutfit(pieces, { visibility: 'public' });
  expect(await ana.say(id, { outfitId: outfit.id })).toMatchObject({ look: { public: true } });
  const [{ look }] = (await ben.read(history)).items;
  expect(await statuses(look.coverUrl, ben)).toEqual([200]);

  await stranger.saveOutfit(pieces, { id: outfit.id, visibility: 'private' });
  await ben.hears({ type: 'conversation.changed', conversationId: id });
  expect((await ben.read(history)).items).toMatchObject([{ look: null }]);
  expect(await statuses(look.coverUrl, ana, ben)).toEqual([404, 404]);
});

test('a block refuses messages both ways and withholds photos, typing and read marks', async () => {
  const { ana, ben, id } = await chatPair(server);
  const { imageUrl } = await ana.say(id, { imageUrl: await ana.uploadPhoto() });
  await ben.put(`/blocks/${ana.id}`);
  for (const member of [ana, ben]) {
    for (const type of ['typing', 'read']) member.emit({ type, conversationId: id });
    expect(await member.say(id, { text: 'Hello' })).toMatchObject({ type: 'error', status: 403, code: 'blocked' });
    expect(await member.read(`/conversations/${id}`)).toMatchObject({ closed: true, others: [{ readSeq: 0 }] });
  }
  expect((await ben.read('/conversations')).items).toEqual([]);
  expect(await statuses(imageUrl, ben)).toEqual([404]);
  expect((await ana.post('/conversations', { memberId: ben.id })).status).toBe(404);

  await ben.delete(`/blocks/${ana.id}`);
  expect(await ana.say(id, { text: 'Hello' })).toMatchObject({ seq: 2 });
  expect(ana.heard.filter(({ userId }) => userId === ben.id)).toEqual([]);
});

test('in a trip chat a block parts only the two, and a removed companion loses everything at once', async () => {
  const { ana, ben } = await chatPair(server);
  const cleo = await chatMember(server, 'Cleo');
  const id = await tripChat(server, ana, [ben, cleo]);
  const history = `/conversations/${id}/messages`;
  await cleo.put(`/blocks/${ben.id}`);
  const { imageUrl } = await ana.say(id, { imageUrl: await ana.uploadPhoto() });
  await ben.say(id, { text: 'From Ben' });
  await ana.hears({ text: 'From Ben' });
  expect((await cleo.read('/conversations')).items).toMatchObject([
    { title: 'Lisbon', unread: 1, closed: false, lastMessage: { seq: 1 } },
  ]);
  expect((await cleo.read(history)).items).toHaveLength(1);

  await removeFromConversation(server.db, id, cleo.id);
  await ana.say(id, { text: 'After' });
  expect(await cleo.say(id, { text: 'Hello' })).toMatchObject({ status: 403 });
  for (const url of [history, imageUrl]) expect(await statuses(url, ben, cleo)).toEqual([200, 404]);
  expect(cleo.heard.filter(({ type }) => type === 'message.new')).toMatchObject([{ seq: 1 }]);
});

test('a suspended member is refused, cut off and kept out', async () => {
  const { ana, ben, id } = await chatPair(server);
  await server.db.transaction(async (tx) => {
    await tx.update(users).set({ suspended: true }).where(eq(users.id, ana.id));
    await recheckSockets(tx, ana.id);
  });
  expect(await ana.closed).toBe(accessEndedCode);
  await expect(chatSocket(server.url, ana.token)).rejects.toThrow('403');
  await expect(sendMessage(server.context, ana.id, { conversationId: id, text: 'Late' })).rejects.toMatchObject({
    code: 'suspended',
  });
  expect(await ben.say(id, { text: 'Hello' })).toMatchObject({ code: 'blocked' });
});

test('signing out closes that phone’s socket and no other', async () => {
  const { ana, id } = await chatPair(server);
  const tablet = await chatSocket(server.url, (await server.signIn({ email: String(ana.user.email) })).token);
  await ana.post('/auth/sign-out');
  expect(await ana.closed).toBe(accessEndedCode);
  expect(await tablet.say(id, { text: 'Still here' })).toMatchObject({ seq: 1 });
});
