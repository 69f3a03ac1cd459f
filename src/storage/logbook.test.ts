import { sampleEntries } from '../../dev/sampleData';
import { days } from '../../test/entries';
import { createPhone } from '../../test/fakePhone';
import { afterRestart, outcomeOf, phoneWith, runStore, settle } from '../../test/runStore';
import { DEFAULT_SETTINGS } from '../core/formats/settingsRecord';
import { createAppStore } from '../store/appStore';

const KEY = 'entries:2027-03';
const FIVE = days('2027-03', { WFO: [1, 2, 3, 4, 5] }, { 1: 'A {note}' });

/** A run in which March could not be read. */
async function withMarchUnread() {
  const phone = phoneWith(FIVE);
  phone.fail(/getItem entries/);
  return { phone, app: await runStore(phone) };
}

test('the start reads the settings and two months, however long the history', async () => {
  const phone = phoneWith(sampleEntries('2027-03-18', 3650));
  const { state } = createAppStore(phone.launch());
  await settle();
  expect([state.getState().ready, phone.callsTo(/getItem/).length]).toEqual([true, 3]);
});

describe('a month that fails to read', () => {
  test('once: five days and a sixth make six after a restart', async () => {
    const phone = phoneWith(FIVE);
    phone.fail(/getItem entries/, 1);
    const { state, actions } = createAppStore(phone.launch());
    await settle();
    expect(state.getState()).toMatchObject({ log: {}, unreadable: [KEY] });
    actions.toggleDay('2027-03-18', 'WFH');
    await settle();
    expect(await afterRestart(phone)).toHaveLength(6);
  });

  test('on iOS stays unreadable until a restart, which finds it whole and every waiting change', async () => {
    const phone = Object.assign(phoneWith(FIVE), { forgetsAfterError: true });
    phone.fail(/getItem entries/, 1);
    const app = await runStore(phone);
    app.markDays(['2027-03-18'], 'WFH');
    await settle();
    app.markDays(['2027-04-01'], 'WFH');
    void app.updateSettings({ themeMode: 'dark' });
    await outcomeOf(app.retryStorage());
    expect(app.state()).toMatchObject({ unreadable: [KEY], saveFailed: false });

    const next = await runStore(phone);
    expect(next.entries()).toMatchObject([...FIVE, { date: '2027-03-18' }, { date: '2027-04-01' }]);
    expect([next.state().settings.themeMode, phone.fileNames('recovery')]).toEqual(['dark', []]);
  });

  test('keeps the unseen note of a day marked meanwhile, and Undo brings the stored day back', async () => {
    const { phone, app } = await withMarchUnread();
    app.toggleDay('2027-03-01', 'LEAVE');
    phone.heal();
    await settle();
    expect(app.entries()[0]).toMatchObject({
      status: 'LEAVE',
      note: 'A {note}',
      createdAt: FIVE[0].createdAt,
    });
    app.undo();
    await settle();
    expect(await afterRestart(phone)).toEqual(FIVE);
  });
});

test('while storage cannot be listed nothing is written, and Retry merges', async () => {
  const phone = phoneWith(FIVE);
  phone.fail(/getAllKeys/);
  const app = await runStore(phone);
  app.toggleDay('2027-03-18', 'WFH');
  await settle();
  expect([app.state().history, phone.callsTo(/setItem|removeItem/)]).toEqual(['failed', []]);
  phone.heal();
  await outcomeOf(app.retryStorage());
  expect(app.state()).toMatchObject({ history: 'loaded', unreadable: [] });
  expect(await afterRestart(phone)).toHaveLength(6);
});

describe('a damaged month', () => {
  test.each([
    ['cut short', (text) => text.slice(0, -30)],
    ['with a bad entry', (text) => text.replace('05","status":"WFO', '05","status":"???')],
  ])('%s keeps its valid entries, and is copied before it is written', async (_, damage) => {
    const phone = phoneWith(FIVE);
    const text = damage(phone.records.get(KEY));
    phone.records.set(KEY, text).set(`damaged:${KEY}:1`, 'an earlier copy');
    const app = await runStore(phone);
    expect([app.entries(), app.state().damaged]).toEqual([FIVE.slice(0, 4), [KEY]]);

    phone.fail(/setItem damaged/);
    app.toggleDay('2027-03-18', 'WFH');
    await settle();
    expect([app.state().saveFailed, phone.records.get(KEY)]).toEqual([true, text]);

    phone.heal();
    app.acknowledgeDamage();
    await settle();
    expect(phone.records.get(`damaged:${KEY}:2`)).toBe(text);
    expect((await runStore(phone)).state().damaged).toEqual([]);
  });
});

describe('settings', () => {
  test('that cannot be read are left alone, reminders too, and later merged', async () => {
    const phone = phoneWith([], { themeMode: 'dark', reminderEnabled: true, workdays: [0] });
    phone.fail(/getItem settings/);
    const app = await runStore(phone);
    await outcomeOf(app.updateSettings({ firstDayOfWeek: 0 }));
    await outcomeOf(app.updateSettings({ workdays: [1, 2, 3, 4, 5, 6] }));
    expect(phone.callsTo(/setItem|pending/)).toEqual([]);
    phone.heal();
    await outcomeOf(app.retryStorage());
    expect(JSON.parse(phone.records.get('settings'))).toMatchObject({
      themeMode: 'dark',
      reminderEnabled: true,
      firstDayOfWeek: 0,
      workdays: [0],
    });
  });

  test('that are damaged are copied before they are written', async () => {
    const phone = createPhone({ settings: '{"themeMo' });
    const app = await runStore(phone);
    expect([app.state().damaged, phone.callsTo(/pending/)]).toEqual([['settings'], []]);
    await outcomeOf(app.updateSettings({ themeMode: 'dark' }));
    expect(phone.records.get('damaged:settings:1')).toBe('{"themeMo');
    expect(app.state().settings.onboardingDone).toBe(true);
  });

  test('with a bad field get its default and keep the rest', async () => {
    const app = await runStore(createPhone({ settings: '{"themeMode":"dark","workdays":"all"}' }));
    expect(app.state().settings).toEqual({ ...DEFAULT_SETTINGS, themeMode: 'dark' });
  });
});

describe('a failed write', () => {
  async function markWhileFailing(times) {
    const phone = phoneWith();
    const app = await runStore(phone);
    phone.fail(/setItem/, times);
    app.toggleDay('2027-03-18', 'WFO');
    await settle();
    return { phone, app };
  }

  test('survives a restart', async () => {
    const { phone } = await markWhileFailing(Infinity);
    expect(await afterRestart(phone)).toMatchObject([{ date: '2027-03-18' }]);
  });

  test('is retried once, unseen', async () => {
    const { phone, app } = await markWhileFailing(1);
    expect([app.state().saveFailed, phone.records.has(KEY)]).toEqual([false, true]);
  });

  test.each([
    ['Retry', (app) => app.retryStorage()],
    ['the next change', (app) => app.toggleDay('2027-05-03', 'WFH')],
    ['leaving the app', (app) => app.leaveForeground()],
    ['coming back', (app) => app.enterForeground()],
  ])('stays in memory and is saved on %s', async (_, trigger) => {
    const { phone, app } = await markWhileFailing(2);
    expect([app.state().saveFailed, app.entries().length, phone.records.has(KEY)]).toEqual([
      true,
      1,
      false,
    ]);
    trigger(app);
    await settle();
    expect([app.state().saveFailed, phone.records.has(KEY)]).toEqual([false, true]);
  });
});

test('a change made during a write is written after it', async () => {
  const phone = phoneWith();
  const app = await runStore(phone);
  phone.fails = (call) => void (call === 'setItem' && app.markDays(['2027-03-19'], 'WFH'));
  app.toggleDay('2027-03-18', 'WFO');
  await settle();
  expect(await afterRestart(phone)).toHaveLength(2);
});
