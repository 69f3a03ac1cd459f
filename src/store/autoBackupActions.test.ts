import { sampleEntries } from '../../dev/sampleData';
import { MARCH, sourceOf } from '../../test/entries';
import { outcomeOf, phoneWith, runStore, setClock } from '../../test/runStore';
import { isBackupDue } from '../core/backups';

async function backedUpApp() {
  const phone = phoneWith(MARCH);
  const app = await runStore(phone);
  await outcomeOf(app.turnOnAutoBackup());
  return { phone, app, leave: () => outcomeOf(app.leaveForeground()) };
}

const daysIn = (phone, name) =>
  JSON.parse(Buffer.from(phone.folders.chosen.get(name).bytes)).entries.length;

test('it keeps each of seven days’ latest and the fullest, and touches no other file', async () => {
  const { phone, app, leave } = await backedUpApp();
  const strangers = 'dayperch-auto-2027-03-20-0900.json';
  phone.folders.chosen.set(strangers, { bytes: Buffer.from('{"entries":[]}') });
  await outcomeOf(app.deleteAll(true));
  await leave();
  for (let day = 20; day <= 28; day++) {
    setClock(`2027-03-${day}T09:00`);
    for (const status of ['WFO', 'WFH']) {
      app.markToday(status);
      await leave();
    }
  }
  expect(phone.fileNames('chosen').map((name) => daysIn(phone, name))).toEqual([
    18, 0, 3, 4, 5, 6, 7, 8, 9,
  ]);
  expect(phone.callsTo(/chooseFolder/)).toHaveLength(1);
});

test('it writes nothing without a change, or of a partly read log', async () => {
  const { phone, leave } = await backedUpApp();
  await leave();
  await outcomeOf((await runStore(phone)).leaveForeground());
  phone.fail(/getItem entries/);
  const blind = await runStore(phone);
  blind.markDays(['2027-04-01'], 'WFO');
  await outcomeOf(blind.leaveForeground());
  expect(phone.callsTo(/createFile/)).toHaveLength(1);
});

test('a file that does not read back is removed, and the failure outlasts a restart', async () => {
  const { phone, app, leave } = await backedUpApp();
  const before = phone.fileNames('chosen');
  app.markToday('WFH');
  phone.fails = (call, name) =>
    void (call === 'readFile' && phone.folders.chosen.get(name)?.bytes.fill(0, 20, 21));
  await leave();
  expect([
    phone.fileNames('chosen'),
    (await runStore(phone)).state().settings.autoBackup.failed,
  ]).toEqual([before, true]);
});

test.each([
  [19, {}, false],
  [20, {}, true],
  [20, { lastShared: '2027-01-18' }, false],
  [20, { lastShared: '2027-01-17' }, true],
  [20, { backupAdvice: '2027-03-10' }, false],
  [20, { backupAdvice: 'off' }, false],
])('with %d entries and %j, a backup is due: %s', (count, settings, due) => {
  expect(
    isBackupDue(sourceOf(sampleEntries('2027-03-18', 40).slice(0, count), '2027-03-18', settings)),
  ).toBe(due);
});
