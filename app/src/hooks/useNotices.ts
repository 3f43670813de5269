import { noticePageSchema, type ModerationNotice } from '@pleat/core/api/reports';
import { useQuery } from '@tanstack/react-query';
import { useApi } from './useApi.ts';
import { useServerSwitch } from './useServerSwitch.ts';

const askEveryMs = 5 * 60_000;

/** The newest notice from the moderators that the member has not acknowledged. */
export const useNotices = (): { notice?: ModerationNotice; acknowledge: (id: string) => Promise<void> } => {
  const api = useApi();
  const turn = useServerSwitch();
  const { data, refetch } = useQuery({
    queryKey: ['/notices'],
    queryFn: ({ signal }) => api.get('/notices', noticePageSchema, { signal }),
    refetchInterval: askEveryMs,
  });
  return {
    notice: data?.items[0],
    acknowledge: async (id) => {
      if (await turn(`/notices/${id}`, false)) await refetch();
    },
  };
};
