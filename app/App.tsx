import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Overlays from './src/components/common/Overlays.tsx';
import CrashBoundary from './src/components/shell/CrashBoundary.tsx';
import SessionGate from './src/components/shell/SessionGate.tsx';
import SplashGate from './src/components/shell/SplashGate.tsx';
import { i18n } from './src/locales/i18n.ts';
import { watchConnection } from './src/services/api/connection.ts';
import type { Device } from './src/services/device/Device.ts';
import { createServices, ServicesContext } from './src/services/services.ts';
import { confirm } from './src/stores/overlays.ts';
import { colors } from './src/styles/colors.ts';

const startsAfresh = async (): Promise<boolean> => {
  const { keep, discard } = i18n.t('earlierWardrobe', { ns: 'sync', returnObjects: true });
  return !(await confirm(keep)) && confirm({ ...discard, danger: true });
};

export const createApp = (device: Device): ComponentType => {
  const services = createServices(device, startsAfresh);
  preventAutoHideAsync().catch(device.reportError);
  watchConnection(device.apiUrl);
  void services.session.getState().restore();

  const App = (): ReactElement => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <SplashGate>
                <CrashBoundary onCrash={(error) => device.reportError(error, { during: 'render' })}>
                  <SessionGate />
                  <Overlays />
                </CrashBoundary>
              </SplashGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
  return App;
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
