import { screen, within } from '@testing-library/react-native';
import { SURFACES, SWATCHES } from '../../src/theme/palette';
import { days, entry } from '../entries';
import { createPhone } from '../fakePhone';
import { phoneWith } from '../runStore';
import {
  button,
  day,
  fillOf,
  fire,
  markedDays,
  pickMoment,
  press,
  restart,
  runApp,
  tap,
} from './runApp';

test('1. First launch', async () => {
  const phone = await runApp(createPhone());
  await press('Next');
  await press('Next');
  expect(screen.getByText('Turn on daily reminder?')).toBeVisible();
  await press('Skip');
  expect(button('March 2027')).toBeVisible();
  expect(markedDays()).toEqual([]);
  await restart(phone);
  expect(screen.getByText('Tap a mode to log today')).toBeVisible();
  expect(phone.callsTo(/requestPermission/)).toEqual([]);
});

test('2. One-tap marking', async () => {
  await runApp(phoneWith());
  await tap('today-WFO');
  expect(fillOf('2027-03-18')).toBe(SWATCHES.Blue);
  expect(screen.getByTestId('month-strip')).toHaveTextContent(/WFO 1/);
});

test('3. Toggle off', async () => {
  const phone = await runApp(phoneWith([entry('2027-03-18', 'WFO')]));
  await tap('today-WFO');
  expect(fillOf('2027-03-18')).toBe(SURFACES.light.well);
  await restart(phone);
  expect(day('2027-03-18')).toHaveAccessibleName('Thursday 18 March 2027, not marked, today');
});

test('4. Note saved', async () => {
  await runApp(phoneWith());
  await tap('day-2027-03-12');
  await tap('sheet-LEAVE');
  await fire(screen.getByTestId('note-input'), 'changeText', 'Dentist');
  await press('Save');
  expect(fillOf('2027-03-12')).toBe(SWATCHES.Amber);
  expect(within(day('2027-03-12')).getByTestId('note-dot')).toBeVisible();
  await tap('day-2027-03-12');
  expect(screen.getByTestId('note-input')).toHaveDisplayValue('Dentist');
});

test('5. Summary totals', async () => {
  await runApp(phoneWith(days('2027-03', { WFH: [1, 2, 3], WFO: [4, 5], LEAVE: [8] })));
  await tap('tab-summary');
  const figures = {
    'summary-WFH': '3 (50%)',
    'summary-WFO': '2 (33%)',
    'summary-LEAVE': '1 (17%)',
    'summary-OTHER': '0 (0%)',
    'office-share': '40%',
  };
  for (const [testId, text] of Object.entries(figures))
    expect(within(screen.getByTestId(testId)).getByText(text)).toBeVisible();
});

async function customRangeFrom(start) {
  await runApp(phoneWith([entry('2027-03-01', 'WFO')]));
  await tap('tab-summary');
  await press('Custom');
  await pickMoment('From', `${start}T00:00`);
}

test('6. Empty summary', async () => {
  await customRangeFrom('2027-03-02');
  await press('Apply');
  expect(screen.getByText('No days marked in this period')).toBeVisible();
  await press('Go to calendar');
  expect(screen.getByTestId('tab-calendar')).toBeSelected();
});

test('7. Invalid range', async () => {
  await customRangeFrom('2027-04-01');
  expect(screen.getByText('The start date must be on or before the end date')).toBeVisible();
  expect(button('Apply')).toBeDisabled();
});

test('8. Reminder permission denied', async () => {
  const phone = await runApp(phoneWith());
  phone.permission = false;
  await tap('tab-settings');
  await fire(screen.getByTestId('reminder-switch'), 'valueChange', true);
  const { value, on } = screen.getByTestId('reminder-switch').props;
  expect(value ?? on).toBe(false);
  await press('Open system settings');
  expect(phone.calls).toContain('openSystemSettings');
});

test('9. Reminder skip', async () => {
  const phone = await runApp(phoneWith([], { reminderEnabled: true }));
  expect(phone.pending.has('2027-03-18')).toBe(true);
  await tap('today-WFH');
  expect([phone.pending.has('2027-03-18'), phone.pending.has('2027-03-19')]).toEqual([false, true]);
});

test('10. Export/import round-trip', async () => {
  const phone = await runApp(
    phoneWith(
      days(
        '2027-03',
        { WFH: [1, 2, 3, 4], WFO: [5, 8, 9], LEAVE: [10, 11], OTHER: [25] },
        { 5: 'Client visit' },
      ),
    ),
  );
  const original = markedDays();
  expect(original).toHaveLength(10);
  await tap('tab-settings');
  await tap('open-export');
  await press('Export');
  expect(phone.shared).toEqual(['dayperch-2027-03-18.json']);
  await press('Close');

  await tap('open-delete-all');
  expect(button('Delete')).toBeDisabled();
  await fire(screen.getByLabelText('Type DELETE to confirm'), 'changeText', 'DELETE');
  await press('Delete');
  expect(screen.getByTestId('open-export')).toBeDisabled();
  await tap('tab-calendar');
  expect(markedDays()).toEqual([]);

  await tap('tab-settings');
  await tap('open-import');
  await press(/^dayperch-2027-03-18.json/);
  expect(button('Merge')).toBeSelected();
  await press('Confirm');
  expect(screen.getByText('10 imported, 0 skipped')).toBeVisible();
  await press('Done');
  await tap('tab-calendar');
  expect(markedDays()).toEqual(original);
});

test('11. Bad CSV', async () => {
  const phone = await runApp(phoneWith());
  const bytes = Buffer.from(
    'date,status,note\n2027-03-01,wfh,\n2027-03-02,WFO,\n2027-03-03,remote,\n2027-03-04,Leave,',
  );
  phone.picked = { name: 'days.csv', size: null, bytes: async () => bytes, release: jest.fn() };
  await tap('tab-settings');
  await tap('open-import');
  await press('Choose file');
  await press('Confirm');
  expect(screen.getByText('3 imported, 1 skipped')).toBeVisible();
  expect(phone.picked.release).toHaveBeenCalled();
});

test('12. Theme', async () => {
  const phone = await runApp(phoneWith([entry('2027-03-01', 'WFH')]));
  await tap('tab-settings');
  await press('Dark');
  await press('WFH colour');
  await press('Violet');
  await tap('tab-calendar');
  expect([fillOf('2027-03-01'), fillOf('2027-03-02')]).toEqual([
    SWATCHES.Violet,
    SURFACES.dark.well,
  ]);

  phone.calls.length = 0;
  await restart(phone);
  expect(phone.callsTo(/applyTheme|hideSplash/)).toEqual(['applyTheme dark', 'hideSplash']);
  expect(fillOf('2027-03-01')).toBe(SWATCHES.Violet);
  for (const name of ['Calendar', 'Summary', 'Settings']) {
    await tap(`tab-${name.toLowerCase()}`);
    expect(screen.getByRole('heading', { name })).toHaveStyle({ color: SURFACES.dark.text });
  }
});
