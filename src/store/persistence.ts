import { monthOf, shiftMonth } from '../core/dates';
import { keyOfMonth, SETTINGS_KEY } from '../core/records';
import type { Services } from '../types/services';
import { eraseLog, rewriteLog, type Rewrite } from './bulkWrites';
import { createQueue, pause } from './queue';
import type { StateStore } from './state';
import { createStorageSync, MONTHS_PER_BATCH } from './storageSync';

/** Decides what is read when, and passes every read and write through one queue. */
export function createPersistence(state: StateStore, services: Services) {
  const sync = createStorageSync(state, services);
  const enqueue = createQueue();

  const load = (keys: readonly string[]) => enqueue(() => sync.load(keys));

  /** Also retries whatever is still unsaved. Resolves to whether everything is now saved. */
  async function save(keys: readonly string[] = []) {
    sync.markUnsaved(keys);
    const saved = await enqueue(sync.flush);
    if (sync.isOpen() && state.getState().history === 'failed') void catchUp();
    return saved;
  }

  /** Reads whatever is not in memory yet, newest first, then writes whatever is not saved yet. */
  async function catchUp() {
    await load(state.getState().unreadable);
    if (!sync.isOpen()) return;
    const keys = sync.unloadedMonths().sort();
    while (keys.length > 0) {
      await pause();
      await load(keys.splice(-MONTHS_PER_BATCH));
    }
    state.setState({ history: 'loaded' });
    await save();
  }

  /** Reads only what the first screen shows. */
  async function start() {
    const month = monthOf(state.getState().today);
    await load([SETTINGS_KEY, keyOfMonth(month), keyOfMonth(shiftMonth(month, -1))]);
    if (sync.isOpen() && sync.unloadedMonths().length === 0) state.setState({ history: 'loaded' });
    state.setState({ ready: true });
  }

  return {
    start,
    catchUp,
    load,
    save,
    rewrite: (rewrite: Rewrite) => enqueue(() => rewriteLog(state, sync, rewrite)),
    erase: () => enqueue(() => eraseLog(state, sync)),
  };
}

export type Persistence = ReturnType<typeof createPersistence>;
