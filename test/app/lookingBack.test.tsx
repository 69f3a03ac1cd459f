import { screen } from '@testing-library/react-native';
import { entry, MARCH } from '../entries';
import { phoneWith } from '../runStore';
import {
  button,
  fire,
  pickMoment,
  press,
  restart,
  runApp,
  stored,
  tap,
  tick,
  type,
} from './runApp';

const fill = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

test('a tile lists its days, and Unmarked marks each with one tap', async () => {
  await runApp(phoneWith(MARCH.filter(({ date }) => date !== '2027-03-08')));
  await tap('tab-summary');
  await tap('summary-LEAVE');
  expect(screen.getByText('3 days · 1 – 31 March 2027')).toBeVisible();
  await press('Close');
  await tap('unmarked');
  await press('Mark Monday 8 March as leave');
  expect(screen.getByText('All caught up')).toBeVisible();
  await press('Undo');
  expect(screen.getByTestId('days-row-2027-03-08')).toBeVisible();
});

test('an allowance is added in Settings, warns in the snackbar, and is removed from Summary', async () => {
  await runApp(phoneWith(MARCH));
  await tap('tab-settings');
  await press(/^Allowances/);
  await press(/^Leave/);
  await fill('Days a year', '2,5');
  expect(button('Save')).toBeDisabled();
  await fill('Days a year', '3');
  await press('Save');
  await press('Close');
  await tap('tab-calendar');
  await tap('today-LEAVE');
  expect(screen.getByText('Today marked as leave. Leave: 1 day over')).toBeOnTheScreen();
  await tap('tab-summary');
  expect(screen.getByTestId('allowance-0')).toHaveTextContent(/1 over.*2 taken · 2 planned/);
  await tap('allowance-0');
  await press('Remove allowance');
  await press('Remove');
  expect(screen.queryByTestId('allowance-0')).toBeNull();
});

test('a report leaves notes out until ticked, prints them as typed, and remembers its name', async () => {
  const phone = await runApp(phoneWith([...MARCH, entry('2027-03-02', 'WFO', '<script>')]));
  await tap('tab-summary');
  await tap('open-report');
  await fill('Name (optional)', 'R/D <b>');
  await tick('List every day');
  await press('Share PDF');
  expect(phone.report.html).toMatch(
    /<big>9<\/big><small>7 so far<\/small><small>2 planned.*Leave \(planned\)/s,
  );
  expect(phone.report.html).not.toMatch(/script|Dentist/);
  await tick('Include notes');
  await press('Share PDF');
  expect(phone.report).toMatchObject({
    name: 'dayperch-r-d-b-2027-03.pdf',
    html: expect.stringMatching(/R\/D &#60;b&#62;.*&#60;script&#62;/s),
  });
  expect(stored(phone, 'settings').ownerName).toBe('R/D <b>');
});

test('an unreadable month gives no figures, and stops the report', async () => {
  const phone = phoneWith(MARCH);
  phone.fail(/getItem entries/);
  await runApp(phone);
  await tap('tab-summary');
  expect(screen.getByTestId('unmarked')).toHaveAccessibleName('Unmarked: unknown');
  await tap('open-report');
  await press('Share PDF');
  expect(screen.getByText("Couldn't read March 2027")).toBeVisible();
  expect(phone.report).toBeUndefined();
});

test('Export takes Summary’s periods, and its card goes when an option changes', async () => {
  await runApp(phoneWith(MARCH));
  await tap('tab-settings');
  await tap('open-export');
  await press('This quarter');
  await press('Export');
  expect(screen.getByText('dayperch-2027-q1.json')).toBeVisible();
  await press('CSV');
  expect(screen.queryByText('dayperch-2027-q1.json')).toBeNull();
});

test('a custom range folds away, is remembered, and leads to its own month when empty', async () => {
  const phone = await runApp(phoneWith());
  await tap('tab-summary');
  await press('Custom');
  await pickMoment('From', '2026-04-06T12:00');
  await pickMoment('To', '2026-05-05T12:00');
  await press('Apply');
  expect(screen.queryByText('Apply')).toBeNull();
  await restart(phone);
  await tap('tab-summary');
  for (const name of ['Custom', 'Apply', 'Go to calendar']) await press(name);
  expect(button('April 2026')).toBeVisible();
});

test('the Today card shows today’s note', async () => {
  await runApp(phoneWith(MARCH));
  await press('Add note');
  await type('note-input', 'Team day');
  await press('Save');
  expect(screen.getByTestId('today-note')).toHaveTextContent(/Team day/);
});
