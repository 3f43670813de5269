import { authFeature } from './auth/feature.ts';
import type { Feature } from './feature.ts';
import { httpFeature } from './http/feature.ts';
import { lensFeature } from './lens/feature.ts';
import { stylistFeature } from './stylist/feature.ts';
import { stylistChatFeature } from './stylistChat/feature.ts';
import { syncFeature } from './sync/feature.ts';

export const allFeatures: Feature[] = [
  httpFeature,
  authFeature,
  syncFeature,
  stylistFeature,
  lensFeature,
  stylistChatFeature,
];
