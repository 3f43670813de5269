import { z } from 'zod';
import { id } from '@pleat/core/records/fields';
import type { Feature } from '../feature.ts';
import { removeImageFiles } from './images.ts';
import { mediaRoutes } from './routes.ts';
import { sweepMedia } from './sweep.ts';

const removal = z.object({ ids: z.array(id) });

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  jobs: { sweepMedia, removeImageFiles: (context, payload) => removeImageFiles(context, removal.parse(payload).ids) },
  cron: { sweepMedia: '30 3 * * *' },
};
