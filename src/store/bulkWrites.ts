// The two changes that touch the whole log. Unlike a mark, they answer only once storage has.
import { applyChanges, changedMonths, changesBetween } from '../core/log';
import { isMonthKey, keyOfMonth, monthText, ROLLBACK_KEY, SETTINGS_KEY } from '../core/records';
import type { Log } from '../types/model';
import { pause, succeeds } from './queue';
import type { StateStore } from './state';
import { MONTHS_PER_BATCH, type StorageSync } from './storageSync';

export interface Rewrite {
  from: Log;
  to: Log;
  /** A file that holds `from`. */
  backupName: string;
  onProgress(share: number): void;
}

/** Months that shrink come first, which keeps the two logs together under Android's cap. */
function writesFor({ from, to }: Rewrite) {
  return changedMonths(from, to)
    .map((month) => {
      const text = monthText(to, month);
      const growth = (text?.length ?? 0) - (monthText(from, month)?.length ?? 0);
      return { key: keyOfMonth(month), text, growth };
    })
    .sort((a, b) => a.growth - b.growth);
}

/**
 * Turns one log into another. After a failure the old log is written back; after a crash the next
 * start does that, from the backup.
 */
export async function rewriteLog(
  state: StateStore,
  sync: StorageSync,
  rewrite: Rewrite,
): Promise<boolean> {
  const { from, to, backupName, onProgress } = rewrite;
  // Saving a damaged month copies its text aside, which a rollback would not.
  sync.markUnsaved(state.getState().damaged.filter(isMonthKey));
  // A day marked since `from` was taken is not in the backup.
  if (!(await sync.flush()) || state.getState().log !== from) return false;

  const writes = writesFor(rewrite);
  await sync.load(writes.map(({ key }) => key));
  const touched: string[] = [];
  try {
    await sync.records.write(ROLLBACK_KEY, backupName);
    for (const { key, text } of writes) {
      touched.push(key);
      await sync.records.write(key, text);
      if (touched.length % MONTHS_PER_BATCH > 0) continue;
      onProgress(touched.length / writes.length);
      await pause();
    }
    await sync.records.write(ROLLBACK_KEY, null);
  } catch {
    sync.markUnsaved([...touched.reverse(), ROLLBACK_KEY]);
    await sync.flush();
    return false;
  }
  state.setState(({ log }) => ({ log: applyChanges(to, changesBetween(from, log)), undo: null }));
  return true;
}

/** Removes every record but the settings, readable or not. */
export async function eraseLog(state: StateStore, sync: StorageSync): Promise<boolean> {
  const { records } = sync;
  // The rollback goes first, or a crash from here on would bring its backup's days back.
  if (!(await succeeds(records.list().then(() => records.write(ROLLBACK_KEY, null))))) return false;
  const { unreadable, damaged } = state.getState();
  const keys = [...records.keys(), ...unreadable].filter((key) => key !== SETTINGS_KEY);
  keys.forEach(records.forgetDamage);
  sync.markUnsaved(keys);
  sync.adopt(keys.map((key) => [key, null]));
  state.setState({
    log: {},
    undo: null,
    history: 'loaded',
    damaged: damaged.filter((key) => key === SETTINGS_KEY),
  });
  return sync.flush();
}
