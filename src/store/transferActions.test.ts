import { entry } from '../../test/entries';
import { afterRestart, outcomeOf, phoneWith, runStore, settle } from '../../test/runStore';
import { toJson } from '../core/transfer/exportFile';

const OLD = [
  entry('2019-05-01', 'WFO', 'Old'),
  entry('2027-02-01', 'WFO'),
  entry('2027-03-01', 'WFO', 'Kept'),
];
const NEW = [entry('2020-01-01', 'WFH'), entry('2027-02-01', 'LEAVE'), entry('2027-03-02', 'WFH')];
const FILE = toJson(NEW, '');
const WRITE = /setItem|removeItem|writeFile|renameFile|removeFile/;
const FULL_BACKUP = { format: 'json', includeNotes: true };

async function oldApp(settings?) {
  const phone = phoneWith(OLD, settings);
  return { phone, app: await runStore(phone) };
}

describe('export', () => {
  test('covers every month, carries the settings, and never overwrites a file', async () => {
    const { phone, app } = await oldApp({ themeMode: 'dark' });
    const whole = await outcomeOf(app.exportFile(FULL_BACKUP));
    const part = await outcomeOf(
      app.exportFile({ ...FULL_BACKUP, range: { start: '2027-02-01', end: '2027-02-01' } }),
    );
    expect([...phone.folder.keys()]).toEqual([
      'dayperch-2027-03-18.json',
      'dayperch-2027-03-18-2.json',
    ]);
    expect(JSON.parse(phone.fileText(whole))).toMatchObject({
      app: 'work-mode-tracker',
      schemaVersion: 1,
      entries: OLD,
      settings: { themeMode: 'dark' },
    });
    expect(JSON.parse(phone.fileText(part)).entries).toEqual([OLD[1]]);
  });

  test('and import stop when a month cannot be read', async () => {
    const phone = phoneWith(OLD);
    phone.fail(/getItem entries:2019/);
    const app = await runStore(phone);
    expect((await outcomeOf(app.exportFile(FULL_BACKUP))).message).toBe("Couldn't read May 2019");
    expect((await app.importText(FILE, 'replace')).message).toBe("Couldn't read May 2019");
    expect(phone.callsTo(WRITE)).toEqual([]);
  });
});

describe.each([
  ['replace', NEW],
  ['merge', [OLD[0], NEW[0], NEW[1], OLD[2], NEW[2]]],
])('%s leaves the old log or the new one, whole,', (mode, merged) => {
  test.each([
    ['when the app dies', (phone, since) => void (since === 0 && phone.kill())],
    ['when one write fails twice', (_, since) => since < 2],
    ['when every write fails from then on', () => true],
    [
      'when the app dies while rolling back',
      (phone, since) => since < 2 || void (since === 3 && phone.kill()),
    ],
  ])('%s, at every single write', async (_, fault) => {
    const clean = await oldApp();
    expect(await clean.app.importText(FILE, mode)).toBe('done');
    expect(await afterRestart(clean.phone)).toEqual(merged);

    for (const [at] of clean.phone.callsTo(WRITE).entries()) {
      const { phone, app } = await oldApp();
      let writes = 0;
      phone.fails = (call) => WRITE.test(call) && writes++ >= at && fault(phone, writes - 1 - at);
      expect(await app.importText(FILE, mode)).not.toBe('done');
      expect(app.entries()).toEqual(OLD);
      phone.heal();
      expect(await afterRestart(phone)).toEqual(OLD);
      phone.folder.clear();
      expect([await afterRestart(phone), phone.records.has('rollback')]).toEqual([OLD, false]);
    }
  });
});

test('a backup that does not read back stops the import', async () => {
  const { phone, app } = await oldApp();
  phone.fails = (call, name) =>
    void (call === 'readFile' && phone.folder.get(name).bytes.fill(0, 20, 21));
  expect((await app.importText(FILE, 'replace')).detail).toMatch('nothing was changed');
  expect([phone.folder.size, phone.callsTo(/setItem|removeItem/)]).toEqual([0, []]);
});

test('the newest five backups are kept, and one restores the log', async () => {
  const { phone, app } = await oldApp();
  await outcomeOf(app.exportFile(FULL_BACKUP));
  for (let day = 1; day <= 7; day++) await app.importText(`2026-01-0${day},WFO`, 'replace');
  const names = (await app.listFiles()).map(({ name }) => name);
  expect(names.map((name) => JSON.parse(phone.fileText(name)).entries[0].date.slice(5))).toEqual([
    '01-06',
    '01-05',
    '01-04',
    '01-03',
    '01-02',
    '05-01',
  ]);
  await app.importText(phone.fileText(names[0]), 'replace');
  expect(await afterRestart(phone)).toMatchObject([{ date: '2026-01-06' }]);
});

test('a day marked during an import is kept, and the import ends its Undo', async () => {
  const { phone, app } = await oldApp();
  phone.fails = (_, key) =>
    void (key === 'entries:2020-01' && app.markDays(['2027-03-18'], 'OTHER'));
  await app.importText(FILE, 'replace');
  expect(app.state().undo).toBeNull();
  expect(await afterRestart(phone)).toMatchObject([...NEW, { date: '2027-03-18' }]);
});

test.each([true, false])(
  'a backup’s settings are imported only when ticked: %s',
  async (ticked) => {
    const { app } = await oldApp();
    await app.importText(
      toJson(NEW, '', { themeMode: 'dark', reminderEnabled: true, onboardingDone: false }),
      'merge',
      ticked,
    );
    expect(app.state().settings).toMatchObject({
      themeMode: ticked ? 'dark' : 'system',
      reminderEnabled: false,
      onboardingDone: true,
    });
  },
);

describe('Delete all', () => {
  test.each([
    [false, ['dayperch-2027-03-18.json']],
    [true, []],
  ])('leaves only the settings and, with the tick %s, %j', async (exportsToo, left) => {
    const { phone, app: first } = await oldApp();
    await outcomeOf(first.exportFile(FULL_BACKUP));
    await first.importText(FILE);
    phone.folder.set('half.json.tmp', { bytes: [] });
    phone.records.set('damaged:entries:2018-01:1', '?').set('entries:2018-02', '?');
    phone.fail(/getItem entries:2019|setItem/);
    const app = await runStore(phone);
    app.toggleDay('2027-06-01', 'WFO');
    await settle();

    expect(await outcomeOf(app.deleteAll(exportsToo))).toBe('done');
    expect(app.state()).toMatchObject({
      undo: null,
      unreadable: [],
      damaged: [],
      saveFailed: false,
    });
    phone.heal();
    await outcomeOf(app.enterForeground());
    expect([app.entries(), [...phone.records.keys()], [...phone.folder.keys()]]).toEqual([
      [],
      ['settings'],
      left,
    ]);
  });

  test('says so when it could not finish', async () => {
    const { phone, app } = await oldApp();
    phone.fail(/removeItem entries/);
    expect((await outcomeOf(app.deleteAll(false))).message).toBe(
      "Couldn't delete everything, try again",
    );
  });
});
