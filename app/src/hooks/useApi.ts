import type { ApiClient } from '../services/api/client.ts';
import { useServices } from './useServices.ts';

export const useApi = (): ApiClient => useServices().api;
