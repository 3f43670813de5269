import { lookKey } from '@pleat/core/closet/outfitPieces';
import type { ProposedDay } from '@pleat/core/plan/proposedWeek';
import type { CalendarEntry } from '@pleat/core/stylist/calendar';
import { useTranslation } from 'react-i18next';
import type { Edit } from '../services/sync/drafts.ts';
import { toast } from '../stores/overlays.ts';
import { useDevice } from './useDevice.ts';
import { useEdits } from './useEdits.ts';
import { useLookActions } from './useLookActions.ts';

/** Saves the days' looks, plans them and removes what they replace, all or nothing. */
export const useWeekApproval = (): ((days: ProposedDay[], replaced: CalendarEntry[]) => Promise<void>) => {
  const { t } = useTranslation('stylist');
  const { batch } = useEdits();
  const { newId } = useDevice();
  const { editsToSave } = useLookActions();

  return async (days, replaced) => {
    const edits = replaced.map(({ entry }): Edit => ({ action: 'remove', type: 'plan', id: entry.id }));
    // A small closet may wear one look twice, which is still one outfit.
    const outfitIds = new Map<string, string>();
    for (const { date, occasion, look } of days) {
      if (!look) continue;
      const key = lookKey(look.pieceIds);
      if (!outfitIds.has(key)) {
        const saving = editsToSave({ pieceIds: look.pieceIds, occasion, source: 'week' });
        outfitIds.set(key, saving.outfitId);
        edits.push(...saving.edits);
      }
      const fields = { date, occasion, outfitId: outfitIds.get(key), status: 'planned' } as const;
      edits.push({ action: 'create', type: 'plan', id: newId(), fields });
    }
    await batch(edits);
    toast(t('week.approved', { count: days.length }));
  };
};
