import { formatTemperature } from '@pleat/core/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useForecast, type Coordinates } from '../../hooks/useForecast.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';

type Props = { place: Coordinates; day: string };

const DayHeading = ({ place, day }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const dayLabel = useDayLabel();
  const { temperatureUnit } = useProfile();
  const forecast = useForecast(place, day);
  return (
    <View style={styles.heading}>
      <AppText variant="section" role="heading">
        {dayLabel(day)}
      </AppText>
      {forecast !== null && forecast !== 'loading' && (
        <AppText variant="caption" tone="secondary">
          {t('trip.weather', {
            high: formatTemperature(forecast.high, temperatureUnit),
            rain: Math.round(forecast.rainChance),
          })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', paddingTop: space.sm },
});

export default DayHeading;
