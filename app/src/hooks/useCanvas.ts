import { arrange } from '@pleat/core/canvas/layouts';
import { outfitDefaults, type Outfit, type OutfitItem } from '@pleat/core/records/outfit';
import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { useBoard, type Board } from './useBoard.ts';
import { useDevice } from './useDevice.ts';
import { useEdits } from './useEdits.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';
import { useLookActions, type ProposedLook } from './useLookActions.ts';
import { usePieces } from './usePieces.ts';

type Details = Pick<Outfit, 'name' | 'occasion' | 'visibility' | 'styleTags' | 'wearPreference'>;

export type Canvas = {
  board: Board;
  details: Details;
  describe: (changes: Partial<Details>) => void;
  /** Stands in for a name left blank. */
  suggestedName: string;
  save: () => Promise<void>;
  /** Set once the outfit is safe. Its cover is then captured from these and handed to `finish`. */
  savedItems: OutfitItem[] | null;
  finish: (coverUri: string | null) => Promise<void>;
};

/** One sitting at the canvas: with a saved outfit, or with a new one that may start from a proposed look. */
export const useCanvas = (outfit: Outfit | undefined, look: Partial<ProposedLook>): Canvas => {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const edits = useEdits();
  const { newId } = useDevice();
  const [id] = useState(() => outfit?.id ?? newId());
  const proposed = usePieces(look.pieceIds ?? []);
  const board = useBoard(outfit?.items ?? arrange(proposed));
  const suggestedName = useLookActions().nameFor(board.pieceIds);
  const [changes, setChanges] = useState<Partial<Details>>({});
  const [savedItems, setSavedItems] = useState<OutfitItem[] | null>(null);

  const given = {
    name: outfit?.name ?? '',
    occasion: (outfit ?? look).occasion ?? null,
    ...pick(outfit ?? outfitDefaults, ['visibility', 'styleTags', 'wearPreference']),
  };
  const details = { ...given, ...changes };
  const allowLeaving = useLeaveGuard(board.edited || !isEqual(details, given));

  const save = async (): Promise<void> => {
    const { items } = board;
    const fields = { ...changes, items, ...(details.name.trim() === '' && { name: suggestedName }) };
    if (outfit) await edits.update('outfit', id, fields);
    else await edits.create('outfit', { ...given, source: look.source ?? 'manual', ...fields }, id);
    allowLeaving();
    setSavedItems(items);
  };

  const keepCover = async (uri: string): Promise<void> =>
    edits.update('outfit', id, { coverUrl: await edits.keepPhoto(uri) });

  return {
    board,
    details,
    describe: (more) => setChanges((before) => ({ ...before, ...more })),
    suggestedName,
    save,
    savedItems,
    finish: async (coverUri) => {
      // An outfit without a cover is still drawn from its items.
      if (coverUri) await keepCover(coverUri).catch(() => undefined);
      navigation.dispatch(outfit ? StackActions.pop() : StackActions.replace('Outfit', { id }));
      toast(t('saved'));
    },
  };
};
