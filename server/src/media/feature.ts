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
  start: async ({ mediaStore, settings, log }) => {
    const key = `${randomUUID()}-probe`;
    await mediaStore.put(key, Buffer.alloc(0)).catch((error: unknown) => {
      const { code, message } = error as NodeJS.ErrnoException;
      const suspects = settings.MEDIA_DIR ? 'MEDIA_DIR' : 'the S3_ settings';
      if (code !== 'ENOSPC')
        throw new SetupError(`Photos cannot be stored (${message || String(code)}): check ${suspects}.`);
      // Everything but uploading works on a full disk, and that includes deleting photos.
      log.error({ err: error }, 'The media folder is full');
    });
    await mediaStore.remove(key);
  },
};
