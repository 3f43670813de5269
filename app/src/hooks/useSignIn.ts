import { suspendedSignInSchema } from '@pleat/core/api/account';
import { signedInSchema, signInMethodsSchema, type Provider, type SignInMethods } from '@pleat/core/api/auth';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { isRefusal } from '../services/api/ApiError.ts';
import { noReply } from '../services/api/client.ts';
import type { Services } from '../services/services.ts';
import { useServices } from './useServices.ts';

export type Address = { kind: 'email' | 'phone'; value: string };

const signIn = async ({ api, device, session }: Services, path: string, proof: object): Promise<void> => {
  try {
    // The hints start a new member's profile in their own currency, zone and units.
    const { token, user } = await api.post(path, { ...device.localeHints(), ...proof }, signedInSchema);
    await session.getState().signIn(token, user);
  } catch (error) {
    const limited = isRefusal(error) && suspendedSignInSchema.safeParse(error.details).data?.session;
    if (!limited) throw error;
    await session.getState().signIn(limited.token, limited.user, 'suspended');
  }
};

export const useSignInMethods = (): SignInMethods => {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: ({ signal }) => api.get('/auth/methods', signInMethodsSchema, { signal }),
  });
  return data ?? { phone: false, providers: [] };
};

export const useSendCode = (): UseMutationResult<void, Error, Address> => {
  const { api } = useServices();
  return useMutation({ mutationFn: ({ kind, value }) => api.post('/auth/code', { [kind]: value }, noReply) });
};

export const useVerifyCode = ({ kind, value }: Address): UseMutationResult<void, Error, string> => {
  const services = useServices();
  return useMutation({ mutationFn: (code) => signIn(services, '/auth/verify', { [kind]: value, code }) });
};

export const useSocialSignIn = (): UseMutationResult<void, Error, Provider> => {
  const services = useServices();
  return useMutation({
    mutationFn: async (provider) => {
      const authorization = await services.device.authorize(provider);
      if (authorization) await signIn(services, '/auth/social', { issuer: provider.issuer, ...authorization });
    },
  });
};
