import { getTableColumns, sql } from 'drizzle-orm';
import { registry, syncedTypes } from '@pleat/core/sync/registry';
import { activityRoutes } from '../activity/routes.ts';
import type { Feature } from '../feature.ts';
import { forgetOldReaders } from './readers.ts';
import { releaseImage } from './releaseImage.ts';
import { syncRoutes } from './routes.ts';
import { storage } from './storage.ts';
import { forgetOldWrites } from './write.ts';

export const syncFeature: Feature = {
  routes: (app, context) => {
    syncRoutes(app, context);
    activityRoutes(app, context);
  },
  jobs: { forgetOldWrites, forgetOldReaders },
  cron: { forgetOldWrites: '40 3 * * *', forgetOldReaders: '45 3 * * *' },
  onMediaErased: releaseImage,
  // A deleted record lets go of its photos. The sweep's grace period is the time that it has to come back with them.
  mediaInUse: syncedTypes.flatMap((type) => {
    const { table } = storage[type];
    return registry[type].mediaFields.map(
      (field) => sql`select ${getTableColumns(table)[field]} from ${table} where ${table.deletedAt} is null`,
    );
  }),
};
