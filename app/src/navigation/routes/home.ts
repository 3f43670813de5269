import GetStartedScreen from '../../screens/GetStartedScreen.tsx';
import HomeScreen from '../../screens/HomeScreen.tsx';

export const homeTab = { Home: { screen: HomeScreen, linking: '' } };

export const homeRoutes = { GetStarted: { screen: GetStartedScreen, linking: 'get-started' } };
