import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import Screen from '../components/common/Screen.tsx';
import StyleTripPage from '../components/trips/StyleTripPage.tsx';
import { useRecord } from '../hooks/useRecords.ts';

type Props = StaticScreenProps<{ id: string }>;

const StyleTripScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const trip = useRecord('trip', route.params.id);
  if (!trip) return <MissingPage icon="bag-suitcase-outline" title={t('trip.missing')} />;
  return (
    <Screen>
      <DetailHeader title={t('style.title')} />
      <StyleTripPage trip={trip} />
    </Screen>
  );
};

export default StyleTripScreen;
