import { z } from 'zod';
import { forecastSchema } from '@pleat/core/api/weather';
import { day } from '@pleat/core/records/fields';
import type { Feature } from '../feature.ts';
import { ApiError } from '../http/errors.ts';
import { forecastFor } from './forecast.ts';

// Plain coercion would read an empty value as 0°.
const degrees = (most: number): z.ZodType<number, string> =>
  z.string().trim().min(1).pipe(z.coerce.number<string>().min(-most).max(most));

const querystring = z.object({ lat: degrees(90), lon: degrees(180), date: day });

export const weatherFeature: Feature = {
  routes: (app, context) => {
    app.get('/weather', { schema: { querystring, response: { 200: forecastSchema } } }, async ({ query }) => {
      const forecast = (await forecastFor(context, query, [query.date])).get(query.date);
      if (!forecast || !context.weather) throw new ApiError(404, 'weather_unknown', 'Weather unknown.');
      return { ...forecast, source: context.weather.credit };
    });
  },
  capabilities: ({ weather }) => ({ weather: weather ? 'ready' : 'unavailable' }),
};
