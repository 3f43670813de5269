import { sql } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { showsImage } from './grants.ts';
import { forgetCover } from './publishing.ts';
import { communityRoutes } from './routes.ts';
import { publications } from './tables.ts';

export const communityFeature: Feature = {
  routes: communityRoutes,
  grantsMedia: ({ db }, member, image) => showsImage(db, member.id, image),
  onMediaErased: forgetCover,
  mediaInUse: [
    sql`select ${publications.coverUrl} from ${publications}`,
    sql`select jsonb_array_elements(${publications.pieces}) ->> 'pictureUrl' from ${publications}`,
  ],
};
