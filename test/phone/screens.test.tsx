import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { File, Paths } from 'expo-file-system';
import { Modal, Platform } from 'react-native';
import { createApp } from '@pleat/app/App.tsx';
import MissingPage from '@pleat/app/src/components/common/MissingPage.tsx';
import QueryState from '@pleat/app/src/components/common/QueryState.tsx';
import { RootStack } from '@pleat/app/src/navigation/RootStack.ts';
import TabBar from '@pleat/app/src/navigation/TabBar.tsx';
import { Tabs } from '@pleat/app/src/navigation/Tabs.tsx';
import { confirm } from '@pleat/app/src/stores/overlays.ts';
import { localDay } from '@pleat/core/dates';
import { createMemoryDevice } from './memoryDevice.ts';

configure({ asyncUtilTimeout: 30_000 });

const { apiUrl, codesUrl, email, ids } = JSON.parse(process.env.PHONE_TEST_SERVER);
const device = createMemoryDevice(apiUrl);

const screenFolder = join(__dirname, '../../app/src/screens');
const screens = Object.fromEntries(
  readdirSync(screenFolder).map((file) => [parse(file).name, jest.requireActual(join(screenFolder, file)).default]),
);
const drawn = new Set();

/** Fills the parameters of a route's link, such as `pieces/:id`, from the sample account. */
const paramsFor = ({ linking = '' }) => {
  const path = linking.path ?? linking;
  const samples = { pieceId: ids.pieces, outfitId: ids.outfits, list: 'followers', date: localDay(new Date()) };
  return Object.fromEntries(
    [...path.matchAll(/([\w-]+)(?=\/:(\w+))/g)].map(([, kind, name]) => {
      const value = name === 'id' ? ids[kind] : samples[name];
      if (!value) throw new Error(`test/phone/server.ts has no sample for :${name} in ${path}`);
      return [name, value];
    }),
  );
};

/** A browser shows text that stands outside a Text, and a phone does not. */
const strayText = (node) =>
  node.type === 'Text' ? [] : node.children.flatMap((child) => (typeof child === 'string' ? child : strayText(child)));

const expectDrawn = async (component) => {
  const page = await waitFor(() => screen.UNSAFE_getByType(component));
  await waitFor(() => expect(page.findAllByProps({ 'aria-label': 'Loading' }).length).toBe(0));
  expect(page.findAllByType('Text').length).toBeGreaterThan(0);
  expect(page.findAllByType(MissingPage).map(({ props }) => props.title)).toEqual([]);
  expect(page.findAllByType(QueryState).flatMap(({ props }) => props.query.error ?? [])).toEqual([]);
  expect(strayText(page)).toEqual([]);
  drawn.add(component);
};

let navigation;
const go = (name, params) => act(async () => navigation.navigate(name, params));
const press = async (name) => {
  const topmost = (await screen.findAllByText(name)).at(-1);
  await act(async () => fireEvent.press(topmost));
};

const launch = () => {
  const App = createApp(device);
  render(<App />);
};

afterEach(() => expect(device.reportError.mock.calls.splice(0)).toEqual([]));
afterAll(() => screen.unmountAsync());

test('signs in with a mailed code', async () => {
  launch();
  await expectDrawn(screens.SignInScreen);
  expect(screen.getByRole('link', { name: 'Privacy policy' })).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByLabelText('Send me a code'));
  const cells = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(cells, await (await fetch(`${codesUrl}/${email}`)).text());
  navigation = (await waitFor(() => screen.UNSAFE_getByType(TabBar))).props.navigation;
});

test.each(Object.entries(Tabs.config.screens))('opens the %s tab', async (name, route) => {
  await go(name);
  await expectDrawn(route.screen);
});

describe('over the tabs', () => {
  afterEach(() => act(async () => navigation.getParent().popToTop()));

  // NewPiece's link names a photo on this phone, so the next test opens it.
  const routes = Object.entries(RootStack.config.screens).filter(([name]) => !['Tabs', 'NewPiece'].includes(name));

  test.each(routes)('opens the %s screen', async (name, route) => {
    await go(name, paramsFor(route));
    await expectDrawn(route.screen);
  });

  test('a photo chosen offline opens as a new piece', async () => {
    const photo = new File(Paths.cache, 'picked.jpg');
    photo.write('pixels');
    device.pickPhotos.mockResolvedValueOnce({ status: 'picked', photos: [{ uri: photo.uri }], unreadable: 0 });
    await go('AddPiece');
    await act(async () => onlineManager.setOnline(false));
    await press('Choose from gallery');
    await expectDrawn(screens.NewPieceScreen);
  });
});

test('on iOS, a sheet and a question over a sheet share its modal', async () => {
  await go('Calendar', { day: localDay(new Date()) });
  await press('Plan an outfit');
  let answer;
  await act(async () => void (answer = confirm({ title: 'Go on?', confirmLabel: 'Yes' })));
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.OS === 'ios' ? 1 : 3);

  await press('Yes');
  expect(await answer).toBe(true);
  for (const modalsLeft of [1, 0]) {
    fireEvent.press(screen.getAllByLabelText('Close').at(-1));
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(modalsLeft);
  }
});

test('a screen that throws gives way to the crash screen', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  await go('Piece', undefined);
  await expectDrawn(screens.CrashScreen);
  expect(device.reportError.mock.calls.splice(0)).toHaveLength(1);
  log.mockRestore();
});

test('a suspended member gets the notice', async () => {
  await screen.unmountAsync();
  await device.vault.write(JSON.stringify({ ...JSON.parse(await device.vault.read()), status: 'suspended' }));
  launch();
  await expectDrawn(screens.SuspendedScreen);
});

test('every screen has been drawn', () => {
  expect(Object.keys(screens).filter((name) => !drawn.has(screens[name]))).toEqual([]);
});
