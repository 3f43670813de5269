import type { Weather } from '@pleat/core/api/weather';
import type { Context } from '../context.ts';
import type { Coordinates } from './source.ts';

/** The forecast for those of the days that have one. Without a weather server, or in an outage, none has. */
export const forecastFor = async (
  { weather, log }: Context,
  place: Coordinates,
  days: string[],
): Promise<Map<string, Weather>> => {
  try {
    const known = (await weather?.days(place)) ?? [];
    return new Map([...known].filter(([day]) => days.includes(day)));
  } catch (err) {
    log.warn({ err }, 'No forecast could be had');
    return new Map();
  }
};
