// What a released version stored or exported must open, whole, for ever. Never edit these fixtures.
import { readFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../src/core/formats/migrations';
import { UPDATE_NEEDED } from '../src/core/refusal';
import { createPhone } from './fakePhone';
import { outcomeOf, phoneWith, runStore } from './runStore';

const fixture = (name, version = 1) =>
  readFileSync(`${__dirname}/fixtures/v${version}/${name}`, 'utf8');

const DAYS = [
  { date: '2024-02-29', status: 'OTHER', note: '=1+1' },
  { date: '2026-12-30', status: 'WFH' },
  { date: '2026-12-31', status: 'LEAVE', note: 'Café, "Zum See";\nthen home 🎉' },
  { date: '2027-01-04', status: 'WFO', note: "'Twas quiet" },
];
const ENTRIES = DAYS.map((day) => ({
  ...day,
  createdAt: '2027-01-05T08:00:00.000Z',
  updatedAt: '2027-01-06T09:30:00.000Z',
}));
const SETTINGS = {
  themeMode: 'dark',
  accent: '#0B7561',
  statusColors: { WFH: '#7C3AED', WFO: '#2563EB', LEAVE: '#F5A524', OTHER: '#9D2A72' },
  firstDayOfWeek: 0,
  workdays: [0, 1, 2, 3, 4],
  reminderTime: '17:30',
  reminderWeekdaysOnly: false,
  hapticsEnabled: false,
  officeTarget: { amount: 55, unit: 'percent', window: 'month' },
  onboardingDone: true,
};

describe('format version 1', () => {
  test('stored records', async () => {
    const app = await runStore(createPhone(JSON.parse(fixture('storage.json'))));
    expect(app.entries()).toEqual(ENTRIES);
    expect(app.state()).toMatchObject({
      damaged: [],
      settings: { ...SETTINGS, reminderEnabled: true },
    });
  });

  test('a JSON export', async () => {
    const app = await runStore(phoneWith());
    await app.importText(fixture('export.json'), 'merge', true);
    expect(app.entries()).toEqual(ENTRIES);
    expect(app.state().settings).toMatchObject(SETTINGS);
  });

  test('days a week stay days a week, and storage then names version 2', async () => {
    const phone = phoneWith([], {
      schemaVersion: 1,
      officeTarget: { unit: 'daysPerWeek', value: 3 },
    });
    await runStore(phone);
    expect(JSON.parse(phone.records.get('settings'))).toMatchObject({
      schemaVersion: 2,
      officeTarget: { amount: 3, unit: 'days', window: 'week' },
    });
  });

  test('a CSV export', async () => {
    const app = await runStore(phoneWith());
    await app.importText(fixture('export.csv'));
    expect(app.entries().map(({ date, status, note }) => ({ date, status, note }))).toEqual(DAYS);
  });
});

describe('format version 2', () => {
  test('stored records, with a change that waits in the journal', async () => {
    const { 'entries:2027-01': waiting, ...records } = JSON.parse(fixture('storage.json', 2));
    const phone = createPhone(records);
    phone.folders.recovery.set('1.json', { bytes: Buffer.from(fixture('journal.json', 2)) });
    const app = await runStore(phone);
    expect([app.entries(), app.state().settings]).toEqual([ENTRIES, JSON.parse(records.settings)]);
    expect(phone.records.get('entries:2027-01')).toBe(waiting);
  });

  test('a JSON export, which the next export carries on whole', async () => {
    const phone = phoneWith([], { reminderEnabled: true });
    const app = await runStore(phone);
    await app.importText(fixture('export.json', 2), 'merge', true);
    const { entries, settings } = JSON.parse(phone.fileText(await outcomeOf(app.backUpNow())));
    expect([entries, settings]).toEqual([ENTRIES, JSON.parse(fixture('export.json', 2)).settings]);
  });
});

describe('data from a newer release', () => {
  const NEWER = [{ ...ENTRIES[0], place: 'Leeds' }];

  test('is never written over', async () => {
    const phone = phoneWith(NEWER, { schemaVersion: SCHEMA_VERSION + 1, places: ['Leeds'] });
    const app = await runStore(phone);
    app.markToday('WFO');
    expect(app.state()).toMatchObject({ newerFormat: true, message: { text: UPDATE_NEEDED } });
    await outcomeOf(app.updateSettings({ themeMode: 'dark' }));
    await outcomeOf(app.leaveForeground());
    expect((await app.importText('2027-01-01,WFO')).message).toBe(UPDATE_NEEDED);
    expect((await outcomeOf(app.deleteAll(true))).message).toBe(UPDATE_NEEDED);
    expect(phone.callsTo(/^(set|remove|write)/)).toEqual([]);
  });

  test('keeps fields that were added without a new version', async () => {
    const phone = phoneWith(NEWER, { places: ['Leeds'] });
    const app = await runStore(phone);
    app.markDays([NEWER[0].date], 'WFH');
    await outcomeOf(app.updateSettings({ themeMode: 'dark' }));
    expect([...phone.records.values()]).toEqual([
      expect.stringMatching(/WFH.*Leeds/),
      expect.stringMatching(/Leeds.*dark/),
    ]);
  });
});
