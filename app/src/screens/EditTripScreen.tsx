import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import Screen from '../components/common/Screen.tsx';
import { useRecord } from '../hooks/useRecords.ts';
import TripForm from '../components/trips/TripForm.tsx';

type Props = StaticScreenProps<{ id?: string } | undefined>;

const EditTripScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const trip = useRecord('trip', route.params?.id);
  return (
    <Screen>
      <DetailHeader title={t(trip ? 'form.edit' : 'form.new')} />
      <TripForm trip={trip} />
    </Screen>
  );
};

export default EditTripScreen;
