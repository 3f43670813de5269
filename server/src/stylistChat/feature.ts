import type { Feature } from '../feature.ts';

export const stylistChatFeature: Feature = {};
