import type { SendEvent } from '@pleat/core/api/socket';
import { ApiError, unreachable } from '../api/ApiError.ts';
import type { UnsentMessage } from '../storage/LocalStore.ts';
import type { Account } from '../sync/account.ts';
import { isFinalRefusal } from '../sync/failures.ts';
import type { Link } from './link.ts';

/** Empties the outbox. A conversation has one message on its way at a time, which is what keeps them in order. */
export interface Courier {
  /** The server's answer to a message: an error, or else that it is stored. */
  answer: (clientId: string, error?: ApiError) => void;
  stop: () => void;
}

interface CourierParts {
  account: Pick<Account, 'outbox' | 'photos' | 'flush'>;
  link: Link;
  backoffMs: (failures: number) => number;
}

const longestWaitMs = 60_000;

const limitWaitMs = (error: unknown): number => {
  const resetAt = error instanceof ApiError && error.details.resetAt;
  return typeof resetAt === 'string' ? Math.min(Date.parse(resetAt) - Date.now(), longestWaitMs) : 0;
};

export const startCourier = ({ account, link, backoffMs }: CourierParts): Courier => {
  const { outbox, photos } = account;
  const awaited = new Map<string, (error?: ApiError) => void>();
  /** The conversations that are sending, or waiting to try again. */
  const busy = new Set<string>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let failures = 0;

  const eventFor = async ({ conversationId, clientId, text, photo, look }: UnsentMessage): Promise<SendEvent> => {
    const imageUrl = photo && (await photos.upload(photo));
    // The server draws the cover, so it must have the outfit first.
    if (look && !(await account.flush())) throw unreachable();
    return { type: 'message.send', conversationId, clientId, text, imageUrl, outfitId: look?.id };
  };

  const deliver = async (message: UnsentMessage): Promise<void> => {
    const { clientId } = message;
    try {
      const event = await eventFor(message);
      if (link.state.getState() !== 'open') throw unreachable();
      await new Promise<void>((resolve, reject) => {
        awaited.set(clientId, (error) => (error ? reject(error) : resolve()));
        link.send(event);
      }).finally(() => awaited.delete(clientId));
    } catch (error) {
      if (!(error instanceof ApiError) || !(error.code === 'suspended' || isFinalRefusal(error))) throw error;
      return outbox.refuse(clientId, error.message);
    }
    return outbox.remove(clientId);
  };

  const release = (conversationId: string): void => {
    busy.delete(conversationId);
    dispatch();
  };

  const dispatch = (): void => {
    if (link.state.getState() !== 'open') return;
    for (const message of outbox.unsent.getState()) {
      const { conversationId, refusal } = message;
      if (refusal !== undefined || busy.has(conversationId)) continue;
      busy.add(conversationId);
      deliver(message).then(
        () => {
          failures = 0;
          release(conversationId);
        },
        (error: unknown) => {
          const waitMs = Math.max(limitWaitMs(error), link.state.getState() === 'open' ? backoffMs(++failures) : 0);
          timers.set(
            conversationId,
            setTimeout(() => release(conversationId), waitMs),
          );
        },
      );
    }
  };

  const subscriptions = [
    outbox.unsent.subscribe(dispatch),
    link.state.subscribe((state) =>
      state === 'open' ? dispatch() : awaited.forEach((answer) => answer(unreachable())),
    ),
  ];

  return {
    answer: (clientId, error) => awaited.get(clientId)?.(error),
    stop: () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const timer of timers.values()) clearTimeout(timer);
    },
  };
};
