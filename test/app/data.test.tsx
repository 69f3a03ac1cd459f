import { screen } from '@testing-library/react-native';
import { SAMPLE_SETTINGS, sampleEntries } from '../../dev/sampleData';
import { donutArcs } from '../../src/core/donut';
import { toJson } from '../../src/core/formats/jsonFile';
import { entry, MARCH } from '../entries';
import { createPhone } from '../fakePhone';
import { outcomeOf, phoneWith, runStore } from '../runStore';
import {
  button,
  markedDays,
  paste,
  press,
  restart,
  returnToApp,
  runApp,
  stored,
  tap,
  tick,
  type,
} from './runApp';

jest.mock('../../src/core/donut', () => ({
  donutArcs: jest.fn(jest.requireActual('../../src/core/donut').donutArcs),
}));

const NOTED = entry('2027-03-01', 'WFO', 'Client visit');
const PLAIN = entry('2027-03-02', 'WFH');

test('Delete entry deletes a plain day at once, and asks before it takes a note', async () => {
  const phone = await runApp(phoneWith([NOTED, PLAIN]));
  await tap('day-2027-03-02');
  await press('Delete entry');
  await tap('day-2027-03-01');
  await press('Delete entry');
  await press('Cancel');
  expect(stored(phone, 'entries:2027-03')).toEqual({ [NOTED.date]: NOTED });
  await press('Delete entry');
  await press('Delete');
  expect([markedDays(), stored(phone, 'entries:2027-03')]).toEqual([[], {}]);
});

test('a note typed before its day was read joins the note that was there', async () => {
  const phone = phoneWith([NOTED]);
  phone.fail(/getItem entries/);
  await runApp(phone);
  await tap('day-2027-03-01');
  await type('note-input', 'Lunch');
  phone.heal();
  await returnToApp();
  await press('Save');
  expect(stored(phone, 'entries:2027-03')[NOTED.date].note).toBe('Client visit\nLunch');
});

test('the import preview counts no conflicts until every month is read', async () => {
  const phone = phoneWith([NOTED]);
  phone.fail(/getItem entries/);
  await runApp(phone);
  await paste('2027-03-01,WFH');
  expect(screen.getByLabelText('Unknown conflicts')).toBeVisible();
  expect(button('Confirm')).toBeDisabled();
  phone.heal();
  await press('Retry');
  expect(screen.getByLabelText('1 conflict')).toBeVisible();
});

test('Replace all with its settings leaves a backup, which can be deleted', async () => {
  const phone = await runApp(phoneWith([NOTED]));
  await paste(toJson([PLAIN], '', { themeMode: 'dark' }));
  await press('Replace all');
  await tick('Also import settings');
  await press('Confirm');
  await press('Done');
  expect(stored(phone, 'entries:2027-03')).toEqual({ [PLAIN.date]: PLAIN });
  expect(stored(phone, 'settings').themeMode).toBe('dark');
  const [backup] = phone.fileNames();
  expect(JSON.parse(phone.fileText(backup)).entries).toEqual([NOTED]);

  await tap('open-import');
  await press(`Delete ${backup}`);
  await press('Delete');
  expect(phone.fileNames()).toEqual([]);
  expect(screen.getByText('No files here yet')).toBeVisible();
});

test('storage that comes up empty leads to the safety copy, not to onboarding', async () => {
  const phone = phoneWith([NOTED, PLAIN]);
  await outcomeOf((await runStore(phone)).leaveForeground());
  phone.records.clear();
  await runApp(phone);
  expect(screen.getByText('2 days and your settings can be restored')).toBeVisible();
  await press('Restore');
  await restart(phone);
  expect(markedDays()).toHaveLength(2);
});

test('data from a newer release asks for an update', async () => {
  await runApp(phoneWith([NOTED], { schemaVersion: 99 }));
  expect(screen.getByText('Update Dayperch to change your data')).toBeVisible();
});

test('a screen that fails to draw gives its error, an export, and another try', async () => {
  const phone = await runApp(phoneWith([NOTED]));
  console.error.mockImplementation(() => undefined);
  const failing = () => {
    throw new Error('No ring', { cause: new Error('No ink') });
  };
  await donutArcs.withImplementation(failing, () => tap('tab-summary'));
  expect(screen.getByText('No ring\nCaused by: No ink')).toBeVisible();
  await press('Export my data');
  expect(JSON.parse(phone.fileText(phone.shared[0])).entries).toEqual([NOTED]);
  await press('Try again');
  expect(markedDays()).toHaveLength(1);
});

test('the workday toggles and Sunday first change what is counted', async () => {
  const phone = await runApp(phoneWith([entry('2027-03-15', 'WFO')]));
  await tap('tab-settings');
  await tick('Sunday');
  await tick('Tuesday');
  await tick('Wednesday');
  await press('Sunday');
  expect(stored(phone, 'settings')).toMatchObject({ workdays: [0, 1, 4, 5], firstDayOfWeek: 0 });
  await tap('tab-summary');
  await press('This week');
  expect(screen.getByText('14 – 20 March 2027')).toBeVisible();
  expect(screen.getByTestId('unmarked')).toHaveTextContent(/2 weekdays/);
});

test('Restore brings a backup’s days and settings back, even an empty app’s', async () => {
  const phone = await runApp(phoneWith());
  await paste(toJson([PLAIN], '', { themeMode: 'dark' }));
  await press('Confirm');
  await press('Done');
  expect(stored(phone, 'settings').themeMode).toBe('dark');
  await tap('open-import');
  await press('Restore');
  await press('Confirm');
  expect([
    stored(phone, 'entries:2027-03'),
    stored(phone, 'settings').themeMode,
    phone.fileNames().length,
  ]).toEqual([{}, 'system', 2]);
});

const picked = (text) => ({ name: 'file', bytes: async () => Buffer.from(text), release() {} });

test('a new phone restores from onboarding, lands on the calendar, and is offered its reminder', async () => {
  const phone = await runApp(createPhone());
  phone.picked = picked(toJson(MARCH, '', { ...SAMPLE_SETTINGS, reminderEnabled: true }));
  await tap('restore-backup');
  await press('Confirm');
  expect(markedDays()).toHaveLength(MARCH.length);
  await press('Enable');
  expect(stored(phone, 'settings')).toMatchObject({
    ...SAMPLE_SETTINGS,
    onboardingDone: true,
    reminderEnabled: true,
  });
});

test('a refusal stays on its tab, and answers outlast going back', async () => {
  const phone = await runApp(phoneWith());
  await paste('Date,Place,Team\n2027-03-01,Remote,Sales');
  expect(screen.getByText('Column left out: “Team”.')).toBeVisible();
  expect(screen.queryByText("This file can't be read")).toBeNull();
  for (const name of ['Use suggestions', 'Team: Ignore', 'Note', 'Back', 'Files'])
    await press(name);
  phone.picked = picked('%PDF-1.7');
  await press('Choose file');
  expect(screen.getByText(/It is a PDF/)).toBeVisible();
  await press('Paste text');
  expect(screen.queryByText(/It is a PDF/)).toBeNull();
  await press('Preview');
  expect(screen.getByTestId('import-counts')).toHaveTextContent(/WFH 1/);
  await press('Confirm');
  expect(stored(phone, 'entries:2027-03')['2027-03-01']).toMatchObject({
    status: 'WFH',
    note: 'Sales',
  });
});

test('Calendar suggests a backup, which takes one tap', async () => {
  const phone = await runApp(phoneWith(sampleEntries('2027-03-18', 40)));
  await press('Back up now');
  expect([phone.shared, screen.queryByTestId('advice')]).toEqual([
    ['dayperch-2027-03-18.json'],
    null,
  ]);
  await tap('tab-settings');
  expect(screen.getByText('Last shared: 18 March 2027')).toBeVisible();
});
