import { addDays, startOfWeek } from '@pleat/core/dates';
import { range } from 'es-toolkit';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import Pager from '../common/Pager.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import WeekRow from './WeekRow.tsx';

type Props = { onOpen: (day: string) => void };

const WeekView = ({ onOpen }: Props): ReactElement => {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const looksOn = useCalendar();
  const [dayShown, setDayShown] = useState(today);
  const first = startOfWeek(dayShown, useProfile().weekStart);
  const days = range(7).map((offset) => addDays(first, offset));

  return (
    <ScrollPage>
      <View>
        <Pager
          title={t('week.range', {
            from: dayjs(first).format(t('week.from')),
            to: dayjs(days.at(-1)).format(t('common:day.formatWithYear')),
          })}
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
