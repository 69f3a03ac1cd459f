// The two changes that touch the whole log. Unlike a mark, they answer only once storage has.
import { toJson } from '../core/formats/jsonFile';
import { keyOfMonth, ROLLBACK_KEY, SETTINGS_KEY } from '../core/formats/records';
import { allEntries, applyChanges, changedMonths, changesBetween } from '../core/log';
import { Refusal, refuse, SAVE_FAILED, UPDATE_NEEDED } from '../core/refusal';
import type { Log, Settings } from '../types/model';
import type { PendingRecord } from './journal';
import type { Places } from './places';
import { MONTHS_PER_BATCH, pause, succeeds } from './queue';
import type { Writer } from './writer';

export interface Rewrite {
  from: Log;
  to: Log;
  settings?: Partial<Settings>;
  keepsBackup: boolean;
  onProgress(share: number): void;
}

/**
 * Turns one log into another, or changes nothing. The journal holds the old records until the last
 * new one is written, so a failure or a crash puts them back.
 */
export async function rewriteLog(places: Places, writer: Writer, rewrite: Rewrite) {
  const { memory, records, journal, exportFolder } = places;
  const { from, to, keepsBackup, onProgress } = rewrite;
  // Saving a damaged record sets its text aside, which the writes below would not.
  memory.markUnsaved(memory.snapshot().damaged);
  await writer.flush();
  const before = memory.snapshot();
  if (before.log !== from) {
    throw new Refusal('Your days have changed', 'Nothing was imported. Check the preview again.');
  }

  const after = { log: to, settings: { ...before.settings, ...rewrite.settings } };
  const monthKeys = changedMonths(from, to).map(keyOfMonth);
  const growth = ({ old, next }: Record<'old' | 'next', PendingRecord>) =>
    (next.text?.length ?? 0) - (old.text?.length ?? 0);
  const writes = [...monthKeys, SETTINGS_KEY]
    .map((key) => ({ old: memory.recordOf(key), next: memory.recordOf(key, after) }))
    .filter(({ old, next }) => old.text !== next.text)
    // Months that shrink come first, which keeps the two logs together under Android's cap.
    .sort((a, b) => growth(a) - growth(b));
  if (writes.length === 0) return;

  const now = new Date();
  const backup = keepsBackup ? await exportFolder.nextBackupName(now) : undefined;
  const touched: string[] = [];
  try {
    await journal.write({
      records: [...writes.map(({ old }) => old), { key: ROLLBACK_KEY, text: null, whole: true }],
      unusedBackup: backup,
    });
    if (backup !== undefined) {
      await exportFolder
        .writeBackup(backup, toJson(allEntries(from), now.toISOString(), before.settings))
        .catch(refuse(SAVE_FAILED, 'The backup could not be written, so nothing was changed.'));
    }
    await records.write(ROLLBACK_KEY, JSON.stringify(monthKeys));
    for (const { next } of writes) {
      touched.push(next.key);
      await records.write(next.key, next.text);
      if (touched.length % MONTHS_PER_BATCH > 0) continue;
      onProgress(touched.length / writes.length);
      await pause();
    }
    await records.write(ROLLBACK_KEY, null);
    await journal.clear();
  } catch (error) {
    memory.markUnsaved(touched.reverse());
    memory.markForRemoval([ROLLBACK_KEY]);
    writer.owe({ unusedBackup: backup });
    await succeeds(writer.flush());
    throw error;
  }

  const { log, settings } = memory.snapshot();
  memory.replace({
    log: applyChanges(to, changesBetween(from, log)),
    settings: rewrite.settings ? { ...settings, ...rewrite.settings } : settings,
  });
  if (backup !== undefined) await succeeds(exportFolder.pruneBackups());
}

/** Removes every record but the settings, readable or not, and every copy that the app made. */
export async function eraseLog({ memory, records, journal }: Places, writer: Writer) {
  if (memory.snapshot().newerFormat) throw new Refusal(UPDATE_NEEDED);
  await records.list();
  // Removed, not replaced: on a full phone no new journal can be written, and this one holds days.
  await journal.clear();
  const { unreadable, damaged } = memory.snapshot();
  const isSettings = (key: string) => key === SETTINGS_KEY;
  memory.markForRemoval(
    [...records.keys(), ...memory.unsavedKeys(), ...unreadable, ...damaged].filter(
      (key) => !isSettings(key),
    ),
  );
  writer.owe({ erasing: true });
  memory.replace({
    log: {},
    history: 'loaded',
    unreadMonths: new Set(),
    unreadable: unreadable.filter(isSettings),
    damaged: damaged.filter(isSettings),
    importCutShort: false,
    safetyOffer: null,
  });
  await writer.flush();
}
