import type { Trip } from '@pleat/core/records/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventLooks } from '../../hooks/useEventLooks.ts';
import type { TripStyling } from '../../hooks/useTripStyling.ts';
import { toast } from '../../stores/overlays.ts';
import { space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import DetailRow from '../common/DetailRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import Notice from '../common/Notice.tsx';
import EventRow from './EventRow.tsx';
import Itinerary from './Itinerary.tsx';
import ProposedEvent from './ProposedEvent.tsx';
import Suitcase from './Suitcase.tsx';

type Props = { trip: Trip; styling: TripStyling };

const TripProposals = ({ trip, styling }: Props): ReactElement => {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const approve = useEventLooks();
  const { events, proposals, notes, wish, request } = styling;
  const waiting = proposals.filter(({ approved }) => !approved);

  const finish = async (): Promise<void> => {
    if (waiting.length > 0) {
      await approve(waiting);
      toast(t('style.onCalendar', { count: waiting.length }));
    }
    navigation.goBack();
  };

  return (
    <>
      <Itinerary
        trip={trip}
        events={events}
        header={
          <View style={styles.header}>
            {proposals.length > 0 && <Suitcase looks={proposals.map(({ look }) => look.pieceIds)} />}
            {notes.map((note) => (
              <Notice key={note} inline message={note} />
            ))}
            <DetailRow
              label={t('style.options')}
              value={wish.packLight ? t('style.packLight') : undefined}
              onPress={request.reset}
            />
          </View>
        }
        renderEvent={(event) => {
          const proposal = proposals.find((other) => other.event === event);
          if (!proposal) return <EventRow event={event} cover={null} detail={t('event.noLook')} />;
          return <ProposedEvent proposal={proposal} styling={styling} onApprove={() => approve([proposal])} />;
        }}
      />
      <FloatingBar>
        <Button icon="check" label={t(waiting.length > 0 ? 'style.approveAll' : 'common:done')} onPress={finish} />
      </FloatingBar>
    </>
  );
};

const styles = StyleSheet.create({ header: { gap: space.sm } });

export default TripProposals;
