import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { RestartedContext } from '../components/shell/CrashBoundary.tsx';
import { useDevice } from '../hooks/useDevice.ts';
import { colors } from '../styles/colors.ts';
import { RootStack } from './RootStack.ts';

const Navigation = createStaticNavigation(RootStack);

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page, text: colors.ink },
};

const AppNavigator = (): ReactElement => {
  const { linkPrefixes } = useDevice();
  // The link that opened the app would lead straight back to the screen that crashed.
  const initialState = use(RestartedContext) ? { routes: [{ name: 'Tabs' }] } : undefined;
  // The tabs lie under every deep link, so Back always has somewhere to go.
  return (
    <Navigation
      theme={theme}
      initialState={initialState}
      linking={{ enabled: true, prefixes: linkPrefixes, config: { initialRouteName: 'Tabs' } }}
      documentTitle={{ enabled: false }}
    />
  );
};

export default AppNavigator;
