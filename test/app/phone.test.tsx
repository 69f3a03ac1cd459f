// What a browser hides: the whole app on its real adapters, over doubles of the native libraries.
import { act, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Platform, StatusBar, StyleSheet } from 'react-native';
import { device } from '../../src/services/device';
import { createNotifier } from '../../src/services/notifier';
import { createAppStore } from '../../src/store/appStore';
import { MARCH } from '../entries';
import { createPhone } from '../fakePhone';
import { system } from '../notificationsDouble';
import { phoneWith, setClock, settle } from '../runStore';
import { enterZone, flyTo } from '../zones';
import { button, day, markedDays, press, rest, returnToApp, runApp, stored, tap } from './runApp';

jest.mock('expo-notifications', () => jest.requireActual('../notificationsDouble'));
jest.mock('expo-task-manager', () => jest.requireActual('../notificationsDouble'));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const [, setScreenReader] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([name]) => name === 'screenReaderChanged',
);

function liveIn(regionCode, firstWeekday) {
  getLocales.mockReturnValue([{ regionCode }]);
  getCalendars.mockReturnValue([{ firstWeekday }]);
}

beforeEach(() => {
  system.reset();
  system.status = 'granted';
  AppState.currentState = 'active';
  setScreenReader(false);
  liveIn('GB', 2);
});

const run = (phone) => runApp(phone, { device, notifier: createNotifier() });
const reminded = (entries = []) => run(phoneWith(entries, { reminderEnabled: true }));
const dueTimes = () => [...system.pending.values()].map(({ trigger }) => trigger.date);

test('after a flight, Today and the reminders follow the new zone', async () => {
  enterZone('America/Chicago');
  setClock('2027-03-17T21:00Z');
  await reminded();
  flyTo('Australia/Sydney');
  await returnToApp();
  await tap('today-WFO');
  expect(markedDays()).toEqual(['Thursday 18 March 2027, work from office, today']);
  expect(dueTimes().map((at) => at.getHours())).toEqual(Array(14).fill(18));
});

describe('a reminder', () => {
  test('that is late survives opening the app, until its day is marked', async () => {
    await reminded();
    setClock('2027-03-18T18:20');
    await returnToApp();
    expect(system.pending.has('reminder-2027-03-18')).toBe(true);
    await tap('today-WFO');
    expect(system.pending.has('reminder-2027-03-18')).toBe(false);
  });

  test('answered the next day says Yesterday, and closes an open dialog', async () => {
    await reminded();
    await tap('tab-settings');
    await tap('open-delete-all');
    system.deliver();
    setClock('2027-03-19T08:00');
    await rest(() => system.tap('WFO'));
    expect(screen.getByText('Yesterday marked as work from office')).toBeOnTheScreen();
    expect([screen.queryByText('Delete all data?'), system.tray]).toEqual([null, []]);
  });

  test('says so when its day is already marked', async () => {
    await reminded(MARCH);
    await tap('tab-settings');
    await press('Send a test reminder');
    await rest(() => system.tap('WFH'));
    expect(screen.getByText('Today is already marked as work from office')).toBeOnTheScreen();
  });

  test('that could not be scheduled is not promised', async () => {
    const phone = phoneWith([], { reminderEnabled: true });
    phone.fail(/schedule/);
    await runApp(phone);
    await tap('tab-settings');
    expect(screen.queryByText(/^Next:/)).toBeNull();
    phone.heal();
    await press('Try again');
    expect(screen.getByText('Next: today at 18:00')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  test('a button marks the day with the app closed, once; its reminder stays until that is saved', async () => {
    const phone = await reminded();
    screen.unmount();
    system.closeApp();
    setClock('2027-03-18T18:05');
    system.deliver();
    AppState.currentState = 'background';
    createAppStore({ ...phone.launch(), notifier: createNotifier() });

    phone.fail(/setItem/);
    await system.tap('WFO');
    expect(system.tray).toHaveLength(1);
    phone.heal();
    await system.tap('WFO');
    expect(stored(phone, 'entries:2027-03')['2027-03-18'].status).toBe('WFO');
    expect([phone.callsTo(/tapFeedback/).length, system.tray, system.pending.size]).toEqual([
      1,
      [],
      14,
    ]);
  });
}

test('views that are hidden and shown are never flattened, and each month moves by itself', async () => {
  await run(phoneWith());
  await press('Next month');
  const above = [];
  for (let node = day('2027-04-01'); node; node = node.parent)
    if (node.type === 'View') above.push(node.props);
  const moved = above.filter(({ style }) => StyleSheet.flatten(style)?.transform);
  expect(
    [...moved, above.find(({ tabIndex }) => tabIndex === -1)].map((props) => [
      props['aria-hidden'],
      props.collapsable,
    ]),
  ).toEqual([
    [false, false],
    [false, false],
  ]);
});

test('a screen reader gets named switches, focus in sheets and dialogs, and a longer Undo', async () => {
  setScreenReader(true);
  await run(phoneWith());
  await tap('today-WFO');
  await act(() => settle(15_000));
  expect(button('Undo')).toBeOnTheScreen();

  const focused = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children.props.children;
  await tap('day-2027-03-01');
  expect(focused()).toBe('Monday');
  await press('Close');
  await tap('tab-settings');
  expect(screen.getByTestId('reminder-switch').props.accessibilityLabel).toBe('Daily reminder');
  await tap('open-delete-all');
  expect(focused()).toBe('Delete all data?');
});

test('the status bar follows the app’s theme, on iOS through the navigator', async () => {
  await run(phoneWith([], { themeMode: 'dark' }));
  const byNavigator = screen.UNSAFE_queryAllByProps({ statusBarStyle: 'light' });
  const byBar = screen.UNSAFE_queryAllByType(StatusBar).map(({ props }) => props.barStyle);
  expect([byNavigator.length > 0, byBar]).toEqual(
    Platform.OS === 'ios' ? [true, []] : [false, ['light-content']],
  );
});

test('in the US a new install starts its weeks on Sunday, and dates have the month first', async () => {
  liveIn('US', 1);
  await run(createPhone());
  for (const name of ['Next', 'Next', 'Skip']) await press(name);
  expect(day('2027-03-18')).toHaveAccessibleName('Thursday, March 18, 2027, not marked, today');
  await tap('tab-summary');
  await press('This week');
  expect(screen.getByText('March 14 – 20, 2027')).toBeVisible();
});
