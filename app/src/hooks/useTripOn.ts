import type { Trip } from '@pleat/core/records/trip';
import { tripOnDay } from '@pleat/core/trips/days';
import { useRecords } from './useRecords.ts';

export const useTripOn = (): ((day: string) => Trip | undefined) => {
  const trips = useRecords('trip');
  return (day) => tripOnDay(trips, day);
};
