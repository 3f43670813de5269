import type { Piece } from '@pleat/core/records/piece';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../stores/overlays.ts';
import { doubleTapMs } from '../styles/metrics.ts';
import { usePieceActions } from './usePieceActions.ts';
import { useRecords } from './useRecords.ts';

type Stage = 'dirty' | 'in_wash';

type LaundryBasket = {
  stage: Stage;
  stages: { value: Stage; count: number }[];
  showStage: (stage: Stage) => void;
  pieces: Piece[];
  /** The stage's pieces, less those that the member left out. */
  load: Piece[];
  toggle: (id: string) => void;
  canAdvance: boolean;
  advance: () => Promise<void>;
};

export const useLaundry = (): LaundryBasket => {
  const { t } = useTranslation(['closet', 'common']);
  const closet = useRecords('piece');
  const { editAll } = usePieceActions();
  const piecesAt = (at: Stage): Piece[] => closet.filter((piece) => piece.laundry === at && !piece.archived);
  const [stage, showStage] = useState<Stage>(() => (piecesAt('in_wash').length > 0 ? 'in_wash' : 'dirty'));
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [justMoved, setJustMoved] = useState(false);
  const pieces = piecesAt(stage);
  const load = pieces.filter(({ id }) => !leftOut.includes(id));

  const advance = async (): Promise<void> => {
    await editAll(load, () => ({ laundry: stage === 'dirty' ? 'in_wash' : 'clean' }));
    // "Mark clean" takes the place of "Wash", so a double tap would otherwise skip the wash.
    setJustMoved(true);
    setTimeout(() => setJustMoved(false), doubleTapMs);
    showStage('in_wash');
    const undo = (): Promise<void> => editAll(load, () => ({ laundry: stage })).then(() => showStage(stage));
    toast(t(`laundry.${stage}.done`, { count: load.length }), { label: t('common:undo'), onPress: undo });
  };

  return {
    stage,
    stages: (['dirty', 'in_wash'] as const).map((value) => ({ value, count: piecesAt(value).length })),
    showStage,
    pieces,
    load,
    toggle: (id) => setLeftOut(xor(leftOut, [id])),
    canAdvance: load.length > 0 && !justMoved,
    advance,
  };
};
