import { threadPageSchema, type ChatThread } from '@pleat/core/api/stylistChat';
import { useInfiniteQuery, useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../stores/overlays.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';

export const threadListKey = ['stylistThreads'];
export const threadKey = (id: string | undefined): unknown[] => ['stylistThread', id];

type StylistThreads = { threads: UseInfiniteQueryResult<ChatThread[]>; remove: (thread: ChatThread) => Promise<void> };

export const useStylistThreads = (): StylistThreads => {
  const { t } = useTranslation(['chat', 'common']);
  const api = useApi();
  const client = useQueryClient();
  const messageOf = useErrorMessage();

  const threads = useInfiniteQuery({
    queryKey: threadListKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/stylist/threads', threadPageSchema, { query: { cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  const remove = async ({ id }: ChatThread): Promise<void> => {
    const question = { title: t('threads.deleteTitle'), message: t('threads.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), danger: true }))) return;
    await api.delete(`/stylist/threads/${id}`).then(
      () => client.resetQueries({ queryKey: threadKey(id) }),
      (error: unknown) => toast(messageOf(error)),
    );
    await threads.refetch();
  };

  return { threads, remove };
};
