import { trueLately } from '../db/lately.ts';
import type { Feature } from '../feature.ts';
import { shopKind } from './kind.ts';
import { sweepProductPictures } from './pictures.ts';
import { shopRoutes } from './routes.ts';
import { currenciesOnSale } from './shelves.ts';

const hasCatalog = trueLately(async (db) => (await currenciesOnSale(db)).length > 0);

export const shopFeature: Feature = {
  routes: shopRoutes,
  aiKinds: [shopKind],
  jobs: { sweepProductPictures },
  cron: { sweepProductPictures: '50 3 * * *' },
  capabilities: async ({ db }) => ({ shop: (await hasCatalog(db)) ? 'ready' : 'unavailable' }),
};
