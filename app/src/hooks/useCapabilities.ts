import { healthSchema, type Capabilities } from '@pleat/core/api/health';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi.ts';

export const useCapabilitiesQuery = (): UseQueryResult<Capabilities> => {
  const api = useApi();
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: async ({ signal }) => (await api.get('/health', healthSchema, { signal })).capabilities,
    staleTime: 60_000,
    refetchInterval: ({ state }) => Object.values(state.data ?? {}).includes('loading') && 3000,
  });
};

/** What this server can do, or undefined until it has said. A name that it leaves out is unavailable. */
export const useCapabilities = (): Capabilities | undefined => useCapabilitiesQuery().data;
