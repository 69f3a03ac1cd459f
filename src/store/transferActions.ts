import { fileStem } from '../core/fileNames';
import { toCsv } from '../core/formats/csvFile';
import { toJson } from '../core/formats/jsonFile';
import { forExport } from '../core/formats/settingsRecord';
import { allEntries, entriesWithin } from '../core/log';
import { Refusal, refuse, SAVE_FAILED, UPDATE_NEEDED } from '../core/refusal';
import { textOfFile } from '../core/transfer/readImport';
import type { Logbook } from '../storage/logbook';
import { createQueue, pause } from '../storage/queue';
import { describeUnreadable } from '../storage/snapshot';
import type { Services } from '../types/services';
import type { ExportOptions, ImportPlan, ImportSource } from '../types/transfer';
import type { StateStore } from './state';

/** Export, import and Delete all. They run one at a time, and reject with a `Refusal`. */
export function createTransferActions(
  state: StateStore,
  logbook: Logbook,
  { files, printer }: Services,
) {
  const { exportFolder } = logbook;
  const enqueue = createQueue();

  /** A file made from part of the log would pass for all of it. */
  async function wholeState() {
    await pause();
    await logbook.catchUp();
    const current = state.getState();
    const missing = describeUnreadable(current);
    if (missing) throw new Refusal(`Couldn't read ${missing}`, 'Nothing was written. Try again.');
    if (current.newerFormat) throw new Refusal(UPDATE_NEEDED, 'A newer version saved it.');
    return current;
  }

  async function exportFile({ format, range, includeNotes }: ExportOptions): Promise<string> {
    const current = await wholeState();
    const { log, settings } = current;
    const entries = range ? entriesWithin(log, range) : allEntries(log);
    const now = new Date();
    const text =
      format === 'csv'
        ? toCsv(entries, includeNotes)
        : toJson(entries, now.toISOString(), range ? undefined : forExport(settings));
    return exportFolder
      .writeExport(fileStem(current, range), format, text)
      .catch(refuse(SAVE_FAILED, 'The file could not be written.'));
  }

  async function applyImport(plan: ImportPlan, onProgress: (share: number) => void) {
    await wholeState();
    await logbook
      .rewrite({ ...plan, onProgress })
      .catch(refuse(SAVE_FAILED, 'Nothing was imported, and your days are as they were.'));
  }

  async function deleteAll(exportsToo: boolean) {
    await logbook
      .erase()
      .then(printer.forget)
      .then(() => exportFolder.removeWhere(() => exportsToo))
      .catch(refuse("Couldn't delete everything, try again"));
  }

  /** Undefined when the user cancels. */
  async function pickImport(): Promise<ImportSource | undefined> {
    const file = await files.pick();
    return file
      ? { name: file.name, text: await textOfFile(file).finally(file.release) }
      : undefined;
  }

  const shareFile = (name: string) =>
    files.share(name).catch(refuse("Couldn't share the file", 'It is still saved in the app.'));

  /** `onSaved` hears the file's name before the share sheet opens. */
  async function exportAndShare(options: ExportOptions, onSaved?: (name: string) => void) {
    const name = await enqueue(() => exportFile(options));
    onSaved?.(name);
    await shareFile(name);
    if (options.format === 'json' && !options.range)
      void logbook.changeSettings({ lastShared: state.getState().today });
    return name;
  }

  const queued =
    <Args extends unknown[], Result>(job: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      enqueue(() => job(...args));

  return {
    listFiles: exportFolder.list,
    deleteFile: (name: string) =>
      files.exports.remove(name).catch(refuse("Couldn't delete the file")),
    shareFile,
    pickImport,
    exportAndShare,
    backUpNow: () => exportAndShare({ format: 'json', includeNotes: true }),
    applyImport: queued(applyImport),
    deleteAll: queued(deleteAll),
  };
}
