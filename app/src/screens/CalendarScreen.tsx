import { day } from '@pleat/core/records/fields';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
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
import TripList from '../components/trips/TripList.tsx';
import { useSharedTrips } from '../hooks/useCompanions.ts';

const views = ['month', 'week', 'trips'] as const;

type Props = StaticScreenProps<{ day?: string } | undefined>;

const CalendarScreen = ({ route }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const loaded = useFirstPullDone();
  const invitations = useSharedTrips().data?.filter(({ status }) => status === 'invited').length ?? 0;
  const [view, setView] = useState<(typeof views)[number]>('month');
  const [tappedDay, setTappedDay] = useState<string>();
  const openDay = day.safeParse(route.params?.day).data ?? tappedDay;
  // A view opens on today, so a new key brings it back there.
  const [returns, setReturns] = useState(0);

  const closeDay = (): void => {
    setTappedDay(undefined);
    if (route.params?.day) navigation.dispatch(CommonActions.setParams({ day: undefined }));
  };

  return (
    <Screen>
      <TitleHeader title={t('title')}>
        {view !== 'trips' && (
          <IconButton icon="calendar-today-outline" label={t('goToToday')} onPress={() => setReturns(returns + 1)} />
        )}
      </TitleHeader>
      <SyncNotice />
      <PillRow
        pinned
        options={views.map((value) => ({
          value,
          label: t(`views.${value}`),
          count: value === 'trips' && invitations > 0 ? invitations : undefined,
        }))}
        value={view}
        onChange={setView}
      />
      {!loaded && <Loading />}
      {loaded && view === 'month' && <MonthView key={returns} onOpen={setTappedDay} />}
      {loaded && view === 'week' && <WeekView key={returns} onOpen={setTappedDay} />}
      {loaded && (view === 'trips' ? <TripList /> : <CalendarAddMenu />)}
      {!!openDay && <DaySheet day={openDay} onClose={closeDay} />}
    </Screen>
  );
};

export default CalendarScreen;
