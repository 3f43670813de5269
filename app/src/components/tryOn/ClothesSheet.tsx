import type { TryOnInput } from '@pleat/core/api/tryOn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapabilities } from '../../hooks/useCapabilities.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.ts';
import OptionCard from '../common/OptionCard.tsx';
import Sheet from '../common/Sheet.tsx';
import OutfitPickerSheet from '../outfit/OutfitPickerSheet.tsx';
import PiecesSheet from '../plan/PiecesSheet.tsx';

type Props = { subject: TryOnInput; onChange: (subject: TryOnInput) => void; onClose: () => void };

const ClothesSheet = ({ subject, onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  const { pick } = usePhotoPicker();
  const { keepPhoto } = useEdits();
  const readsPictures = useCapabilities()?.lens === 'ready';
  const [browsing, setBrowsing] = useState<'outfit' | 'pieces'>();

  const choosePicture = async (): Promise<void> => {
    const [picture] = await pick({ source: 'gallery' });
    if (!picture) return;
    onChange({ imageUrl: await keepPhoto(picture.uri) });
    onClose();
  };

  if (browsing) {
    const sheet = { title: t(`clothes.${browsing}`), onClose };
    return browsing === 'outfit' ? (
      <OutfitPickerSheet {...sheet} onChange={({ id }) => onChange({ outfitId: id })} />
    ) : (
      <PiecesSheet {...sheet} startWith={subject.pieceIds} onChange={(pieceIds) => onChange({ pieceIds })} />
    );
  }

  return (
    <Sheet title={t('clothes.sheet')} onClose={onClose}>
      <OptionCard
        leading="cards-outline"
        title={t('clothes.outfit')}
        description={t('clothes.outfitHint')}
        onPress={() => setBrowsing('outfit')}
      />
      <OptionCard
        leading="hanger"
        title={t('clothes.pieces')}
        description={t('clothes.piecesHint')}
        onPress={() => setBrowsing('pieces')}
      />
      {readsPictures && (
        <OptionCard
          leading="image-multiple-outline"
          title={t('clothes.picture')}
          description={t('clothes.pictureHint')}
          onPress={choosePicture}
        />
      )}
    </Sheet>
  );
};

export default ClothesSheet;
