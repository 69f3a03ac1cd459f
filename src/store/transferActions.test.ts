import { sampleEntries } from '../../dev/sampleData';
import { entry } from '../../test/entries';
import {
  afterRestart,
  launchStore,
  outcomeOf,
  parse,
  phoneWith,
  planFor,
  runStore,
  settle,
} from '../../test/runStore';
import { toJson } from '../core/formats/jsonFile';
import { byteLength } from '../core/json';
import { allEntries } from '../core/log';
import { checkImportSize } from '../core/transfer/readImport';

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
    const whole = await outcomeOf(app.exportAndShare(FULL_BACKUP));
    const part = await outcomeOf(
      app.exportAndShare({ ...FULL_BACKUP, range: { start: '2027-02-01', end: '2027-02-01' } }),
    );
    const again = await outcomeOf(app.exportAndShare(FULL_BACKUP));
    expect([whole, again]).toEqual(['dayperch-2027-03-18.json', 'dayperch-2027-03-18-2.json']);
    expect(JSON.parse(phone.fileText(whole))).toMatchObject({
      app: 'work-mode-tracker',
      schemaVersion: 2,
      entries: OLD,
      settings: { themeMode: 'dark' },
    });
    expect(JSON.parse(phone.fileText(part)).entries).toEqual([OLD[1]]);
  });

  test('waits for the months that are still loading', async () => {
    const phone = phoneWith(OLD);
    const name = await outcomeOf(launchStore(phone).exportAndShare(FULL_BACKUP));
    expect(JSON.parse(phone.fileText(name)).entries).toEqual(OLD);
  });

  test('keeps the cause of its failure', async () => {
    const { phone, app } = await oldApp();
    phone.fail(/writeFile/);
    expect((await outcomeOf(app.exportAndShare(FULL_BACKUP))).cause.message).toBe(
      'writeFile failed',
    );
  });

  test('and import stop when a month cannot be read', async () => {
    const phone = phoneWith(OLD);
    phone.fail(/getItem entries:2019/);
    const app = await runStore(phone);
    expect((await outcomeOf(app.exportAndShare(FULL_BACKUP))).message).toBe(
      "Couldn't read May 2019",
    );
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
      phone.folders.exports.clear();
      expect([await afterRestart(phone), phone.records.has('rollback')]).toEqual([OLD, false]);
    }
  });
});

test('a backup that does not read back stops the import', async () => {
  const { phone, app } = await oldApp();
  phone.fails = (call, name) =>
    void (call === 'readFile' && phone.folders.exports.get(name)?.bytes.fill(0, 20, 21));
  expect((await app.importText(FILE, 'replace')).detail).toMatch('nothing was changed');
  expect([phone.folders.exports.size, phone.callsTo(/(set|remove)Item entries/)]).toEqual([0, []]);
});

test('a preview that a later mark has outdated is refused', async () => {
  const { phone, app } = await oldApp();
  const confirm = app.preview(FILE, 'replace');
  app.markToday('WFH');
  expect((await outcomeOf(confirm())).message).toBe('Your days have changed');
  expect(await afterRestart(phone)).toHaveLength(4);
});

test('Replace all fits in a store that cannot hold both logs', async () => {
  const phone = phoneWith(sampleEntries('2027-03-01', 400));
  phone.capacity = [...phone.records.values()].join('').length * 1.2;
  const other = sampleEntries('2022-03-01', 400);
  await (await runStore(phone)).importText(toJson(other, ''), 'replace');
  expect(await afterRestart(phone)).toEqual(other);
});

test('a damaged month is set aside before an import writes over it', async () => {
  const phone = phoneWith(OLD);
  phone.records.set('entries:2027-02', '{"2027-02-01":{"da');
  await (await runStore(phone)).importText(FILE);
  expect(phone.records.get('damaged:entries:2027-02:1')).toBe('{"2027-02-01":{"da');
});

describe('what the app let the user store comes back from its export:', () => {
  async function expectRoundTrip(phone, app) {
    const file = phone.fileText(await outcomeOf(app.exportAndShare(FULL_BACKUP)));
    checkImportSize(byteLength(file));
    const { to, tooLarge } = planFor([], parse(file));
    expect([tooLarge, allEntries(to)]).toEqual([false, app.entries()]);
  }

  test('two full notes that were joined', async () => {
    const phone = phoneWith([entry('2027-03-01', 'WFO', 'a'.repeat(500))]);
    phone.fail(/getItem entries/);
    const app = await runStore(phone);
    app.saveDay('2027-03-01', 'WFO', 'b'.repeat(500));
    phone.heal();
    await expectRoundTrip(phone, app);
    expect(app.entries()[0].note).toHaveLength(1001);
  });

  test('a log that was filled by hand until the app refused', async () => {
    const note = '語'.repeat(500);
    const many = sampleEntries('2027-01-01', 4200).map((day) => ({ ...day, note }));
    const phone = phoneWith(many.slice(0, 2850));
    const app = await runStore(phone);
    for (const { date, status } of many.slice(2850)) {
      app.saveDay(date, status, note);
      await settle();
    }
    expect(app.state().message.text).toMatch('Your log is full');
    await expectRoundTrip(phone, app);
  });
});

test('a day marked during an import is kept, and the import ends its Undo', async () => {
  const { phone, app } = await oldApp();
  phone.fails = (_, key) =>
    void (key === 'entries:2020-01' && app.markDays(['2027-03-18'], 'OTHER'));
  await app.importText(FILE, 'replace');
  expect(app.state().message).toBeNull();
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
    await outcomeOf(first.exportAndShare(FULL_BACKUP));
    await first.importText(FILE);
    phone.folders.exports.set('half.json.tmp', { bytes: [] });
    phone.records.set('damaged:entries:2018-01:1', '?').set('entries:2018-02', '?');
    phone.fail(/getItem entries:2019|setItem/);
    const app = await runStore(phone);
    app.toggleDay('2027-06-01', 'WFO');
    await settle();

    expect(await outcomeOf(app.deleteAll(exportsToo))).toBe('done');
    expect(app.state()).toMatchObject({
      message: null,
      unreadable: [],
      damaged: [],
      saveFailed: false,
    });
    phone.heal();
    await outcomeOf(app.enterForeground());
    expect([app.entries(), [...phone.records.keys()], phone.fileNames()]).toEqual([
      [],
      ['settings'],
      left,
    ]);
  });

  test('that was cut short finishes at the next start, and spares what was marked since', async () => {
    const { phone, app } = await oldApp();
    phone.fail(/removeItem entries:2019/);
    await outcomeOf(app.deleteAll(false));
    app.markToday('WFH');
    await settle();
    expect(phone.callsTo(/setItem/)).toEqual([]);
    phone.heal();
    expect(await afterRestart(phone)).toMatchObject([{ date: '2027-03-18' }]);
    expect([...phone.records.keys()]).toEqual(['settings', 'entries:2027-03']);
  });

  test('on a full phone ends an unfinished rollback, which would bring days back', async () => {
    const { phone, app } = await oldApp();
    phone.fail(/setItem entries/);
    await app.importText(FILE, 'replace');
    phone.fail(/setItem|writeFile/);
    expect(await outcomeOf(app.deleteAll(false))).toBe('done');
    expect(await afterRestart(phone)).toEqual([]);
  });

  test('says so when it could not finish', async () => {
    const { phone, app } = await oldApp();
    phone.fail(/removeItem entries/);
    expect((await outcomeOf(app.deleteAll(false))).message).toBe(
      "Couldn't delete everything, try again",
    );
  });
});
