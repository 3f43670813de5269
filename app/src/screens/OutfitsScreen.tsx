import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddMenu from '../components/common/AddMenu.tsx';
import Button from '../components/common/Button.tsx';
import ButtonRow from '../components/common/ButtonRow.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import GridHeader from '../components/common/GridHeader.tsx';
import Screen from '../components/common/Screen.tsx';
import OutfitBrowser from '../components/outfit/OutfitBrowser.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import TryOnButton from '../components/tryOn/TryOnButton.tsx';
import { useOutfitDeletion } from '../hooks/useOutfitDeletion.ts';
import { useOutfitsView } from '../hooks/useOutfitsView.ts';
import { useSelection } from '../hooks/useSelection.ts';
import { useTryOnEngine } from '../hooks/useTryOnEngine.ts';

const OutfitsScreen = (): ReactElement => {
  const { t } = useTranslation(['outfits', 'common']);
  const navigation = useNavigation();
  const view = useOutfitsView();
  const selection = useSelection(view.shown);
  const deleteOutfits = useOutfitDeletion();
  const count = selection.chosen.length;
  const toTryOn = useTryOnEngine().state !== 'unavailable' && count === 1 && selection.chosen[0];
  const openCanvas = (): void => navigation.navigate('Canvas');

  return (
    <Screen>
      <GridHeader
        title={t('title')}
        selection={selection}
        search={{ label: t('search'), value: view.filter.search, onChange: (search) => view.change({ search }) }}
      />
      <SyncNotice />
      <OutfitBrowser
        view={view}
        behaviorOf={({ id }) => ({
          checked: selection.checked(id),
          onPress: () => (selection.active ? selection.toggle(id) : navigation.navigate('Outfit', { id })),
          onLongPress: () => selection.toggle(id),
        })}
        onCreate={openCanvas}
      />
      {selection.active ? (
        <FloatingBar>
          <ButtonRow>
            {toTryOn && <TryOnButton kind="primary" subject={{ outfitId: toTryOn.id }} />}
            <Button
              kind="danger"
              icon="trash-can-outline"
              label={toTryOn ? t('common:delete') : t('delete.selected', { count })}
              accessibilityLabel={t('delete.selected', { count })}
              onPress={() => deleteOutfits(selection.chosen, selection.clear)}
            />
          </ButtonRow>
        </FloatingBar>
      ) : (
        <AddMenu
          label={t('add.title')}
          actions={[
            { icon: 'gesture-tap', label: t('add.canvas'), onPress: openCanvas },
            { icon: 'creation', label: t('add.ai'), onPress: () => navigation.navigate('AiOutfit') },
          ]}
        />
      )}
    </Screen>
  );
};

export default OutfitsScreen;
