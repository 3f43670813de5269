import StylistChatScreen from '../../screens/StylistChatScreen.tsx';
import StylistThreadsScreen from '../../screens/StylistThreadsScreen.tsx';

export const chatRoutes = {
  StylistChat: { screen: StylistChatScreen, linking: 'stylist' },
  StylistThreads: { screen: StylistThreadsScreen, linking: 'stylist/chats' },
};
