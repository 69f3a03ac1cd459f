/**
 * A phone whose storage, folder and notifications outlive the app. `launch()` gives the services
 * of one run, and ends the run before it: a dead run's calls never return.
 */
export function createPhone(records = {}) {
  let run = 0;
  let fileClock = 0;

  const phone = {
    records: new Map(Object.entries(records)),
    folder: new Map(),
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
    fileText: (name) => Buffer.from(phone.folder.get(name).bytes).toString(),

    launch() {
      const thisRun = (run += 1);
      const call =
        (name, effect, partial?) =>
        async (...args) => {
          const fails = thisRun === run && phone.fails(name, args[0]);
          if (thisRun !== run) return new Promise(() => undefined);
          phone.calls.push(typeof args[0] === 'string' ? `${name} ${args[0]}` : name);
          if (!fails) return effect(...args);
          partial?.(...args);
          throw new Error(`${name} failed`);
        };
      const writeFile = (name, text) =>
        void phone.folder.set(name, {
          bytes: new TextEncoder().encode(text),
          modifiedAt: (fileClock += 1),
        });
      const readFile = call('readFile', (name) => phone.folder.get(name).bytes);
      const lostToError = new Set();

      return {
        storage: {
          // As on iOS, a key whose read failed can answer null the next time.
          getItem: call(
            'getItem',
            (key) =>
              phone.nullAfterError && lostToError.has(key)
                ? null
                : (phone.records.get(key) ?? null),
            (key) => lostToError.add(key),
          ),
          setItem: call('setItem', (key, text) => void phone.records.set(key, text)),
          removeItem: call('removeItem', (key) => void phone.records.delete(key)),
          getAllKeys: call('getAllKeys', () => [...phone.records.keys()]),
        },
        files: {
          list: call('listFiles', () =>
            [...phone.folder].map(([name, { bytes, modifiedAt }]) => ({
              name,
              modifiedAt,
              size: bytes.length,
              bytes: () => readFile(name),
            })),
          ),
          read: readFile,
          write: call('writeFile', writeFile, (name, text) => writeFile(name, text.slice(0, 10))),
          rename: call('renameFile', (name, newName) => {
            if (phone.folder.has(newName)) throw new Error(`${newName} exists`);
            phone.folder.set(newName, phone.folder.get(name)).delete(name);
          }),
          remove: call('removeFile', (name) => void phone.folder.delete(name)),
          share: call('share', (name) => void phone.shared.push(name)),
          pick: call('pick', () => phone.picked),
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
          cancelAll: call('cancelAll', () => phone.pending.clear()),
          dismissDelivered: call('dismissDelivered', (isAnswered) => {
            phone.delivered.forEach((day) => isAnswered(day) && phone.delivered.delete(day));
          }),
          onResponse(listener) {
            phone.tapReminder = listener;
            if (phone.launchedBy) listener(phone.launchedBy);
            return () => undefined;
          },
        },
        device: {
          tapFeedback: () => void phone.calls.push('tapFeedback'),
          uses24Hours: () => !phone.twelveHours,
          applyTheme: (mode) => void phone.calls.push(`applyTheme ${mode}`),
          hideSplash: () => void phone.calls.push('hideSplash'),
        },
      };
    },
  };
  return phone;
}
