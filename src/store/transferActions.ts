import { allEntries, entriesWithin } from '../core/log';
import { Refusal, refuse, SAVE_FAILED } from '../core/refusal';
import { toCsv, toJson } from '../core/transfer/exportFile';
import type { Settings } from '../types/model';
import type { Files } from '../types/services';
import type { ExportOptions, ImportPlan } from '../types/transfer';
import { createFolder } from './folder';
import type { Persistence } from './persistence';
import { createQueue, pause, succeeds } from './queue';
import { describeUnreadable, type StateStore } from './state';

interface Parts {
  state: StateStore;
  files: Files;
  persistence: Persistence;
  updateSettings(patch: Partial<Settings>): Promise<boolean>;
}

/** Export, import and Delete all. They run one at a time, and reject with a `Refusal`. */
export function createTransferActions({ state, files, persistence, updateSettings }: Parts) {
  const folder = createFolder(files);
  const enqueue = createQueue();

  /** A file made from part of the log would pass for all of it. */
  async function wholeState() {
    await pause();
    await persistence.catchUp();
    const missing = describeUnreadable(state.getState());
    if (missing) throw new Refusal(`Couldn't read ${missing}`, 'Nothing was written. Try again.');
    return state.getState();
  }

  async function exportFile({ format, range, includeNotes }: ExportOptions): Promise<string> {
    const { log, settings } = await wholeState();
    const entries = range ? entriesWithin(log, range) : allEntries(log);
    const now = new Date();
    const text =
      format === 'csv'
        ? toCsv(entries, includeNotes)
        : toJson(entries, now.toISOString(), range ? undefined : settings);
    return folder
      .writeExport(format, text, now)
      .catch(refuse(SAVE_FAILED, 'The file could not be written.'));
  }

  async function applyImport(
    plan: ImportPlan,
    settings: Partial<Settings> | undefined,
    onProgress: (share: number) => void,
  ) {
    const current = await wholeState();
    const now = new Date();
    // Every import has a backup to roll back to. It is kept only if the import changed marked days.
    const backupName = await folder
      .writeBackup(toJson(allEntries(plan.from), now.toISOString(), current.settings), now)
      .catch(refuse(SAVE_FAILED, 'The backup could not be written, so nothing was changed.'));
    if (!(await persistence.rewrite({ ...plan, backupName, onProgress }))) {
      const rolledBack = !state.getState().saveFailed;
      if (rolledBack) await succeeds(files.remove(backupName));
      throw new Refusal(SAVE_FAILED, 'Nothing was imported, and your days are as they were.');
    }
    await succeeds(plan.keepsBackup ? folder.pruneBackups(backupName) : files.remove(backupName));
    if (settings && !(await updateSettings(settings))) {
      throw new Refusal(SAVE_FAILED, 'The days were imported, but the settings are not saved yet.');
    }
  }

  async function deleteAll(exportsToo: boolean) {
    if (!(await persistence.erase()) || !(await succeeds(folder.clear(exportsToo)))) {
      throw new Refusal("Couldn't delete everything, try again");
    }
  }

  const queued =
    <Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      enqueue(() => job(...args));

  return {
    listFiles: folder.list,
    shareFile: (name: string) =>
      files.share(name).catch(refuse("Couldn't share the file", 'It is still saved in the app.')),
    exportFile: queued(exportFile),
    applyImport: queued(applyImport),
    deleteAll: queued(deleteAll),
  };
}
