import { and, eq, gte, isNull } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Trip } from '@pleat/core/records/trip';
import type { Stylist } from '@pleat/core/stylist/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { tripOnDay } from '@pleat/core/trips/days';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { recordsWhere } from '../sync/read.ts';
import { packingItems, trips } from '../trips/tables.ts';
import { eventsOf } from './trip.ts';
import { withWeather } from './wardrobe.ts';

/** The pieces of a trip's looks, and those that the member listed or ticked. */
const suitcaseOf = async (db: Db, ownerId: string, stylist: Stylist, tripId: string): Promise<string[]> => {
  const [events, items] = await Promise.all([
    eventsOf(db, ownerId, tripId),
    recordsWhere(db, 'packing', ownerId, and(eq(packingItems.tripId, tripId), isNull(packingItems.deletedAt))),
  ]);
  const eventIds = new Set(events.map(({ id }) => id));
  return uniq([
    ...stylist.calendar.flatMap(({ entry, plannedIds, usedIds }) =>
      eventIds.has(entry.id) ? [...plannedIds, ...usedIds] : [],
    ),
    ...items.flatMap(({ pieceId, packed, manual }) => (pieceId && (packed || manual) ? pieceId : [])),
  ]);
};

/** The trip that the member is on that day, if any, with what they packed for it. */
export const tripOn = async (
  db: Db,
  ownerId: string,
  stylist: Stylist,
  date: string,
): Promise<(Trip & { packedIds: string[] }) | undefined> => {
  const notOver = await recordsWhere(db, 'trip', ownerId, and(gte(trips.endDate, date), isNull(trips.deletedAt)));
  const trip = tripOnDay(notOver, date);
  return trip && { ...trip, packedIds: await suitcaseOf(db, ownerId, stylist, trip.id) };
};

/** The brief for where the member is on its date: at home, or on a trip, with its weather and what they packed. */
export const withWhereabouts = async <T extends Brief & { date: string; wholeCloset?: boolean }>(
  context: Context,
  ownerId: string,
  stylist: Stylist,
  brief: T,
): Promise<T & Required<Pick<Brief, 'weather'>>> => {
  const trip = await tripOn(context.db, ownerId, stylist, brief.date);
  if (!trip) return withWeather(context, stylist.profile, brief);
  const packedIds = brief.wholeCloset ? [] : trip.packedIds;
  return withWeather(context, trip, { ...brief, lat: trip.lat, packedIds });
};
