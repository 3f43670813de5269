import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { calendarRoutes } from './routes/calendar.ts';
import { canvasRoutes } from './routes/canvas.ts';
import { chatRoutes } from './routes/chat.ts';
import { closetRoutes } from './routes/closet.ts';
import { homeRoutes } from './routes/home.ts';
import { lensRoutes } from './routes/lens.ts';
import { outfitsRoutes } from './routes/outfits.ts';
import { profileRoutes } from './routes/profile.ts';
import { shopRoutes } from './routes/shop.ts';
import { stylistRoutes } from './routes/stylist.ts';
import { syncRoutes } from './routes/sync.ts';
import { exploreRoutes } from './routes/explore.ts';
import { messagesRoutes } from './routes/messages.ts';
import { moderationRoutes } from './routes/moderation.ts';
import { tripsRoutes } from './routes/trips.ts';
import { tryOnRoutes } from './routes/tryOn.ts';
import { Tabs } from './Tabs.tsx';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { screen: Tabs },
    ...homeRoutes,
    ...closetRoutes,
    ...lensRoutes,
    ...outfitsRoutes,
    ...canvasRoutes,
    ...calendarRoutes,
    ...stylistRoutes,
    ...shopRoutes,
    ...chatRoutes,
    ...profileRoutes,
    ...exploreRoutes,
    ...messagesRoutes,
    ...moderationRoutes,
    ...tripsRoutes,
    ...tryOnRoutes,
    ...syncRoutes,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library learns our routes
  interface RootNavigator extends RootStackType {}
}
