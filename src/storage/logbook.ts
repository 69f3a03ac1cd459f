import { MAX_LOG_BYTES } from '../constants/limits';
import { keyOfMonth, ROLLBACK_KEY, SETTINGS_KEY } from '../core/formats/records';
import { byteLength } from '../core/json';
import { changedMonths, changesFor, entryOn } from '../core/log';
import type { Changes, MonthKey, Settings } from '../types/model';
import type { Services } from '../types/services';
import { eraseLog, rewriteLog, type Rewrite } from './bulkWrites';
import type { MemoryListener } from './memory';
import { createPlaces } from './places';
import { createQueue, MONTHS_PER_BATCH, pause, succeeds } from './queue';
import { createReader } from './reader';
import { createSafetyCopy } from './safetyCopy';
import { createWriter } from './writer';

/**
 * The storage layer's one door. Memory changes at once; every read and write passes through one
 * queue, and the listener hears each result as a snapshot.
 */
export function createLogbook(
  services: Pick<Services, 'storage' | 'files'>,
  listener: MemoryListener,
) {
  const places = createPlaces(services, listener);
  const { memory, records, exportFolder } = places;
  const writer = createWriter(places);
  const reader = createReader(places, writer.owe);
  const safetyCopy = createSafetyCopy(places, writer);
  const enqueue = createQueue();

  const load = (keys: readonly string[]) => enqueue(() => reader.load(keys));

  async function readThenWrite() {
    // The settings name the format, so they are read before anything is written.
    await reader.load([SETTINGS_KEY, ...memory.unsavedKeys()]);
    await writer.flush();
  }

  /** Also retries whatever is still unsaved. Resolves to whether everything is now saved. */
  async function save() {
    const wasOpen = reader.isOpen();
    const saved = await succeeds(enqueue(readThenWrite));
    if (!wasOpen && reader.isOpen()) void catchUp();
    return saved;
  }

  /** Reads whatever is not in memory yet, newest first, then writes whatever is not saved yet. */
  async function catchUp() {
    await load(memory.snapshot().unreadable);
    const keys = reader.isOpen() ? reader.unreadKeys().sort() : [];
    while (keys.length > 0) {
      await pause();
      await load(keys.splice(-MONTHS_PER_BATCH));
    }
    await succeeds(enqueue(safetyCopy.review));
    await save();
  }

  /** Rewrites the damaged records clean, so that the user is told only once. */
  function acknowledgeDamage() {
    const { damaged, importCutShort } = memory.snapshot();
    memory.markUnsaved(damaged);
    if (importCutShort) memory.markForRemoval([ROLLBACK_KEY]);
    memory.update({ damaged: [], importCutShort: false });
    return save();
  }

  /** Saves, then refreshes the safety copy. It waits for no timer, since those sleep in the background. */
  const secure = () =>
    succeeds(
      enqueue(async () => {
        await readThenWrite();
        await reader.load(reader.unreadKeys());
        await safetyCopy.refresh();
      }),
    );

  return {
    exportFolder,
    catchUp,
    acknowledgeDamage,
    secure,

    /** Reads only what the first screen shows, which depends on the settings. */
    async start(monthsFor: (settings: Settings) => readonly MonthKey[]) {
      await load([SETTINGS_KEY]);
      await load(monthsFor(memory.snapshot().settings).map(keyOfMonth));
      // Only the safety copy tells a new user from one whose storage was erased.
      if (reader.isOpen() && !memory.snapshot().settings.onboardingDone) await catchUp();
      memory.update({ ready: true });
    },

    save,
    whenIdle: () => enqueue(async () => undefined),
    loadMonths: (months: readonly MonthKey[]) => load(months.map(keyOfMonth)),

    /** Whether the log, with these changes, could still come back from its own backup. */
    hasRoomFor(changes: Changes) {
      const sizeOf = (value: unknown) => byteLength(JSON.stringify(value));
      const before = changesFor(Object.keys(changes), (date) =>
        entryOn(memory.snapshot().log, date),
      );
      const growth = sizeOf(changes) - sizeOf(before);
      return growth <= 0 || records.totalBytes() + growth <= MAX_LOG_BYTES.marking;
    },

    changeDays(changes: Changes) {
      memory.changeDays(changes);
      return save();
    },

    changeSettings(patch: Partial<Settings>) {
      memory.changeSettings(patch);
      return save();
    },

    giveUpUnreadable: () => succeeds(enqueue(reader.giveUp)).then(catchUp),
    restoreSafetyCopy: () => enqueue(safetyCopy.restore).then(acknowledgeDamage).then(secure),
    discardSafetyCopy: () => enqueue(safetyCopy.discard),
    rewrite: (rewrite: Rewrite) =>
      enqueue(async () => {
        await reader.load(changedMonths(rewrite.from, rewrite.to).map(keyOfMonth));
        await rewriteLog(places, writer, rewrite);
      }),

    erase: () => enqueue(() => reader.load([SETTINGS_KEY]).then(() => eraseLog(places, writer))),
  };
}

export type Logbook = ReturnType<typeof createLogbook>;
