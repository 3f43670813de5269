import type { Device } from '../services/device/Device.ts';
import { useServices } from './useServices.ts';

export const useDevice = (): Device => useServices().device;
