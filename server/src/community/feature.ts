import type { Feature } from '../feature.ts';
import { showsAvatar } from './grants.ts';
import { communityRoutes } from './routes.ts';

export const communityFeature: Feature = {
  routes: communityRoutes,
  grantsMedia: ({ db }, member, image) => showsAvatar(db, member.id, image),
};
