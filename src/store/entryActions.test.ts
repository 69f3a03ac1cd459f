import { days, entry } from '../../test/entries';
import {
  afterRestart,
  launchStore,
  outcomeOf,
  phoneWith,
  runStore,
  setClock,
  settle,
} from '../../test/runStore';

const NOTED = entry('2027-03-18', 'WFO', 'Client visit');

test('changing a status keeps the note and createdAt', async () => {
  const app = await runStore(phoneWith([NOTED]));
  app.toggleDay(NOTED.date, 'WFH');
  expect(app.entries()).toEqual([{ ...NOTED, status: 'WFH', updatedAt: new Date().toISOString() }]);
});

test('a tap never clears a day with a note', async () => {
  const app = await runStore(phoneWith([NOTED]));
  expect([app.toggleDay(NOTED.date, 'WFO'), app.entries()]).toEqual([[NOTED.date], [NOTED]]);
});

test('one Undo restores exactly what a fill replaced', async () => {
  const phone = phoneWith([NOTED]);
  const app = await runStore(phone);
  app.markDays(['2027-03-17', '2027-03-18', '2027-04-01'], 'LEAVE');
  expect(app.state().message.text).toBe('3 days marked as leave');
  await settle();
  app.undo();
  await settle();
  expect([...phone.records.keys()]).not.toContain('entries:2027-04');
  expect(await afterRestart(phone)).toEqual([NOTED]);
});

test('a weekday fills only its unmarked days', async () => {
  const app = await runStore(phoneWith(days('2027-03', { LEAVE: [12] })));
  app.fillWeekday('2027-03', 5, 'WFH');
  expect(app.entries().map(({ date, status }) => date.slice(8) + status)).toEqual([
    '05WFH',
    '12LEAVE',
    '19WFH',
    '26WFH',
  ]);
});

test('Undo lasts 5 seconds from the latest change', async () => {
  const app = await runStore(phoneWith());
  app.toggleDay('2027-03-17', 'WFO');
  await settle(3000);
  app.toggleDay('2027-03-18', 'WFO');
  await settle(4999);
  expect(app.state().message.text).toBe('Today marked as work from office');
  await settle(1);
  expect(app.state().message).toBeNull();
});

test('Undo still ends when a month is read during its 5 seconds', async () => {
  const phone = phoneWith([NOTED]);
  phone.fail(/getItem entries/, 3);
  const app = await runStore(phone);
  app.toggleDay('2027-03-17', 'WFO');
  await settle(5000);
  expect([app.entries().length, app.state().message]).toEqual([2, null]);
});

test('an Undo that expired while timers slept does nothing', async () => {
  const app = await runStore(phoneWith());
  app.toggleDay('2027-03-18', 'WFO');
  setClock('2027-03-18T10:00');
  app.undo();
  expect(app.entries()).toHaveLength(1);
});

test.each([true, false])('with haptics %s', async (hapticsEnabled) => {
  const phone = phoneWith([], { hapticsEnabled });
  (await runStore(phone)).toggleDay('2027-03-18', 'WFO');
  expect(phone.calls.includes('tapFeedback')).toBe(hapticsEnabled);
});

test.each([
  [299, 1],
  [300, 0],
])('a second tap after %d ms leaves %d entries', async (wait, left) => {
  const app = await runStore(phoneWith());
  app.markToday('WFO');
  await settle(wait);
  app.markToday('WFO');
  expect(app.entries()).toHaveLength(left);
});

test.each([
  [(app) => app.markToday('WFH'), 'Undone: today is work from office again'],
  [(app) => app.markDays(['2026-03-02'], 'WFH'), 'Undone: Mon 2 Mar 2026 is unmarked again'],
  [(app) => app.saveDay(NOTED.date, 'WFO', ''), 'Undone: the note for today is as it was'],
  [(app) => app.fillWeekday('2027-03', 5, 'WFH'), 'Undone: 4 days put back'],
])('an Undo says what it did, and Redo does it again: %#', async (change, text) => {
  const app = await runStore(phoneWith([NOTED]));
  change(app);
  const changed = app.entries();
  app.undo();
  expect([app.state().message, app.entries()]).toMatchObject([{ text, action: 'redo' }, [NOTED]]);
  app.redo();
  expect(app.entries()).toEqual(changed);
});

describe('Quick fill', () => {
  const march = (start, end) => ({ start: `2027-03-${start}`, end: `2027-03-${end}` });

  test.each([
    [(app) => app.fillRange(march(13, 14), 'WFO'), 'No workdays there. Tap a day to mark it'],
    [(app) => app.fillRange(march(12, 14), 'LEAVE'), 'Already marked as leave'],
    [(app) => app.fillWeekday('2027-03', 5, 'WFO'), 'Every Friday is already marked'],
    [(app) => app.fillRange(march(15, 17), 'CLEAR'), 'Nothing to clear there'],
  ])('says why a gesture changed nothing: %#', async (gesture, text) => {
    const app = await runStore(phoneWith(days('2027-03', { LEAVE: [5, 12, 19, 26] })));
    gesture(app);
    expect(app.state().message).toMatchObject({ text, action: undefined });
  });

  test('steps back through its own gestures and no further', async () => {
    const app = await runStore(phoneWith());
    app.markToday('WFO');
    const before = app.entries();
    app.keepEveryStep(true);
    app.fillRange(march(15, 19), 'LEAVE');
    app.fillRange(march(17, 23), 'CLEAR');
    await settle(60_000);
    for (let step = 0; step < 3; step++) app.stepBack();
    expect([app.entries(), app.state().canStepBack]).toEqual([before, false]);
  });

  test.each([
    ["couldn't be read", (phone) => (phone.fail(/getItem entries/), runStore(phone))],
    ['is still loading', launchStore],
  ])('changes nothing in a month that %s', async (why, start) => {
    const leave = days('2027-01', { LEAVE: [5, 12] });
    const phone = phoneWith(leave);
    const app = await start(phone);
    await settle();
    app.fillRange({ start: '2027-01-04', end: '2027-01-08' }, 'WFO');
    app.fillDay('2027-01-05', 'WFO');
    app.fillWeekday('2027-01', 2, 'WFO');
    expect(app.state().message.text).toBe(`Nothing changed: January 2027 ${why}`);
    phone.heal();
    await outcomeOf(app.retryStorage());
    expect(app.entries()).toEqual(leave);
  });
});
