import { tryOnOutputSchema, type TryOnInput, type TryOnOutput } from '@pleat/core/api/tryOn';
import { useMutation } from '@tanstack/react-query';
import { isLocalPhoto } from '../services/device/localPhoto.ts';
import { toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { useProfile } from './useRecords.ts';
import { useReloadTryOns } from './useTryOns.ts';
import { useUpload } from './useUpload.ts';

export type TryOnRequest = Omit<AiRequest<TryOnOutput>, 'ask' | 'retry'> & {
  /** `imageUrl` may name a picture that is still on the phone. */
  ask: (input: TryOnInput) => void;
  retry: () => void;
  /** The share that has been sent of a photo on its way to the server. */
  sent: number | undefined;
};

export const useTryOnRequest = (onResult: (id: string) => void): TryOnRequest => {
  const { photos } = useAccount();
  const messageOf = useErrorMessage();
  const reload = useReloadTryOns();
  const request = useAiRequest('tryon', tryOnOutputSchema);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (input: TryOnInput | undefined) => {
      if (!input) return request.retry();
      const { imageUrl } = input;
      return request.ask(imageUrl && isLocalPhoto(imageUrl) ? { imageUrl: await photos.upload(imageUrl) } : input);
    },
    onSuccess: () => void reload(),
    onError: (error) => toast(messageOf(error)),
  });
  const send = (input?: TryOnInput): void => mutate(input, { onSuccess: (output) => output && onResult(output.id) });
  const uploads = [useUpload(variables?.imageUrl), useUpload(useProfile().tryOnPhotoUrl)];

  return {
    ...request,
    status: isPending ? 'waiting' : request.status,
    sent: uploads.find(({ state }) => state === 'uploading')?.progress,
    ask: send,
    retry: () => send(),
  };
};
