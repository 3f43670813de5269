import { dayLookOf, type DayLook } from '@pleat/core/plan/looks';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRecordMap, useRecords } from './useRecords.ts';
import { useToday } from './useToday.ts';
import { useTripOn } from './useTripOn.ts';

/** Gives the looks of a day, in the order in which they were added. */
export const useCalendar = (): ((day: string) => DayLook[]) => {
  const entries = useRecords('plan');
  const outfits = useRecordMap('outfit');
  const pieces = useRecordMap('piece');
  const today = useToday();
  const tripOn = useTripOn();
  const byDay = useMemo(() => groupBy(entries, ({ date }) => date), [entries]);
  return (day) =>
    sortBy(byDay[day] ?? [], ['createdAt', 'id']).map((entry) =>
      dayLookOf(entry, { outfits, pieces }, today, tripOn(day)),
    );
};
