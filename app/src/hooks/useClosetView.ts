import { filterPieces, noFilter, type ClosetFilter } from '@pleat/core/closet/filter';
import { orderPieces } from '@pleat/core/closet/order';
import { countTags, type TagCount } from '@pleat/core/closet/tags';
import type { Piece } from '@pleat/core/records/piece';
import type { Category } from '@pleat/core/vocabulary/terms';
import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { usePreferences } from '../stores/preferences.ts';
import { useRecords } from './useRecords.ts';

type Settings = ClosetFilter & { category: Category | 'all' };

export type ClosetView = {
  settings: Settings;
  change: (changes: Partial<Settings>) => void;
  clear: () => void;
  shown: Piece[];
  counts: Partial<Record<Category | 'all', number>>;
  tagCounts: TagCount[];
  /** How many choices are made in the filter sheet. */
  activeFilters: number;
  ownsNothing: boolean;
};

/** The closet as one grid shows it. Each caller has filters of its own. */
export const useClosetView = (category: Category | 'all' = 'all'): ClosetView => {
  const pieces = useRecords('piece');
  const [settings, setSettings] = useState<Settings>({ ...noFilter, category });
  const order = usePreferences((preferences) => preferences.closetOrder);
  const ordered = useMemo(() => orderPieces(pieces, order), [pieces, order]);

  const found = useMemo(() => {
    const matching = filterPieces(ordered, settings);
    return {
      shown: settings.category === 'all' ? matching : matching.filter((piece) => piece.category === settings.category),
      counts: { ...countBy(matching, (piece) => piece.category), all: matching.length },
      tagCounts: countTags(matching),
    };
  }, [ordered, settings]);

  const change = (changes: Partial<Settings>): void => setSettings((before) => ({ ...before, ...changes }));
  const { colors, seasons, laundry, favorite, archived } = settings;

  return {
    ...found,
    settings,
    change,
    clear: () => change({ ...noFilter, category: 'all' }),
    activeFilters: colors.length + seasons.length + laundry.length + Number(favorite) + Number(archived),
    ownsNothing: pieces.length === 0,
  };
};
