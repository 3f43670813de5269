import { addDays } from '@pleat/core/dates';
import { range } from 'es-toolkit';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar.ts';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useToday } from '../../hooks/useToday.ts';
import DayCell from '../calendar/DayCell.tsx';
import Section from '../common/Section.tsx';
import RepairCard from '../plan/RepairCard.tsx';

type Props = { onOpen: (day: string) => void };

/** The next seven days, and a repair for the nearest one that needs it. */
const ComingUp = ({ onOpen }: Props): ReactElement => {
  const { t } = useTranslation('home');
  const today = useToday();
  const looksOn = useCalendar();
  const dayLabel = useDayLabel();
  const days = range(1, 8).map((offset) => addDays(today, offset));
  const blocked = days.flatMap(looksOn).find(({ blockedIds }) => blockedIds.length > 0);

  return (
    <Section title={t('comingUp.title')}>
      <View style={styles.days}>
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <DayCell day={day} heading={dayjs(day).format('ddd')} looks={looksOn(day)} onOpen={onOpen} />
          </View>
        ))}
      </View>
      {blocked && <RepairCard look={blocked} title={t('comingUp.repair', { day: dayLabel(blocked.entry.date) })} />}
    </Section>
  );
};

const styles = StyleSheet.create({ days: { flexDirection: 'row', marginHorizontal: -2 }, day: { flex: 1 } });

export default ComingUp;
