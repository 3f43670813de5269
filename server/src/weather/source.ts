import type { Forecast, Weather } from '@pleat/core/api/weather';

export type Coordinates = { lat: number; lon: number };

export type WeatherSource = {
  credit: Forecast['source'];
  /** Every day that is known for the place, by its local date. */
  days: (place: Coordinates) => Promise<Map<string, Weather>>;
};
