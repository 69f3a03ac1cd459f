import { mergeUnseen } from '../core/entries';
import { isObject, parseJson } from '../core/json';
import { applyChanges, changesFor, entryOn } from '../core/log';
import { monthOfKey, readMonthText, SETTINGS_KEY } from '../core/records';
import { DEFAULT_SETTINGS, validSettings } from '../core/settings';
import type { DateKey, DayEntry, Settings } from '../types/model';
import type { RecordStore } from './recordStore';
import type { StateStore } from './state';

/** A record's text; null where there is none, undefined where the read failed. */
type RecordRead = [key: string, text: string | null | undefined];

const changedFromDefault = (settings: Settings): Partial<Settings> =>
  Object.fromEntries(
    Object.entries(settings).filter(
      ([field, value]) => value !== DEFAULT_SETTINGS[field as keyof Settings],
    ),
  );

/** Keeps the old list when nothing changed, so that nothing redraws. */
const stable = (before: readonly string[], after: Set<string>) =>
  before.length === after.size && before.every((key) => after.has(key)) ? before : [...after];

/** Brings stored records into memory, beneath whatever the user changed while waiting for them. */
export function createLoader(state: StateStore, records: RecordStore) {
  const loaded = new Set<string>();

  function adopt(reads: readonly RecordRead[]) {
    const before = state.getState();
    const unreadable = new Set(before.unreadable);
    const damaged = new Set(before.damaged);
    const stored = new Map<DateKey, DayEntry>();
    let { settings, log, undo } = before;

    function reportDamage(key: string, text: string) {
      records.copyBeforeNextWrite(key, text);
      damaged.add(key);
    }

    for (const [key, text] of reads) {
      if (text === undefined) {
        unreadable.add(key);
        continue;
      }
      loaded.add(key);
      unreadable.delete(key);
      if (text === null) continue;
      if (key === SETTINGS_KEY) {
        const record = parseJson(text);
        if (!isObject(record)) reportDamage(key, text);
        const fields = isObject(record) ? validSettings(record) : { onboardingDone: true };
        settings = { ...DEFAULT_SETTINGS, ...fields, ...changedFromDefault(settings) };
      } else {
        const month = readMonthText(monthOfKey(key), text);
        if (month.damaged) reportDamage(key, text);
        for (const entry of month.entries) stored.set(entry.date, entry);
      }
    }

    if (stored.size > 0) {
      const merged = (date: DateKey) => mergeUnseen(stored.get(date), entryOn(before.log, date));
      log = applyChanges(log, changesFor([...stored.keys()], merged));
      if (undo) {
        // Undo must bring back the stored day, not the blank that stood in for it.
        const { previous } = undo;
        const rebased = (date: DateKey) => mergeUnseen(stored.get(date), previous[date]);
        undo = { ...undo, previous: changesFor(Object.keys(previous), rebased) };
      }
    }

    state.setState({
      settings,
      log,
      undo,
      unreadable: stable(before.unreadable, unreadable),
      damaged: stable(before.damaged, damaged),
    });
  }

  return {
    adopt,

    isLoaded: (key: string) => loaded.has(key),

    async load(keys: readonly string[]) {
      const reads = keys
        .filter((key) => !loaded.has(key))
        .map(async (key): Promise<RecordRead> => [
          key,
          await records.read(key).catch(() => undefined),
        ]);
      if (reads.length > 0) adopt(await Promise.all(reads));
    },
  };
}
