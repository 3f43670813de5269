import { type Health, healthSchema } from '@pleat/core/api/health';
import type { Context } from '../context.ts';
import { trueLately } from '../db/lately.ts';
import type { Feature } from '../feature.ts';
import { ApiError } from './errors.ts';
import { forgetLapsedLimits } from './rateLimit.ts';

const merged = <Value>(parts: (Record<string, Value> | undefined)[]): Record<string, Value> =>
  Object.fromEntries(parts.flatMap((part) => Object.entries(part ?? {})));

const answers = trueLately(({ $client }) => $client.query('select 1').then(Boolean, () => false));

const checkHealth = async (context: Context): Promise<Health> => {
  if (!(await answers(context.db))) throw new ApiError(503, 'unavailable', 'The database cannot be reached.');
  const reports = await Promise.all(context.features.map(async (feature) => feature.capabilities?.(context)));
  return {
    capabilities: merged(reports),
    progress: merged(context.features.map((feature) => feature.progress?.(context))),
  };
};

export const httpFeature: Feature = {
  routes: (app, context) => {
    const config = { access: 'public' } as const;
    app.get('/health', { config, schema: { response: { 200: healthSchema } } }, () => checkHealth(context));
    app.get('/openapi.json', { config }, () => app.swagger());
  },
  jobs: { forgetLapsedLimits },
  cron: { forgetLapsedLimits: '10 * * * *' },
};
