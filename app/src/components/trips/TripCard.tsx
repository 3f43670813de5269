import type { SharedTrip } from '@pleat/core/api/trips';
import { daysBetween } from '@pleat/core/dates';
import type { Trip } from '@pleat/core/records/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateRange } from '../../hooks/useDateRange.ts';
import { useToday } from '../../hooks/useToday.ts';
import Avatar from '../common/Avatar.tsx';
import Badge from '../common/Badge.tsx';
import OptionCard from '../common/OptionCard.tsx';

type Props = { trip: Trip | SharedTrip };

const TripCard = ({ trip }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const today = useToday();
  const dateRange = useDateRange();
  const shared = 'owner' in trip ? trip : undefined;
  const countdown =
    trip.endDate >= today && t('list.countdown', { count: Math.max(0, daysBetween(today, trip.startDate)) });
  const badge = shared?.status === 'invited' ? t('party.invited') : countdown;

  return (
    <OptionCard
      leading={shared ? <Avatar member={shared.owner} /> : 'bag-suitcase-outline'}
      title={trip.name}
      description={trip.destination}
      footnote={dateRange(trip)}
      trailing={!!badge && <Badge label={badge} />}
      onPress={() => navigation.navigate(shared ? 'SharedTrip' : 'Trip', { id: trip.id })}
    />
  );
};

export default TripCard;
