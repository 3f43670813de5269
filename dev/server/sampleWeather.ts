import { createHash } from 'node:crypto';
import { range, round } from 'es-toolkit';
import type { Weather } from '@pleat/core/api/weather';
import { addDays, daysBetween, localDay } from '@pleat/core/dates';
import { openMeteo } from '@pleat/server/weather/openMeteo';
import type { WeatherSource } from '@pleat/server/weather/source';
import { type Loopback, serveOnLoopback } from './loopback.ts';

/** Made up, but plausible for the latitude and season, and always the same for one place and day. */
const sampleDay = (lat: number, lon: number, day: string): Weather => {
  const [warmth = 0, spread = 0, rain = 0] = [...createHash('sha256').update(`${lat} ${lon} ${day}`).digest()].map(
    (byte) => byte / 255,
  );
  const northernSummer = Math.cos((2 * Math.PI * daysBetween('2000-07-20', day)) / 365.25);
  const high = 31 - 0.006 * lat ** 2 + 0.2 * lat * northernSummer + 8 * (warmth - 0.5);
  return { high: round(high, 1), low: round(high - 5 - 5 * spread, 1), rainChance: Math.round(100 * rain ** 2) };
};

const replyTo = (query: URLSearchParams): object => {
  const today = localDay(new Date());
  const time = range(-Number(query.get('past_days')), Number(query.get('forecast_days'))).map((offset) =>
    addDays(today, offset),
  );
  const days = time.map((day) => sampleDay(Number(query.get('latitude')), Number(query.get('longitude')), day));
  return {
    daily: {
      time,
      temperature_2m_max: days.map(({ high }) => high),
      temperature_2m_min: days.map(({ low }) => low),
      precipitation_probability_max: days.map(({ rainChance }) => rainChance),
    },
  };
};

/** A stand-in weather server, and the real client pointed at it, under a name that tells the member what it is. */
export const startSampleWeather = async (): Promise<Loopback & { source: WeatherSource }> => {
  const server = await serveOnLoopback((request, response) => {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    response.setHeader('content-type', 'application/json').end(JSON.stringify(replyTo(query)));
  });
  return { ...server, source: { ...openMeteo(server.url), credit: { name: 'Sample forecast', url: null } } };
};
