import { addDays, startOfWeek } from '@pleat/core/dates';
import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useRecords.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Pager from './Pager.tsx';

type Props = {
  initialDay: string;
  renderDay: (day: string) => ReactNode;
  /** Keeps one height for every month, so that a sheet's arrows stay under the thumb. */
  sixWeeks?: boolean;
};

/** A month in seven columns from the member's first weekday, with arrows to the others. */
const MonthGrid = ({ initialDay, renderDay, sixWeeks }: Props): ReactElement => {
  const { t } = useTranslation();
  const { weekStart } = useProfile();
  const [month, setMonth] = useState(initialDay.slice(0, 7));
  const first = startOfWeek(`${month}-01`, weekStart);
  const inMonth = (day: string): boolean => day.startsWith(month);
  const weeks = chunk(
    range(42).map((offset) => addDays(first, offset)),
    7,
  ).filter((week) => sixWeeks || week.some(inMonth));

  return (
    <View style={styles.month}>
      <Pager
        title={dayjs(month).format(t('month.format'))}
        previousLabel={t('month.previous')}
        nextLabel={t('month.next')}
        onStep={(by) => setMonth(dayjs(month).add(by, 'month').format('YYYY-MM'))}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText key={day} variant="caption" tone="secondary" centered style={styles.column}>
            {dayjs(day).format('ddd')}
          </AppText>
        ))}
      </View>
      {/* Keyed by place, so that the next month reuses the cells. */}
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, styles.days]}>
          {week.map((day, column) => (
            <View key={column} style={styles.column}>
              {inMonth(day) && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  month: { gap: space.xs },
  week: { flexDirection: 'row' },
  days: { minHeight: touchTarget },
  column: { flex: 1 },
});

export default MonthGrid;
