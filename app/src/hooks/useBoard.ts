import { laidOut, layered, presentItems, withoutPiece, withPiece } from '@pleat/core/canvas/composition';
import type { Layout } from '@pleat/core/canvas/layouts';
import { adjustPiece, type Adjustment } from '@pleat/core/canvas/placement';
import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import { limits } from '@pleat/core/limits';
import type { OutfitItem } from '@pleat/core/records/outfit';
import type { Piece } from '@pleat/core/records/piece';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { useRecordMap } from './useRecords.ts';
import { useUndoable, type Undoable } from './useUndoable.ts';

export type Board = Pick<Undoable<unknown>, 'canUndo' | 'canRedo' | 'undo' | 'redo'> & {
  /** From back to front. */
  items: OutfitItem[];
  pieceIds: string[];
  edited: boolean;
  selectedId: string | null;
  select: (pieceId: string | null) => void;
  /** Takes the board as a gesture left it. */
  settle: (items: OutfitItem[], selectedId: string | null) => void;
  toggle: (piece: Piece) => void;
  remove: (pieceId: string) => void;
  adjust: (pieceId: string, by: Adjustment) => void;
  layer: (pieceId: string, to: 'front' | 'back') => void;
  layOut: (layout: Layout) => void;
};

/** What lies on the canvas, and every way to change it. */
export const useBoard = (initial: OutfitItem[]): Board => {
  const { t } = useTranslation('canvas');
  const closet = useRecordMap('piece');
  const [opened] = useState(() => presentItems(initial, closet));
  const { value, change, ...history } = useUndoable(opened);
  const [wantedId, select] = useState<string | null>(null);
  // Another phone may delete a piece while it lies here.
  const items = useMemo(() => presentItems(value, closet), [value, closet]);
  const pieceIds = pieceIdsOf({ items });
  const remove: Board['remove'] = (pieceId) => change((now) => withoutPiece(now, pieceId));

  return {
    ...history,
    items,
    pieceIds,
    edited: !isEqual(value, opened),
    selectedId: pieceIds.find((id) => id === wantedId) ?? null,
    select,
    settle: (moved, selectedId) => {
      change(() => moved);
      select(selectedId);
    },
    toggle: (piece) => {
      if (pieceIds.includes(piece.id)) remove(piece.id);
      else if (items.length < limits.outfitItems) change(() => withPiece(items, closet, piece));
      else toast(t('full', { limit: limits.outfitItems }));
    },
    remove,
    adjust: (pieceId, by) => change((now) => adjustPiece(now, pieceId, by)),
    layer: (pieceId, to) => change((now) => layered(now, pieceId, to)),
    layOut: (layout) => change((now) => laidOut(now, closet, layout)),
  };
};
