import { lookPageSchema, type PublicLook } from '@pleat/core/api/explore';
import { useEffect, useMemo, useRef } from 'react';
import { useAccount } from './useAccount.ts';
import { useCommunityCache } from './useCommunityCache.ts';
import { usePagedQuery, type PagedQuery } from './usePagedQuery.ts';
import { useRecords } from './useRecords.ts';

/** A list of public looks. It is read again when one of the member's own is published, changed or withdrawn. */
export const useLooks = (path: string, filter?: Record<string, string | undefined>): PagedQuery<PublicLook> => {
  const { flush } = useAccount();
  const { reload } = useCommunityCache();
  const outfits = useRecords('outfit');
  const own = useMemo(
    () =>
      outfits
        .filter(({ visibility }) => visibility === 'public')
        .map(({ updatedAt, publishedAt }) => [updatedAt, publishedAt].join())
        .sort()
        .join(),
    [outfits],
  );

  const listed = useRef(own);
  useEffect(() => {
    if (listed.current !== own) void flush().then(() => reload());
    listed.current = own;
  }, [own, flush, reload]);

  return usePagedQuery(path, lookPageSchema, filter);
};
