import { z } from 'zod';
import {
  conversationPageSchema,
  conversationSchema,
  directRequestSchema,
  historyQuery,
  messagePageSchema,
  unreadSchema,
} from '@pleat/core/api/messages';
import { pageQuery } from '@pleat/core/api/pages';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { ApiError } from '../http/errors.ts';
import { idParams } from '../http/schemas.ts';
import { countUnread, listConversations, readConversation } from './conversations.ts';
import { openDirectConversation } from './directChat.ts';
import { readMessages } from './history.ts';
import { socketListener } from './listen.ts';
import { createPeers } from './peers.ts';
import { relay } from './relay.ts';

export const messageRoutes = (app: App, context: Context): void => {
  const { db } = context;
  const peers = createPeers(db);
  const listen = socketListener(context);
  relay(context, peers);

  app.route({
    method: 'GET',
    url: '/ws',
    config: { tokenInQuery: true },
    schema: { description: 'The WebSocket for messages.', querystring: z.object({ token: z.string().optional() }) },
    wsHandler: (socket, { member }) => {
      peers.add(socket, member);
      listen(socket, member.id);
    },
    handler: () => {
      throw new ApiError(426, 'upgrade_required', 'Open this address as a WebSocket.');
    },
  });

  app.get(
    '/conversations',
    { schema: { querystring: pageQuery, response: { 200: conversationPageSchema } } },
    ({ member, query }) => listConversations(db, member.id, query),
  );

  app.post(
    '/conversations',
    { schema: { body: directRequestSchema, response: { 200: conversationSchema } } },
    async ({ member, body }) =>
      readConversation(db, member.id, await openDirectConversation(context, member.id, body.memberId)),
  );

  app.get('/conversations/unread', { schema: { response: { 200: unreadSchema } } }, ({ member }) =>
    countUnread(db, member.id),
  );

  app.get(
    '/conversations/:id',
    { schema: { params: idParams, response: { 200: conversationSchema } } },
    ({ member, params }) => readConversation(db, member.id, params.id),
  );

  app.get(
    '/conversations/:id/messages',
    { schema: { params: idParams, querystring: historyQuery, response: { 200: messagePageSchema } } },
    ({ member, params, query }) => readMessages(db, member.id, params.id, query),
  );
};
