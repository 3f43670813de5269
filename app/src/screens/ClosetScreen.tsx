import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BulkActions from '../components/closet/BulkActions.tsx';
import ClosetBrowser from '../components/closet/ClosetBrowser.tsx';
import ClosetFilters from '../components/closet/ClosetFilters.tsx';
import EmptyCloset from '../components/closet/EmptyCloset.tsx';
import AddMenu from '../components/common/AddMenu.tsx';
import CameraNotice from '../components/common/CameraNotice.tsx';
import GridHeader from '../components/common/GridHeader.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Screen from '../components/common/Screen.tsx';
import ImportStrip from '../components/lens/ImportStrip.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useAddPhotos } from '../hooks/useAddPhotos.ts';
import { useClosetView } from '../hooks/useClosetView.ts';
import { useSelection } from '../hooks/useSelection.ts';

const ClosetScreen = (): ReactElement => {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const view = useClosetView();
  const selection = useSelection(view.shown);
  const addActions = useAddPhotos();

  return (
    <Screen>
      <GridHeader
        title={t(view.settings.archived ? 'archiveTitle' : 'title')}
        selection={selection}
        search={{ label: t('search'), value: view.settings.search, onChange: (search) => view.change({ search }) }}
      >
        <IconButton icon="washing-machine" label={t('laundry.title')} onPress={() => navigation.navigate('Laundry')} />
        <ClosetFilters view={view} />
      </GridHeader>
      <SyncNotice />
      <CameraNotice />
      <ImportStrip />
      <ClosetBrowser
        view={view}
        behaviorOf={({ id }) => ({
          checked: selection.checked(id),
          onPress: () => (selection.active ? selection.toggle(id) : navigation.navigate('Piece', { id })),
          onLongPress: () => selection.toggle(id),
        })}
        empty={<EmptyCloset />}
      />
      {selection.active ? (
        <BulkActions selection={selection} />
      ) : (
        <AddMenu label={t('add.title')} actions={addActions} />
      )}
    </Screen>
  );
};

export default ClosetScreen;
