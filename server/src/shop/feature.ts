import { sql } from 'drizzle-orm';
import { products } from '../catalog/tables.ts';
import { prepared } from '../db/prepared.ts';
import type { Feature } from '../feature.ts';
import { shopKind } from './kind.ts';
import { sweepProductPictures } from './pictures.ts';
import { shopRoutes } from './routes.ts';

// The order keeps the query on the index of what is on sale, however many products were withdrawn.
const anyOnSale = prepared((db) =>
  db
    .select({ currency: products.currency })
    .from(products)
    .where(sql`${products.available}`)
    .orderBy(products.currency)
    .limit(1),
);

export const shopFeature: Feature = {
  routes: shopRoutes,
  aiKinds: [shopKind],
  jobs: { sweepProductPictures },
  cron: { sweepProductPictures: '50 3 * * *' },
  capabilities: async ({ db }) => ({ shop: (await anyOnSale(db)).length > 0 ? 'ready' : 'unavailable' }),
};
