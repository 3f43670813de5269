import { difference } from 'es-toolkit';
import { createContext } from 'react';
import { createSessionStore, type SessionStore } from '../stores/session.ts';
import { createApiClient, type ApiClient } from './api/client.ts';
import type { Device } from './device/Device.ts';
import { withoutContent } from './sync/failures.ts';
import { clearAccount, succeedAccount } from './sync/holdAccount.ts';

export interface Services {
  device: Device;
  session: SessionStore;
  api: ApiClient;
}

/** `startsAfresh` asks whether to discard a wardrobe whose account the server no longer has. */
export const createServices = (device: Device, startsAfresh: () => Promise<boolean>): Services => {
  const session = createSessionStore(device);
  const api = createApiClient({
    baseUrl: device.apiUrl,
    token: () => session.getState().token,
    onRefusal: session.getState().noteRefusal,
  });
  const services = { device, session, api };
  const report = (error: unknown): void => device.reportError(withoutContent(error), { area: 'storage' });

  session.subscribe(({ user, unerased, markErased, succession, markSucceeded }, before) => {
    for (const id of difference(unerased, before.unerased)) {
      clearAccount(services, id, { evenUnsent: true })
        .then(() => markErased(id))
        .catch(report);
    }
    // Also at the next start, if the app was closed over the question.
    if (succession && succession.to === user?.id && succession.to !== before.user?.id) {
      succeedAccount(services, succession, startsAfresh).then(markSucceeded).catch(report);
    }
    // A member leaves the phone by signing out, suspended or not, or when another signs in over their expired session.
    const left = before.user?.id;
    if (!left || [user?.id, succession?.from, ...unerased].includes(left)) return;
    clearAccount(services, left).catch(report);
  });
  return services;
};

export const ServicesContext = createContext<Services | undefined>(undefined);
