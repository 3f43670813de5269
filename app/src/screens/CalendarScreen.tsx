import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarAddMenu from '../components/calendar/CalendarAddMenu.tsx';
import MonthView from '../components/calendar/MonthView.tsx';
import WeekView from '../components/calendar/WeekView.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Loading from '../components/common/Loading.tsx';
import PillRow from '../components/common/PillRow.tsx';
import Screen from '../components/common/Screen.tsx';
import TitleHeader from '../components/common/TitleHeader.tsx';
import DaySheet from '../components/plan/DaySheet.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';

const views = ['month', 'week'] as const;

const CalendarScreen = (): ReactElement => {
  const { t } = useTranslation('calendar');
  const loaded = useFirstPullDone();
  const [view, setView] = useState<(typeof views)[number]>('month');
  const [openDay, setOpenDay] = useState<string>();
  // A view opens on today, so a new key brings it back there.
  const [returns, setReturns] = useState(0);

  return (
    <Screen>
      <TitleHeader title={t('title')}>
        <IconButton icon="calendar-today-outline" label={t('goToToday')} onPress={() => setReturns(returns + 1)} />
      </TitleHeader>
      <SyncNotice />
      <PillRow
        options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {!loaded && <Loading />}
      {loaded && view === 'month' && <MonthView key={returns} onOpen={setOpenDay} />}
      {loaded && view === 'week' && <WeekView key={returns} onOpen={setOpenDay} />}
      <CalendarAddMenu />
      {!!openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </Screen>
  );
};

export default CalendarScreen;
