import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { cloneDeepWith, isPlainObject } from 'es-toolkit';
import { useMemo } from 'react';

type CommunityCache = {
  /** Changes a look or a member wherever it is shown. */
  patch: (id: string, field: 'saved' | 'followed', value: boolean) => void;
  /** Reads again whatever came from these paths, or from any of the community's. */
  reload: (paths?: RegExp) => Promise<void>;
};

const communityPaths = /^\/(explore|members|saved-looks|blocks)/;

const from = (paths: RegExp): QueryFilters => ({ predicate: ({ queryKey }) => paths.test(String(queryKey[0])) });

export const useCommunityCache = (): CommunityCache => {
  const client = useQueryClient();
  return useMemo(
    () => ({
      patch: (id, field, value) =>
        client.setQueriesData(from(communityPaths), (data: unknown) =>
          cloneDeepWith(data, (part: unknown) =>
            isPlainObject(part) && part.id === id && field in part ? { ...part, [field]: value } : undefined,
          ),
        ),
      reload: (paths = communityPaths) => {
        // A list that is not on screen would otherwise open with a blocked member still in it.
        client.removeQueries({ ...from(paths), type: 'inactive' });
        return client.invalidateQueries(from(paths));
      },
    }),
    [client],
  );
};
