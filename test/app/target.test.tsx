import { screen } from '@testing-library/react-native';
import { TARGET_PRESETS } from '../../src/core/target/editing';
import { entry, MARCH, weeksOf } from '../entries';
import { phoneWith, setClock } from '../runStore';
import { markedDays, pickMoment, press, restart, runApp, stored, tap, tick } from './runApp';

const headline = () => screen.getByTestId('target-headline');
const [WEEKLY] = TARGET_PRESETS.map(({ target }) => target);

test('raising the target leaves last month met, until the change is for all days', async () => {
  const phone = await runApp(
    phoneWith(weeksOf('2027-02-01', Array(6).fill(2)), { officeTarget: { ...WEEKLY, amount: 2 } }),
  );
  await tap('month-target');
  await press('Raise the target');
  expect(screen.getByText(/^Applies from Mon 15 Mar/)).toBeVisible();
  await press('Save');
  expect(headline()).toHaveTextContent('3 more office days');
  await press('Previous month');
  expect(headline()).toHaveTextContent('4 of 4 weeks met');

  await tap('month-target');
  await press('Remove the rule until 14 March 2027');
  await press('Remove');
  await press('Close');
  expect(headline()).toHaveTextContent('0 of 4 weeks met');
  expect(stored(phone, 'settings').earlier).toBeUndefined();
});

test('a change of workdays can be moved to another date', async () => {
  const phone = await runApp(phoneWith(MARCH));
  await tap('tab-settings');
  await tick('Friday');
  await press('Change');
  await pickMoment('Applies from', '2027-03-17T12:00');
  await tick('Monday');
  expect(stored(phone, 'settings')).toMatchObject({
    workdays: [2, 3, 4],
    earlier: { workdays: [{ until: '2027-03-16', value: [1, 2, 3, 4, 5] }] },
  });
});

test('a usual week is pointed at, and catches up with one tap and one Undo', async () => {
  await runApp(
    phoneWith([entry('2027-03-11', 'WFO')], {
      usualWeek: { 1: 'WFH', 2: 'WFO', 3: 'WFO', 5: 'WFH' },
    }),
  );
  await tap('tab-settings');
  await press(/^Usual week/);
  await press('Thursday: work from office');
  await press('Done');
  await tap('tab-calendar');
  expect(screen.getByTestId('today-WFO')).toHaveAccessibleName(/as usual/);
  await press('Mark 4 days as usual');
  expect(screen.getByTestId('month-strip')).toHaveTextContent(/WFH 2.*WFO 3/);
  await press('Undo');
  expect(markedDays()).toHaveLength(1);
});

test('a holiday is named on the Today card, its cell and its sheet, and a tap still marks it', async () => {
  setClock('2027-03-29T09:00');
  await runApp(phoneWith([], { holidayRegion: 'GB-ENG' }));
  expect(screen.getByText('Mon 29 Mar · Easter Monday')).toBeVisible();
  await tap('today-WFH');
  expect(markedDays()).toEqual(['Monday 29 March 2027, work from home, Easter Monday, today']);
  await tap('day-2027-03-26');
  expect(screen.getByText('26 March 2027 · Good Friday')).toBeVisible();
});

test('Calendar offers a target once, after the first mark', async () => {
  const phone = await runApp(phoneWith());
  expect(screen.queryByTestId('advice')).toBeNull();
  await tap('today-WFO');
  await press('No thanks');
  await restart(phone);
  await tap('today-WFH');
  expect(screen.queryByTestId('advice')).toBeNull();
});
