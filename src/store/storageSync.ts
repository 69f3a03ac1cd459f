import {
  isMonthKey,
  keyOfMonth,
  monthOfKey,
  monthText,
  ROLLBACK_KEY,
  SETTINGS_KEY,
} from '../core/records';
import { readBackup } from '../core/transfer/exportFile';
import type { Services } from '../types/services';
import { createLoader } from './loader';
import { succeeds } from './queue';
import { createRecordStore } from './recordStore';
import type { StateStore } from './state';

/** How many months long work reads or writes before it lets the screen paint. */
export const MONTHS_PER_BATCH = 12;

/**
 * Keeps storage in step with memory: a write takes the latest state, and no record is written
 * before it has been read. Its calls must not overlap; persistence.ts queues them.
 */
export function createStorageSync(state: StateStore, { storage, files }: Services) {
  const records = createRecordStore(storage);
  const loader = createLoader(state, records);
  const unsaved = new Set<string>();
  let opened = false;

  /** An import was cut short: the stored months are a mix, so its backup stands in for them. */
  async function restore(backupName: string) {
    const backup = (await files.list()).find(({ name }) => name === backupName);
    const log = backup && readBackup(await backup.bytes());
    unsaved.add(ROLLBACK_KEY);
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

  async function write(key: string): Promise<boolean> {
    // Taken off first, so that a change made during the write puts it back.
    unsaved.delete(key);
    const written = await succeeds(records.write(key, latestText(key)));
    if (!written) unsaved.add(key);
    return written;
  }

  const unsavedRecords = () => [...unsaved].filter((key) => key !== ROLLBACK_KEY);

  /** Resolves to whether everything is now saved. */
  async function flush(): Promise<boolean> {
    await load(unsavedRecords());
    let saveFailed = false;
    for (const key of unsavedRecords().filter(loader.isLoaded)) {
      if (!(await write(key))) saveFailed = true;
    }
    // A rollback is over only once every month has been written back.
    if (!saveFailed && unsaved.has(ROLLBACK_KEY)) saveFailed = !(await write(ROLLBACK_KEY));
    if (saveFailed !== state.getState().saveFailed) state.setState({ saveFailed });
    return !saveFailed && unsavedRecords().every(loader.isLoaded);
  }

  return {
    records,
    load,
    flush,
    adopt: loader.adopt,
    isOpen: () => opened,
    markUnsaved: (keys: readonly string[]) => keys.forEach((key) => unsaved.add(key)),
    unloadedMonths: () => records.keys().filter((key) => isMonthKey(key) && !loader.isLoaded(key)),
  };
}

export type StorageSync = ReturnType<typeof createStorageSync>;
