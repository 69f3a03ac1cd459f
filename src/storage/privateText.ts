import type { Folder } from '../types/services';
import { isTemporary, readText, removeAll, writeChecked } from './fileWrites';
import { succeeds } from './queue';

/**
 * One text in a private folder of its own. Files cannot be replaced in one step, so each version is
 * a new file with the next number, and the highest whole one counts.
 */
export function createPrivateText(folder: Folder) {
  const oldestFirst = async () =>
    (await folder.list()).sort((a, b) => parseInt(a.name) - parseInt(b.name));

  return {
    async read(): Promise<string | undefined> {
      const latest = (await oldestFirst()).findLast(
        ({ name, size }) => !isTemporary(name) && size !== 0,
      );
      return latest && readText(folder, latest.name);
    },

    async write(text: string) {
      const older = await oldestFirst();
      await writeChecked(folder, `${parseInt(older.at(-1)?.name ?? '0') + 1}.json`, text);
      await succeeds(removeAll(folder, older));
    },

    /** Oldest first, so that a stop half-way never brings an old version back. */
    clear: async () => removeAll(folder, await oldestFirst()),
  };
}
