import dayjs from 'dayjs';
import { memo, type ReactElement } from 'react';
import { useCalendar } from '../../hooks/useCalendar.ts';
import { useToday } from '../../hooks/useToday.ts';
import MonthGrid from '../common/MonthGrid.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import DayCell from './DayCell.tsx';

type Props = { onOpen: (day: string) => void };

const MonthView = ({ onOpen }: Props): ReactElement => {
  const today = useToday();
  const looksOn = useCalendar();
  return (
    <ScrollPage>
      <MonthGrid
        initialDay={today}
        renderDay={(day) => (
          <DayCell
            day={day}
            heading={dayjs(day).format('D')}
            looks={looksOn(day)}
            isToday={day === today}
            onOpen={onOpen}
          />
        )}
      />
    </ScrollPage>
  );
};

// Opening a day must not draw the month's pictures again.
export default memo(MonthView);
