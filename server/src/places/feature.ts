import { retry } from 'es-toolkit';
import { z } from 'zod';
import { placeListSchema } from '@pleat/core/api/places';
import { trueLately } from '../db/lately.ts';
import type { Feature } from '../feature.ts';
import { hasPlaces, loadPlaces } from './load.ts';
import { searchPlaces } from './search.ts';

const isFilled = trueLately(hasPlaces);

export const placesFeature: Feature = {
  routes: (app, { db }) => {
    app.get(
      '/places',
      { schema: { querystring: z.object({ q: z.string().max(200) }), response: { 200: placeListSchema } } },
      async ({ query }) => ({ items: await searchPlaces(db, query.q), nextCursor: null }),
    );
  },
  capabilities: async ({ db }) => ({ places: (await isFilled(db)) ? 'ready' : 'loading' }),
  start: ({ db, log, stopping: signal }) => {
    retry(() => loadPlaces(db, { signal }), {
      retries: 5,
      delay: 10_000,
      signal,
      shouldRetry: () => !signal.aborted,
    }).catch((err: unknown) => {
      if (!signal.aborted) log.error({ err }, 'The list of places could not be loaded');
    });
  },
};
