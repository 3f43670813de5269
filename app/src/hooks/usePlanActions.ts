import { lookKey } from '@pleat/core/closet/outfitPieces';
import type { Outfit } from '@pleat/core/records/outfit';
import type { PlanEntry, PlanEntryFields } from '@pleat/core/records/planEntry';
import { noop, pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { haptics } from '../services/device/haptics.ts';
import { toast } from '../stores/overlays.ts';
import { useDayLabel } from './useDayLabel.ts';
import { useEdits } from './useEdits.ts';
import { useRecordMap, useRecords } from './useRecords.ts';

/** A saved outfit, or loose pieces. */
export type ChosenLook = Outfit | { pieceIds: string[] };

type PlanActions = {
  /** A look that is planned for that day already is not added again. */
  add: (date: string, look: ChosenLook, status: 'planned' | 'worn') => Promise<void>;
  /** Going back to `planned` is the undo. */
  mark: (entry: PlanEntry, status: 'planned' | 'worn' | 'skipped') => Promise<void>;
  markChanged: (entry: PlanEntry, worn: ChosenLook) => Promise<void>;
  /** Changes this entry alone, never the saved outfit that other days may share. */
  replan: (entry: PlanEntry, look: ChosenLook) => Promise<void>;
  move: (entry: PlanEntry, date: string) => Promise<void>;
  remove: (entry: PlanEntry) => Promise<void>;
};

const planning = (look: ChosenLook): Pick<PlanEntryFields, 'outfitId' | 'pieceIds'> =>
  'id' in look ? { outfitId: look.id, pieceIds: [] } : { outfitId: null, pieceIds: look.pieceIds };

export const usePlanActions = (): PlanActions => {
  const { t } = useTranslation(['calendar', 'common']);
  const edits = useEdits();
  const entries = useRecords('plan');
  const outfits = useRecordMap('outfit');
  const dayLabel = useDayLabel();

  const offerUndo = (message: string, entry: PlanEntry, fields: (keyof PlanEntryFields)[]): void =>
    toast(message, { label: t('common:undo'), onPress: () => edits.update('plan', entry.id, pick(entry, fields)) });

  return {
    add: async (date, look, status) => {
      const occasion = ('id' in look ? look.occasion : null) ?? 'casual';
      const fields = planning(look);
      const waiting = entries.find(
        (entry) =>
          entry.date === date &&
          entry.status === 'planned' &&
          entry.outfitId === fields.outfitId &&
          lookKey(entry.pieceIds) === lookKey(fields.pieceIds),
      );
      await (waiting
        ? edits.update('plan', waiting.id, { status })
        : edits.create('plan', { date, occasion, status, ...fields }));
      if (status === 'worn') haptics.success();
      toast(t(status === 'worn' ? 'done.logged' : 'common:look.planned', { day: dayLabel(date) }));
    },
    mark: ({ id, status: was, outfitId, wornPieceIds }, status) => {
      // Once its outfit is deleted, the mark is all that knows the day's pieces.
      const lastTrace = was === 'worn' && outfitId !== null && !outfits.has(outfitId) && wornPieceIds.length > 0;
      const saved = edits.update('plan', id, { status, ...(lastTrace && planning({ pieceIds: wornPieceIds })) });
      if (status === 'worn') saved.then(haptics.success, noop);
      return saved;
    },
    markChanged: ({ id }, worn) => {
      const { outfitId, pieceIds } = planning(worn);
      // Unmarking first makes the new list count even where it equals the one that it replaces.
      return edits.batch([
        { action: 'update', type: 'plan', id, fields: { status: 'planned' } },
        {
          action: 'update',
          type: 'plan',
          id,
          fields: { status: 'changed', changedToOutfitId: outfitId, wornPieceIds: pieceIds },
        },
      ]);
    },
    replan: async (entry, look) => {
      await edits.update('plan', entry.id, planning(look));
      offerUndo(t('done.replanned'), entry, ['outfitId', 'pieceIds']);
    },
    move: async (entry, date) => {
      await edits.update('plan', entry.id, { date });
      offerUndo(t('done.moved', { day: dayLabel(date) }), entry, ['date']);
    },
    remove: async (entry) => {
      await edits.remove('plan', entry.id);
      offerUndo(t('done.removed'), entry, []);
    },
  };
};
