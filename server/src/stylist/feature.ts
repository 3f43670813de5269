import type { Feature } from '../feature.ts';

export const stylistFeature: Feature = {};
