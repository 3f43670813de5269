import { eventCoverSchema, type SharedEvent } from '@pleat/core/api/trips';
import { boardRatio } from '@pleat/core/canvas/board';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../hooks/useApi.ts';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import Picture from '../common/Picture.tsx';
import Sheet from '../common/Sheet.tsx';
import EventRow from './EventRow.tsx';

type Props = { tripId: string; event: SharedEvent };

/** A companion sees the look as one picture, and none of the pieces behind it. */
const SharedEventRow = ({ tripId, event }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const api = useApi();
  const [enlarged, setEnlarged] = useState(false);
  const { data } = useQuery({
    queryKey: ['trips', tripId, 'cover', event.id],
    queryFn: ({ signal }) => api.get(`/shared-trips/${tripId}/events/${event.id}/cover`, eventCoverSchema, { signal }),
    enabled: event.approved,
  });

  const url = event.approved && data?.coverUrl;
  if (!url) return <EventRow event={event} cover={null} detail={event.approved ? undefined : t('event.noLook')} />;
  const label = t('event.lookFor', { title: event.title });
  return (
    <>
      <EventRow event={event} cover={<Picture url={url} label={label} />} onPress={() => setEnlarged(true)} />
      {enlarged && (
        <Sheet title={event.title} onClose={() => setEnlarged(false)}>
          <View style={styles.large}>
            <Picture url={url} size="full" label={label} />
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  large: { aspectRatio: boardRatio, overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.tile },
});

export default SharedEventRow;
