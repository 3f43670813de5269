import { accountFeature } from './account/feature.ts';
import { aiFeature } from './ai/feature.ts';
import { authFeature } from './auth/feature.ts';
import { communityFeature } from './community/feature.ts';
import type { Feature } from './feature.ts';
import { httpFeature } from './http/feature.ts';
import { lensFeature } from './lens/feature.ts';
import { mediaFeature } from './media/feature.ts';
import { messagesFeature } from './messages/feature.ts';
import { moderationFeature } from './moderation/feature.ts';
import { placesFeature } from './places/feature.ts';
import { pushFeature } from './push/feature.ts';
import { shopFeature } from './shop/feature.ts';
import { stylistFeature } from './stylist/feature.ts';
import { stylistChatFeature } from './stylistChat/feature.ts';
import { syncFeature } from './sync/feature.ts';
import { tripsFeature } from './trips/feature.ts';
import { tryOnFeature } from './tryon/feature.ts';
import { weatherFeature } from './weather/feature.ts';

export const allFeatures: Feature[] = [
  httpFeature,
  authFeature,
  mediaFeature,
  aiFeature,
  weatherFeature,
  placesFeature,
  syncFeature,
  communityFeature,
  stylistFeature,
  shopFeature,
  lensFeature,
  stylistChatFeature,
  messagesFeature,
  moderationFeature,
  pushFeature,
  tripsFeature,
  tryOnFeature,
  accountFeature,
];
