import { signedInSchema } from '@pleat/core/api/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { noReply } from '../services/api/client.ts';
import { useServices } from './useServices.ts';

export const useSendCode = (): UseMutationResult<void, Error, string> => {
  const { api } = useServices();
  return useMutation({ mutationFn: (email) => api.post('/auth/code', { email }, noReply) });
};

export const useVerifyCode = (email: string): UseMutationResult<void, Error, string> => {
  const { api, device, session } = useServices();
  return useMutation({
    mutationFn: async (code) => {
      // The hints start a new member's profile in their own currency, zone and units.
      const { token, user } = await api.post('/auth/verify', { ...device.localeHints(), email, code }, signedInSchema);
      await session.getState().signIn(token, user);
    },
  });
};
