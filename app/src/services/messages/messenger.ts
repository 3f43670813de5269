import type { ServerEvent } from '@pleat/core/api/socket';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError.ts';
import { type ApiClient, noReply } from '../api/client.ts';
import type { UnsentMessage } from '../storage/LocalStore.ts';
import type { Account } from '../sync/account.ts';
import { type Courier, startCourier } from './courier.ts';
import { createLink, type Link, type LinkParts } from './link.ts';
import { createPresence, type Presence, presenceKey } from './presence.ts';
import { createThreads, type Threads } from './threads.ts';

/** `photo` is the picker's temporary file until the message is sent. */
export type Attachment = Pick<UnsentMessage, 'photo' | 'look'>;

export interface Messenger {
  link: Link;
  threads: Threads;
  presence: Presence;
  /** What each conversation's composer holds besides text. A look's page can put the look there. */
  attachments: StoreApi<Record<string, Attachment | undefined>>;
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
    attachments: createStore(() => ({})),
    start: () => {
      courier = startCourier({ account, link, backoffMs });
      return () => {
        link.want(false);
        courier?.stop();
      };
    },
  };
};
