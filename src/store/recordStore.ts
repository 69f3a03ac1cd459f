import { damagedCopyKey } from '../core/records';
import type { KeyValueStorage } from '../types/services';

/** Storage with its traps closed: it tells empty from unreadable, and keeps damaged text. */
export function createRecordStore(storage: KeyValueStorage) {
  let stored = new Set<string>();
  let listed = false;
  const damagedTexts = new Map<string, string>();

  async function put(key: string, text: string | null) {
    const attempt = () => (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    await attempt().catch(attempt);
    if (text === null) stored.delete(key);
    else stored.add(key);
  }

  function unusedCopyKey(key: string) {
    let copy = 1;
    while (stored.has(damagedCopyKey(key, copy))) copy += 1;
    return damagedCopyKey(key, copy);
  }

  return {
    /** Must succeed first. It runs once: iOS stops listing a key after failing to read it. */
    async list() {
      if (!listed) stored = new Set(await storage.getAllKeys());
      listed = true;
    },

    keys: () => [...stored],

    async read(key: string): Promise<string | null> {
      if (!stored.has(key)) return null;
      const text = await storage.getItem(key);
      // After a failed read iOS answers null, so only the listing can say that a key is absent.
      if (text === null) throw new Error(`${key} is listed but gave no text`);
      return text;
    },

    /** Null removes the record. A failed call is retried once. */
    async write(key: string, text: string | null) {
      const damagedText = damagedTexts.get(key);
      if (damagedText !== undefined) await put(unusedCopyKey(key), damagedText);
      damagedTexts.delete(key);
      await put(key, text);
    },

    copyBeforeNextWrite(key: string, damagedText: string) {
      damagedTexts.set(key, damagedText);
    },

    forgetDamage(key: string) {
      damagedTexts.delete(key);
    },
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
