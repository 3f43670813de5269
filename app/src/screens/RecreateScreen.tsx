import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Loading from '../components/common/Loading.tsx';
import CommunityPage from '../components/explore/CommunityPage.tsx';
import Recreation from '../components/explore/Recreation.tsx';
import { useLook } from '../hooks/useLook.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';

type Props = StaticScreenProps<{ id: string }>;

const RecreateScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const query = useLook(route.params.id);
  const closetLoaded = useFirstPullDone();
  return (
    <CommunityPage query={query} title={t('recreate.title')} gone={t('look.gone')}>
      {(look) => (closetLoaded ? <Recreation model={look} /> : <Loading />)}
    </CommunityPage>
  );
};

export default RecreateScreen;
