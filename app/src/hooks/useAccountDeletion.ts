import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from './useServices.ts';

/** If the reply is lost, the next call's refusal tells the phone the same. */
export const useAccountDeletion = (): UseMutationResult<void, Error, void> => {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { token, noteDeletion } = session.getState();
      await api.delete('/me', { timeoutMs: 60_000 });
      noteDeletion(token);
    },
  });
};
