import type { Outfit } from '@pleat/core/records/outfit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton.tsx';
import CoverHero from './CoverHero.tsx';
import OutfitCover from './OutfitCover.tsx';

type Props = { outfit: Outfit };

const OutfitHero = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const edit = (): void => navigation.navigate('Canvas', { outfitId: outfit.id });
  return (
    <CoverHero
      label={t('picture', { name: outfit.name })}
      corner={<IconButton icon="pencil-outline" fill="accent" label={t('edit')} onPress={edit} />}
    >
      <OutfitCover look={outfit} size="full" />
    </CoverHero>
  );
};

export default OutfitHero;
