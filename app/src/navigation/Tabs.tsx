import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import InterruptedPhotos from '../components/lens/InterruptedPhotos.tsx';
import NoticeBar from '../components/moderation/NoticeBar.tsx';
import PushListener from '../components/push/PushListener.tsx';
import TabBar from './TabBar.tsx';
import { calendarTab } from './routes/calendar.ts';
import { closetTab } from './routes/closet.ts';
import { exploreTab } from './routes/explore.ts';
import { homeTab } from './routes/home.ts';
import { outfitsTab } from './routes/outfits.ts';

export const Tabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <PushListener>
      <InterruptedPhotos />
      {children}
    </PushListener>
  ),
  tabBar: (props) => (
    <>
      <NoticeBar />
      <TabBar {...props} />
    </>
  ),
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: { ...homeTab, ...closetTab, ...outfitsTab, ...calendarTab, ...exploreTab },
});
