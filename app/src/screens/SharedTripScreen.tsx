import { itinerarySchema } from '@pleat/core/api/trips';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import MissingPage from '../components/common/MissingPage.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import Invitation from '../components/trips/Invitation.tsx';
import Itinerary from '../components/trips/Itinerary.tsx';
import SharedEventRow from '../components/trips/SharedEventRow.tsx';
import TripChatButton from '../components/trips/TripChatButton.tsx';
import TripSummary from '../components/trips/TripSummary.tsx';
import { useApi } from '../hooks/useApi.ts';
import { ApiError } from '../services/api/ApiError.ts';

type Props = StaticScreenProps<{ id: string }>;

/** Someone else's trip, as a companion or an invited member sees it. */
const SharedTripScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const api = useApi();
  const { id } = route.params;
  const query = useQuery({
    queryKey: ['trips', id, 'itinerary'],
    queryFn: ({ signal }) => api.get(`/shared-trips/${encodeURIComponent(id)}`, itinerarySchema, { signal }),
    subscribed: useIsFocused(),
    refetchInterval: 30_000,
  });

  // What was read before a removal must not stay on screen.
  if (query.error instanceof ApiError && query.error.status === 404) {
    return <MissingPage icon="bag-suitcase-outline" title={t('trip.missing')} />;
  }
  return (
    <Screen>
      <DetailHeader title={query.data?.name}>
        {query.data?.status === 'joined' && <TripChatButton tripId={id} />}
      </DetailHeader>
      <SyncNotice />
      <QueryState query={query}>
        {(trip) =>
          trip.status === 'invited' ? (
            <Invitation trip={trip} />
          ) : (
            <>
              <TripSummary trip={trip} />
              <Itinerary
                trip={trip}
                events={trip.events}
                renderEvent={(event) => <SharedEventRow tripId={id} event={event} />}
                footer={
                  trip.events.length === 0 && (
                    <EmptyState
                      icon="calendar-blank-outline"
                      title={t('event.emptyTitle')}
                      message={t('event.emptyShared', { name: trip.owner.displayName })}
                    />
                  )
                }
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};

export default SharedTripScreen;
