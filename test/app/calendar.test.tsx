import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sampleEntries } from '../../dev/sampleData';
import { spokenDay } from '../../src/core/wording';
import { entry } from '../entries';
import { phoneWith, setClock, settle } from '../runStore';
import { enterZone } from '../zones';
import {
  button,
  day,
  fire,
  markedDays,
  paste,
  pickMoment,
  press,
  rest,
  returnToApp,
  runApp,
  tap,
} from './runApp';

// A cell words its label each time it draws, so these calls count the draws.
jest.mock('../../src/core/wording', () => {
  const wording = jest.requireActual('../../src/core/wording');
  return { ...wording, spokenDay: jest.fn(wording.spokenDay) };
});

const storedStatus = (phone, date) =>
  JSON.parse(phone.records.get(`entries:${date.slice(0, 7)}`))[date].status;

test('one mark redraws one cell and writes one record, with ten years stored', async () => {
  const phone = await runApp(phoneWith(sampleEntries('2027-03-18', 3650)));
  spokenDay.mockClear();
  await tap('today-WFO');
  expect(spokenDay.mock.calls.map(([{ date }]) => date)).toEqual(['2027-03-18']);
  expect(phone.callsTo(/setItem/)).toEqual(['setItem entries:2027-03']);
});

test.each([
  ['America/Chicago', '2027-03-11T02:30Z'],
  ['Australia/Sydney', '2027-03-09T21:00Z'],
])('in %s the mark lands on the local date', async (zone, now) => {
  enterZone(zone);
  setClock(now);
  const phone = await runApp(phoneWith());
  await tap('today-WFO');
  expect(storedStatus(phone, '2027-03-10')).toBe('WFO');
  await tap('day-2027-03-01');
  expect(screen.getByText('1 March 2027')).toBeVisible();
});

describe('past midnight', () => {
  async function markedLateOn31March(entries = []) {
    setClock('2027-03-31T23:59');
    const phone = await runApp(phoneWith(entries));
    await tap('today-WFO');
    setClock('2027-04-01T08:00');
    return phone;
  }

  test.each([[[]], [[entry('2027-04-01', 'WFO')]]])(
    'a tap at once marks the new day and clears none',
    async (planned) => {
      const phone = await markedLateOn31March(planned);
      await tap('today-WFO');
      expect([storedStatus(phone, '2027-03-31'), storedStatus(phone, '2027-04-01')]).toEqual([
        'WFO',
        'WFO',
      ]);
    },
  );

  test('Quick fill stays on its month', async () => {
    await markedLateOn31March();
    await press('Quick fill');
    await returnToApp();
    expect(day('2027-03-31')).toHaveAccessibleName(/office$/);
  });

  test.each([
    ['on return', returnToApp],
    ['within a minute', () => act(() => settle(60_000))],
  ])('today moves on %s', async (_, wait) => {
    await markedLateOn31March();
    await wait();
    expect(day('2027-04-01')).toHaveAccessibleName(/today$/);
  });
});

test('unreadable settings and months show a banner and no onboarding, until Retry', async () => {
  const phone = phoneWith([entry('2027-03-01', 'WFO')]);
  phone.fail(/getItem/);
  await runApp(phone);
  expect(screen.getByText("Couldn't read your settings and March 2027")).toBeVisible();
  expect(screen.queryByText('Tap a mode to log today')).toBeNull();
  await tap('tab-summary');
  phone.heal();
  await press('Retry');
  expect(screen.getByTestId('office-share')).toHaveTextContent(/100%/);
});

test('a failed save keeps the day and its banner until Retry works', async () => {
  const phone = await runApp(phoneWith());
  phone.fail(/setItem/, 4);
  await tap('today-WFO');
  await act(() => settle(10_000));
  await press('Retry');
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect(screen.getByText(/Tried again once/)).toBeVisible();
  await press('Retry');
  expect([
    screen.queryByText("Couldn't save, try again"),
    storedStatus(phone, '2027-03-18'),
  ]).toEqual([null, 'WFO']);
});

test('a swipe changes the month, and screen readers hear it and each mark', async () => {
  await runApp(phoneWith());
  await rest(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      {},
      { translationX: -50 },
      { translationX: -200, velocityX: 0 },
    ]),
  );
  await tap('today-WFH');
  expect(screen.queryByTestId('day-2027-03-18')).toBeNull();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat().slice(-2)).toEqual([
    'April 2027',
    'Today marked as work from home',
  ]);
});

if (Platform.OS === 'android') {
  test('back ends Quick fill, and asks before it discards a note', async () => {
    const back = () => rest(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await runApp(phoneWith());
    await press('Quick fill');
    await back();
    await tap('day-2027-03-01');
    await fire(screen.getByTestId('note-input'), 'changeText', 'Half a thought');
    await back();
    expect(screen.getByText('Discard changes?')).toBeVisible();
    await back();
    expect(screen.getByTestId('note-input')).toHaveDisplayValue('Half a thought');
  });
}

describe('a tapped reminder', () => {
  test('from a cold start, focuses the Today card once and offers its own day', async () => {
    const phone = phoneWith();
    phone.launchedBy = { day: '2027-03-17' };
    await runApp(phone);
    expect(screen.getByTestId('today-focus')).toBeVisible();
    expect(screen.getByTestId('missed-day')).toHaveTextContent(/Yesterday/);
    await act(() => settle(5000));
    await press('Next month');
    await tap('tab-settings');
    await tap('tab-calendar');
    expect(screen.queryByTestId('today-focus')).toBeNull();
    expect(button('April 2027')).toBeVisible();
  });

  test('leaves another screen for the current month', async () => {
    const phone = await runApp(phoneWith());
    await press('Next month');
    await tap('tab-settings');
    await tap('open-import');
    await rest(() => phone.tapReminder({ day: '2027-03-18', status: 'WFO' }));
    expect(markedDays()).toEqual(['Thursday 18 March 2027, work from office, today']);
    expect(button('Undo')).toBeOnTheScreen();
  });

  test('never discards an open note', async () => {
    const phone = await runApp(phoneWith());
    await tap('day-2027-03-01');
    await tap('sheet-WFO');
    await fire(screen.getByTestId('note-input'), 'changeText', 'Half a thought');
    await rest(() => phone.tapReminder({ day: '2027-03-18' }));
    await press('Save');
    expect(day('2027-03-01')).toHaveAccessibleName(/has a note/);
    expect(screen.getByTestId('today-focus')).toBeVisible();
  });
});

test('the reminder follows a new time, shown in the phone’s twelve hours', async () => {
  const phone = await runApp(
    Object.assign(phoneWith([], { reminderEnabled: true }), { twelveHours: true }),
  );
  await tap('tab-settings');
  await pickMoment('Reminder time', '2027-03-18T08:30');
  expect(screen.getByText('Next: tomorrow at 8:30 AM')).toBeVisible();
  expect(phone.pending.get('2027-03-19').at).toEqual(new Date('2027-03-19T08:30'));
});

test('a second tap on Confirm does nothing', async () => {
  const phone = await runApp(phoneWith([entry('2027-03-01', 'WFO')]));
  await paste('2027-03-01,WFH');
  const confirm = button('Confirm');
  await rest(() => [confirm, confirm].forEach((target) => fireEvent.press(target)));
  expect([phone.folders.exports.size, storedStatus(phone, '2027-03-01')]).toEqual([1, 'WFH']);
});
