import { range, sortBy } from 'es-toolkit';
import { addDays, daysBetween } from '../dates.ts';
import type { Trip, TripFields } from '../records/trip.ts';

export type TripDates = Pick<TripFields, 'startDate' | 'endDate'>;

export const lengthOf = ({ startDate, endDate }: TripDates): number => daysBetween(startDate, endDate) + 1;

export const daysOf = (trip: TripDates): string[] => range(lengthOf(trip)).map((n) => addDays(trip.startDate, n));

export const isDuring = (day: string, { startDate, endDate }: TripDates): boolean => startDate <= day && day <= endDate;

/** The trip that the member is on that day. Where two overlap, it is the one that began last. */
export const tripOnDay = (trips: readonly Trip[], day: string): Trip | undefined =>
  sortBy(
    trips.filter((trip) => isDuring(day, trip)),
    ['startDate', 'id'],
  ).at(-1);

/** From its second day, when whatever was not packed is out of reach. */
export const isUnderWay = (trip: TripDates, today: string): boolean => isDuring(today, trip) && today > trip.startDate;

/** A trip that is moved whole, or to other days altogether, takes its itinerary along. */
export const carriedDay = (day: string, before: TripDates, after: TripDates): string => {
  const apart = after.startDate > before.endDate || after.endDate < before.startDate;
  const moved = apart || lengthOf(before) === lengthOf(after);
  return moved ? addDays(day, daysBetween(before.startDate, after.startDate)) : day;
};

export const nearestDayOf = ({ startDate, endDate }: TripDates, day: string): string => {
  if (day < startDate) return startDate;
  return day > endDate ? endDate : day;
};
