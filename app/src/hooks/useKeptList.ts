import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useAccount } from './useAccount.ts';
import { useDevice } from './useDevice.ts';
import { usePagedQuery, type PagedQuery } from './usePagedQuery.ts';

export type KeptList<Item> = Omit<PagedQuery<Item>, 'status'>;

const keptItems = 200;

/** A paged list whose head is kept on the phone, and shown until the server answers. */
export const useKeptList = <Item>(
  path: string,
  page: z.ZodType<{ items: Item[]; nextCursor: string | null }>,
): KeptList<Item> => {
  const { replies } = useAccount();
  const { reportError } = useDevice();
  const live = usePagedQuery(path, page);
  const kept = useQuery({
    queryKey: ['kept', path],
    queryFn: async () => page.safeParse(await replies.read(path)).data ?? null,
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (live.data) replies.keep(path, { items: live.data.slice(0, keptItems), nextCursor: null }).catch(reportError);
  }, [live.data, path, replies, reportError]);

  return { ...live, data: live.data ?? kept.data?.items };
};
