import type { Folder } from '../types/services';
import { succeeds } from './queue';

const TEMPORARY_SUFFIX = '.tmp';

export const isTemporary = (name: string) => name.endsWith(TEMPORARY_SUFFIX);

export const readText = async (folder: Folder, name: string) =>
  new TextDecoder().decode(await folder.read(name));

export function checkReadBack(stored: Uint8Array, text: string) {
  const meant = new TextEncoder().encode(text);
  if (stored.length !== meant.length || stored.some((byte, index) => byte !== meant[index])) {
    throw new Error('The file did not read back as it was written');
  }
}

/** A file gets its name only after it has been read back whole. The name must be free. */
export async function writeChecked(folder: Folder, name: string, text: string) {
  const temporary = name + TEMPORARY_SUFFIX;
  try {
    await folder.write(temporary, text);
    checkReadBack(await folder.read(temporary), text);
    await folder.rename(temporary, name);
  } catch (error) {
    await succeeds(folder.remove(temporary));
    throw error;
  }
}

export async function removeAll(folder: Folder, doomed: readonly { name: string }[]) {
  for (const { name } of doomed) await folder.remove(name);
}
