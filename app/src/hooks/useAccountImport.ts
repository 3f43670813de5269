import { type AccountImport, isUnderWay, latestImportSchema } from '@pleat/core/api/account';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type Sending, sendArchive } from '../services/account/sendArchive.ts';
import { isRefusal } from '../services/api/ApiError.ts';
import { useAccount } from './useAccount.ts';
import { useAttempt } from './useAttempt.ts';
import { useServices } from './useServices.ts';

const queryKey = ['accountImport'];
const pollMs = 700;

export interface ImportFlow {
  latest: UseQueryResult<AccountImport | null>;
  /** From 0 to 1, while this phone sends a zip. */
  sent: number | undefined;
  sendingError: Error | null;
  choose: () => Promise<void>;
  /** Goes on with an upload that was interrupted. */
  resume: (() => void) | undefined;
  /** Stops an import, or puts away the result of one. */
  discard: () => Promise<void>;
}

export const useAccountImport = (): ImportFlow => {
  const { api, device } = useServices();
  const { syncNow } = useAccount();
  const queries = useQueryClient();
  const attempt = useAttempt();
  const [reached, setReached] = useState<AccountImport>();

  const latest = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const reply = await api.get('/me/import', latestImportSchema, { signal });
      // It is called done only once its records are on the phone.
      if (reply.latest?.stage === 'done') {
        await syncNow();
        void queries.invalidateQueries({ predicate: (query) => query.queryKey[0] !== queryKey[0] });
      }
      return reply.latest;
    },
    refetchInterval: ({ state }) => isUnderWay(state.data?.stage) && pollMs,
    gcTime: 0,
  });

  const sending = useMutation({
    mutationFn: async ({ file, from }: Pick<Sending, 'file' | 'from'>) => {
      setReached(from);
      const onProgress = (state: AccountImport): void => {
        setReached(state);
        queries.setQueryData(queryKey, state);
      };
      await sendArchive(api, { file, from, signal: attempt.begin(), onProgress });
    },
    // The last part may have arrived although its reply did not.
    onSettled: () => void latest.refetch(),
  });

  return {
    latest,
    sent: sending.isPending ? (reached?.done ?? 0) / Math.max(reached?.total ?? 1, 1) : undefined,
    sendingError: sending.error,
    choose: async () => {
      const file = await device.archives.pick();
      if (file) sending.mutate({ file, from: undefined });
    },
    resume:
      sending.isError && !isRefusal(sending.error)
        ? () => sending.mutate({ file: sending.variables.file, from: reached })
        : undefined,
    discard: async () => {
      attempt.abort();
      sending.reset();
      await api.delete('/me/import', { timeoutMs: 60_000 });
      await latest.refetch();
    },
  };
};
