import type { TripFields } from '@pleat/core/records/trip';
import { lengthOf } from '@pleat/core/trips/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateRange } from '../../hooks/useDateRange.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import PartyButton from './PartyButton.tsx';

type Props = { trip: TripFields & { id: string } };

/** Where, when and with whom. */
const TripSummary = ({ trip }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const dateRange = useDateRange();
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {trip.destination}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {t('trip.dates', { dates: dateRange(trip), count: lengthOf(trip) })}
        </AppText>
      </View>
      <PartyButton tripId={trip.id} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: gutter },
  words: { flex: 1, gap: 2 },
});

export default TripSummary;
