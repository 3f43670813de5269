import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NewPieceForm from '../components/closet/NewPieceForm.tsx';
import CameraNotice from '../components/common/CameraNotice.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import OptionCard from '../components/common/OptionCard.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TipsCard from '../components/common/TipsCard.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useAddPhotos, usePhotosToAdd } from '../hooks/useAddPhotos.ts';

const AddPieceScreen = (): ReactElement => {
  const { t } = useTranslation('closet');
  const actions = useAddPhotos();
  const [uri, ...later] = usePhotosToAdd().uris;
  useEffect(() => () => usePhotosToAdd.setState({ uris: [] }), []);

  return (
    <Screen>
      <DetailHeader title={t('add.title')} />
      <SyncNotice />
      {uri ? (
        <NewPieceForm
          key={uri}
          uri={uri}
          remaining={later.length}
          onNext={() => usePhotosToAdd.setState({ uris: later })}
        />
      ) : (
        <ScrollPage>
          <CameraNotice inline />
          {actions.map(({ icon, label, onPress }) => (
            <OptionCard key={icon} leading={icon} title={label} onPress={onPress} />
          ))}
          <TipsCard title={t('add.tipsTitle')} lines={t('add.tips', { returnObjects: true })} />
        </ScrollPage>
      )}
    </Screen>
  );
};

export default AddPieceScreen;
