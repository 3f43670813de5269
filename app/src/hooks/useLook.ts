import { publicLookSchema, type PublicLook } from '@pleat/core/api/explore';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi.ts';
import { useCommunityCache } from './useCommunityCache.ts';
import { useServerSwitch } from './useServerSwitch.ts';

const pathOf = (id: string): string => `/explore/${encodeURIComponent(id)}`;

export const useLook = (id: string | undefined): UseQueryResult<PublicLook> => {
  const api = useApi();
  const path = pathOf(id ?? '');
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => api.get(path, publicLookSchema, { signal }),
    enabled: !!id,
  });
};

/** The page opens at once with what the list knew, and then asks whether the look is still there. */
export const useOpenLook = (): ((look: PublicLook) => void) => {
  const client = useQueryClient();
  const navigation = useNavigation();
  return (look) => {
    client.setQueryData([pathOf(look.id)], look);
    navigation.dispatch(StackActions.push('Look', { id: look.id }));
  };
};

export const useSaveLook = (): ((id: string, saved: boolean) => Promise<void>) => {
  const cache = useCommunityCache();
  const turn = useServerSwitch();
  return async (id, saved) => {
    cache.patch(id, 'saved', saved);
    const worked = await turn(`/saved-looks/${id}`, saved);
    // Also after a success, since a page that was loading meanwhile may have brought the old state back.
    cache.patch(id, 'saved', worked ? saved : !saved);
    if (worked) await cache.reload(/^\/saved-looks/);
  };
};
