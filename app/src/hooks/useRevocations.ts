import { useEffect } from 'react';
import { ApiError } from '../services/api/ApiError.ts';
import { createApiClient, noReply } from '../services/api/client.ts';
import { useDevice } from './useDevice.ts';
import { useOnline } from './useOnline.ts';
import { useSession } from './useSession.ts';

/** Has the server revoke each session that was signed out of, as soon as it can be reached. */
export const useRevocations = (): void => {
  const { apiUrl, reportError } = useDevice();
  const online = useOnline();
  const token = useSession((session) => session.unrevoked[0]);
  const markRevoked = useSession((session) => session.markRevoked);

  useEffect(() => {
    if (!online || token === undefined) return;
    const revoke = async (): Promise<void> => {
      try {
        await createApiClient({ baseUrl: apiUrl, token: () => token }).post('/auth/sign-out', undefined, noReply);
      } catch (error) {
        const alreadyOver = error instanceof ApiError && error.status === 401;
        if (!alreadyOver) return;
      }
      await markRevoked(token);
    };
    revoke().catch(reportError);
  }, [apiUrl, markRevoked, online, reportError, token]);
};
