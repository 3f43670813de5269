import { countTags, type TagCount } from '@pleat/core/closet/tags';
import { filterOutfits, newestFirst, noOutfitFilter, type OutfitFilter } from '@pleat/core/outfits/browse';
import type { Outfit } from '@pleat/core/records/outfit';
import { useMemo, useState } from 'react';
import { useRecordMap, useRecords } from './useRecords.ts';

export type OutfitsView = {
  filter: OutfitFilter;
  change: (changes: Partial<OutfitFilter>) => void;
  shown: Outfit[];
  tagCounts: TagCount[];
  hasNone: boolean;
};

/** The saved outfits as one grid shows them. Each caller has a filter of its own. */
export const useOutfitsView = (): OutfitsView => {
  const outfits = useRecords('outfit');
  const closet = useRecordMap('piece');
  const [filter, setFilter] = useState(noOutfitFilter);
  const ordered = useMemo(() => newestFirst(outfits), [outfits]);
  const shown = useMemo(() => filterOutfits(ordered, closet, filter), [ordered, closet, filter]);
  const tagCounts = useMemo(() => countTags(shown), [shown]);

  return {
    filter,
    change: (changes) => setFilter((before) => ({ ...before, ...changes })),
    shown,
    tagCounts,
    hasNone: outfits.length === 0,
  };
};
