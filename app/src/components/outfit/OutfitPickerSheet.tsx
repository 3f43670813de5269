import type { Outfit } from '@pleat/core/records/outfit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutfitsView } from '../../hooks/useOutfitsView.ts';
import SearchField from '../common/SearchField.tsx';
import Sheet from '../common/Sheet.tsx';
import OutfitBrowser from './OutfitBrowser.tsx';

type Props = { title: string; onChange: (outfit: Outfit) => unknown; onClose: () => void };

/** The one sheet for choosing a saved outfit. A tap closes it, then reports the outfit. */
const OutfitPickerSheet = ({ title, onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const navigation = useNavigation();
  const view = useOutfitsView();

  const choose = (outfit: Outfit): void => {
    onClose();
    onChange(outfit);
  };

  const create = (): void => {
    onClose();
    navigation.navigate('Canvas');
  };

  return (
    <Sheet tall title={title} onClose={onClose}>
      {!view.hasNone && (
        <SearchField label={t('search')} value={view.filter.search} onChange={(search) => view.change({ search })} />
      )}
      <OutfitBrowser view={view} behaviorOf={(outfit) => ({ onPress: () => choose(outfit) })} onCreate={create} />
    </Sheet>
  );
};

export default OutfitPickerSheet;
