import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AddMenu from '../components/common/AddMenu.tsx';
import Button from '../components/common/Button.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import GridHeader from '../components/common/GridHeader.tsx';
import Screen from '../components/common/Screen.tsx';
import OutfitBrowser from '../components/outfit/OutfitBrowser.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import TryOnBadge from '../components/tryOn/TryOnBadge.tsx';
import { useOutfitDeletion } from '../hooks/useOutfitDeletion.ts';
import { useOutfitsView } from '../hooks/useOutfitsView.ts';
import { useSelection } from '../hooks/useSelection.ts';

const OutfitsScreen = (): ReactElement => {
  const { t } = useTranslation(['outfits', 'common']);
  const navigation = useNavigation();
  const view = useOutfitsView();
  const selection = useSelection(view.shown);
  const deleteOutfits = useOutfitDeletion();
  const count = selection.chosen.length;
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
        actionOf={({ id, name }) =>
          !selection.active && <TryOnBadge subject={{ outfitId: id }} name={name} style={styles.tryOn} />
        }
        onCreate={openCanvas}
      />
      {selection.active ? (
        <FloatingBar>
          <Button
            kind="danger"
            icon="trash-can-outline"
            label={t('delete.selected', { count })}
            onPress={() => deleteOutfits(selection.chosen, selection.clear)}
          />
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

const styles = StyleSheet.create({ tryOn: { bottom: 0, right: 0 } });

export default OutfitsScreen;
