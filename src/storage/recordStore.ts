import { damagedCopyKey } from '../core/formats/records';
import { byteLength } from '../core/json';
import type { KeyValueStorage } from '../types/services';

/** The key-value store with its traps closed: above all, it tells empty from unreadable. */
export function createRecordStore(storage: KeyValueStorage) {
  /** The size of each stored record in bytes; 0 until it has been read. */
  let sizes = new Map<string, number>();
  let listed = false;

  /** Null removes the record. A failed call is retried once. */
  async function write(key: string, text: string | null) {
    const attempt = () => (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    await attempt().catch(attempt);
    if (text === null) sizes.delete(key);
    else sizes.set(key, byteLength(text));
  }

  return {
    write,
    keys: () => [...sizes.keys()],
    has: (key: string) => sizes.has(key),
    totalBytes: () => [...sizes.values()].reduce((sum, size) => sum + size, 0),

    /** Must succeed first. It runs once: iOS stops listing a key after failing to read it. */
    async list() {
      if (!listed) sizes = new Map((await storage.getAllKeys()).map((key) => [key, 0]));
      listed = true;
    },

    /**
     * A key that iOS has stopped listing is back after a restart, unless a write to any other key
     * has saved the list without it.
     */
    async canWriteBeside(unreadable: readonly string[]) {
      if (!listed || unreadable.length === 0) return listed;
      const keys = await storage.getAllKeys();
      return unreadable.every((key) => keys.includes(key) || !sizes.has(key));
    },

    async read(key: string): Promise<string | null> {
      if (!sizes.has(key)) return null;
      const text = await storage.getItem(key);
      // After a failed read iOS answers null, so only the listing can say that a key is absent.
      if (text === null) throw new Error(`${key} is listed but gave no text`);
      sizes.set(key, byteLength(text));
      return text;
    },

    setAside(key: string, damagedText: string) {
      let copy = 1;
      while (sizes.has(damagedCopyKey(key, copy))) copy += 1;
      return write(damagedCopyKey(key, copy), damagedText);
    },
  };
}
