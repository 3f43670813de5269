import { useState } from 'react';
import { haptics } from '../services/device/haptics.ts';
import { useBackAction } from './useBackAction.ts';

export type Selection<T> = {
  active: boolean;
  chosen: T[];
  /** Undefined outside selection mode, where tiles show no check circle. */
  checked: (id: string) => boolean | undefined;
  toggle: (id: string) => void;
  chooseAll: () => void;
  clear: () => void;
};

/** Long-press selection over a grid. Only what is in the grid counts, and unchoosing the last one ends it. */
export const useSelection = <T extends { id: string }>(shown: readonly T[]): Selection<T> => {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const chosen = ids.size > 0 ? shown.filter(({ id }) => ids.has(id)) : [];
  const active = chosen.length > 0;
  const clear = (): void => setIds(new Set());
  useBackAction(active, clear);

  const toggle = (id: string): void => {
    if (!active) haptics.pickUp();
    const next = new Set(chosen.map((record) => record.id));
    if (!next.delete(id)) next.add(id);
    setIds(next);
  };

  return {
    active,
    chosen,
    checked: (id) => (active ? ids.has(id) : undefined),
    toggle,
    chooseAll: () => setIds(new Set(shown.map(({ id }) => id))),
    clear,
  };
};
