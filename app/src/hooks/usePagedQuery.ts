import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useApi } from './useApi.ts';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  loadMore: () => void;
  /** Starts again from the first page. */
  refresh: () => Promise<unknown>;
};

/** One of the server's cursor-paged lists, as a single array. Its query key starts with `path`. */
export const usePagedQuery = <Item>(
  path: string,
  page: z.ZodType<{ items: Item[]; nextCursor: string | null }>,
  query: Record<string, string | undefined> = {},
): PagedQuery<Item> => {
  const api = useApi();
  const client = useQueryClient();
  const result = useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam, signal }) => api.get(path, page, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  return {
    ...result,
    loadMore: () => {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
    refresh: () => {
      client.setQueryData<InfiniteData<unknown>>(
        [path, query],
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
      return result.refetch();
    },
  };
};
