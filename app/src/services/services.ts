import { createContext } from 'react';
import { createSessionStore, type SessionStore } from '../stores/session.ts';
import { createApiClient, type ApiClient } from './api/client.ts';
import type { Device } from './device/Device.ts';

export interface Services {
  device: Device;
  session: SessionStore;
  api: ApiClient;
}

export const createServices = (device: Device): Services => {
  const session = createSessionStore(device);
  const api = createApiClient({
    baseUrl: device.apiUrl,
    token: () => session.getState().token,
    onRefusal: session.getState().noteRefusal,
  });
  return { device, session, api };
};

export const ServicesContext = createContext<Services | undefined>(undefined);
