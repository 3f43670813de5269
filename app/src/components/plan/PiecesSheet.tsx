import { limits } from '@pleat/core/limits';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { toast } from '../../stores/overlays.ts';
import ClosetTray from '../closet/ClosetTray.tsx';
import Button from '../common/Button.tsx';

type Props = {
  title: string;
  startWith?: string[];
  onChange: (pieceIds: string[]) => Promise<void> | void;
  onClose: () => void;
};

/** Puts a look together from the closet, with no outfit to save. */
const PiecesSheet = ({ title, startWith = [], onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const closet = useRecordMap('piece');
  // The tray shows no deleted or archived piece, so one could not be unticked.
  const [chosenIds, setChosenIds] = useState(() => startWith.filter((id) => closet.get(id)?.archived === false));

  const toggle = (id: string): void => {
    const next = xor(chosenIds, [id]);
    if (next.length > limits.outfitItems) toast(t('pick.tooMany', { count: limits.outfitItems }));
    else setChosenIds(next);
  };

  const finish = async (): Promise<void> => {
    await onChange(chosenIds);
    onClose();
  };

  return (
    <ClosetTray
      title={title}
      chosenIds={chosenIds}
      onPress={({ id }) => toggle(id)}
      onClose={onClose}
      footer={
        <Button
          label={t('pick.confirm', { count: chosenIds.length })}
          disabled={chosenIds.length === 0}
          onPress={finish}
        />
      }
    />
  );
};

export default PiecesSheet;
