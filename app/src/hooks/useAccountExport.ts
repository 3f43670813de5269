import { exportName, type Holdings, holdingsSchema } from '@pleat/core/api/account';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useState } from 'react';
import type { DownloadedArchive } from '../services/device/Archives.ts';
import { AccountContext } from './useAccount.ts';
import { useAttempt } from './useAttempt.ts';
import { useServices } from './useServices.ts';

export interface AccountExport {
  holdings: UseQueryResult<Holdings>;
  /** The bytes so far, while a download runs. */
  received: number | undefined;
  /** `unsent` counts the changes on this phone that the server, and so the export, lacks. */
  ready: (DownloadedArchive & { unsent: number }) | undefined;
  failed: boolean;
  /** An export has begun and is not yet anywhere outside the app. */
  unsaved: boolean;
  markSaved: () => void;
  start: () => void;
  cancel: () => void;
}

export const useAccountExport = (): AccountExport => {
  const { api, device, session } = useServices();
  // A suspended member's records are not open on the phone.
  const account = use(AccountContext);
  const attempt = useAttempt();
  const [received, setReceived] = useState(0);
  const [saved, setSaved] = useState(false);
  const holdings = useQuery({
    queryKey: ['holdings'],
    queryFn: ({ signal }) => api.get('/me/holdings', holdingsSchema, { signal }),
    gcTime: 0,
  });

  const download = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      setReceived(0);
      await account?.flush();
      const decimalComma = (0.5).toLocaleString().includes(',');
      const archive = await device.archives.download({
        url: `${device.apiUrl}/me/export?decimalComma=${String(decimalComma)}`,
        headers: { Authorization: `Bearer ${session.getState().token ?? ''}` },
        name: exportName(new Date()),
        signal,
        onProgress: setReceived,
      });
      return { ...archive, unsent: account?.unsentCount() ?? 0 };
    },
  });

  return {
    holdings,
    received: download.isPending ? received : undefined,
    ready: download.data,
    failed: download.isError,
    unsaved: download.isPending || (download.isSuccess && !saved),
    markSaved: () => setSaved(true),
    start: () => download.mutate(attempt.begin()),
    cancel: () => {
      attempt.abort();
      download.reset();
    },
  };
};
