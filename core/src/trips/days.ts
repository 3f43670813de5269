import { range } from 'es-toolkit';
import { addDays, daysBetween } from '../dates.ts';
import type { TripFields } from '../records/trip.ts';

export type TripDates = Pick<TripFields, 'startDate' | 'endDate'>;

export const lengthOf = ({ startDate, endDate }: TripDates): number => daysBetween(startDate, endDate) + 1;

export const daysOf = (trip: TripDates): string[] => range(lengthOf(trip)).map((n) => addDays(trip.startDate, n));

export const isDuring = (day: string, { startDate, endDate }: TripDates): boolean => startDate <= day && day <= endDate;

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
