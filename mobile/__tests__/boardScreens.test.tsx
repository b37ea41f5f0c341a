import { getFriends } from '@amblekin/core/contracts/friends';
import { getBoard, getStandings } from '@amblekin/core/contracts/rankings';
import { blockPerson } from '@amblekin/core/contracts/safety';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { cannedRow, idOf } from '../../test/stand-ins/memoryApi';
import { phonePerTest } from '../../test/support/testPhone';
import { createApp } from '../App';

configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const phone = phonePerTest();
const pass = (ms = 500) => act(() => phone.pass(ms));
const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

async function showApp() {
  let App;
  await phone.launch(dependencies => (App = createApp(dependencies)).services);
  if (!phone.account) await phone.signIn();
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App />
    </SafeAreaProvider>,
  );
  await pass();
}

async function tap(label) {
  // The last match is the one on top.
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await pass();
}

test('Today shows one’s own steps while the server is still silent', async () => {
  phone.state.healthDays['2027-03-10'] = { steps: 8412 };
  await phone.signIn();
  phone.state.disk.delete(`account/${idOf('Ada')}/boards`);
  phone.api.send = () => new Promise(() => {});
  await showApp();
  expect(screen.getByText('8,412')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('ranks that fail to load say so, and Retry brings them', async () => {
  phone.api.refuse(getStandings, 'unavailable');
  await showApp();
  expect(screen.getByText(/unavailable for a moment/)).toBeOnTheScreen();
  phone.api.mend(getStandings);
  await tap('Retry');
  expect(screen.getByLabelText('World, #41 of 312')).toBeOnTheScreen();
});

test('a leaderboard loads, pins one’s own row, and keeps its times ticking', async () => {
  const release = phone.api.delay(getBoard);
  await showApp();
  await tap('World, #41 of 312');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  release();
  await pass();
  expect(
    screen.getByLabelText('Ingrid, rank 1, 21,408 steps, updated 2 min ago'),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^You, rank 2/)).toHaveLength(2);
  await pass(3 * MINUTE_MS + 10_000);
  expect(screen.getByLabelText(/^Ingrid.*updated 5 min ago/)).toBeOnTheScreen();
});

test('an empty leaderboard leads to inviting friends', async () => {
  phone.api.answer(getBoard, { rows: [], me: null, nextCursor: null });
  await showApp();
  await tap('World, #41 of 312');
  expect(screen.getByText('No one here yet, invite friends')).toBeOnTheScreen();
  await tap('Invite friends');
  expect(screen.getByText('Add friend')).toBeOnTheScreen();
});

test('a board opens from its cache however often the app restarts offline', async () => {
  await showApp();
  await tap(/^Friends, tab/);
  phone.api.offline = true;
  for (let restart = 0; restart < 2; restart++) {
    await pass(5 * MINUTE_MS);
    screen.unmount();
    await showApp();
    await tap(/^Friends, tab/);
    expect(screen.getByText(/^Offline, last updated 12:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ingrid, rank 1/)).toBeOnTheScreen();
  }
});

test('a refusal shows a toast and changes nothing', async () => {
  // The sheet warns that it finds no native scroll view here.
  jest.spyOn(console, 'warn').mockImplementation();
  phone.api.refuse(blockPerson, 'not-allowed');
  await showApp();
  await tap(/^Friends, tab/);
  const loads = phone.api.sentTo(getFriends).length;
  await tap(/^Ingrid/);
  await tap('Block');
  await tap('Block');
  expect(
    screen.getByText('That is not available.', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  await tap('Cancel');
  expect(screen.getByLabelText(/^Ingrid, rank 1/)).toBeOnTheScreen();
  expect(phone.api.sentTo(getFriends)).toHaveLength(loads);
});

test('a friend’s update redraws their row alone, and asks the server for nothing', async () => {
  await showApp();
  await tap(/^Friends, tab/);
  const drawn = name => screen.getByText(name).props;
  const [ingrid, wen, requests] = [drawn('Ingrid'), drawn('Wen'), phone.api.received.length];

  const total = { steps: 3000, distanceM: 0, flagged: false, updatedAt: new Date().toISOString() };
  const walking = {
    sessionId: idOf('session'),
    walk: { steps: 955, elapsedS: 600, paused: false },
  };
  act(() =>
    phone.channel.hear({
      ...cannedRow('Wen'),
      type: 'friendLive',
      ...total,
      sevenDay: total,
      date: '2027-03-10',
      ranked: true,
      hourly: false,
      ...walking,
    }),
  );
  await pass();

  expect(screen.getByLabelText(/^Wen, rank 3, 3,000 steps, walking now/)).toBeOnTheScreen();
  expect([drawn('Ingrid') === ingrid, drawn('Wen') === wen]).toEqual([true, false]);
  expect(phone.api.received).toHaveLength(requests);
});
