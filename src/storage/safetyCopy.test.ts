import { days } from '../../test/entries';
import { afterRestart, outcomeOf, phoneWith, runStore } from '../../test/runStore';

const FEBRUARY = 'entries:2027-02';
const DAYS = [...days('2027-02', { WFO: [1, 2] }), ...days('2027-03', { WFH: [1] }, { 1: 'Kept' })];

async function visit(phone, act = (app) => undefined) {
  const app = await runStore(phone);
  act(app);
  await outcomeOf(app.leaveForeground());
  return app;
}

async function phoneWithCopy() {
  const phone = phoneWith(DAYS, { themeMode: 'dark' });
  await visit(phone);
  return phone;
}

test('it is written on leaving after a change, and only then', async () => {
  const phone = await phoneWithCopy();
  await visit(phone);
  expect(phone.fileNames('safety')).toEqual(['1.json']);
  await visit(phone, (app) => app.markToday('WFO'));
  expect([phone.fileNames('safety'), phone.fileNames()]).toEqual([['2.json'], []]);
});

test('after storage erases itself it stays on offer, frozen, and joins what was marked since', async () => {
  const phone = await phoneWithCopy();
  phone.records.clear();
  await visit(phone, (app) => app.markDays(['2027-03-01', '2027-03-18'], 'LEAVE'));
  const app = await visit(phone);
  expect(app.state().safetyOffer).toEqual({ days: 3, settings: true });
  await outcomeOf(app.restoreSafetyCopy());

  const next = await runStore(phone);
  expect(next.entries()).toMatchObject([
    DAYS[0],
    DAYS[1],
    { status: 'LEAVE', note: 'Kept' },
    { date: '2027-03-18' },
  ]);
  expect(next.state()).toMatchObject({ safetyOffer: null, settings: { themeMode: 'dark' } });
});

test('for a damaged month it offers that month alone, also once the damage is written over', async () => {
  const phone = await phoneWithCopy();
  phone.records.set(FEBRUARY, phone.records.get(FEBRUARY).slice(0, -20));
  await visit(phone, (app) => [app.acknowledgeDamage(), app.deleteDay('2027-03-01')]);
  const app = await runStore(phone);
  expect(app.state().safetyOffer).toEqual({ days: 1, settings: false });
  await outcomeOf(app.restoreSafetyCopy());
  expect(app.entries()).toEqual(DAYS.slice(0, 2));
});

test('a log that was not fully read never replaces it, so a month that is given up comes back', async () => {
  const phone = await phoneWithCopy();
  phone.fail(/getItem entries:2027-02/);
  const app = await visit(phone, (first) => first.markToday('WFO'));
  await outcomeOf(app.giveUpUnreadable());
  await outcomeOf(app.restoreSafetyCopy());
  phone.heal();
  expect(await afterRestart(phone)).toHaveLength(4);
});

test.each([
  ['Discard', (phone) => phone.records.clear(), (app) => app.discardSafetyCopy()],
  ['Delete all', () => undefined, (app) => app.deleteAll(false)],
])('%s removes it', async (_, prepare, act) => {
  const phone = await phoneWithCopy();
  prepare(phone);
  await outcomeOf(act(await runStore(phone)));
  expect([phone.fileNames('safety'), (await runStore(phone)).state().safetyOffer]).toEqual([
    [],
    null,
  ]);
});

test('on iOS a month that is given up stays on offer after a restart', async () => {
  const phone = Object.assign(await phoneWithCopy(), { forgetsAfterError: true });
  phone.fail(/getItem entries:2027-02/, 1);
  await visit(phone, (app) => app.giveUpUnreadable().then(() => app.markToday('WFO')));
  expect((await visit(phone)).state().safetyOffer).toEqual({ days: 2, settings: false });
});

test('a garbled note comes back, and a day deleted meanwhile does not', async () => {
  const phone = await phoneWithCopy();
  phone.records.set(FEBRUARY, `${phone.records.get(FEBRUARY)}?`);
  phone.records.set('entries:2027-03', phone.records.get('entries:2027-03').replace('"Kept"', '7'));
  const app = await runStore(phone);
  app.deleteDay('2027-02-01');
  await outcomeOf(app.restoreSafetyCopy());
  expect(app.entries()).toEqual(DAYS.slice(1));
});
