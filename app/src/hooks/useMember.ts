import { memberProfileSchema, type MemberProfile } from '@pleat/core/api/members';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './useApi.ts';

export const memberPath = (id: string): string => `/members/${encodeURIComponent(id)}`;

export const useMember = (id: string): UseQueryResult<MemberProfile> => {
  const api = useApi();
  const path = memberPath(id);
  return useQuery({ queryKey: [path], queryFn: ({ signal }) => api.get(path, memberProfileSchema, { signal }) });
};
