// Random sequences of actions and faults, checked against a plain reference.
import * as fc from 'fast-check';
import { STATUSES } from '../src/constants/statuses';
import { createPhone } from './fakePhone';
import { createReference, expectedReminders, plainDays } from './reference';
import { outcomeOf, phoneWith, runStore, setClock, settle } from './runStore';
import { enterZone, ZONES } from './zones';

const DATES = [
  '2026-11-03',
  '2027-02-26',
  '2027-03-29',
  '2027-03-30',
  '2027-03-31',
  '2027-04-01',
  '2027-04-02',
];
const WRITES = /setItem|removeItem|writeFile|renameFile/;
const HOUR_MS = 3_600_000;

const date = fc.constantFrom(...DATES);
const status = fc.constantFrom(...STATUSES);
const note = fc.constantFrom('', 'one', 'two');
const times = fc.constantFrom(1, 2, 3, 7, Infinity);

/** What a restart without faults would find. It looks at a copy, so the run goes on undisturbed. */
async function durableDays(phone) {
  const copy = createPhone(Object.fromEntries(phone.records));
  copy.folder = new Map(phone.folder);
  return plainDays((await runStore(copy)).entries());
}

async function restart(world) {
  world.phone.kill();
  world.reference.restart(await durableDays(world.phone));
  world.app = await runStore(world.phone);
}

function both(name, ...args) {
  return [
    args,
    ({ app, reference }, ...values) => [app, reference].forEach((side) => side[name](...values)),
  ];
}

async function runImport(world, rows, mode, faultAt, dies) {
  const { app, phone, reference } = world;
  let writes = 0;
  if (faultAt !== null)
    phone.fails = (call) =>
      WRITES.test(call) && writes++ >= faultAt && (dies ? phone.kill() : true);
  // The preview is made from the log as it is once every month has been read.
  if (app.state().unreadable.length > 0) return phone.heal();
  const outcome = await app.importText(['date,status,note', ...rows].join('\n'), mode);
  if (dies) phone.heal();
  if (outcome instanceof Error) return undefined;
  reference.importRows(rows, mode);
  return outcome === 'done' ? undefined : restart(world);
}

const STEPS = {
  toggle: both('toggleDay', date, status),
  fill: both('markDays', fc.subarray(DATES), status),
  note: both('saveDay', date, status, note),
  undo: both('undo'),
  import: [
    [
      fc.array(fc.tuple(date, status, note), { minLength: 1, maxLength: 4 }),
      fc.constantFrom('merge', 'replace'),
      fc.option(fc.nat(8), { freq: 2 }),
      fc.boolean(),
    ],
    runImport,
  ],
  midnight: [
    [fc.integer({ min: 9, max: 30 })],
    ({ app }, hours) => {
      setClock(Date.now() + hours * HOUR_MS);
      return outcomeOf(app.enterForeground());
    },
  ],
  travel: [
    [fc.constantFrom(...ZONES)],
    ({ app }, zone) => {
      enterZone(zone);
      return outcomeOf(app.enterForeground());
    },
  ],
  failWrites: [[times], ({ phone }, count) => phone.fail(WRITES, count)],
  heal: [
    [],
    ({ app, phone }) => {
      phone.heal();
      return outcomeOf(app.retryStorage());
    },
  ],
  restart: [[], restart],
  restartWithFailingReads: [
    [
      fc.constantFrom(/getItem/, /getItem entries:2027-03/, /getAllKeys/, /readFile/),
      times,
      fc.boolean(),
    ],
    (world, pattern, count, nullAfterError) => {
      world.phone.fail(pattern, count);
      world.phone.nullAfterError = nullAfterError;
      return restart(world);
    },
  ],
};

async function check({ app, phone, reference }) {
  const { history, unreadable, saveFailed } = app.state();
  reference.reveal(
    (day) => history === 'loaded' && !unreadable.includes(`entries:${day.slice(0, 7)}`),
  );
  expect(plainDays(app.entries())).toEqual(reference.seen());

  // With no banner up, everything counts as saved.
  const savedOrLater = reference.versionsSinceSave(!saveFailed && unreadable.length === 0);
  const durable = await durableDays(phone);
  for (const day of DATES)
    expect(savedOrLater.map((version) => version[day])).toContainEqual(durable[day]);

  if (history === 'loaded' && !unreadable.includes('settings')) {
    expect([...phone.pending.values()].map(({ at }) => at.getTime())).toEqual(
      expectedReminders(reference.seen()),
    );
  }
}

const numRuns = Number(process.env.SEQUENCES ?? 150);

test(
  `no saved entry is lost and the pending reminders equal the plan, in ${numRuns} sequences`,
  async () => {
    const step = fc.oneof(
      ...Object.entries(STEPS).map(([name, [args]]) => fc.tuple(fc.constant(name), ...args)),
    );
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 1, maxLength: 25, size: 'max' }),
      async (steps) => {
        jest.clearAllTimers();
        enterZone('UTC');
        setClock('2027-03-29T09:10');
        const phone = phoneWith([], { reminderEnabled: true });
        const world = { phone, app: await runStore(phone), reference: createReference() };
        for (const [name, ...args] of steps) {
          await STEPS[name][1](world, ...args);
          await settle();
          await check(world);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns });
  },
  numRuns * 1000,
);
