import { sampleEntries } from '../../dev/sampleData';
import { afterRestart, phoneWith, runStore, setClock } from '../../test/runStore';

const GOOD = sampleEntries('2027-03-01', 60);
const oneDay = (day) => `2026-01-0${day},WFO`;

/** The good log has been replaced by mistake, so only its backup holds it. */
async function afterMistake() {
  const phone = phoneWith(GOOD);
  const app = await runStore(phone);
  await app.importText(oneDay(1), 'replace');
  const firstDates = async () =>
    (await app.listFiles()).map(({ name }) => JSON.parse(phone.fileText(name)).entries[0].date);
  return { phone, app, firstDates };
}

test('imports that fail or change nothing leave no backup', async () => {
  const { phone, app, firstDates } = await afterMistake();
  for (let round = 0; round < 5; round++) {
    phone.fail(/setItem entries/);
    await app.importText(oneDay(2), 'replace');
    phone.heal();
    expect(await app.importText(oneDay(1), 'replace')).toBe('done');
  }
  expect(await firstDates()).toEqual([GOOD[0].date]);
});

test('an import that dies leaves no backup', async () => {
  const { phone, app } = await afterMistake();
  phone.fails = (_, key) => void (key === 'entries:2026-01' && phone.kill());
  await app.importText(oneDay(2), 'replace');
  phone.heal();
  await runStore(phone);
  expect(phone.fileNames()).toHaveLength(1);
});

test('the last five and the fullest are kept, while the clock runs backwards', async () => {
  const { phone, app, firstDates } = await afterMistake();
  for (let day = 2; day <= 8; day++) {
    setClock(`${2040 - day}-01-01T09:00`);
    await app.importText(oneDay(day), 'replace');
  }
  expect(await firstDates()).toEqual([
    ...[7, 6, 5, 4, 3].map((day) => `2026-01-0${day}`),
    GOOD[0].date,
  ]);
  await app.importText(phone.fileText((await app.listFiles()).at(-1).name), 'replace');
  expect(await afterRestart(phone)).toEqual(GOOD);
});
