import { sampleEntries } from '../../dev/sampleData';
import { entry } from '../../test/entries';
import { afterRestart, outcomeOf, phoneWith, runStore, settle } from '../../test/runStore';
import { monthOf } from '../core/dates';
import { toJson } from '../core/formats/jsonFile';
import { keyOfMonth } from '../core/formats/records';
import { entryOn } from '../core/log';

const OLD = sampleEntries('2027-03-18', 1050);
const FILE = toJson(sampleEntries('2020-01-01', 100), '');

/** Writes began to fail half-way through Replace all, so storage holds a mix. */
async function cutShort() {
  const phone = phoneWith(OLD);
  const app = await runStore(phone);
  let writes = 0;
  phone.fails = (call) => /(set|remove)Item/.test(call) && writes++ > 20;
  await app.importText(FILE, 'replace');
  return { phone, app };
}

test('recovery needs no file that the user can see', async () => {
  const { phone, app } = await cutShort();
  expect(await app.listFiles()).toEqual([]);
  phone.heal();
  expect(await afterRestart(phone)).toEqual(OLD);
});

test('without its journal, recovery names the months in doubt until the user has seen them', async () => {
  const { phone, app: first } = await cutShort();
  phone.fail(/setItem entries:2026/);
  await outcomeOf(first.retryStorage());
  phone.folders.recovery.clear();
  phone.heal();
  await runStore(phone);
  const app = await runStore(phone);
  const missing = OLD.filter(({ date }) => !entryOn(app.state().log, date));
  expect(missing).not.toEqual([]);
  expect(app.state()).toMatchObject({
    importCutShort: true,
    damaged: expect.arrayContaining(missing.map(({ date }) => keyOfMonth(monthOf(date)))),
  });
  await outcomeOf(app.acknowledgeDamage());
  expect((await runStore(phone)).state().damaged).toEqual([]);
});

test.each([/setItem entries:2026/, /setItem entries:2026|writeFile/])(
  'with %s failing, a mark that reached storage survives recovery',
  async (failing) => {
    const { phone, app } = await cutShort();
    phone.fail(failing);
    app.markToday('OTHER');
    await settle();
    const texts = [
      ...phone.records.values(),
      ...[...phone.folders.recovery.values()].map(({ bytes }) => Buffer.from(bytes)),
    ];
    const reached = texts.some((text) => text.includes('2027-03-18T'));
    phone.heal();
    expect(await afterRestart(phone)).toHaveLength(OLD.length + Number(reached));
  },
);

test('an unreadable sign of a cut-short import is not forgotten by trying again', async () => {
  const { phone } = await cutShort();
  phone.folders.recovery.clear();
  phone.forgetsAfterError = true;
  phone.fail(/getItem rollback/, 1);
  expect((await runStore(phone)).state().history).toBe('failed');
  expect((await runStore(phone)).state().importCutShort).toBe(true);
});

test('an import that release 1.0 left cut short is rolled back, and later marks stay', async () => {
  const later = { ...entry('2027-03-18', 'WFO'), updatedAt: '2027-03-18T08:30:00.000Z' };
  const phone = phoneWith([entry('2019-01-01', 'WFH'), later]);
  const name = 'dayperch-backup-2027-03-18-0800.json';
  phone.records.set('rollback', name);
  phone.folders.exports.set(name, { bytes: Buffer.from(toJson(OLD, '2027-03-18T08:00:00.000Z')) });
  await runStore(phone);
  phone.folders.exports.clear();
  expect(await afterRestart(phone)).toEqual([...OLD, later]);
});

test('a journal that can never be read can be given up, which leaves its months in doubt', async () => {
  const { phone } = await cutShort();
  phone.fail(/readFile/);
  const app = await runStore(phone);
  await outcomeOf(app.giveUpUnreadable());
  expect(app.state()).toMatchObject({ history: 'loaded', importCutShort: true });
});
