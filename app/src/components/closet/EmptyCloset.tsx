import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useImports } from '../../hooks/useImports.ts';
import { useFirstPullDone } from '../../hooks/useSyncStatus.ts';
import EmptyState from '../common/EmptyState.tsx';
import Loading from '../common/Loading.tsx';

/** Leads to the camera, or to the review if the member has chosen photos already. */
const EmptyCloset = (): ReactElement => {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();
  const loaded = useFirstPullDone();
  const importing = useImports().proposals.length > 0;
  if (!loaded) return <Loading />;

  const state = importing ? 'importing' : 'empty';
  return (
    <EmptyState
      icon="hanger"
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{ label: t(`${state}.action`), onPress: () => navigation.navigate(importing ? 'Review' : 'AddPiece') }}
    />
  );
};

export default EmptyCloset;
