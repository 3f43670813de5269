import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import type { Outfit } from '@pleat/core/records/outfit';
import { countsAsWear } from '@pleat/core/wear/marks';
import { useTranslation } from 'react-i18next';
import type { Edit } from '../services/sync/drafts.ts';
import { confirm, toast } from '../stores/overlays.ts';
import { useEdits } from './useEdits.ts';
import { useRecords } from './useRecords.ts';

/** Asks, then deletes. `onConfirmed` runs in between, for a page to close before its outfit goes. */
export const useOutfitDeletion = (): ((outfits: readonly Outfit[], onConfirmed?: () => void) => Promise<void>) => {
  const { t } = useTranslation(['outfits', 'common']);
  const { batch } = useEdits();
  const entries = useRecords('plan');

  return async (outfits, onConfirmed) => {
    const count = outfits.length;
    const title = t('delete.title', { count });
    if (!(await confirm({ title, message: t('delete.message'), confirmLabel: t('common:delete'), danger: true })))
      return;
    onConfirmed?.();

    const pieceIdsByOutfit = new Map<string | null, string[]>(outfits.map((outfit) => [outfit.id, pieceIdsOf(outfit)]));
    // A worn day has its own list of pieces. The other days get one, or they would go blank.
    const loosened = entries.flatMap((entry): Edit[] => {
      const pieceIds = pieceIdsByOutfit.get(entry.outfitId);
      if (!pieceIds || countsAsWear(entry.status)) return [];
      return [{ action: 'update', type: 'plan', id: entry.id, fields: { outfitId: null, pieceIds } }];
    });
    await batch([...loosened, ...outfits.map(({ id }): Edit => ({ action: 'remove', type: 'outfit', id }))]);
    toast(t('delete.done', { count }));
  };
};
