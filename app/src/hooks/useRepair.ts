import type { DayLook } from '@pleat/core/plan/looks';
import { repairLook, type Repair } from '@pleat/core/stylist/repair';
import { useMemo } from 'react';
import { useForecast } from './useForecast.ts';
import { useProfile } from './useRecords.ts';
import { useStylist } from './useStylist.ts';

/** The smallest change that makes a planned look wearable, found on the phone. Null when the closet holds none. */
export const useRepair = ({ entry }: DayLook): Repair | null => {
  const stylist = useStylist();
  const forecast = useForecast(useProfile(), entry.date);
  const weather = forecast === 'loading' ? null : forecast;
  return useMemo(() => {
    const plannedIds = stylist.calendar.find((day) => day.entry.id === entry.id)?.plannedIds ?? [];
    return repairLook(stylist, { occasion: entry.occasion, date: entry.date, weather }, plannedIds);
  }, [stylist, entry, weather]);
};
