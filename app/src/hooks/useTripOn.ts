import type { Trip } from '@pleat/core/records/trip';
import { isDuring } from '@pleat/core/trips/days';
import { sortBy } from 'es-toolkit';
import { useRecords } from './useRecords.ts';

/** Gives the trip that the member is on that day. Where two overlap, it is the one that began last. */
export const useTripOn = (): ((day: string) => Trip | undefined) => {
  const trips = useRecords('trip');
  return (day) =>
    sortBy(
      trips.filter((trip) => isDuring(day, trip)),
      ['startDate'],
    ).at(-1);
};
