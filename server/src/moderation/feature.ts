import type { Feature } from '../feature.ts';
import { memberRoutes, moderatorRoutes } from './routes.ts';

export const moderationFeature: Feature = {
  routes: (app, context) => {
    memberRoutes(app, context);
    moderatorRoutes(app, context);
  },
};
