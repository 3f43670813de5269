import type { ServerEvent } from '@pleat/core/api/socket';
import { noop } from 'es-toolkit';
import { ApiError } from '../api/ApiError.ts';
import { type ApiClient, noReply } from '../api/client.ts';
import type { Account } from '../sync/account.ts';
import { type Courier, startCourier } from './courier.ts';
import { createLink, type Link, type LinkParts } from './link.ts';
import { createPresence, type Presence, presenceKey } from './presence.ts';
import { createThreads, type Threads } from './threads.ts';

export interface Messenger {
  link: Link;
  threads: Threads;
  presence: Presence;
  /** Starts on the outbox, and gives the function that hangs up. */
  start: () => () => void;
}

interface MessengerParts extends Pick<LinkParts, 'openSocket' | 'backoffMs'> {
  api: ApiClient;
  account: Account;
  /** The list and the unread counts are out of date, or else the conversations' members and names as well. */
  onStale: (what: 'list' | 'everything') => void;
}

export const createMessenger = ({ api, account, openSocket, backoffMs, onStale }: MessengerParts): Messenger => {
  const threads = createThreads(api, backoffMs);
  const presence = createPresence();
  let courier: Courier | undefined;

  const hear = (event: ServerEvent): void => {
    if (event.type === 'message.new') {
      presence.setTyping(presenceKey(event.conversationId, event.sender.id), false);
      // It joins the thread before it leaves the outbox, so it never blinks off the screen.
      void threads.receive(event).then(() => courier?.answer(event.clientId));
      onStale('list');
    } else if (event.type === 'read') {
      presence.readSeqs.setState({ [presenceKey(event.conversationId, event.userId)]: event.seq });
      onStale('list');
    } else if (event.type === 'typing') {
      presence.setTyping(presenceKey(event.conversationId, event.userId), true);
    } else if (event.type === 'conversation.changed') {
      void threads.refresh(event.conversationId);
      onStale('everything');
    } else if (event.type === 'error' && event.clientId) {
      courier?.answer(event.clientId, new ApiError(event.status, event.code, event.message, event));
      if (event.status === 403) onStale('everything');
    }
  };

  const link = createLink(
    { openSocket, backoffMs, onTurnedAway: () => void api.get('/me', noReply).catch(noop) },
    hear,
  );
  link.state.subscribe((state) => {
    if (state !== 'open') return;
    threads.refreshAll();
    onStale('everything');
  });

  return {
    link,
    threads,
    presence,
    start: () => {
      courier = startCourier({ account, link, backoffMs });
      return () => {
        link.want(false);
        courier?.stop();
      };
    },
  };
};
