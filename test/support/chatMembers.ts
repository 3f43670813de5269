import { randomUUID } from 'node:crypto';
import { addToConversation } from '@pleat/server/messages/membership';
import { openTripConversation } from '@pleat/server/messages/tripChat';
import { chatSocket } from './chatSocket.ts';
import type { TestMember, TestServer } from './testServer.ts';
import { wardrobeClient } from './wardrobeClient.ts';

/** A new member with a wardrobe and an open socket. */
export const chatMember = async (server: TestServer, displayName = 'Member') => {
  const member = await wardrobeClient(server, { displayName });
  return { ...member, ...(await chatSocket(server.url, member.token)), id: member.user.id };
};

export const directChat = async (one: TestMember, other: TestMember): Promise<string> =>
  (await one.post('/conversations', { memberId: other.user.id })).body.id;

export const chatPair = async (server: TestServer) => {
  const [ana, ben] = await Promise.all([chatMember(server, 'Ana'), chatMember(server, 'Ben')]);
  const id = await directChat(ana, ben);
  return { ana, ben, id, history: `/conversations/${id}/messages` };
};

export const tripChat = (server: TestServer, owner: TestMember, companions: TestMember[]): Promise<string> =>
  server.db.transaction(async (tx) => {
    const id = await openTripConversation(tx, { id: randomUUID(), ownerId: owner.user.id, name: 'Lisbon' });
    for (const { user } of companions) await addToConversation(tx, id, user.id);
    return id;
  });
