import { use } from 'react';
import { ServicesContext, type Services } from '../services/services.ts';

export const useServices = (): Services => {
  const services = use(ServicesContext);
  if (!services) throw new Error('Render this inside the component that createApp returns');
  return services;
};
