import { backupsToKeep } from '../core/backups';
import { toDateKey } from '../core/dates';
import { fileTime } from '../core/fileNames';
import { readBackup, toJson } from '../core/formats/jsonFile';
import { forExport, validSettings } from '../core/formats/settingsRecord';
import { isSameJson } from '../core/json';
import { allEntries } from '../core/log';
import type { AutoBackup, Contents, Log, Settings } from '../types/model';
import type { BackupPlace } from '../types/services';
import { checkReadBack } from './fileWrites';
import { succeeds } from './queue';

/** Writes dated backups to a folder that may hold other people's files too. */
export function createAutoBackup(place: BackupPlace) {
  /** What the latest file is known to hold. */
  let written: { id: string; log: Log; settings: Settings } | undefined;

  async function isUpToDate(id: string, log: Log, settings: Settings) {
    if (written?.id === id) return written.log === log && isSameJson(written.settings, settings);
    const backup = readBackup(new TextDecoder().decode(await place.read(id)));
    const same = isSameJson(
      [backup?.entries, backup?.settings],
      [allEntries(log), validSettings({ ...settings })],
    );
    if (same) written = { id, log, settings };
    return same;
  }

  /** Resolves to the files that are there afterwards. */
  return async function backUp(
    { folder, files }: AutoBackup,
    { log, settings: all }: Contents,
    now: Date,
  ) {
    const settings = forExport(all);
    const latest = files.at(-1);
    if (latest && (await isUpToDate(latest.id, log, settings).catch(() => false))) return files;

    const entries = allEntries(log);
    const text = toJson(entries, now.toISOString(), settings);
    const id = await place.create(folder, `dayperch-auto-${fileTime(now)}.json`);
    try {
      await place.write(id, text);
      checkReadBack(await place.read(id), text);
    } catch (error) {
      await succeeds(place.remove(id));
      throw error;
    }
    written = { id, log, settings };

    // A file that the user deleted can leave its id to the new one.
    const there = new Set([
      ...files.filter((file) => file.id !== id),
      { id, date: toDateKey(now), days: entries.length },
    ]);
    // A fuller file that the user has deleted must not push out the fullest that is left.
    for (const file of there) {
      if (file.days > entries.length && !(await succeeds(place.read(file.id)))) there.delete(file);
    }
    const kept = backupsToKeep([...there]);
    for (const file of there) {
      if (!kept.includes(file) && (await succeeds(place.remove(file.id)))) there.delete(file);
    }
    return [...there];
  };
}
