import { pushAddressSchema } from '@pleat/core/api/push';
import type { Context } from '../context.ts';
import type { Feature } from '../feature.ts';
import { noContent } from '../http/schemas.ts';
import { registerDevice } from './devices.ts';
import { notify, sendPush } from './notify.ts';
import { sendReminders } from './reminders.ts';

const canPush = ({ push }: Context): boolean => Boolean(push.ios ?? push.android);

export const pushFeature: Feature = {
  routes: (app, context) => {
    app.put('/device', { schema: { body: pushAddressSchema, response: noContent } }, async (request, reply) => {
      await registerDevice(context.db, request.member, request.body);
      return reply.code(204).send();
    });
  },
  capabilities: (context) => ({ push: canPush(context) ? 'ready' : 'unavailable' }),
  jobs: { sendPush, sendReminders: ({ db }) => sendReminders(db, new Date()) },
  cron: { sendReminders: '*/15 * * * *' },
  // The text stays out: a notification passes through Apple or Google, and shows on a locked screen.
  onMessage: async (context, { message, recipientIds }) => {
    if (!canPush(context)) return;
    await notify(context.db, recipientIds, {
      fromId: message.senderId,
      body: 'Sent you a message',
      path: `/messages/${message.conversationId}`,
    });
  },
  stop: ({ push }) => push.ios?.close?.(),
};
