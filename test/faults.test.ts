// Random sequences of overlapping actions and faults, checked after every step.
import * as fc from 'fast-check';
import { STATUSES } from '../src/constants/statuses';
import { isFullyRead } from '../src/storage/snapshot';
import { createWorld } from './faultWorld';
import { expectedReminders, join, partsOf, plainDays } from './reference';
import { setClock, settle } from './runStore';
import { enterZone, ZONES } from './zones';

const DATES = ['2026-11-03', '2027-02-26', '2027-03-29', '2027-03-30', '2027-04-01', '2027-04-02'];
const HOUR_MS = 3_600_000;

const date = fc.constantFrom(...DATES);
const status = fc.constantFrom(...STATUSES);
const note = fc.constantFrom('', 'one', 'two');
const times = fc.constantFrom(1, 2, 3, 7, Infinity);
const keyOf = (day) => `entries:${day.slice(0, 7)}`;

const mark = (world, dates, value) =>
  world.edit(
    (days) => dates.forEach((day) => (days[day] = `${value} ${partsOf(days[day])[1]}`)),
    (app) => app.markDays(dates, value),
  );

async function recover(world) {
  await world.restart(() => {
    world.phone.heal();
    world.phone.capacity = Infinity;
  });
  await world.rest();
}

/** Each step has its weight, its arguments, and what it does. */
const STEPS = {
  mark: [5, [fc.subarray(DATES, { minLength: 1 }), status], mark],
  note: [
    4,
    [date, status, note],
    (world, day, value, text) =>
      world.edit(
        (days) => (days[day] = `${value} ${text}`),
        (app) => app.saveDay(day, value, text),
      ),
  ],
  clear: [
    2,
    [date],
    (world, day) =>
      world.edit(
        (days) => delete days[day],
        (app) => app.clearDays([day], { notesToo: true }),
      ),
  ],
  undoOrRedo: [
    2,
    [],
    ({ app, reference, isBulkUnderWay }) => {
      const { action, expiresAt } = app.state().message ?? {};
      if (!action || Date.now() > expiresAt || isBulkUnderWay()) return;
      reference.swap();
      app[action]();
    },
  ],
  import: [
    4,
    [
      fc.array(fc.tuple(date, status, note), { minLength: 1, maxLength: 5 }),
      fc.constantFrom('merge', 'replace'),
    ],
    ({ app, reference, startBulk, isBulkUnderWay }, rows, mode) => {
      if (!isFullyRead(app.state()) || isBulkUnderWay()) return;
      const before = reference.all();
      const imported = {
        ...(mode === 'merge' && before),
        ...Object.fromEntries(rows.map(([day, value, text]) => [day, `${value} ${text}`])),
      };
      reference.allow(imported);
      startBulk(app.preview(['date,status,note', ...rows].join('\n'), mode)(), (edited) => {
        const now = reference.all();
        const sourceOf = (day) => (edited.has(day) && (before[day] || now[day]) ? now : imported);
        return Object.fromEntries(
          DATES.map((day) => [day, sourceOf(day)[day]]).filter(([, day]) => day),
        );
      });
    },
  ],
  export: [1, [], (world) => world.startExport()],
  deleteAll: [
    1,
    [],
    (world) => {
      if (world.isBulkUnderWay()) return;
      world.damagedTexts = [];
      world.reference.allowAnything();
      world.startBulk(world.app.deleteAll(false), () => ({}));
    },
  ],
  leave: [1, [], ({ app }) => void app.leaveForeground()],
  returnLater: [
    1,
    [fc.integer({ min: 9, max: 30 }), fc.constantFrom(...ZONES)],
    ({ app }, hours, zone) => {
      enterZone(zone);
      setClock(Date.now() + hours * HOUR_MS);
      void app.enterForeground();
    },
  ],
  rest: [3, [], (world) => world.rest()],
  failWrites: [
    3,
    [
      fc.constantFrom(
        /(set|remove)Item/,
        /Item entries:2027-0[34]/,
        /(write|rename|remove)File/,
        /removeFile|removeItem/,
        /(set|write|rename|remove)[IF]/,
      ),
      times,
    ],
    ({ phone }, calls, count) => phone.fail(calls, count),
  ],
  fillUp: [1, [fc.integer({ min: 500, max: 1300 })], ({ phone }, size) => (phone.capacity = size)],
  heal: [
    2,
    [],
    ({ app, phone }) => {
      phone.heal();
      void app.retryStorage();
    },
  ],
  crash: [2, [], (world) => world.restart()],
  restartWithFailingReads: [
    2,
    [fc.constantFrom(/getItem/, /getItem entries:2027-03/, /getAllKeys/), times, fc.boolean()],
    ({ phone, restart }, calls, count, forgets) =>
      restart(() => {
        phone.fail(calls, count);
        phone.forgetsAfterError = forgets;
      }),
  ],
  /** Leaves every entry whole, so nothing may go missing. */
  damage: [
    1,
    [date],
    (world, day) =>
      world.restart(() => {
        const { records } = world.phone;
        if (!records.get(keyOf(day))?.endsWith('}') || world.phone.fileNames('recovery').length > 0)
          return;
        records.set(keyOf(day), `${records.get(keyOf(day))}?`);
        world.damagedTexts.push(records.get(keyOf(day)));
      }),
  ],
  /** Destroys a month or all of storage. The user goes on for a while, and then restores. */
  disaster: [
    1,
    [fc.option(date, { freq: 2 }), date, status],
    async (world, victim, day, value) => {
      await recover(world);
      if (world.app.state().safetyOffer) void world.app.discardSafetyCopy();
      void world.app.leaveForeground();
      await world.rest();
      const expected = join(world.reference.all(), { [day]: `${value} ` });
      const { records } = world.phone;
      if (world.app.entries().length === 0) return;
      await world.restart(() => (victim ? records.set(keyOf(victim), '{"20') : records.clear()));
      world.damagedTexts = [];
      mark(world, [day], value);
      void world.app.acknowledgeDamage();
      void world.app.leaveForeground();
      await world.rest();
      await recover(world);
      world.startBulk(world.app.restoreSafetyCopy(), () => expected);
      await world.rest();
    },
  ],
};

const numRuns = Number(process.env.SEQUENCES ?? 150);

test(
  `nothing is lost in ${numRuns} sequences, and the pending reminders end equal to the plan`,
  async () => {
    const step = fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight, args]]) => ({
        weight,
        arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(0, 1, 3, 8, 15, 25, 40), ...args),
      })),
    );
    const property = fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 7 }),
      fc.array(step, { minLength: 1, maxLength: 25, size: 'max' }),
      async (delays, steps) => {
        jest.clearAllTimers();
        enterZone('UTC');
        setClock('2027-03-29T09:10');
        const world = await createWorld(DATES, delays);
        for (const [name, wait, ...args] of steps) {
          await STEPS[name][2](world, ...args);
          await settle(wait);
          await world.check();
        }
        await recover(world);
        await world.check();
        expect(plainDays(world.app.entries())).toEqual(world.reference.all());
        expect(
          [...world.phone.pending.values()]
            .map(({ at }) => at.getTime())
            .filter((at) => at > Date.now())
            .sort(),
        ).toEqual(expectedReminders(world.reference.all()));
      },
    );
    await fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns });
  },
  numRuns * 1000,
);
