import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstPullDone } from '../../hooks/useSyncStatus.ts';
import DetailHeader from '../common/DetailHeader.tsx';
import Loading from '../common/Loading.tsx';
import MissingPage from '../common/MissingPage.tsx';
import Screen from '../common/Screen.tsx';

/** The page of an outfit that is deleted, or that has yet to reach a new phone. */
const AbsentOutfit = (): ReactElement => {
  const { t } = useTranslation('outfits');
  return useFirstPullDone() ? (
    <MissingPage icon="cards-outline" title={t('gone')} />
  ) : (
    <Screen>
      <DetailHeader />
      <Loading />
    </Screen>
  );
};

export default AbsentOutfit;
