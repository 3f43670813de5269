import { lookKey } from '@pleat/core/closet/outfitPieces';
import type { TripEvent } from '@pleat/core/records/trip';
import type { Edit } from '../services/sync/drafts.ts';
import { useEdits } from './useEdits.ts';
import { useLookActions } from './useLookActions.ts';
import type { ChosenLook } from './usePlanActions.ts';

export type EventLook = { event: TripEvent; look: ChosenLook };

/** Approves looks for events: saves each as an outfit, once, and puts it on the calendar. */
export const useEventLooks = (): ((approved: EventLook[]) => Promise<void>) => {
  const { batch } = useEdits();
  const { editsToSave } = useLookActions();

  return (approved) => {
    const edits: Edit[] = [];
    const saved = new Map<string, string>();
    const outfitFor = ({ event: { occasion }, look }: EventLook): string => {
      if ('id' in look) return look.id;
      const known = saved.get(lookKey(look.pieceIds));
      if (known) return known;
      const saving = editsToSave({ pieceIds: look.pieceIds, occasion, source: 'trip' });
      saved.set(lookKey(look.pieceIds), saving.outfitId);
      edits.push(...saving.edits);
      return saving.outfitId;
    };

    for (const choice of approved) {
      const { id, date, occasion } = choice.event;
      const outfitId = outfitFor(choice);
      edits.push({
        action: 'create',
        type: 'plan',
        id,
        fields: { tripEventId: id, date, occasion, outfitId, pieceIds: [], status: 'planned' },
      });
    }
    return batch(edits);
  };
};
