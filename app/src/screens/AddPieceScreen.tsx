import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText.tsx';
import CameraNotice from '../components/common/CameraNotice.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import OptionCard from '../components/common/OptionCard.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TipsCard from '../components/common/TipsCard.tsx';
import ImportStrip from '../components/lens/ImportStrip.tsx';
import PauseNotice from '../components/lens/PauseNotice.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useAddPhotos } from '../hooks/useAddPhotos.ts';
import { useCapabilities } from '../hooks/useCapabilities.ts';

const AddPieceScreen = (): ReactElement => {
  const { t } = useTranslation(['closet', 'lens']);
  const actions = useAddPhotos();
  const capabilities = useCapabilities();
  const lens = capabilities && (capabilities.lens ?? 'unavailable');

  return (
    <Screen>
      <DetailHeader title={t('add.title')} />
      <SyncNotice />
      <ImportStrip />
      <ScrollPage>
        <CameraNotice inline />
        {actions.map(({ icon, label, onPress }) => (
          <OptionCard key={icon} leading={icon} title={label} onPress={onPress} />
        ))}
        {lens === 'ready' && <AppText tone="secondary">{t('lens:intro')}</AppText>}
        {lens && lens !== 'ready' && <PauseNotice pause={{ reason: lens }} />}
        <TipsCard title={t('add.tipsTitle')} lines={t('add.tips', { returnObjects: true })} />
      </ScrollPage>
    </Screen>
  );
};

export default AddPieceScreen;
