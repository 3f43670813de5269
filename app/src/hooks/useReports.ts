import { userSchema } from '@pleat/core/api/auth';
import {
  reportCountsSchema,
  reportDetailSchema,
  type Decision,
  type ReportCounts,
  type ReportDetail,
} from '@pleat/core/api/reports';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './useApi.ts';
import { useCommunityCache } from './useCommunityCache.ts';
import { useSession } from './useSession.ts';

const pathOf = (id: string): string => `/reports/${encodeURIComponent(id)}`;

/** Asks the server, since the role may have changed since sign-in. */
export const useIsModerator = (): boolean => {
  const api = useApi();
  const atSignIn = useSession((session) => session.user?.role);
  const { data } = useQuery({ queryKey: ['/me'], queryFn: ({ signal }) => api.get('/me', userSchema, { signal }) });
  return (data?.role ?? atSignIn) === 'moderator';
};

export const useReportCounts = (enabled = true): UseQueryResult<ReportCounts> => {
  const api = useApi();
  return useQuery({
    queryKey: ['/reports/counts'],
    queryFn: ({ signal }) => api.get('/reports/counts', reportCountsSchema, { signal }),
    enabled,
  });
};

export const useReport = (id: string): UseQueryResult<ReportDetail> => {
  const api = useApi();
  const path = pathOf(id);
  return useQuery({ queryKey: [path], queryFn: ({ signal }) => api.get(path, reportDetailSchema, { signal }) });
};

export const useDecide = (id: string): UseMutationResult<ReportDetail, Error, Decision> => {
  const api = useApi();
  const client = useQueryClient();
  const cache = useCommunityCache();
  return useMutation({
    mutationFn: (decision) => api.post(`${pathOf(id)}/actions`, decision, reportDetailSchema),
    onSuccess: (report) => client.setQueryData([pathOf(id)], report),
    // Also after a refusal, which means that another moderator was quicker.
    onSettled: () => void Promise.all([cache.reload(/^\/reports/), cache.reload()]),
  });
};
