import type { Settings } from '../settings.ts';

export type LensServices = object;

export const lensServices: (settings: Settings) => LensServices = () => ({});
