import { sharedTripPageSchema, tripPartySchema, type SharedTrip, type TripParty } from '@pleat/core/api/trips';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { noReply } from '../services/api/client.ts';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { useAskToNotify } from './usePush.ts';

export const useSharedTrips = (): UseQueryResult<SharedTrip[]> => {
  const api = useApi();
  return useQuery({
    queryKey: ['trips', 'shared'],
    queryFn: async ({ signal }) => (await api.get('/shared-trips', sharedTripPageSchema, { signal })).items,
  });
};

export const useTripParty = (tripId: string): UseQueryResult<TripParty> => {
  const api = useApi();
  const account = useAccount();
  return useQuery({
    queryKey: ['trips', tripId, 'party'],
    queryFn: async ({ signal }) => {
      // A trip made a moment ago may still be in the queue.
      await account.flush();
      return api.get(`/trips/${tripId}/companions`, tripPartySchema, { signal });
    },
  });
};

/** Each tells whether it went through, and shows the reason if not. */
type PartyActions = Record<'invite' | 'part', (memberId: string) => Promise<boolean>> & {
  accept: () => Promise<boolean>;
};

export const usePartyActions = (tripId: string): PartyActions => {
  const api = useApi();
  const client = useQueryClient();
  const messageOf = useErrorMessage();
  const askToNotify = useAskToNotify();
  const offerPush = (): void => void askToNotify?.();

  const send = async (call: Promise<void>): Promise<boolean> => {
    try {
      await call;
      return true;
    } catch (error) {
      toast(messageOf(error));
      return false;
    } finally {
      void client.invalidateQueries({ queryKey: ['trips'] });
    }
  };

  return {
    invite: (memberId) => send(api.put(`/trips/${tripId}/companions/${memberId}`, {}, noReply).then(offerPush)),
    part: (memberId) => send(api.delete(`/trips/${tripId}/companions/${memberId}`)),
    accept: () => send(api.post(`/shared-trips/${tripId}/accept`, {}, noReply).then(offerPush)),
  };
};
