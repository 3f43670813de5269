import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { createApp } from '@pleat/app/App.tsx';
import { RootStack } from '@pleat/app/src/navigation/RootStack.ts';
import TabBar from '@pleat/app/src/navigation/TabBar.tsx';
import { Tabs } from '@pleat/app/src/navigation/Tabs.tsx';
import { localDay } from '@pleat/core/dates';
import { createMemoryDevice } from './memoryDevice.ts';

configure({ asyncUtilTimeout: 30_000 });

const server = JSON.parse(process.env.PHONE_TEST_SERVER);
const { email, pieceId, outfitId } = server[Platform.OS];
const device = createMemoryDevice(server.apiUrl);

/** Fills the parameters of a route's link, such as `pieces/:id`, from the sample account. */
const paramsFor = ({ linking = '' }) => {
  const path = typeof linking === 'string' ? linking : (linking?.path ?? '');
  const id = (path.includes('piece') && pieceId) || (path.includes('outfit') && outfitId);
  const samples = { id, pieceId, outfitId, date: localDay(new Date()) };
  return Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, samples[name] || randomUUID()]));
};

let navigation;

const expectOpen = async (route) => {
  await waitFor(() => {
    const page = screen.UNSAFE_getByType(route.screen);
    expect(page.findAllByType('Text')).not.toHaveLength(0);
    expect(page.findAllByProps({ 'aria-label': 'Loading' })).toHaveLength(0);
  });
  expect(device.reportError).not.toHaveBeenCalled();
};

beforeAll(async () => {
  const App = createApp(device);
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByLabelText('Send me a code'));
  const cells = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(cells, await (await fetch(`${server.codesUrl}/${email}`)).text());
  navigation = (await waitFor(() => screen.UNSAFE_getByType(TabBar))).props.navigation;
});

afterAll(() => screen.unmountAsync());

test.each(Object.entries(Tabs.config.screens))('opens the %s tab', async (name, route) => {
  await act(async () => navigation.navigate(name));
  await expectOpen(route);
});

const stackRoutes = Object.entries(RootStack.config.screens).filter(([name]) => name !== 'Tabs');

test.each(stackRoutes)('opens the %s screen', async (name, route) => {
  await act(async () => navigation.navigate(name, paramsFor(route)));
  await expectOpen(route);
  await act(async () => navigation.getParent().popToTop());
});
