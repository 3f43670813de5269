import { limits } from '@pleat/core/limits';
import type { Trip, TripEvent } from '@pleat/core/records/trip';
import { daysOf } from '@pleat/core/trips/days';
import { useNavigation } from '@react-navigation/native';
import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import { useEventLooks } from '../../hooks/useEventLooks.ts';
import { useLookName } from '../../hooks/useLookName.ts';
import type { DressedEvent } from '../../hooks/useTripEvents.ts';
import DayThumbnail from '../calendar/DayThumbnail.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import EmptyState from '../common/EmptyState.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import DaySheet from '../plan/DaySheet.tsx';
import LookPicker from '../plan/LookPicker.tsx';
import EventRow from './EventRow.tsx';
import EventSheet from './EventSheet.tsx';
import Itinerary from './Itinerary.tsx';

type Props = { trip: Trip; events: DressedEvent[] };

const EventsPage = ({ trip, events }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { batch } = useEdits();
  const { newId } = useDevice();
  const nameOf = useLookName();
  const approve = useEventLooks();
  const [editing, setEditing] = useState<{ event?: TripEvent }>();
  const [dressing, setDressing] = useState<TripEvent>();
  const [openDay, setOpenDay] = useState<string>();
  const room = Math.max(0, limits.tripEvents - events.length);
  const emptyDays = difference(
    daysOf(trip),
    events.map(({ date }) => date),
  ).slice(0, room);

  const fillDays = (): Promise<void> => {
    const everyday = { tripId: trip.id, title: t('event.everyday'), occasion: 'casual' } as const;
    return batch(
      emptyDays.map((date) => ({ action: 'create', type: 'tripEvent', id: newId(), fields: { ...everyday, date } })),
    );
  };

  return (
    <>
      <Itinerary
        trip={trip}
        events={events}
        renderEvent={(event) => (
          <EventRow
            event={event}
            cover={event.look && <DayThumbnail looks={[event.look]} />}
            detail={event.look ? nameOf(event.look) : t('event.chooseLook')}
            onPress={() => (event.look ? setOpenDay(event.look.entry.date) : setDressing(event))}
            trailing={
              <IconButton
                icon="pencil-outline"
                label={t('event.edit', { title: event.title })}
                onPress={() => setEditing({ event })}
              />
            }
          />
        )}
        footer={
          <>
            {events.length === 0 && (
              <EmptyState
                icon="calendar-blank-outline"
                title={t('event.emptyTitle')}
                message={t('event.emptyMessage')}
              />
            )}
            {room === 0 && <Notice inline message={t('event.full', { limit: limits.tripEvents })} />}
            <ButtonRow>
              {room > 0 && (
                <Button kind="secondary" icon="plus" label={t('event.add')} onPress={() => setEditing({})} />
              )}
              {emptyDays.length > 0 && (
                <Button kind="secondary" icon="calendar-range" label={t('event.fill')} onPress={fillDays} />
              )}
            </ButtonRow>
          </>
        }
      />
      {events.length > 0 && (
        <FloatingBar>
          <Button
            icon="creation"
            label={t('style.title')}
            onPress={() => navigation.navigate('StyleTrip', { id: trip.id })}
          />
        </FloatingBar>
      )}
      {editing && (
        <EventSheet
          trip={trip}
          {...editing}
          day={emptyDays[0] ?? trip.startDate}
          onClose={() => setEditing(undefined)}
        />
      )}
      {dressing && (
        <LookPicker
          title={t('event.lookFor', { title: dressing.title })}
          onChange={(look) => approve([{ event: dressing, look }])}
          onClose={() => setDressing(undefined)}
        />
      )}
      {!!openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </>
  );
};

export default EventsPage;
