import { packingList } from '@pleat/core/trips/packing';
import { useMemo } from 'react';
import { useRecordMap, useRecords } from './useRecords.ts';
import { useStylist } from './useStylist.ts';

/** The ids of the pieces that are not on a trip's packing list. None without a trip, or while its list has no piece. */
export const useLeftAtHome = (tripId: string | undefined): string[] => {
  const { calendar } = useStylist();
  const closet = useRecordMap('piece');
  const events = useRecordMap('tripEvent');
  const items = useRecords('packing');

  return useMemo(() => {
    if (!tripId) return [];
    const looks = calendar
      .filter(({ entry }) => events.get(entry.id)?.tripId === tripId)
      .map(({ plannedIds, usedIds }) => [...plannedIds, ...usedIds]);
    const list = packingList(
      looks,
      items.filter((item) => item.tripId === tripId),
      closet,
    );
    const packed = new Set(list.flatMap(({ piece }) => piece?.id ?? []));
    return packed.size > 0 ? [...closet.keys()].filter((id) => !packed.has(id)) : [];
  }, [calendar, closet, events, items, tripId]);
};
