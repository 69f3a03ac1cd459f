import { Platform } from 'react-native';
import { AndroidImportance, system } from '../../test/notificationsDouble';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => jest.requireActual('../../test/notificationsDouble'));

jest.mock('expo-task-manager', () => jest.requireActual('../../test/notificationsDouble'));

const TEXT = 'Mark your day';
const inAnHour = () => new Date(Date.now() + 3_600_000);

beforeEach(() => {
  system.reset();
  createNotifier().onResponse(jest.fn());
});

test.each([true, false])('the prompt’s answer is the permission: %s', async (allows) => {
  system.userAllows = allows;
  const notifier = createNotifier();
  expect([await notifier.requestPermission(), await notifier.hasPermission()]).toEqual([
    allows,
    allows,
  ]);
});

test('a blocked channel counts as no permission on Android', async () => {
  const notifier = createNotifier();
  await notifier.requestPermission();
  system.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
  expect(await notifier.hasPermission()).toBe(Platform.OS !== 'android');
});

test('a reminder waits for its time, with three buttons that open the app on iOS alone', async () => {
  const at = inAnHour();
  const notifier = createNotifier();
  await notifier.schedule({ day: '2027-03-18', at }, TEXT);
  const [{ content, trigger }] = system.pending.values();
  expect([trigger.date, content.body, system.tray]).toEqual([at, TEXT, []]);
  expect(system.categories.get(content.categoryIdentifier)).toMatchObject(
    ['WFH', 'WFO', 'Leave'].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: Platform.OS === 'ios' },
    })),
  );
  expect(await notifier.pending()).toEqual([{ day: '2027-03-18', at }]);
  await notifier.cancel('2027-03-18');
  expect(system.pending.size).toBe(0);
});

test('a test reminder shows while the app is open, and leaves the tray once its day is marked', async () => {
  const notifier = createNotifier();
  await notifier.showNow('2027-03-18', TEXT);
  await notifier.dismissDelivered((day) => day === '2027-03-17');
  expect(system.tray).toHaveLength(1);
  await notifier.dismissDelivered((day) => day === '2027-03-18');
  expect(system.tray).toEqual([]);
});

test('the tap that launched the app is reported once, with the reminder’s own day', async () => {
  await createNotifier().showNow('2027-03-10', TEXT);
  system.closeApp();
  await system.tap('default');
  const listener = jest.fn();
  createNotifier().onResponse(listener);
  await system.tap('default');
  expect(listener.mock.calls).toEqual([[{ day: '2027-03-10', inBackground: false }]]);
});
