import type { Piece, PieceFields } from '@pleat/core/records/piece';
import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';
import { useEdits } from './useEdits.ts';
import { useRecords } from './useRecords.ts';

type PieceActions = {
  editAll: (pieces: readonly Piece[], changesFor: (piece: Piece) => Partial<PieceFields>) => Promise<void>;
  /** Asks first, naming how many outfits would lose a piece. */
  confirmDeletion: (pieces: readonly Piece[]) => Promise<boolean>;
  deleteAll: (pieces: readonly Piece[]) => Promise<void>;
};

export const usePieceActions = (): PieceActions => {
  const { t } = useTranslation(['closet', 'common']);
  const edits = useEdits();
  const outfits = useRecords('outfit');

  return {
    editAll: (pieces, changesFor) =>
      edits.batch(
        pieces.map((piece) => ({ action: 'update', type: 'piece', id: piece.id, fields: changesFor(piece) })),
      ),
    deleteAll: (pieces) => edits.batch(pieces.map(({ id }) => ({ action: 'remove', type: 'piece', id }))),
    confirmDeletion: (pieces) => {
      const ids = new Set(pieces.map(({ id }) => id));
      const count = outfits.filter(({ items }) => items.some(({ pieceId }) => ids.has(pieceId))).length;
      return confirm({
        title: t('delete.title', { count: pieces.length }),
        message: count > 0 ? t('delete.inOutfits', { count }) : t('delete.message'),
        confirmLabel: t('common:delete'),
        danger: true,
      });
    },
  };
};
