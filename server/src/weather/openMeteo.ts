import { round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { type Weather, weatherSchema } from '@pleat/core/api/weather';
import type { WeatherSource } from './source.ts';

const timeoutMs = 2000;
const keepMs = 30 * 60_000;
/** An outage is remembered briefly, so that each request doesn't wait out the timeout again. */
const keepFailureMs = 10_000;

const series = z.array(z.number().nullable());
const replySchema = z.object({
  daily_units: z.record(z.string(), z.string()).default({}),
  daily: z.object({
    time: z.array(z.iso.date()),
    temperature_2m_max: series,
    temperature_2m_min: series,
    precipitation_probability_max: series,
  }),
});

/** A null means unknown, not zero, so a day that has one is left out. */
export const readForecast = (reply: unknown): Map<string, Weather> => {
  const { daily, daily_units: units } = replySchema.parse(reply);
  const celsius = (name: 'temperature_2m_max' | 'temperature_2m_min'): (number | null)[] =>
    daily[name].map((value) => (value !== null && units[name] === '°F' ? round((value - 32) / 1.8, 1) : value));
  const [highs, lows] = [celsius('temperature_2m_max'), celsius('temperature_2m_min')];

  return new Map(
    daily.time.flatMap((day, index) => {
      const { data } = weatherSchema.safeParse({
        high: highs[index],
        low: lows[index],
        rainChance: daily.precipitation_probability_max[index],
      });
      return data ? [[day, data]] : [];
    }),
  );
};

const download = async (url: URL): Promise<Map<string, Weather>> => {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  const body = await response.text();
  if (!response.ok) throw new Error(`The weather server answered ${response.status}`);
  return readForecast(JSON.parse(body));
};

/** A server that speaks the Open-Meteo protocol. A path or query in its address, such as a key, is kept. */
export const openMeteo = (baseUrl: string): WeatherSource => {
  const cache = new LRUCache<string, Promise<Map<string, Weather>>>({ max: 5000, ttl: keepMs });
  return {
    credit: { name: 'Open-Meteo', url: 'https://open-meteo.com/' },
    days: (place) => {
      const url = new URL(baseUrl);
      url.pathname = `${url.pathname.replace(/\/$/, '')}/v1/forecast`;
      const query = {
        // About a kilometre: as fine as the models' grids, and no one's street address.
        latitude: place.lat.toFixed(2),
        longitude: place.lon.toFixed(2),
        daily: 'temperature_2m_max,temperature_2m_min,precipitation_probability_max',
        timezone: 'auto',
        forecast_days: '16',
        // A member's today can already be yesterday at a place further east.
        past_days: '1',
      };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      const cached = cache.get(url.search);
      if (cached) return cached;
      const days = download(url);
      cache.set(url.search, days);
      days.catch(() => cache.set(url.search, days, { ttl: keepFailureMs }));
      return days;
    },
  };
};
