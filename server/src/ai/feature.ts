import type { Feature } from '../feature.ts';
import { aiRoutes } from './routes.ts';

export const aiFeature: Feature = { routes: aiRoutes };
