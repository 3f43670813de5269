import type { DayLook } from '@pleat/core/plan/looks';
import { repairLook, type Repair } from '@pleat/core/stylist/repair';
import { isUnderWay } from '@pleat/core/trips/days';
import { useMemo } from 'react';
import { useForecast } from './useForecast.ts';
import { useLeftAtHome } from './useLeftAtHome.ts';
import { useProfile } from './useRecords.ts';
import { useStylist } from './useStylist.ts';
import { useToday } from './useToday.ts';
import { useTripOn } from './useTripOn.ts';

/** The smallest change that makes a planned look wearable, found on the phone. Null when there is none at hand. */
export const useRepair = ({ entry }: DayLook): Repair | null => {
  const stylist = useStylist();
  const profile = useProfile();
  const today = useToday();
  const trip = useTripOn()(entry.date);
  const excludedIds = useLeftAtHome(trip && isUnderWay(trip, today) ? trip.id : undefined);
  const place = trip ?? profile;
  const forecast = useForecast(place, entry.date);
  const weather = forecast === 'loading' ? null : forecast;

  return useMemo(() => {
    const plannedIds = stylist.calendar.find((day) => day.entry.id === entry.id)?.plannedIds ?? [];
    const brief = { occasion: entry.occasion, date: entry.date, weather, lat: place.lat, excludedIds };
    return repairLook(stylist, brief, plannedIds);
  }, [stylist, entry, place, weather, excludedIds]);
};
