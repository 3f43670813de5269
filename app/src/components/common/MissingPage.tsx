import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from './DetailHeader.tsx';
import EmptyState from './EmptyState.tsx';
import type { IconName } from './Icon.tsx';
import Screen from './Screen.tsx';

type Props = { icon: IconName; title: string };

/** Stands in for the page of a record that was deleted, or that a stale link names. */
const MissingPage = ({ icon, title }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <DetailHeader />
      <EmptyState icon={icon} title={title} action={{ label: t('goBack'), onPress: () => navigation.goBack() }} />
    </Screen>
  );
};

export default MissingPage;
