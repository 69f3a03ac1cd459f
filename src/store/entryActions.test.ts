import { days, entry } from '../../test/entries';
import { afterRestart, phoneWith, runStore, setClock, settle } from '../../test/runStore';

const NOTED = entry('2027-03-18', 'WFO', 'Client visit');

test('changing a status keeps the note and createdAt', async () => {
  const app = await runStore(phoneWith([NOTED]));
  app.toggleDay(NOTED.date, 'WFH');
  expect(app.entries()).toEqual([{ ...NOTED, status: 'WFH', updatedAt: new Date().toISOString() }]);
});

test('a tap never clears a day with a note', async () => {
  const app = await runStore(phoneWith([NOTED]));
  expect([app.toggleDay(NOTED.date, 'WFO'), app.entries()]).toEqual(['hasNote', [NOTED]]);
});

test('one Undo restores exactly what a fill replaced', async () => {
  const phone = phoneWith([NOTED]);
  const app = await runStore(phone);
  app.markDays(['2027-03-17', '2027-03-18', '2027-04-01'], 'LEAVE');
  expect(app.state().undo.message).toBe('3 days marked as leave');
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

test('Undo lasts 5 seconds from the latest change, and undoes only that', async () => {
  const app = await runStore(phoneWith());
  app.toggleDay('2027-03-17', 'WFO');
  await settle(3000);
  app.toggleDay('2027-03-18', 'WFO');
  await settle(4999);
  expect(Object.keys(app.state().undo.previous)).toEqual(['2027-03-18']);
  await settle(1);
  expect(app.state().undo).toBeNull();
});

test('Undo still ends when a month is read during its 5 seconds', async () => {
  const phone = phoneWith([NOTED]);
  phone.fail(/getItem entries/, 3);
  const app = await runStore(phone);
  app.toggleDay('2027-03-17', 'WFO');
  await settle(5000);
  expect([app.entries().length, app.state().undo]).toEqual([2, null]);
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
