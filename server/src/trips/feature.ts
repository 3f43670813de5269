import { eq, sql } from 'drizzle-orm';
import type { Feature } from '../feature.ts';
import { showsCover } from './covers.ts';
import { tripRoutes } from './routes.ts';
import { tripCovers } from './tables.ts';

export const tripsFeature: Feature = {
  routes: tripRoutes,
  grantsMedia: ({ db }, member, { url }) => showsCover(db, member.id, url),
  onMediaErased: async (tx, { url }) => {
    await tx.delete(tripCovers).where(eq(tripCovers.coverUrl, url));
  },
  mediaInUse: [sql`select ${tripCovers.coverUrl} from ${tripCovers}`],
};
