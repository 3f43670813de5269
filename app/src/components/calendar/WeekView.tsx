import { addDays, startOfWeek } from '@pleat/core/dates';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import Pager from '../common/Pager.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import WeekRow from './WeekRow.tsx';
import { useDateRange } from '../../hooks/useDateRange.ts';

type Props = { onOpen: (day: string) => void };

const WeekView = ({ onOpen }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const dateRange = useDateRange();
  const looksOn = useCalendar();
  const [dayShown, setDayShown] = useState(today);
  const first = startOfWeek(dayShown, useProfile().weekStart);
  const days = range(7).map((offset) => addDays(first, offset));

  return (
    <ScrollPage>
      <View>
        <Pager
          title={dateRange({ startDate: first, endDate: addDays(first, 6) })}
          previousLabel={t('week.previous')}
          nextLabel={t('week.next')}
          onStep={(by) => setDayShown(addDays(dayShown, 7 * by))}
        />
        {days.map((day) => (
          <WeekRow key={day} day={day} today={today} looks={looksOn(day)} onOpen={onOpen} />
        ))}
      </View>
    </ScrollPage>
  );
};

export default WeekView;
