import { monthOf, shiftMonth } from '../core/dates';
import { applyChanges, changedMonths, changesBetween } from '../core/log';
import {
  isMonthKey,
  keyOfMonth,
  monthOfKey,
  monthText,
  ROLLBACK_KEY,
  SETTINGS_KEY,
} from '../core/records';
import { readBackup } from '../core/transfer/exportFile';
import type { Log } from '../types/model';
import type { Services } from '../types/services';
import { createLoader } from './loader';
import { createQueue, pause, succeeds } from './queue';
import { createRecordStore } from './recordStore';
import type { StateStore } from './state';

const MONTHS_PER_BATCH = 12;

/**
 * Keeps storage in step with memory. Every read and write passes through one queue, a write takes
 * the latest state, and no record is written before it has been read.
 */
export function createPersistence(state: StateStore, { storage, files }: Services) {
  const records = createRecordStore(storage);
  const loader = createLoader(state, records);
  const enqueue = createQueue();
  const unsaved = new Set<string>();
  let opened = false;
  let rollingBack = false;

  /** An import was cut short: the stored months are a mix, so its backup stands in for them. */
  async function restore(backupName: string) {
    const backup = (await files.list()).find(({ name }) => name === backupName);
    const log = backup && readBackup(await backup.bytes());
    rollingBack = true;
    if (!log) return;
    const keys = new Set([
      ...records.keys().filter(isMonthKey),
      ...Object.keys(log).map(keyOfMonth),
    ]);
    loader.adopt([...keys].map((key) => [key, monthText(log, monthOfKey(key))]));
    keys.forEach((key) => unsaved.add(key));
  }

  async function open() {
    if (opened) return;
    await records.list();
    const backupName = await records.read(ROLLBACK_KEY);
    if (backupName !== null) await restore(backupName);
    opened = true;
  }

  async function load(keys: readonly string[]) {
    if (await succeeds(open())) return loader.load(keys);
    loader.adopt(keys.map((key) => [key, undefined]));
    state.setState({ history: 'failed' });
  }

  function latestText(key: string): string | null {
    const { log, settings } = state.getState();
    if (key === SETTINGS_KEY) return JSON.stringify(settings);
    return isMonthKey(key) ? monthText(log, monthOfKey(key)) : null;
  }

  /** Resolves to whether everything is now saved. */
  async function flush(): Promise<boolean> {
    await load([...unsaved]);
    let saveFailed = false;
    for (const key of [...unsaved].filter(loader.isLoaded)) {
      unsaved.delete(key);
      if (await succeeds(records.write(key, latestText(key)))) continue;
      unsaved.add(key);
      saveFailed = true;
    }
    if (rollingBack && !saveFailed) {
      rollingBack = saveFailed = !(await succeeds(records.write(ROLLBACK_KEY, null)));
    }
    if (saveFailed !== state.getState().saveFailed) state.setState({ saveFailed });
    return !saveFailed && [...unsaved].every(loader.isLoaded);
  }

  function save(keys: readonly string[] = []) {
    keys.forEach((key) => unsaved.add(key));
    return enqueue(flush);
  }

  const unloadedMonths = () =>
    records.keys().filter((key) => isMonthKey(key) && !loader.isLoaded(key));

  /** Reads whatever is not in memory yet, newest first, then writes whatever is not saved yet. */
  async function catchUp() {
    await enqueue(() => load(state.getState().unreadable));
    if (!opened) return;
    const keys = unloadedMonths().sort();
    while (keys.length > 0) {
      const batch = keys.splice(-MONTHS_PER_BATCH);
      await pause();
      await enqueue(() => load(batch));
    }
    state.setState({ history: 'loaded' });
    await save();
  }

  /** Reads only what the first screen shows. */
  async function start() {
    const month = monthOf(state.getState().today);
    const months = [month, shiftMonth(month, -1)];
    await enqueue(() => load([SETTINGS_KEY, ...months.map(keyOfMonth)]));
    if (opened && unloadedMonths().length === 0) state.setState({ history: 'loaded' });
    state.setState({ ready: true });
  }

  /**
   * Turns the log `from` into `to`, storage first. After a failure the old log is written back;
   * after a crash the next start does that, from the backup. Resolves to whether it went through.
   */
  async function rewrite(
    { from, to, backupName }: { from: Log; to: Log; backupName?: string },
    onProgress: (share: number) => void,
  ): Promise<boolean> {
    // Saving a damaged month copies its text aside, which a rollback would not.
    state
      .getState()
      .damaged.filter(isMonthKey)
      .forEach((key) => unsaved.add(key));
    // A day marked since `from` was taken is not in the backup.
    if (!(await flush()) || state.getState().log !== from) return false;

    const writes = changedMonths(from, to).map((month) => {
      const text = monthText(to, month);
      const growth = (text?.length ?? 0) - (monthText(from, month)?.length ?? 0);
      return { key: keyOfMonth(month), text, growth };
    });
    // Shrinking first keeps the two logs together under Android's cap.
    writes.sort((a, b) => a.growth - b.growth);
    await load(writes.map(({ key }) => key));

    const touched: string[] = [];
    try {
      if (backupName) await records.write(ROLLBACK_KEY, backupName);
      for (const { key, text } of writes) {
        touched.push(key);
        await records.write(key, text);
        if (touched.length % MONTHS_PER_BATCH > 0) continue;
        onProgress(touched.length / writes.length);
        await pause();
      }
      if (backupName) await records.write(ROLLBACK_KEY, null);
    } catch {
      touched.forEach((key) => unsaved.add(key));
      rollingBack = true;
      await flush();
      return false;
    }
    state.setState(({ log }) => ({ log: applyChanges(to, changesBetween(from, log)), undo: null }));
    return true;
  }

  /** Removes every record but the settings, readable or not. */
  async function erase(): Promise<boolean> {
    if (!opened && !(await succeeds(records.list()))) return false;
    // This goes first, or a crash from here on would bring the backup's days back.
    if (!(await succeeds(records.write(ROLLBACK_KEY, null)))) return false;
    opened = true;
    const { unreadable, damaged } = state.getState();
    const keys = [...records.keys(), ...unreadable].filter((key) => key !== SETTINGS_KEY);
    for (const key of keys) {
      records.forgetDamage(key);
      unsaved.add(key);
    }
    loader.adopt(keys.map((key) => [key, null]));
    state.setState({
      log: {},
      undo: null,
      history: 'loaded',
      damaged: damaged.filter((key) => key === SETTINGS_KEY),
    });
    return flush();
  }

  return {
    start,
    catchUp,
    save,
    load: (keys: readonly string[]) => enqueue(() => load(keys)),
    rewrite: (...job: Parameters<typeof rewrite>) => enqueue(() => rewrite(...job)),
    erase: () => enqueue(erase),
  };
}

export type Persistence = ReturnType<typeof createPersistence>;
