import { monthOf } from '../core/dates';
import { isNewerFormat, SCHEMA_VERSION } from '../core/formats/migrations';
import {
  isMonthKey,
  keyOfMonth,
  monthOfKey,
  monthText,
  readMonthText,
  SETTINGS_KEY,
} from '../core/formats/records';
import { DEFAULT_SETTINGS, readSettings } from '../core/formats/settingsRecord';
import { isObject, parseJson, type Fields } from '../core/json';
import { applyChanges, withStoredMonth } from '../core/log';
import type { Changes, Contents, DayEntry, Settings } from '../types/model';
import type { PendingRecord } from './journal';
import { FIRST_SNAPSHOT, type Snapshot } from './snapshot';

export interface MemoryListener {
  onSnapshot(snapshot: Snapshot): void;
  /** Stored days have arrived beneath whatever was changed while waiting for them. */
  onReveal(stored: readonly DayEntry[]): void;
  /** The log was replaced as a whole, so no earlier change can be taken back. */
  onReplace(): void;
}

/** The log and settings as the user sees them, and how they differ from storage. It does no I/O. */
export function createMemory(listener: MemoryListener) {
  let snapshot = FIRST_SNAPSHOT;
  /** Memory holds all of these records, so they may be written. */
  const whole = new Set<string>();
  const unsaved = new Set<string>();
  const damagedTexts = new Map<string, string>();
  /** The settings that the user changed before the stored ones were read. */
  let settingsChanges: Partial<Settings> = { schemaVersion: SCHEMA_VERSION };
  let foreignSettings: Fields = {};

  function update(patch: Partial<Snapshot>) {
    snapshot = { ...snapshot, ...patch };
    listener.onSnapshot(snapshot);
  }

  const markUnsaved = (keys: readonly string[]) => keys.forEach((key) => unsaved.add(key));

  function recordOf(key: string, { log, settings }: Contents = snapshot): PendingRecord {
    const fields = whole.has(key) ? { ...foreignSettings, ...settings } : settingsChanges;
    const monthsText = isMonthKey(key) ? monthText(log, monthOfKey(key)) : null;
    const text = key === SETTINGS_KEY ? JSON.stringify(fields) : monthsText;
    return { key, text, whole: whole.has(key), damagedText: damagedTexts.get(key) };
  }

  /** Lays records beneath whatever the user changed while waiting for them. */
  function adopt(records: readonly PendingRecord[], patch: Partial<Snapshot> = {}) {
    const before = snapshot;
    const stored: DayEntry[] = [];
    let { settings, damaged, newerFormat, log } = before;

    for (const record of records) {
      const { key, text } = record;
      let { damagedText } = record;
      if (text !== null && key === SETTINGS_KEY) {
        const parsed = parseJson(text);
        const fields = isObject(parsed) ? parsed : { onboardingDone: true };
        const { valid, foreign } = readSettings(fields);
        if (fields !== parsed) damagedText = text;
        newerFormat ||= isNewerFormat(fields.schemaVersion);
        if (Number(fields.schemaVersion) < SCHEMA_VERSION) unsaved.add(key);
        foreignSettings = foreign;
        settingsChanges = { ...valid, ...settingsChanges };
        settings = { ...DEFAULT_SETTINGS, ...settingsChanges };
      } else if (text !== null) {
        const month = readMonthText(monthOfKey(key), text);
        if (month.damaged) damagedText = text;
        log = withStoredMonth(log, monthOfKey(key), month.entries);
        stored.push(...month.entries);
      }
      if (record.whole) whole.add(key);
      if (damagedText === undefined) continue;
      damagedTexts.set(key, damagedText);
      damaged = [...damaged, key];
    }

    listener.onReveal(stored);
    update({ ...patch, settings, damaged, newerFormat, log });
  }

  return {
    snapshot: () => snapshot,
    update,
    adopt,
    recordOf,
    markUnsaved,
    isWhole: (key: string) => whole.has(key),
    unsavedKeys: () => [...unsaved],
    forgetDamagedText: (key: string) => damagedTexts.delete(key),

    /** From here on they count as saved, so that a change made during the write puts them back. */
    takeUnsaved() {
      const records = [...unsaved].map((key) => recordOf(key));
      unsaved.clear();
      return records;
    },

    /** For keys that memory has nothing under: whatever storage holds there is to go. */
    markForRemoval(keys: readonly string[]) {
      for (const key of keys) {
        whole.add(key);
        unsaved.add(key);
        damagedTexts.delete(key);
      }
    },

    changeDays(changes: Changes) {
      markUnsaved(Object.keys(changes).map((date) => keyOfMonth(monthOf(date))));
      update({ log: applyChanges(snapshot.log, changes) });
    },

    changeSettings(patch: Partial<Settings>) {
      // A list that was edited from its default would replace the stored one, which no one has seen.
      if (
        !whole.has(SETTINGS_KEY) &&
        Object.values(patch).some((value) => typeof value === 'object')
      )
        return;
      settingsChanges = { ...settingsChanges, ...patch };
      unsaved.add(SETTINGS_KEY);
      update({
        settings: { ...snapshot.settings, ...patch },
        // Once the user sets them, the settings are theirs again and not stand-ins.
        damaged: snapshot.damaged.filter((key) => key !== SETTINGS_KEY),
      });
    },

    replace(patch: Partial<Snapshot>) {
      listener.onReplace();
      update(patch);
    },
  };
}
