import type { Feature } from '../feature.ts';

export const lensFeature: Feature = {};
