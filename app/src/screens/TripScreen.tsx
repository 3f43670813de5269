import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Loading from '../components/common/Loading.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import EventsPage from '../components/trips/EventsPage.tsx';
import PackingPage from '../components/trips/PackingPage.tsx';
import TripChatButton from '../components/trips/TripChatButton.tsx';
import TripSummary from '../components/trips/TripSummary.tsx';
import { usePacking } from '../hooks/usePacking.ts';
import { useRecord } from '../hooks/useRecords.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';
import { useTripEvents } from '../hooks/useTripEvents.ts';

type Props = StaticScreenProps<{ id: string }>;

const TripScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { id } = route.params;
  const loaded = useFirstPullDone();
  const trip = useRecord('trip', id);
  const events = useTripEvents(id);
  const packing = usePacking(id, events);
  const [page, setPage] = useState<'events' | 'packing'>('events');

  if (!trip) return loaded ? <MissingPage icon="bag-suitcase-outline" title={t('trip.missing')} /> : <Loading />;
  return (
    <Screen>
      <DetailHeader title={trip.name}>
        <TripChatButton tripId={id} />
        <IconButton
          icon="pencil-outline"
          label={t('form.edit')}
          onPress={() => navigation.navigate('EditTrip', { id })}
        />
      </DetailHeader>
      <SyncNotice />
      <TripSummary trip={trip} />
      <PillRow
        pinned
        options={[
          { value: 'events', label: t('trip.events'), count: events.length },
          { value: 'packing', label: t('trip.packing'), count: packing.lines.length },
        ]}
        value={page}
        onChange={setPage}
      />
      {page === 'events' ? <EventsPage trip={trip} events={events} /> : <PackingPage packing={packing} />}
    </Screen>
  );
};

export default TripScreen;
