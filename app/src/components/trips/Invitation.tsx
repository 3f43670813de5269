import type { SharedTrip } from '@pleat/core/api/trips';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartyActions } from '../../hooks/useCompanions.ts';
import { useDateRange } from '../../hooks/useDateRange.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';

type Props = { trip: SharedTrip };

const Invitation = ({ trip }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const me = useProfile();
  const dateRange = useDateRange();
  const { accept, part } = usePartyActions(trip.id);

  const decline = async (): Promise<void> => {
    if (await part(me.id)) navigation.goBack();
  };

  return (
    <EmptyState
      icon="bag-suitcase-outline"
      title={t('invitation.title', { name: trip.owner.displayName })}
      message={t('invitation.message', { destination: trip.destination, dates: dateRange(trip) })}
      action={{ label: t('invitation.accept'), onPress: accept }}
    >
      <Button kind="plain" label={t('invitation.decline')} onPress={decline} />
    </EmptyState>
  );
};

export default Invitation;
