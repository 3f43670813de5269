import type { Feature } from '../feature.ts';
import { shopKind } from './kind.ts';
import { sweepProductPictures } from './pictures.ts';
import { shopRoutes } from './routes.ts';
import { currenciesOnSale } from './shelves.ts';

export const shopFeature: Feature = {
  routes: shopRoutes,
  aiKinds: [shopKind],
  jobs: { sweepProductPictures },
  cron: { sweepProductPictures: '50 3 * * *' },
  capabilities: async ({ db }) => ({ shop: (await currenciesOnSale(db)).length > 0 ? 'ready' : 'unavailable' }),
};
