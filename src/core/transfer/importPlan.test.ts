import { sampleEntries } from '../../../dev/sampleData';
import { days } from '../../../test/entries';
import { finish } from '../../../test/runStore';
import { allEntries, toLog } from '../log';
import { describePlan, planImport } from './importPlan';
import { readImport } from './readImport';

const NOW = '2027-03-18T09:00:00.000Z';
const LOG = toLog(days('2027-03', { WFO: [1, 2, 3] }, { 1: 'First', 3: 'Third' }));
const plan = (text, mode) => finish(planImport(LOG, finish(readImport(text, {})), mode, NOW));

test('a CSV without a note column keeps existing notes and createdAt', () => {
  const { to, notesLost } = plan('date,status\n2027-03-01,WFH', 'merge');
  expect(allEntries(to)[0]).toEqual({
    ...LOG['2027-03']['2027-03-01'],
    status: 'WFH',
    updatedAt: NOW,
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
      (count) =>
        finish(planImport({}, { format: 'csv', rows: rows.slice(0, count) }, 'merge', NOW))
          .tooLarge,
    ),
  ).toEqual([false, true]);
});
