import 'react-native-gesture-handler/jestSetup';
import { runInThisContext } from 'node:vm';

// Expo's fetch is native code. Node's own, from outside Jest's sandbox, reaches the test server.
globalThis.fetch = runInThisContext('fetch');
// So is the phone's WebSocket.
globalThis.WebSocket = jest.requireActual('ws');

// Hermes lacks these, so the app's libraries must do without them here too.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Object.groupBy;
delete Map.groupBy;
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
  delete Intl[name];
}

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList's own jestSetup mocks these too, but it also replaces the list with an export that 2.0 no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(120, 120),
  };
});
