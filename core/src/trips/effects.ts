import type { Synced } from '../records/fields.ts';
import type { PlanEntry } from '../records/planEntry.ts';
import type { Trip, TripEvent } from '../records/trip.ts';
import type { Records } from '../sync/apply.ts';
import { isLive } from '../sync/merge.ts';
import type { Change } from '../sync/registry.ts';
import { carriedDay, nearestDayOf } from './days.ts';

/** A marked day is history, which no change to its trip touches. */
export const isHistory = (entry: PlanEntry | undefined): boolean => isLive(entry) && entry?.status !== 'planned';

/** Dated at the record's own last edit, so that a mark still waiting on another phone brings it back. */
const dropped = <Kept extends Synced>(record: Kept): Kept => ({ ...record, deletedAt: record.updatedAt });

export const effectsOfEntry = (records: Records, entry: PlanEntry): Change[] => {
  const event = entry.tripEventId ? records.get('tripEvent', entry.tripEventId) : undefined;
  if (!event) return [];
  const approved = isLive(entry);
  return [{ type: 'tripEvent', record: { ...event, approved, outfitId: approved ? entry.outfitId : null } }];
};

/** Until it is marked, an event's entry has the event's day and occasion, and goes when the event does. */
export const followingEvent = (entry: PlanEntry, event: TripEvent | undefined): PlanEntry => {
  if (!event || !isLive(entry) || isHistory(entry)) return entry;
  return isLive(event) ? { ...entry, date: event.date, occasion: event.occasion } : dropped(entry);
};

/** An entry that outlived its event as history is an ordinary one from then on, even once its mark is undone. */
export const settleTripEntry = (
  before: PlanEntry | undefined,
  entry: PlanEntry,
  event: TripEvent | undefined,
): PlanEntry => (isLive(before) && !isLive(event) ? entry : followingEvent(entry, event));

export const effectsOfEvent = (records: Records, event: TripEvent): Change[] => {
  const entry = records.get('plan', event.id);
  return entry ? [{ type: 'plan', record: followingEvent(entry, event) }] : [];
};

export const effectsOfTrip = (records: Records, before: Trip | undefined, trip: Trip): Change[] => {
  if (!before) return [];
  const belongs = (record: Synced & { tripId: string }): boolean => record.tripId === trip.id && isLive(record);

  const follow = (event: TripEvent): TripEvent => {
    if (!isLive(trip)) return { ...event, deletedAt: trip.deletedAt };
    if (isHistory(records.get('plan', event.id))) return event;
    return { ...event, date: nearestDayOf(trip, carriedDay(event.date, before, trip)) };
  };
  const events = [...records.all('tripEvent', [trip.id])].filter(belongs).map(follow);
  const unpacked = isLive(trip) ? [] : [...records.all('packing', [trip.id])].filter(belongs);

  return [
    ...events.flatMap((record): Change[] => [{ type: 'tripEvent', record }, ...effectsOfEvent(records, record)]),
    ...unpacked.map((item): Change => ({ type: 'packing', record: { ...item, deletedAt: trip.deletedAt } })),
  ];
};
