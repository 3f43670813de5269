import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Loading from '../components/common/Loading.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TitleHeader from '../components/common/TitleHeader.tsx';
import ChecklistCard from '../components/home/ChecklistCard.tsx';
import ChecklistPage from '../components/home/ChecklistPage.tsx';
import ComingUp from '../components/home/ComingUp.tsx';
import HeaderButtons from '../components/home/HeaderButtons.tsx';
import NothingToday from '../components/home/NothingToday.tsx';
import QuickActions from '../components/home/QuickActions.tsx';
import TodayLook from '../components/home/TodayLook.tsx';
import ToolCards from '../components/home/ToolCards.tsx';
import DaySheet from '../components/plan/DaySheet.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import DayWeather from '../components/weather/DayWeather.tsx';
import { useCalendar } from '../hooks/useCalendar.ts';
import { useChecklist } from '../hooks/useChecklist.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';
import { useToday } from '../hooks/useToday.ts';
import TripDayCard from '../components/trips/TripDayCard.tsx';
import { useTripOn } from '../hooks/useTripOn.ts';

const HomeScreen = (): ReactElement => {
  const { t } = useTranslation('home');
  const today = useToday();
  const looks = useCalendar()(today);
  const trip = useTripOn()(today);
  const checklist = useChecklist();
  const loaded = useFirstPullDone();
  const [openDay, setOpenDay] = useState<string>();
  const isNewMember = loaded && checklist.doneCount === 0 && !checklist.dismissed;

  return (
    <Screen>
      <TitleHeader title={t(isNewMember ? 'start.title' : 'title')}>
        <HeaderButtons />
      </TitleHeader>
      <SyncNotice />
      {!loaded ? (
        <Loading />
      ) : isNewMember ? (
        <ChecklistPage checklist={checklist} onDismiss={checklist.dismiss} />
      ) : (
        <ScrollPage>
          <DayWeather date={today} />
          {trip && <TripDayCard trip={trip} day={today} />}
          {looks.map((look) => (
            <TodayLook key={look.entry.id} look={look} onOpen={() => setOpenDay(today)} />
          ))}
          {looks.length === 0 && <NothingToday onChoose={() => setOpenDay(today)} />}
          <QuickActions />
          <ChecklistCard checklist={checklist} />
          <ComingUp onOpen={setOpenDay} />
          <ToolCards />
        </ScrollPage>
      )}
      {!!openDay && <DaySheet day={openDay} onClose={() => setOpenDay(undefined)} />}
    </Screen>
  );
};

export default HomeScreen;
