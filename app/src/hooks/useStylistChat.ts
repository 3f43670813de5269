import { chatOutputSchema, turnPageSchema } from '@pleat/core/api/stylistChat';
import type { ChatAction, ChatInput, ChatOutput, ChatTurn, TurnPage } from '@pleat/core/api/stylistChat';
import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '../services/api/ApiError.ts';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useApi } from './useApi.ts';
import { threadKey, threadListKey } from './useStylistThreads.ts';

type Pages = InfiniteData<TurnPage, string | null>;
type Message = Pick<ChatInput, 'text' | 'action'> & { typed?: boolean };

type StylistChat = {
  /** Oldest first. */
  turns: UseInfiniteQueryResult<ChatTurn[]>;
  request: Omit<AiRequest<ChatOutput>, 'retry'> & { retry: () => void };
  pending: string | undefined;
  draft: string;
  setDraft: (text: string) => void;
  sendDraft: (text: string) => void;
  /** Sends what a chip or a card's button says. */
  ask: (text: string, action?: ChatAction) => void;
};

const oldestFirst = ({ pages }: Pages): ChatTurn[] => pages.flatMap((page) => page.items).reverse();

const withExchange = (known: Pages | undefined, text: string, { turnId, ...reply }: ChatOutput): Pages => {
  const [newest = { items: [], nextCursor: null }, ...older] = known?.pages ?? [];
  if (known && newest.items.some(({ id }) => id === turnId)) return known;
  const exchange: ChatTurn[] = [
    { ...reply, id: turnId, role: 'assistant' },
    { id: `before-${turnId}`, role: 'user', text },
  ];
  return {
    pageParams: known?.pageParams ?? [null],
    pages: [{ ...newest, items: [...exchange, ...newest.items] }, ...older],
  };
};

/** One thread with the stylist. `openThread` is told when the first reply creates it, and when it is gone. */
export const useStylistChat = (
  threadId: string | undefined,
  openThread: (id: string | undefined) => void,
): StylistChat => {
  const api = useApi();
  const client = useQueryClient();
  const request = useAiRequest('chat', chatOutputSchema);
  const [draft, setDraft] = useState('');
  const [unanswered, setUnanswered] = useState<{ message: Message; threadId?: string }>();

  const turns = useInfiniteQuery({
    queryKey: threadKey(threadId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/stylist/threads/${encodeURIComponent(threadId ?? '')}`, turnPageSchema, { query: { cursor }, signal }),
    enabled: threadId !== undefined,
    staleTime: 60_000,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: oldestFirst,
  });

  const isGone = turns.error instanceof ApiError && turns.error.status === 404;
  useEffect(() => {
    if (isGone) openThread(undefined);
  }, [isGone, openThread]);

  const { ask: askAnew, retry } = request;
  const send = useCallback(
    async (message: Message): Promise<void> => {
      const { text, action, typed } = message;
      // The reply needs the whole screen.
      Keyboard.dismiss();
      setUnanswered({ message, threadId });
      if (typed) setDraft((now) => now.replace(text, '').trim());
      // The same message again picks up its session, which may have been answered after the connection dropped.
      const output = await (isEqual(unanswered, { message, threadId }) ? retry() : askAnew({ text, action, threadId }));
      if (!output) {
        if (typed) setDraft((now) => `${text} ${now}`.trim());
        return;
      }
      client.setQueryData<Pages>(threadKey(output.threadId), (known) => withExchange(known, text, output));
      void client.invalidateQueries({ queryKey: threadListKey });
      setUnanswered(undefined);
      openThread(output.threadId);
    },
    [askAnew, retry, client, openThread, threadId, unanswered],
  );

  const message = unanswered?.threadId === threadId ? unanswered?.message : undefined;
  return {
    turns,
    request: { ...request, retry: () => void (unanswered && send(unanswered.message)) },
    pending: request.status === 'waiting' ? message?.text : undefined,
    draft,
    setDraft,
    sendDraft: (text) => void send({ text, typed: true }),
    ask: useCallback((text: string, action?: ChatAction) => void send({ text, action }), [send]),
  };
};
