import { dayLookOf, type DayLook } from '@pleat/core/plan/looks';
import type { TripEvent } from '@pleat/core/records/trip';
import { sortBy } from 'es-toolkit';
import { useRecord, useRecordMap, useRecords } from './useRecords.ts';
import { useToday } from './useToday.ts';

export type DressedEvent = TripEvent & { look: DayLook | undefined };

/** A trip's events in order, each with its approved look. */
export const useTripEvents = (tripId: string): DressedEvent[] => {
  const trip = useRecord('trip', tripId);
  const events = useRecords('tripEvent').filter((event) => event.tripId === tripId);
  const entries = useRecordMap('plan');
  const closet = { outfits: useRecordMap('outfit'), pieces: useRecordMap('piece') };
  const today = useToday();
  return sortBy(events, ['date', 'createdAt']).map((event) => {
    const entry = entries.get(event.id);
    return { ...event, look: entry && dayLookOf(entry, closet, today, trip) };
  });
};
