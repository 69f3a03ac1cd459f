import { BACKUPS_KEPT } from '../constants/limits';
import { toDateKey, toTimeKey } from '../core/dates';
import type { Files } from '../types/services';

const BACKUP_PREFIX = 'dayperch-backup-';
const TEMPORARY_SUFFIX = '.tmp';

export const isBackup = (name: string) => name.startsWith(BACKUP_PREFIX);

/** The rules of the import and export folder: names, safe writes, and which files are kept. */
export function createFolder(files: Files) {
  /** JSON and CSV files, newest first. */
  async function list() {
    return (await files.list())
      .filter(({ name }) => /\.(json|csv)$/i.test(name))
      .sort((a, b) => b.modifiedAt - a.modifiedAt);
  }

  /** A file gets its name only after it has been read back whole, and never takes another's. */
  async function write(stem: string, extension: string, text: string): Promise<string> {
    const taken = new Set((await files.list()).map(({ name }) => name));
    let name = `${stem}.${extension}`;
    for (let copy = 2; taken.has(name); copy++) name = `${stem}-${copy}.${extension}`;
    const temporary = name + TEMPORARY_SUFFIX;
    try {
      await files.write(temporary, text);
      const stored = await files.read(temporary);
      const meant = new TextEncoder().encode(text);
      if (stored.length !== meant.length || stored.some((byte, index) => byte !== meant[index])) {
        throw new Error(`${name} did not read back as it was written`);
      }
      await files.rename(temporary, name);
      return name;
    } catch (error) {
      await files.remove(temporary).catch(() => undefined);
      throw error;
    }
  }

  async function removeAll(doomed: readonly { name: string }[]) {
    for (const { name } of doomed) await files.remove(name);
  }

  return {
    list,

    writeExport: (format: string, text: string, now: Date) =>
      write(`dayperch-${toDateKey(now)}`, format, text),

    writeBackup: (text: string, now: Date) =>
      write(`${BACKUP_PREFIX}${toDateKey(now)}-${toTimeKey(now).replace(':', '')}`, 'json', text),

    /** `latest` is kept by name, since a clock that was set back would make it look old. */
    async pruneBackups(latest: string) {
      const older = (await list()).filter(({ name }) => isBackup(name) && name !== latest);
      await removeAll(older.slice(BACKUPS_KEPT - 1));
    },

    async clear(exportsToo: boolean) {
      const all = await files.list();
      await removeAll(
        all.filter(({ name }) => exportsToo || isBackup(name) || name.endsWith(TEMPORARY_SUFFIX)),
      );
    },
  };
}
