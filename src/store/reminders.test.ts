import { days, entry } from '../../test/entries';
import { outcomeOf, phoneWith, runStore, setClock, settle } from '../../test/runStore';
import { enterZone } from '../../test/zones';

async function remindedApp(entries = [], settings = {}) {
  const phone = phoneWith(entries, { reminderEnabled: true, ...settings });
  return { phone, app: await runStore(phone), pending: () => [...phone.pending.keys()] };
}

test('marking today cancels its reminder and clears the tray, without delaying the tap; Undo brings it back', async () => {
  const { phone, app, pending } = await remindedApp();
  phone.delivered.add('2027-03-17').add('2027-03-18');
  phone.calls.length = 0;
  app.toggleDay('2027-03-18', 'WFO');
  expect(phone.callsTo(/cancel/)).toEqual([]);
  await settle();
  expect([pending()[0], pending().length, [...phone.delivered]]).toEqual([
    '2027-03-19',
    14,
    ['2027-03-17'],
  ]);
  app.undo();
  await settle();
  expect(phone.pending.get('2027-03-18')).toEqual({
    at: new Date('2027-03-18T18:00'),
    text: 'Mark your day: home, office, leave or other?',
  });
});

test('a change that leaves the plan as it is schedules nothing', async () => {
  const { phone, app } = await remindedApp();
  phone.calls.length = 0;
  app.toggleDay('2027-03-01', 'WFO');
  await settle();
  expect(phone.callsTo(/cancel|schedule/)).toEqual([]);
});

test('opened at 19:00, 14 are pending and none is past', async () => {
  setClock('2027-03-18T19:00');
  const { pending } = await remindedApp();
  expect([pending().length, ...pending().slice(0, 2)]).toEqual([14, '2027-03-19', '2027-03-22']);
});

test('two weeks of planned leave do not use the reminders up', async () => {
  setClock('2026-07-31T19:00');
  const { pending } = await remindedApp(
    days('2026-08', { LEAVE: [3, 4, 5, 6, 7, 10, 11, 12, 13, 14] }),
  );
  expect(pending()[0]).toBe('2026-08-17');
});

test('across Sydney’s clock change every reminder is at 18:00, and after travel too', async () => {
  enterZone('Australia/Sydney');
  setClock('2026-09-28T09:00');
  const { phone, app } = await remindedApp([], { reminderWeekdaysOnly: false });
  const distinct = (read) => [...new Set([...phone.pending.values()].map(({ at }) => read(at)))];
  expect(distinct((at) => at.getTimezoneOffset())).toEqual([-600, -660]);
  expect(distinct((at) => at.getHours())).toEqual([18]);
  enterZone('America/Chicago');
  await outcomeOf(app.enterForeground());
  expect(distinct((at) => at.getHours())).toEqual([18]);
});

test('one failed call does not drop the rest, and the next run mends it', async () => {
  const { phone, app } = await remindedApp();
  const pending = () => [...phone.pending.values()].filter(({ at }) => at.getHours() === 17);
  phone.fail(/schedule/, 1);
  await outcomeOf(app.updateSettings({ reminderTime: '17:00' }));
  expect(pending()).toHaveLength(13);
  app.toggleDay('2027-03-01', 'WFO');
  await settle();
  expect(pending()).toHaveLength(14);
});

test('a revoked permission turns the reminder off on return, without a prompt', async () => {
  const { phone, app, pending } = await remindedApp();
  phone.permission = false;
  await outcomeOf(app.enterForeground());
  expect(app.state()).toMatchObject({
    permissionDenied: true,
    settings: { reminderEnabled: false },
  });
  expect([pending(), phone.callsTo(/requestPermission/)]).toEqual([[], []]);
});

describe('a reminder’s button', () => {
  test('marks the reminder’s own day, with Undo', async () => {
    setClock('2027-03-11T08:00');
    const { phone, app } = await remindedApp();
    await outcomeOf(phone.tapReminder({ day: '2027-03-10', status: 'WFO' }));
    expect(app.entries()).toMatchObject([{ date: '2027-03-10', status: 'WFO' }]);
    expect(app.state().message.text).toBe('Yesterday marked as work from office');
  });

  test.each(['WFO', 'WFH'])(
    '%s never clears or overwrites, even a day that cannot be read',
    async (status) => {
      const marked = entry('2027-03-10', 'WFO');
      const phone = phoneWith([marked]);
      phone.fail(/getItem entries/);
      const app = await runStore(phone);
      await outcomeOf(phone.tapReminder({ day: marked.date, status }));
      phone.heal();
      await outcomeOf(phone.tapReminder({ day: marked.date, status }));
      expect(app.entries()).toEqual([marked]);
    },
  );
});

test('a call that hangs blocks no later one', async () => {
  const { phone, app, pending } = await remindedApp();
  phone.delay = (call, day) => (call === 'cancel' && day === '2027-03-18' ? 1e9 : 0);
  app.markDays(['2027-03-18', '2027-03-19'], 'WFO');
  await settle(6000);
  expect([
    pending().includes('2027-03-19'),
    pending().length,
    app.state().schedulingFailed,
  ]).toEqual([false, 15, true]);
});
