// The app on a slow and failing phone, beside a plain reference. Nothing here waits for an action.
import { monthOf } from '../src/core/dates';
import { isMonthKnown } from '../src/core/day';
import { allEntries } from '../src/core/log';
import { createJournal } from '../src/storage/journal';
import { createLogbook } from '../src/storage/logbook';
import { createPhone } from './fakePhone';
import { areSame, createReference, plainDays } from './reference';
import { launchStore, phoneWith, settle } from './runStore';

/** Starts a copy of the phone without faults. It needs no timer, so the real run stands still. */
async function probe(phone, months) {
  let log = {};
  const logbook = createLogbook(phone.launch(), {
    onSnapshot: (snapshot) => (log = snapshot.log),
    onReveal() {},
    onReplace() {},
  });
  await logbook.loadMonths(months);
  return plainDays(allEntries(log));
}

export async function createWorld(dates, delays) {
  const months = [...new Set(dates.map(monthOf))];
  const phone = phoneWith([], { reminderEnabled: true });
  const reference = createReference(dates);
  const errors = [];
  let calls = 0;
  phone.delay = (call) => (/Item|Keys|File/.test(call) ? delays[calls++ % delays.length] : 0);
  /** The import or Delete all under way. Each has a screen that allows no second one. */
  let bulk;
  /** For each export under way, every log that it may hold. */
  let exports = new Set();
  /** The records that this run took from the journal. */
  let resumed = [];

  /** The moment at which a bulk change takes effect is the app's to choose. */
  function compare() {
    const { app } = world;
    const shown = plainDays(app.entries());
    reference.reveal(
      (date) =>
        isMonthKnown(app.state(), monthOf(date)) ||
        resumed.some(({ key, whole }) => whole && key.endsWith(monthOf(date))),
    );
    if (bulk?.result && !areSame(shown, reference.seen())) {
      reference.replace(bulk.result());
      bulk.result = undefined;
    }
    exports.forEach((logs) => logs.push(reference.all()));
    if (!areSame(shown, reference.seen())) errors.push({ shown, expected: reference.seen() });
  }

  const world = {
    phone,
    reference,
    app: undefined,
    /** Damaged text that must stay, in its record or in a copy. */
    damagedTexts: [],

    /** The user's hand: the reference goes first, since the app's listeners run at once. */
    edit(change, act) {
      const days = { ...reference.seen() };
      change(days);
      for (const date of dates) if (days[date] !== reference.seen()[date]) bulk?.edited.add(date);
      reference.set(days);
      act(world.app);
    },

    startBulk(promise, result) {
      const started = (bulk = { edited: new Set(), result: () => result(started.edited) });
      const end = () => bulk === started && (bulk = undefined);
      promise.then(() => {
        if (
          started.result &&
          started.edited.size === 0 &&
          !areSame(started.result(), reference.all())
        )
          errors.push('It was reported done, and is not');
        end();
      }, end);
    },
    isBulkUnderWay: () => bulk !== undefined,

    startExport() {
      const logs = [reference.all()];
      exports.add(logs);
      world.app
        .exportAndShare({ format: 'json', includeNotes: true })
        .then(
          (name) => {
            const exported = plainDays(JSON.parse(phone.fileText(name)).entries);
            if (!logs.some((log) => areSame(log, exported))) errors.push({ exported, logs });
          },
          () => undefined,
        )
        .then(() => exports.delete(logs));
    },

    /** `meanwhile` runs while the app is closed. The app is used as soon as it shows a screen. */
    async restart(meanwhile?) {
      phone.kill();
      await world.check();
      meanwhile?.();
      [bulk, exports] = [undefined, new Set()];
      // Waiting changes show before their month is read, so the reference holds them apart.
      const [withoutWaiting, onlyWaiting] = [phone.copy(), createPhone()];
      const { records } = await createJournal(phone.copy().launch().files.recovery).read();
      resumed = records;
      for (const [copy, whole] of [
        [withoutWaiting, true],
        [onlyWaiting, false],
      ]) {
        const text = JSON.stringify({
          records: records.filter((record) => record.whole === whole),
        });
        copy.folders.recovery = new Map([['1.json', { bytes: Buffer.from(text) }]]);
      }
      reference.restart({
        stored: await probe(withoutWaiting, months),
        waiting: await probe(onlyWaiting, months),
      });

      const app = (world.app = launchStore(phone));
      while (!app.state().ready) await settle(2);
      app.subscribe(() => world.app === app && compare());
      compare();
      void app.enterForeground();
    },

    async rest() {
      let before;
      do {
        before = calls;
        await settle(20);
      } while (calls > before);
      if (!world.app.state().saveFailed) reference.countAsSaved();
    },

    async check() {
      if (errors.length > 0) expect(errors).toEqual([]);
      reference.expectDurable(await probe(phone.copy(), months));
      for (const text of world.damagedTexts) expect([...phone.records.values()]).toContain(text);
    },
  };

  await world.restart();
  return world;
}
