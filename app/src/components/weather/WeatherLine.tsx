import type { Weather } from '@pleat/core/api/weather';
import { formatTemperature } from '@pleat/core/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useForecast, type Coordinates } from '../../hooks/useForecast.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import type { IconName } from '../common/Icon.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { place: Coordinates; name: string; date: string };

const iconFor = ({ high, rainChance }: Weather): IconName => {
  if (rainChance >= 60) return high <= 1 ? 'weather-snowy' : 'weather-rainy';
  return rainChance >= 25 ? 'weather-partly-cloudy' : 'weather-sunny';
};

const WeatherLine = ({ place, name, date }: Props): ReactElement => {
  const { t } = useTranslation();
  const { temperatureUnit } = useProfile();
  const answer = useForecast(place, date);
  const forecast = answer === 'loading' ? null : answer;
  const link = forecast?.source.url;
  const credit = (
    <AppText variant="caption" tone={link ? 'accentText' : 'muted'}>
      {forecast?.source.name}
    </AppText>
  );

  return (
    <View style={styles.line}>
      <IconDisc icon={forecast ? iconFor(forecast) : 'cloud-question-outline'} size={touchTarget} fill="tile" />
      <View style={styles.words}>
        <AppText variant="chip">
          {forecast
            ? t('weather.summary', {
                high: formatTemperature(forecast.high, temperatureUnit),
                low: formatTemperature(forecast.low, temperatureUnit),
                rain: Math.round(forecast.rainChance),
              })
            : t(answer === 'loading' ? 'weather.loading' : 'weather.unknown')}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {name}
        </AppText>
      </View>
      {link ? (
        <Touchable role="link" onPress={() => void Linking.openURL(link)} style={styles.credit}>
          {credit}
        </Touchable>
      ) : (
        credit
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  credit: { minHeight: touchTarget, justifyContent: 'center' },
});

export default WeatherLine;
