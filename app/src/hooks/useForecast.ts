import { forecastSchema, type Forecast } from '@pleat/core/api/weather';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from './useApi.ts';

export type Coordinates = { lat: number | null; lon: number | null };

/** Null when the weather is unknown: no place, a far date, an outage or no connection. */
export const useForecast = ({ lat, lon }: Coordinates, date: string): Forecast | null | 'loading' => {
  const api = useApi();
  const { data, isLoading } = useQuery({
    queryKey: ['forecast', lat, lon, date],
    queryFn:
      lat === null || lon === null
        ? skipToken
        : ({ signal }) => api.get('/weather', forecastSchema, { query: { lat, lon, date }, signal }),
    staleTime: 15 * 60_000,
    retry: false,
  });
  return isLoading ? 'loading' : (data ?? null);
};
