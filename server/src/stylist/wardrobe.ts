import { LRUCache } from 'lru-cache';
import { missingCategories } from '@pleat/core/stylist/missing';
import { createStylist, type Stylist } from '@pleat/core/stylist/stylist';
import type { Setting } from '@pleat/core/stylist/wardrobe';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { ApiError, notFound } from '../http/errors.ts';
import { allRecords, currentVersion, findRecord } from '../sync/read.ts';
import { forecastFor } from '../weather/forecast.ts';
import type { Coordinates } from '../weather/source.ts';

// Members ask several times in a row. Every write raises their version, so no process can serve a stale closet.
const recent = new LRUCache<string, { version: number; stylist: Stylist }>({
  maxSize: 60_000,
  sizeCalculation: ({ stylist }) => 20 + stylist.closet.length + stylist.calendar.length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
});

/** A member's closet, profile, history and feedback, ready to style from. */
export const loadStylist = async (db: Db, ownerId: string): Promise<Stylist> => {
  const version = await currentVersion(db, ownerId);
  const known = recent.get(ownerId);
  if (known?.version === version) return known.stylist;

  const [profile, pieces, outfits, plan, feedback] = await Promise.all([
    findRecord(db, 'profile', ownerId, ownerId),
    allRecords(db, 'piece', ownerId),
    allRecords(db, 'outfit', ownerId),
    allRecords(db, 'plan', ownerId),
    allRecords(db, 'feedback', ownerId),
  ]);
  if (!profile) throw notFound();
  const stylist = createStylist({ profile, pieces, outfits, plan, feedback });
  recent.set(ownerId, { version, stylist });
  return stylist;
};

/** Refuses a closet that cannot make a look, naming what it lacks. */
export const assertCanDress = (stylist: Stylist): void => {
  const lack = missingCategories(stylist.closet.map(({ piece }) => piece));
  if (lack) throw new ApiError(422, 'missing_categories', lack.message, lack);
};

type Day = Pick<Setting, 'date' | 'weather' | 'conditions'>;

/** The day with the forecast for its date at a place, such as a profile's home city, unless its weather was given. */
export const withWeather = async <T extends Day>(
  context: Context,
  { lat, lon }: Record<keyof Coordinates, number | null>,
  day: T,
): Promise<T & Required<Pick<Day, 'weather'>>> => {
  const { date, weather = null, conditions } = day;
  if (weather || conditions || !date || lat === null || lon === null) return { ...day, weather };
  return { ...day, weather: (await forecastFor(context, { lat, lon }, [date])).get(date) ?? null };
};
