import { freeName } from '../src/core/fileNames';

/**
 * A phone whose storage, folder and notifications outlive the app. `launch()` gives the services
 * of one run, and ends the run before it: a dead run's calls never return.
 */
export function createPhone(records = {}) {
  let run = 0;
  let fileClock = 0;

  const phone = {
    records: new Map(Object.entries(records)),
    folders: { exports: new Map(), recovery: new Map(), safety: new Map(), chosen: new Map() },
    /** The characters that the records may hold in all. */
    capacity: Infinity,
    /** As iOS does: see `launch`. */
    forgetsAfterError: false,
    /** The milliseconds that the next call takes. */
    delay: () => 0,
    pending: new Map(),
    delivered: new Set(),
    shared: [],
    calls: [],
    permission: true,
    picked: null,
    tapReminder: undefined,
    /** Asked before each call; true makes it throw. */
    fails: (call, key) => false,

    /** Makes the next `times` matching calls throw. */
    fail(pattern, times = Infinity) {
      phone.fails = (call, key) => pattern.test(`${call} ${key}`) && times-- > 0;
    },
    heal: () => phone.fail(/./, 0),
    kill: () => void (run += 1),
    callsTo: (pattern) => phone.calls.filter((call) => pattern.test(call)),
    fileText: (name) => Buffer.from(phone.folders.exports.get(name).bytes).toString(),
    fileNames: (folder = 'exports') => [...phone.folders[folder].keys()],

    /** A healthy phone that holds what this one does now. */
    copy() {
      const copy = createPhone(Object.fromEntries(phone.records));
      for (const [name, files] of Object.entries(phone.folders))
        copy.folders[name] = new Map(files);
      return copy;
    },

    launch() {
      const thisRun = (run += 1);
      const call =
        (name, effect, partial?) =>
        async (...args) => {
          const delay = phone.delay(name, args[0]);
          if (delay > 0) await new Promise((resolve) => setTimeout(resolve, delay));
          const fails = thisRun === run && phone.fails(name, args[0]);
          if (thisRun !== run) return new Promise(() => undefined);
          phone.calls.push(typeof args[0] === 'string' ? `${name} ${args[0]}` : name);
          if (!fails) return effect(...args);
          partial?.(...args);
          throw new Error(`${name} failed`);
        };
      function folderOn(files) {
        const write = (name, text) =>
          void files.set(name, {
            bytes: new TextEncoder().encode(text),
            modifiedAt: Date.now() + (fileClock += 1),
          });
        const read = call('readFile', (name) => files.get(name).bytes);
        return {
          list: call('listFiles', () =>
            [...files].map(([name, { bytes, modifiedAt }]) => ({
              name,
              modifiedAt,
              size: bytes.length,
              bytes: () => read(name),
            })),
          ),
          read,
          write: call('writeFile', write, (name, text) => write(name, text.slice(0, 10))),
          rename: call('renameFile', (name, newName) => {
            if (files.has(newName)) throw new Error(`${newName} exists`);
            if (!files.has(name)) throw new Error(`${name} is gone`);
            files.set(newName, files.get(name)).delete(name);
          }),
          remove: call('removeFile', (name) => void files.delete(name)),
        };
      }

      // iOS drops a key whose read failed from the list in its memory, and any write saves that list.
      const forgotten = new Set();
      function store(key, text) {
        const others = [...phone.records].filter(([other]) => other !== key);
        const size = others.reduce((sum, [, { length }]) => sum + length, text?.length);
        if (size > phone.capacity && text.length > (phone.records.get(key)?.length ?? 0))
          throw new Error('The database is full');
        forgotten.forEach((lost) => phone.records.delete(lost));
        forgotten.clear();
        if (text === undefined) phone.records.delete(key);
        else phone.records.set(key, text);
      }

      return {
        storage: {
          getItem: call(
            'getItem',
            (key) => (forgotten.has(key) ? null : (phone.records.get(key) ?? null)),
            (key) => phone.forgetsAfterError && forgotten.add(key),
          ),
          setItem: call('setItem', store),
          removeItem: call('removeItem', store),
          getAllKeys: call('getAllKeys', () =>
            [...phone.records.keys()].filter((key) => !forgotten.has(key)),
          ),
        },
        files: {
          exports: folderOn(phone.folders.exports),
          recovery: folderOn(phone.folders.recovery),
          safety: folderOn(phone.folders.safety),
          share: call('share', (name) => void phone.shared.push(name)),
          pick: call('pick', () => phone.picked),
        },
        backupPlace: {
          ...folderOn(phone.folders.chosen),
          isChosenByUser: true,
          choose: call('chooseFolder', () => 'chosen'),
          create: call('createFile', (_, name) =>
            freeName(name, (tried) => phone.folders.chosen.has(tried)),
          ),
        },
        printer: {
          sharePdf: call(
            'sharePdf',
            (name, html, paper) => void (phone.report = { name, html, paper }),
          ),
          forget: async () => void (phone.report = undefined),
        },
        notifier: {
          requestPermission: call('requestPermission', () => phone.permission),
          hasPermission: call('hasPermission', () => phone.permission),
          openSystemSettings: call('openSystemSettings', () => undefined),
          schedule: call('schedule', ({ day, at }, text) => {
            if (at <= new Date()) throw new Error('The date has passed');
            phone.pending.set(day, { at, text });
          }),
          showNow: call('showNow', (day) => void phone.delivered.add(day)),
          pending: call('pending', () => [...phone.pending].map(([day, { at }]) => ({ day, at }))),
          cancel: call('cancel', (day) => void phone.pending.delete(day)),
          dismissDelivered: call('dismissDelivered', (isAnswered) => {
            phone.delivered.forEach((day) => isAnswered(day) && phone.delivered.delete(day));
          }),
          onResponse(listener) {
            phone.tapReminder = listener;
            if (phone.launchedBy) listener(phone.launchedBy);
          },
        },
        device: {
          tapFeedback: () => void phone.calls.push('tapFeedback'),
          uses24Hours: () => !phone.twelveHours,
          hasScreenReader: () => false,
          firstDayOfWeek: () => 1,
          country: () => phone.country ?? 'GB',
          applyTheme: (mode) => void phone.calls.push(`applyTheme ${mode}`),
          hideSplash: () => void phone.calls.push('hideSplash'),
        },
      };
    },
  };
  return phone;
}
