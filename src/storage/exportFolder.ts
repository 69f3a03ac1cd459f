import { BACKUPS_KEPT } from '../constants/limits';
import { fileTime, freeName } from '../core/fileNames';
import { readBackup } from '../core/formats/jsonFile';
import { best } from '../core/numbers';
import type { Folder, FolderFile } from '../types/services';
import { readText, removeAll, writeChecked } from './fileWrites';
import { pause } from './queue';

/** Exact, because the export of someone who calls themselves "Backup" starts the same way. */
export const isBackup = (name: string) =>
  /^dayperch-backup-[\d-]{10}-\d{4}(-(no)?\d+)?\.json$/.test(name);

/** Backups are numbered, since a clock can be wrong. Those of release 1.0 are not, and come first. */
const numberOf = ({ name }: FolderFile) => Number(/-no(\d+)\.json$/.exec(name)?.[1] ?? 0);

/** The rules of the import and export folder: names, and which files are kept. */
export function createExportFolder(folder: Folder) {
  /** JSON and CSV files, newest first. */
  async function list() {
    return (await folder.list())
      .filter(({ name }) => /\.(json|csv)$/i.test(name))
      .sort((a, b) => numberOf(b) - numberOf(a) || b.modifiedAt - a.modifiedAt);
  }

  const listBackups = async () => (await list()).filter(({ name }) => isBackup(name));

  const removeWhere = async (isDoomed: (name: string) => boolean) =>
    removeAll(
      folder,
      (await folder.list()).filter(({ name }) => isDoomed(name)),
    );

  return {
    list,
    removeWhere,

    /** Never takes another file's name. */
    async writeExport(stem: string, extension: string, text: string) {
      const files = await folder.list();
      const name = freeName(`${stem}.${extension}`, (tried) =>
        files.some((file) => file.name === tried),
      );
      await writeChecked(folder, name, text);
      return name;
    },

    async nextBackupName(now: Date) {
      const number = Math.max(0, ...(await listBackups()).map(numberOf)) + 1;
      return `dayperch-backup-${fileTime(now)}-no${number}.json`;
    },

    writeBackup: (name: string, text: string) => writeChecked(folder, name, text),

    /** Undefined when it is gone or broken. */
    async openBackup(name: string) {
      const exists = (await folder.list()).some((file) => file.name === name);
      return exists ? readBackup(await readText(folder, name)) : undefined;
    },

    /** Keeps the newest, and the one with the most days however old it is. */
    async pruneBackups() {
      const backups = await listBackups();
      if (backups.length <= BACKUPS_KEPT) return;
      const days = new Map<FolderFile, number | undefined>();
      for (const file of backups) {
        await pause();
        days.set(file, readBackup(await readText(folder, file.name))?.entries.length);
      }
      const fullest = best(backups, (file) => days.get(file) ?? 0);
      await removeAll(
        folder,
        backups.slice(BACKUPS_KEPT).filter((file) => file !== fullest),
      );
    },
  };
}
