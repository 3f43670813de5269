import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Loading from '../components/common/Loading.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import TitleHeader from '../components/common/TitleHeader.tsx';
import NothingToday from '../components/home/NothingToday.tsx';
import QuickActions from '../components/home/QuickActions.tsx';
import TodayLook from '../components/home/TodayLook.tsx';
import ToolCards from '../components/home/ToolCards.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import HomeWeather from '../components/weather/HomeWeather.tsx';
import { useCalendar } from '../hooks/useCalendar.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';
import { useToday } from '../hooks/useToday.ts';

const HomeScreen = (): ReactElement => {
  const { t } = useTranslation('home');
  const today = useToday();
  const looks = useCalendar()(today);
  const loaded = useFirstPullDone();

  return (
    <Screen>
      <TitleHeader title={t('title')} />
      <SyncNotice />
      <ScrollPage>
        <HomeWeather date={today} />
        {looks.map((look) => (
          <TodayLook key={look.entry.id} look={look} />
        ))}
        {looks.length === 0 && (loaded ? <NothingToday /> : <Loading />)}
        <QuickActions />
        <ToolCards />
      </ScrollPage>
    </Screen>
  );
};

export default HomeScreen;
