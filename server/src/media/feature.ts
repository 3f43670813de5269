import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { id } from '@pleat/core/records/fields';
import type { Feature } from '../feature.ts';
import { SetupError } from '../settings.ts';
import { removeImageFiles } from './images.ts';
import { mediaRoutes } from './routes.ts';
import { sweepMedia } from './sweep.ts';

const removal = z.object({ ids: z.array(id) });

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  jobs: { sweepMedia, removeImageFiles: (context, payload) => removeImageFiles(context, removal.parse(payload).ids) },
  cron: { sweepMedia: '30 3 * * *' },
  // Better that the operator finds out now than a member at the first upload.
  start: async ({ mediaStore }) => {
    const key = `${randomUUID()}-probe`;
    await mediaStore.put(key, Buffer.alloc(0)).catch((error: unknown) => {
      throw new SetupError(`Photos cannot be stored (${(error as Error).message}): check MEDIA_DIR.`);
    });
    await mediaStore.remove(key);
  },
};
