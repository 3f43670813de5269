import { gt } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Piece } from '@pleat/core/records/piece';
import { isLive } from '@pleat/core/sync/merge';
import type { RecordOf, SyncedType } from '@pleat/core/sync/registry';
import { missingCategories } from '@pleat/core/stylist/missing';
import { createStylist, type Stylist } from '@pleat/core/stylist/stylist';
import type { Setting, Wardrobe } from '@pleat/core/stylist/wardrobe';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { ApiError, notFound } from '../http/errors.ts';
import { allRecords, currentVersion, findRecord, recordsWhere } from '../sync/read.ts';
import { storage } from '../sync/storage.ts';
import { forecastFor } from '../weather/forecast.ts';
import type { Coordinates } from '../weather/source.ts';

type Reading = { version: number; wardrobe: Wardrobe & { pieces: Piece[] }; stylist: Stylist };

// Members ask several times in a row. Every write raises their version, so no process can serve a stale closet.
const recent = new LRUCache<string, Reading>({
  maxSize: 60_000,
  sizeCalculation: ({ wardrobe: { pieces, outfits, plan, feedback } }) =>
    20 + pieces.length + outfits.length + plan.length + feedback.length,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  // Versions repeat after a database is restored, so even a busy member's wardrobe is read whole now and then.
  noUpdateTTL: true,
});

/** The live records, read whole or else by what has changed since an earlier reading. */
const readWardrobe = async (db: Db, ownerId: string, earlier?: Reading): Promise<Reading['wardrobe']> => {
  const read = async <T extends SyncedType>(type: T, held: readonly RecordOf<T>[] = []): Promise<RecordOf<T>[]> => {
    if (!earlier) return allRecords(db, type, ownerId);
    const changed = await recordsWhere(db, type, ownerId, gt(storage[type].table.version, earlier.version));
    return [...differenceBy(held, changed, ({ id }) => id), ...changed.filter(isLive)];
  };
  const [profile, pieces, outfits, plan, feedback] = await Promise.all([
    findRecord(db, 'profile', ownerId, ownerId),
    read('piece', earlier?.wardrobe.pieces),
    read('outfit', earlier?.wardrobe.outfits),
    read('plan', earlier?.wardrobe.plan),
    read('feedback', earlier?.wardrobe.feedback),
  ]);
  if (!profile) throw notFound();
  return { profile, pieces, outfits, plan, feedback };
};

/** A member's closet, profile, history and feedback, ready to style from. */
export const loadStylist = async (db: Db, ownerId: string): Promise<Stylist> => {
  const version = await currentVersion(db, ownerId);
  const known = recent.get(ownerId);
  if (known?.version === version) return known.stylist;

  const wardrobe = await readWardrobe(db, ownerId, known && known.version < version ? known : undefined);
  const stylist = createStylist(wardrobe);
  recent.set(ownerId, { version, wardrobe, stylist });
  return stylist;
};

export const forgetWardrobe = (ownerId: string): void => void recent.delete(ownerId);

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
