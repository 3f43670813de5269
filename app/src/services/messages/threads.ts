import { type HistoryQuery, type Message, messagePageSchema } from '@pleat/core/api/messages';
import type { Page } from '@pleat/core/api/pages';
import { memoize } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isRefusal } from '../api/ApiError.ts';
import type { ApiClient } from '../api/client.ts';
import { type InTurn, takeTurns } from '../storage/inTurn.ts';

export interface Thread {
  /** An unbroken run that ends at the newest message, oldest first. Undefined until it has loaded. */
  messages?: readonly Message[];
  hasEarlier?: boolean;
  error?: Error;
}

/** The conversations that have been opened. Those on screen are kept equal with the server's. */
export interface Threads {
  byId: StoreApi<Record<string, Thread | undefined>>;
  /** Gives the function that ends the watch. */
  watch: (id: string) => () => void;
  receive: (message: Message) => Promise<void>;
  /** Reads again all that is held, and whatever came after it. */
  refresh: (id: string) => Promise<void>;
  refreshAll: () => void;
  loadEarlier: (id: string) => Promise<void>;
}

export const createThreads = (api: ApiClient, backoffMs: (failures: number) => number): Threads => {
  const byId: Threads['byId'] = createStore(() => ({}));
  const watched: string[] = [];
  const turnsOf = memoize<(id: string) => InTurn>(takeTurns);
  const retries = new Map<string, ReturnType<typeof setTimeout>>();
  let failures = 0;

  const held = (id: string): Thread => byId.getState()[id] ?? {};
  const change = (id: string, patch: Thread): void => byId.setState({ [id]: { ...held(id), ...patch } });
  const read = (id: string, query: Partial<HistoryQuery>): Promise<Page<Message>> =>
    api.get(`/conversations/${id}/messages`, messagePageSchema, { query });

  const readFrom = async (id: string, oldest: Message | undefined): Promise<Thread> => {
    if (!oldest) {
      const { items, nextCursor } = await read(id, {});
      return { messages: items, hasEarlier: nextCursor !== null };
    }
    const messages: Message[] = [];
    for (;;) {
      const page = await read(id, { direction: 'forward', cursor: messages.at(-1)?.seq ?? oldest.seq - 1, limit: 200 });
      messages.push(...page.items);
      if (page.nextCursor === null) return { messages };
    }
  };

  const load = async (id: string, oldest: Message | undefined): Promise<void> => {
    clearTimeout(retries.get(id));
    if (!watched.includes(id)) return;
    try {
      change(id, { ...(await readFrom(id, oldest)), error: undefined });
      failures = 0;
    } catch (error) {
      if (isRefusal(error)) {
        change(id, { messages: undefined, error });
        return;
      }
      change(id, { error: error as Error });
      retries.set(
        id,
        setTimeout(() => void refresh(id), backoffMs(++failures)),
      );
    }
  };

  const refresh = (id: string): Promise<void> => turnsOf(id)(() => load(id, held(id).messages?.[0]));

  return {
    byId,
    refresh,
    refreshAll: () => new Set(watched).forEach((id) => void refresh(id)),
    watch: (id) => {
      const first = !watched.includes(id);
      watched.push(id);
      if (first) void turnsOf(id)(() => load(id, undefined));
      return () => void watched.splice(watched.indexOf(id), 1);
    },
    receive: (message) =>
      turnsOf(message.conversationId)(async () => {
        const id = message.conversationId;
        const { messages } = held(id);
        const ahead = message.seq - (messages?.at(-1)?.seq ?? 0);
        if (messages && ahead === 1) change(id, { messages: [...messages, message] });
        else if (ahead > 0) await load(id, messages?.[0]);
      }),
    loadEarlier: (id) =>
      turnsOf(id)(async () => {
        const { messages = [], hasEarlier } = held(id);
        if (!hasEarlier) return;
        const { items, nextCursor } = await read(id, { cursor: messages[0]?.seq });
        change(id, { messages: [...items, ...messages], hasEarlier: nextCursor !== null });
      }),
  };
};
