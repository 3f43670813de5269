import { arrange } from '@pleat/core/canvas/layouts';
import { holdsExactly } from '@pleat/core/closet/outfitPieces';
import { limits } from '@pleat/core/limits';
import type { Outfit } from '@pleat/core/records/outfit';
import type { Category, Occasion } from '@pleat/core/vocabulary/terms';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Edit } from '../services/sync/drafts.ts';
import { toast } from '../stores/overlays.ts';
import { useDayLabel } from './useDayLabel.ts';
import { useDevice } from './useDevice.ts';
import { useEdits } from './useEdits.ts';
import { usePieceLookup } from './usePieces.ts';
import { useRecords } from './useRecords.ts';

export type ProposedLook = { pieceIds: readonly string[]; occasion: Occasion; source: Outfit['source'] };

type LookToSave = Pick<ProposedLook, 'pieceIds'> & Pick<Outfit, 'occasion' | 'source'>;

type LookActions = {
  /** The saved outfit of exactly these pieces, if there is one. */
  savedAs: (pieceIds: readonly string[]) => Outfit | undefined;
  nameFor: (pieceIds: readonly string[]) => string;
  /** For a batch of the caller's own. There are no edits if the look is saved already. */
  editsToSave: (look: LookToSave) => { outfitId: string; edits: Edit[] };
  save: (look: LookToSave) => Promise<string>;
  /** Saves a proposed look first. Planning the same outfit twice for a day adds nothing. */
  plan: (look: ProposedLook | Outfit, date: string) => Promise<void>;
};

const namingOrder: Category[] = ['dress', 'top', 'bottom', 'outerwear', 'shoes', 'bag', 'accessory'];

export const useLookActions = (): LookActions => {
  const { t } = useTranslation();
  const { batch } = useEdits();
  const { newId } = useDevice();
  const dayLabel = useDayLabel();
  const piecesOf = usePieceLookup();
  const outfits = useRecords('outfit');
  const entries = useRecords('plan');

  const savedAs: LookActions['savedAs'] = (pieceIds) => outfits.find((outfit) => holdsExactly(outfit, pieceIds));

  const nameFor: LookActions['nameFor'] = (pieceIds) => {
    const [first = t('look.unnamed'), second] = sortBy(piecesOf(pieceIds), [
      ({ category }) => namingOrder.indexOf(category),
    ]).map(({ name }) => name);
    const both = second && t('look.name', { first, second });
    return both && both.length <= limits.nameLength ? both : first;
  };

  const editsToSave: LookActions['editsToSave'] = ({ pieceIds, occasion, source }) => {
    const saved = savedAs(pieceIds);
    if (saved) return { outfitId: saved.id, edits: [] };
    const id = newId();
    const fields = { name: nameFor(pieceIds), items: arrange(piecesOf(pieceIds)), occasion, source };
    return { outfitId: id, edits: [{ action: 'create', type: 'outfit', id, fields }] };
  };

  return {
    savedAs,
    nameFor,
    editsToSave,
    save: async (look) => {
      const { outfitId, edits } = editsToSave(look);
      await batch(edits);
      toast(t('look.saved'));
      return outfitId;
    },
    plan: async (look, date) => {
      const { outfitId, edits } = 'id' in look ? { outfitId: look.id, edits: [] } : editsToSave(look);
      if (!entries.some((entry) => entry.date === date && entry.outfitId === outfitId && entry.status === 'planned')) {
        await batch([
          ...edits,
          {
            action: 'create',
            type: 'plan',
            id: newId(),
            fields: { date, outfitId, occasion: look.occasion ?? 'casual', status: 'planned' },
          },
        ]);
      }
      toast(t('look.planned', { day: dayLabel(date) }));
    },
  };
};
