import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenLook } from '../../hooks/usePlanActions.ts';
import { useRecords } from '../../hooks/useRecords.ts';
import OptionCard from '../common/OptionCard.tsx';
import Sheet from '../common/Sheet.tsx';
import OutfitPickerSheet from '../outfit/OutfitPickerSheet.tsx';
import PiecesSheet from './PiecesSheet.tsx';

type Props = {
  title: string;
  /** Ticked to begin with, since a change is most often of one piece. */
  startWith?: string[];
  onChange: (look: ChosenLook) => Promise<void>;
  onClose: () => void;
};

/** Asks for a saved outfit or for loose pieces. A member with no outfits goes straight to the pieces. */
const LookPicker = ({ startWith, onChange, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const hasOutfits = useRecords('outfit').length > 0;
  const [source, setSource] = useState<'outfit' | 'pieces' | undefined>(hasOutfits ? undefined : 'pieces');

  if (source === 'outfit') return <OutfitPickerSheet {...sheet} onChange={onChange} />;
  if (source === 'pieces')
    return <PiecesSheet {...sheet} startWith={startWith} onChange={(pieceIds) => onChange({ pieceIds })} />;
  return (
    <Sheet {...sheet}>
      <OptionCard
        leading="cards-outline"
        title={t('pick.outfit')}
        description={t('pick.outfitHint')}
        onPress={() => setSource('outfit')}
      />
      <OptionCard
        leading="hanger"
        title={t('pick.pieces')}
        description={t('pick.piecesHint')}
        onPress={() => setSource('pieces')}
      />
    </Sheet>
  );
};

export default LookPicker;
