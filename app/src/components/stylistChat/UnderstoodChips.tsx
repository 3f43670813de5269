import type { Understood } from '@pleat/core/api/stylistChat';
import { formatTemperature } from '@pleat/core/temperature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';
import type { IconName } from '../common/Icon.tsx';

type Props = { understood: Understood };

const UnderstoodChips = ({ understood }: Props): ReactElement => {
  const { t } = useTranslation(['chat', 'stylist', 'terms']);
  const dayLabel = useDayLabel();
  const { temperatureUnit } = useProfile();
  const { occasion, date, place, conditions, celsius, include, exclude } = understood;
  const groups: [IconName, string[]][] = [
    ['hanger', [occasion ? t(`terms:occasion.${occasion}`) : t('understood.everyday')]],
    ['calendar-blank-outline', [dayLabel(date)]],
    ['map-marker-outline', place ? [place.name] : []],
    ['weather-partly-cloudy', conditions.map((condition) => t(`stylist:conditions.${condition}`))],
    ['thermometer', celsius === null ? [] : [formatTemperature(celsius, temperatureUnit)]],
    ['check', include.map(({ words }) => t('understood.with', { words }))],
    ['cancel', exclude.map(({ words }) => t('understood.without', { words }))],
  ];
  return (
    <View role="group" aria-label={t('understood.label')} style={styles.chips}>
      {groups.flatMap(([icon, labels]) =>
        labels.map((label) => <Badge key={label} icon={icon} label={label} style={styles.chip} />),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { maxWidth: '100%' },
});

export default UnderstoodChips;
