import type { DayLook } from '@pleat/core/plan/looks';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLookName } from '../../hooks/useLookName.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Touchable from '../common/Touchable.tsx';
import { statusOf } from '../plan/lookStatus.ts';
import DayThumbnail from './DayThumbnail.tsx';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { useTripOn } from '../../hooks/useTripOn.ts';
import Badge from '../common/Badge.tsx';

type Props = { day: string; today: string; looks: DayLook[]; onOpen: (day: string) => void };

const WeekRow = ({ day, today, looks, onOpen }: Props): ReactElement => {
  const { t } = useTranslation(['calendar', 'terms']);
  const nameOf = useLookName();
  const trip = useTripOn()(day);
  const events = useRecordMap('tripEvent');
  const undressed = [...events.values()].filter(({ date, approved }) => date === day && !approved);

  return (
    <Touchable onPress={() => onOpen(day)} style={[styles.line, styles.row]}>
      <View style={[styles.date, day === today && styles.today]}>
        <AppText variant="caption" tone={day === today ? 'ink' : 'secondary'}>
          {dayjs(day).format('ddd')}
        </AppText>
        <AppText variant="section">{dayjs(day).date()}</AppText>
      </View>
      <View style={styles.looks}>
        {trip && (
          <Badge
            icon="bag-suitcase"
            label={[trip.name, ...undressed.map(({ title }) => title)].join(' · ')}
            style={styles.trip}
          />
        )}
        {looks.map((look) => (
          <View key={look.entry.id} style={styles.line}>
            <View style={styles.thumbnail}>
              <DayThumbnail looks={[look]} />
            </View>
            <View style={styles.words}>
              <AppText variant="cardTitle" numberOfLines={2}>
                {nameOf(look)}
              </AppText>
              <AppText variant="detail" tone={look.needsRepair ? 'danger' : 'secondary'}>
                {events.get(look.entry.id)?.title ?? t(`terms:occasion.${look.entry.occasion}`)} ·{' '}
                {t(`status.${statusOf(look)}`)}
              </AppText>
            </View>
          </View>
        ))}
        {looks.length === 0 && !trip && (
          <AppText variant="detail" tone="muted">
            {t(day < today ? 'day.unlogged' : 'day.free')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  row: { paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider },
  date: { minWidth: touchTarget, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.tile },
  today: { backgroundColor: colors.accent },
  looks: { flex: 1, gap: space.sm },
  trip: { alignSelf: 'flex-start', maxWidth: '100%', overflow: 'hidden' },
  thumbnail: { width: 48 },
  words: { flex: 1, gap: 2 },
});

export default WeekRow;
