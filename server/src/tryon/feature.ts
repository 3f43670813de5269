import { sql } from 'drizzle-orm';
import { mediaUrlOf } from '@pleat/core/api/media';
import type { Feature } from '../feature.ts';
import { tryOnKind } from './kind.ts';
import { resultsMadeFrom } from './photo.ts';
import { tryOnRoutes } from './routes.ts';
import { tryOns } from './tables.ts';

export const tryOnFeature: Feature = {
  aiKinds: [tryOnKind],
  routes: tryOnRoutes,
  capabilities: ({ tryOnEngine, vision }) => ({
    tryOn: tryOnEngine.needsLens ? vision.status().state : 'ready',
    photoTryOn: tryOnEngine.quality === 'photo' ? 'ready' : 'unavailable',
  }),
  mediaInUse: [
    sql`select ${mediaUrlOf('')} || ${tryOns.id} from ${tryOns}`,
    sql`select ${tryOns.input} ->> 'imageUrl' from ${tryOns}`,
  ],
  mediaMadeFrom: resultsMadeFrom,
};
