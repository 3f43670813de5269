import type { Trip } from '@pleat/core/records/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTripEvents } from '../../hooks/useTripEvents.ts';
import Icon from '../common/Icon.tsx';
import OptionCard from '../common/OptionCard.tsx';

type Props = { trip: Trip; day: string; onLeave?: () => void };

/** Leads from one of a trip's days to the trip, and names that day's events. */
const TripDayCard = ({ trip, day, onLeave }: Props): ReactElement => {
  const navigation = useNavigation();
  const events = useTripEvents(trip.id).filter(({ date }) => date === day);

  const open = (): void => {
    onLeave?.();
    navigation.navigate('Trip', { id: trip.id });
  };

  return (
    <OptionCard
      leading="bag-suitcase-outline"
      title={trip.name}
      description={events.map(({ title }) => title).join(' · ') || trip.destination}
      trailing={<Icon name="chevron-right" />}
      onPress={open}
    />
  );
};

export default TripDayCard;
