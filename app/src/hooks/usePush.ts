import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { noReply } from '../services/api/client.ts';
import { useCapabilities } from './useCapabilities.ts';
import { useServices } from './useServices.ts';

const queryKey = ['device'];

/** Keeps the server told of this phone's token, which can change, whenever the app comes to the front. */
export const usePushRegistration = (): void => {
  const { api, device } = useServices();
  useQuery({
    queryKey,
    enabled: useCapabilities()?.push === 'ready',
    gcTime: 0,
    queryFn: async () => {
      const address = await device.push.address(false);
      if (address) await api.put('/device', address, noReply);
      return address;
    },
  });
};

/** Asks for permission to notify, and tells whether it is given. Undefined if the server sends no notifications. */
export const useAskToNotify = (): (() => Promise<boolean>) | undefined => {
  const { device } = useServices();
  const queries = useQueryClient();
  const ask = useCallback(async () => {
    // Permission comes first, so a failure means only that the token must wait for a connection.
    const allowed = await device.push.address(true).then(Boolean, () => true);
    if (allowed) void queries.invalidateQueries({ queryKey });
    return allowed;
  }, [device, queries]);
  return useCapabilities()?.push === 'ready' ? ask : undefined;
};
