import { sampleEntries } from '../../../dev/sampleData';
import { days, entry } from '../../../test/entries';
import { parse, planFor } from '../../../test/runStore';
import { toJson } from '../formats/jsonFile';
import { DEFAULT_SETTINGS } from '../formats/settingsRecord';
import { allEntries } from '../log';
import { describeConflict, describePlan } from './importPlan';

const DAYS = days('2027-03', { WFO: [1, 2, 3] }, { 1: 'First', 3: 'Third ' });
const plan = (text, ...how) => planFor(DAYS, parse(text), ...how);

test('a CSV without a note column keeps existing notes and createdAt', () => {
  const { to, notesLost } = plan('date,status\n2027-03-01,WFH', 'merge');
  expect(allEntries(to)[0]).toEqual({
    ...DAYS[0],
    status: 'WFH',
    updatedAt: new Date().toISOString(),
  });
  expect(notesLost).toBe(0);
});

test('a row that says what is stored is no conflict, and needs no backup', () => {
  expect(describePlan(plan('2027-03-01,WFO,First\n2027-03-09,WFH,', 'merge'))).toBe(
    'No day you already marked will change.',
  );
});

test('Replace all says what will go', () => {
  expect(describePlan(plan('date,status,note\n2027-03-01,WFO,', 'replace'))).toBe(
    '2 days not in this file will be deleted. 1 day you already marked will change. 2 notes will be lost. A backup is saved first.',
  );
});

test('a log that would pass 4 MB is too large', () => {
  const rows = sampleEntries('2027-01-01', 4000).map((row) => ({ ...row, note: '語'.repeat(500) }));
  expect(
    [2400, 2700].map(
      (count) => planFor([], { format: 'csv', rows: rows.slice(0, count) }).tooLarge,
    ),
  ).toEqual([false, true]);
});

test('notes compare without their outer spaces', () => {
  expect(plan('2027-03-03,WFO,Third')).toMatchObject({ conflicts: [], notesLost: 0 });
});

test.each([
  '2027-03-02,Remote',
  '02/03/2027,WFO',
  '2 Mar,WFO',
  '2027-03-02T09:00:00Z,WFO',
  '2027-03-02,WFO,"oops',
])('Replace all keeps the day of the skipped row %s', (row) => {
  expect(allEntries(plan(`2027-03-01,WFO\n${row}`, 'replace').to)).toEqual(DAYS.slice(0, 2));
});

test('a Merge that changes only settings keeps a backup', () => {
  const keeps = (settings) => plan(toJson(DAYS, '', settings), 'merge', true).keepsBackup;
  expect([keeps({ themeMode: 'dark' }), keeps(DEFAULT_SETTINGS)]).toEqual([true, false]);
});

test('a conflict shows where two long notes differ', () => {
  const [before, after] = ['Leeds', 'York'].map((town) =>
    entry('2027-03-01', 'WFO', `${'A long day. '.repeat(9)}Met in ${town}`),
  );
  expect(describeConflict({ before, after })).toBe(
    'WFO “…y. Met in Leeds” becomes WFO “…y. Met in York”',
  );
});

test('Replace all keeps every day of a skipped range', () => {
  expect(
    plan('Date,Until,Status\n01/03/2027,03/03/2027,Leave\n2027-03-09,,WFO', 'replace').daysSpared,
  ).toBe(3);
});
