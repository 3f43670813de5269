import type { DayLook } from '@pleat/core/plan/looks';
import { repairLook, type Repair } from '@pleat/core/stylist/repair';
import { packingList } from '@pleat/core/trips/packing';
import { useMemo } from 'react';
import { useForecast } from './useForecast.ts';
import { useProfile, useRecordMap, useRecords } from './useRecords.ts';
import { useStylist } from './useStylist.ts';
import { useToday } from './useToday.ts';
import { useTripOn } from './useTripOn.ts';

/** The smallest change that makes a planned look wearable, found on the phone. Null when there is none at hand. */
export const useRepair = ({ entry }: DayLook): Repair | null => {
  const stylist = useStylist();
  const closet = useRecordMap('piece');
  const events = useRecordMap('tripEvent');
  const items = useRecords('packing');
  const profile = useProfile();
  const today = useToday();
  const trip = useTripOn()(entry.date);
  const place = trip ?? profile;
  const forecast = useForecast(place, entry.date);
  const weather = forecast === 'loading' ? null : forecast;

  return useMemo(() => {
    const leftAtHome = (): string[] => {
      if (!trip || trip.startDate >= today) return [];
      const looks = stylist.calendar
        .filter((day) => events.get(day.entry.id)?.tripId === trip.id)
        .map(({ plannedIds }) => plannedIds);
      const list = packingList(
        looks,
        items.filter(({ tripId }) => tripId === trip.id),
        closet,
      );
      const packed = new Set(list.flatMap(({ piece }) => piece?.id ?? []));
      return packed.size > 0 ? [...closet.keys()].filter((id) => !packed.has(id)) : [];
    };
    const plannedIds = stylist.calendar.find((day) => day.entry.id === entry.id)?.plannedIds ?? [];
    const brief = { occasion: entry.occasion, date: entry.date, weather, lat: place.lat, excludedIds: leftAtHome() };
    return repairLook(stylist, brief, plannedIds);
  }, [stylist, closet, events, items, entry, trip, place, today, weather]);
};
