import { useMutation } from '@tanstack/react-query';
import { noReply } from '../services/api/client.ts';
import { toast } from '../stores/overlays.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';

/** Turns a save, follow or block on or off, and says whether that worked. A failure is shown. */
export const useServerSwitch = (): ((path: string, on: boolean) => Promise<boolean>) => {
  const api = useApi();
  const messageOf = useErrorMessage();
  const { mutateAsync } = useMutation({
    // One at a time, so that two quick taps reach the server in their order.
    scope: { id: 'switch' },
    mutationFn: ({ path, on }: { path: string; on: boolean }) => (on ? api.put(path, {}, noReply) : api.delete(path)),
    onError: (error) => toast(messageOf(error)),
  });
  return (path, on) =>
    mutateAsync({ path, on }).then(
      () => true,
      () => false,
    );
};
