import HomeScreen from '../../screens/HomeScreen.tsx';

export const homeTab = { Home: { screen: HomeScreen, linking: '' } };

export const homeRoutes = {};
