import dayjs from 'dayjs';
import type { Season } from './vocabulary/terms.ts';

// A day is a plain YYYY-MM-DD in the member's own zone, so days compare as strings.
const dayFormat = 'YYYY-MM-DD';

export const isTimeZone = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
};

/** The day on this machine's own clock. */
export const localDay = (at: Date): string => dayjs(at).format(dayFormat);

export const addDays = (day: string, count: number): string => dayjs(day).add(count, 'day').format(dayFormat);

export const daysBetween = (from: string, to: string): number => dayjs(to).diff(from, 'day');

export const startOfWeek = (day: string, weekStart: number): string =>
  addDays(day, -((dayjs(day).day() - weekStart + 7) % 7));

/** The latest day that has begun anywhere: the one at UTC+14. */
export const latestDayOnEarth = (at: Date): string =>
  new Date(at.getTime() + 14 * 3_600_000).toISOString().slice(0, 10);

/** The meteorological season, six months apart south of the equator. */
export const seasonOn = (day: string, lat: number | null): Season => {
  const month = (Number(day.slice(5, 7)) + (lat !== null && lat < 0 ? 6 : 0)) % 12;
  if (month < 3) return 'winter';
  if (month < 6) return 'spring';
  return month < 9 ? 'summer' : 'autumn';
};
